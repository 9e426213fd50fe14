import { createStore } from 'zustand';
import { createApiClient, createQueryClient } from '../api';
import {
  openEncryptedStorage,
  openWriteQueue,
  persistQueries,
  WRITE_QUEUE_RECORD,
} from '../offline';

const USER_RECORD = 'user.v1';
const VALUES_RECORD = 'values.v1';

/** What screens use while nobody is signed in. It has no token and stores nothing. */
export function createAnonymousAccount({ services, connectivity }) {
  return {
    api: createApiClient({ services, connectivity }),
    queryClient: createQueryClient(services.queryOptions),
    writeQueue: { store: createStore(() => ({ writes: [] })) },
  };
}

/**
 * Opens what the device holds for `userId`. Each account has its own token, query client, write
 * queue and encryption key, so nothing of one account can be shown in or sent to another.
 */
export async function openAccount(environment, { userId, token: initialToken, onUnauthorized }) {
  const { services, connectivity, onWriteError } = environment;
  let token = initialToken;
  const api = createApiClient({ services, connectivity, getToken: () => token, onUnauthorized });
  const queryClient = createQueryClient(services.queryOptions);
  const storage = await openEncryptedStorage(services, userId);
  const writeQueue = await openWriteQueue({
    api,
    queryClient,
    storage,
    createId: services.createId,
    onError: onWriteError,
  });
  const [stopPersisting, cachedUser, storedValues] = await Promise.all([
    persistQueries({
      queryClient,
      storage,
      createId: services.createId,
      onPersisted: writeQueue.removeIncludedWrites,
    }),
    storage.readRecord(USER_RECORD),
    storage.readRecord(VALUES_RECORD),
  ]);
  const valueStore = createStore(() => storedValues ?? {});
  valueStore.subscribe((values) => storage.writeRecord(VALUES_RECORD, values));

  return {
    api,
    queryClient,
    writeQueue,
    valueStore,
    cachedUser,
    cacheUser: (user) => storage.writeRecord(USER_RECORD, user),

    /** Does not wait or fail: offline, the token is forgotten here and expires on the server. */
    revokeToken() {
      api.post('/auth/signout').catch(() => {});
      token = null;
    },

    setToken(nextToken) {
      token = nextToken;
    },

    close({ keepsUnsentWrites }) {
      token = null;
      writeQueue.stop();
      stopPersisting();
      queryClient.clear();
      const keepsQueue = keepsUnsentWrites && writeQueue.hasUnsentWrites();
      return storage.erase({ keptNames: keepsQueue ? [WRITE_QUEUE_RECORD] : [] });
    },
  };
}
