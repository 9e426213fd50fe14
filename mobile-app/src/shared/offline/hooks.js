import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApiQuery } from '../api';
import { useRuntime } from '../services';
import {
  countUnsentWrites,
  hasUnsentQueryWrites,
  overlayWrites,
  selectQueryWrites,
} from './writeQueue';

const useWriteQueue = () => useRuntime().account.writeQueue;

/**
 * A persisted query whose `data` shows the queued writes of `queryKey`. `applyWrite(data, write)`
 * must be pure and idempotent: after a dropped response, `data` already holds `write`.
 */
export function useQueuedQuery({ queryKey, url, params, applyWrite, ...options }) {
  const writeQueue = useWriteQueue();
  const writes = useStore(
    writeQueue.store,
    useShallow((state) => selectQueryWrites(state, queryKey)),
  );
  return useApiQuery({
    ...options,
    queryKey,
    isPersisted: true,
    queryFn: ({ signal }) => writeQueue.fetchSnapshot({ queryKey, url, params, signal }),
    select: useCallback(
      (snapshot) => overlayWrites(snapshot, writes, applyWrite),
      [writes, applyWrite],
    ),
  });
}

/** Returns `enqueueWrite({ queryKey, method, url, body, meta, invalidatedKeys })`. */
export function useEnqueueWrite() {
  return useWriteQueue().enqueue;
}

export function useUnsentWriteCount() {
  return useStore(useWriteQueue().store, countUnsentWrites);
}

/** True while a write that changes the response of `queryKey` has not reached the server. */
export function useHasUnsentWrites(queryKey) {
  return useStore(useWriteQueue().store, (state) => hasUnsentQueryWrites(state, queryKey));
}
