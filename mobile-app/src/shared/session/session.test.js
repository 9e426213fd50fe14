import { createTestDevice, listPeriodStarts } from '../../../testing/runtime';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice();
});

afterEach(() => jest.useRealTimers());

const getActions = () => device.getRuntime().session.actions;
const getStoredToken = () => JSON.parse(device.services.secureStorage.items.get('session')).token;
const getTokenStatus = async (token) => (await device.server.createClient(token).get('/me')).status;

/** Leaves a cached cycle, an unsent write, a stored value and changed preferences on the device. */
async function fillDevice() {
  await device.member.put('/me', { lastPeriodStart: '2026-12-10' });
  await device.fetchCycle();
  device.getAccount().valueStore.setState({ seenPlanVersion: 3 });
  await device.getRuntime().preferences.update({ themeMode: 'dark', isBiometricLockEnabled: true });
  device.server.switches.isOffline = true;
  device.logPeriod('2027-01-10');
  await jest.advanceTimersByTimeAsync(0);
  device.server.switches.isOffline = false;
  device.services.clearTemporaryFiles.mockClear();
}

function expectErasedDevice() {
  const { keyValueStorage, secureStorage, clearTemporaryFiles } = device.services;
  expect([...secureStorage.items.keys()]).toEqual([]);
  expect([...keyValueStorage.items.keys()]).toEqual(['preferences']);
  expect(JSON.parse(keyValueStorage.items.get('preferences'))).toEqual({
    themeMode: 'dark',
    isPrivacyModeEnabled: false,
    isBiometricLockEnabled: false,
  });
  expect(clearTemporaryFiles).toHaveBeenCalled();
}

test('restores the user, cache, values and preferences without the server', async () => {
  await fillDevice();
  device.server.switches.isOffline = true;
  await device.launchApp();
  const { user, account } = device.getSessionState();
  expect(user).toEqual(device.member.user);
  expect(account.queryClient.getQueryState(['cycle'])).toMatchObject({
    data: { entries: [{ periodStart: '2026-12-10' }] },
    isInvalidated: true,
  });
  expect(account.valueStore.getState()).toEqual({ seenPlanVersion: 3 });
  expect(device.getRuntime().preferences.store.getState().isBiometricLockEnabled).toBe(true);
});

test('deletes picked files and exports at the next launch', async () => {
  await fillDevice();
  await device.launchApp();
  expect(device.services.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('persists only the queries that ask for it', async () => {
  const { api, queryClient } = device.getAccount();
  const queryKey = ['partner', 'summary'];
  await queryClient.fetchQuery({ queryKey, queryFn: () => api.get('/partner/summary') });
  await fillDevice();
  await device.launchApp();
  const queries = device.getAccount().queryClient.getQueryCache().getAll();
  expect(queries.map((query) => query.queryKey)).toEqual([['cycle']]);
});

test('stores no readable member data or token outside secure storage', async () => {
  await fillDevice();
  const values = [...device.services.keyValueStorage.items.values()];
  expect(values).toHaveLength(5);
  for (const secret of [
    '2026-12-10',
    '2027-01-10',
    'Fictional',
    device.member.email,
    getStoredToken(),
  ]) {
    expect(values.join()).not.toContain(secret);
  }
});

test('sign-out revokes the token and leaves nothing for the next user', async () => {
  await fillDevice();
  const token = getStoredToken();
  await getActions().signOut();
  expectErasedDevice();
  expect(await getTokenStatus(token)).toBe(401);

  await device.signIn(await device.server.createMember());
  expect(device.getAccount().queryClient.getQueryCache().getAll()).toEqual([]);
  expect(device.getAccount().valueStore.getState()).toEqual({});
});

test('sign-out works offline', async () => {
  await fillDevice();
  device.server.switches.isOffline = true;
  await getActions().signOut();
  expectErasedDevice();
});

test('a refused deletion keeps the session', async () => {
  await expect(getActions().deleteAccount({ confirmationText: 'no' })).rejects.toMatchObject({
    status: 400,
  });
  expect(device.getSessionState().user).toEqual(device.member.user);
});

test('deletion erases the device even when a 401 arrives before its response', async () => {
  await fillDevice();
  device.server.switches.latencyMs = 500;
  const deletion = getActions().deleteAccount({ confirmationText: 'DELETE' });
  await jest.advanceTimersByTimeAsync(0);
  device.server.switches.latencyMs = 0;
  await expect(device.getAccount().api.get('/me')).rejects.toMatchObject({ status: 401 });
  await jest.advanceTimersByTimeAsync(500);
  await deletion;
  expect(device.getSessionState()).toMatchObject({ user: null, signOutReason: 'deleted' });
  expectErasedDevice();
});

test('a 401 erases the token and everything else but the queue and its key', async () => {
  await fillDevice();
  await device.server.createClient(getStoredToken()).post('/auth/signout');
  await expect(device.getAccount().api.get('/me')).rejects.toMatchObject({ status: 401 });
  await jest.advanceTimersByTimeAsync(0);
  const { id } = device.member.user;
  expect(await device.services.secureStorage.getAllKeys()).toEqual([`encryptionKey.${id}`]);
  expect(await device.services.keyValueStorage.getAllKeys()).toEqual([
    'preferences',
    `account.${id}.writeQueue.v1#0`,
  ]);
});

test('signing in again replaces the token and keeps the queue; a wrong password changes nothing', async () => {
  await fillDevice();
  const oldToken = getStoredToken();
  await expect(
    device.signIn({ ...device.member, password: 'wrong password' }),
  ).rejects.toMatchObject({ status: 401 });
  expect(getStoredToken()).toBe(oldToken);

  await device.signIn(device.member);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await getTokenStatus(oldToken)).toBe(401);
  expect(await listPeriodStarts(device.member)).toEqual(['2026-12-10', '2027-01-10']);
});

test('a reinstall does not resume the session that the keychain kept', async () => {
  device.services.keyValueStorage.items.clear();
  await device.launchApp();
  expect(device.getSessionState().user).toBeNull();
  expect(await device.services.secureStorage.getAllKeys()).toEqual([]);
});
