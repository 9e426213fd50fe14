import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { i18n } from '../i18n';

// The version is part of the name, so a release neither replays nor overwrites another format.
export const WRITE_QUEUE_RECORD = 'writeQueue.v1';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

const isUnsent = (write) => !write.isAcknowledged;
const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 401 && status !== 429;
const isSameKey = (queryKey, otherKey) => hashKey(queryKey) === hashKey(otherKey);
const listAffectedKeys = (write) => [write.queryKey, ...write.invalidatedKeys];

export const countUnsentWrites = ({ writes }) => writes.filter(isUnsent).length;

export const selectQueryWrites = ({ writes }, queryKey) =>
  writes.filter((write) => isSameKey(write.queryKey, queryKey));

export const hasUnsentQueryWrites = ({ writes }, queryKey) =>
  writes
    .filter(isUnsent)
    .flatMap(listAffectedKeys)
    .some((affectedKey) => isSameKey(affectedKey, queryKey));

/** Applies to a `fetchSnapshot` result the `writes` that its response is not known to include. */
export function overlayWrites({ includedWriteIds = [], ...body }, writes, applyWrite) {
  return writes
    .filter(({ id }) => !includedWriteIds.includes(id))
    .reduce((data, write) => applyWrite(data, write), body);
}

/**
 * One account's durable queue of writes, sent one at a time in order.
 *
 * An acknowledged write stays in the queue until a response that includes it has been stored.
 * Until then it is overlaid on older responses, so neither a slow refetch nor a restart undoes it.
 * Nothing is sent before `start`. `onError` receives text for the member.
 */
export async function openWriteQueue({ api, queryClient, storage, createId, onError }) {
  const restoredWrites = (await storage.readRecord(WRITE_QUEUE_RECORD)) ?? [];
  const store = createStore(() => ({ writes: restoredWrites }));
  let persistence = Promise.resolve();
  let activeFlush = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = true;

  const findNextWrite = () => (isStopped ? undefined : store.getState().writes.find(isUnsent));

  function updateWrites(update) {
    const writes = update(store.getState().writes);
    store.setState({ writes });
    persistence = storage.writeRecord(WRITE_QUEUE_RECORD, writes).catch(() => {
      if (writes.some(isUnsent)) onError(i18n.t('system.writeNotStored'));
    });
  }

  const removeWrites = (ids) =>
    updateWrites((writes) => writes.filter(({ id }) => !ids.includes(id)));

  /** Resolves to false when `write` must be sent again. */
  async function sendWrite(write) {
    try {
      await api[write.method.toLowerCase()](write.url, write.body);
    } catch (error) {
      if (isStopped || !isRefusal(error)) return false;
      removeWrites([write.id]);
      onError(i18n.t('system.writeRefused', { reason: error.message }));
      return true;
    }
    updateWrites((writes) =>
      writes.map((other) => (other === write ? { ...write, isAcknowledged: true } : other)),
    );
    return true;
  }

  async function sendUnsentWrites() {
    const staleKeysByHash = new Map();
    for (let write = findNextWrite(); write; write = findNextWrite()) {
      // This also stores the previous acknowledgement, so only the last sent write is ever replayed.
      await persistence;
      if (isStopped || !(await sendWrite(write))) break;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      for (const queryKey of listAffectedKeys(write)) {
        staleKeysByHash.set(hashKey(queryKey), queryKey);
      }
    }
    activeFlush = null;
    staleKeysByHash.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    if (findNextWrite()) {
      retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Sends the unsent writes now. Resolves when none is left or one has to wait for a retry. */
  async function flush() {
    clearTimeout(retryTimer);
    if (findNextWrite()) activeFlush ??= sendUnsentWrites();
    await activeFlush;
  }

  return {
    store,
    flush,
    hasUnsentWrites: () => store.getState().writes.some(isUnsent),

    enqueue({ queryKey, method, url, body, meta, invalidatedKeys = [] }) {
      const write = { id: createId(), queryKey, method, url, body, meta, invalidatedKeys };
      updateWrites((writes) => [...writes, write]);
      flush();
    },

    /** Fetches `url` and adds `includedWriteIds`: the writes acknowledged before the request. */
    async fetchSnapshot({ queryKey, url, params, signal }) {
      const includedWriteIds = selectQueryWrites(store.getState(), queryKey)
        .filter((write) => write.isAcknowledged)
        .map((write) => write.id);
      return { ...(await api.get(url, { params, signal })), includedWriteIds };
    },

    removeIncludedWrites({ includedWriteIds }) {
      if (includedWriteIds?.length) removeWrites(includedWriteIds);
    },

    start() {
      isStopped = false;
      flush();
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
