import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from '../shared/api';
import { useAppStateChange, useRuntime } from '../shared/services';

/** Fetches the user, and moves their `timeZone` to the device's. */
async function syncUser({ account, services, session }, signal) {
  const getUser = () => session.store.getState().user;
  const previousUser = getUser();
  const user = await account.api.get('/me', { signal });
  // A profile change that finished during the request is newer than its response.
  if (getUser() === previousUser) await session.actions.setUser(user);

  // Unsent writes are dated in the old zone, and further west that date is still in the future.
  const timeZone = services.localization.getTimeZone();
  if (timeZone !== user.timeZone && !account.writeQueue.hasUnsentWrites()) {
    await account.api.put('/me', { timeZone });
    await session.actions.setUser({ ...getUser(), id: user.id, timeZone });
    account.queryClient.invalidateQueries({ predicate: (query) => query.meta?.isPersisted });
  }
  return null;
}

/** Sends queued writes and refreshes the user at launch, on resume and on reconnection. */
export function useAccountSync() {
  const runtime = useRuntime();
  const { writeQueue } = runtime.account;
  const isOffline = useIsOffline();

  useEffect(() => {
    writeQueue.start();
    return writeQueue.stop;
  }, [writeQueue]);
  useEffect(() => {
    if (!isOffline) writeQueue.flush();
  }, [isOffline, writeQueue]);
  useAppStateChange((state) => state === 'active' && writeQueue.flush());
  useQuery({ queryKey: ['userSync'], queryFn: ({ signal }) => syncUser(runtime, signal) });
}
