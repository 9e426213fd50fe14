import { createTestDevice, listPeriodStarts } from '../../../testing/runtime';
import { hasUnsentQueryWrites, overlayWrites } from './writeQueue';

const DATES = ['2026-12-10', '2026-11-10', '2027-01-10'];

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice();
});

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getQueuedWrites = () => device.getAccount().writeQueue.store.getState().writes;
const listSentDates = () => device.server.requests.flatMap(({ body }) => body?.periodStart ?? []);

function listShownDates() {
  const snapshot = device.getAccount().queryClient.getQueryData(['cycle']);
  const addEntry = (data, { body }) => ({ entries: [...data.entries, body] });
  return overlayWrites(snapshot, getQueuedWrites(), addEntry).entries.map(
    (entry) => entry.periodStart,
  );
}

test('sends a write only after it is stored', async () => {
  device.services.keyValueStorage.setItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500)),
  );
  device.logPeriod(DATES[0]);
  await advanceTime(499);
  expect(listSentDates()).toEqual([]);
  await advanceTime(1);
  expect(listSentDates()).toEqual([DATES[0]]);
});

test('reports a write that cannot be stored, and still sends it', async () => {
  device.services.keyValueStorage.setItem.mockRejectedValue(new Error('The disk is full.'));
  device.logPeriod(DATES[0]);
  await advanceTime(0);
  expect(device.onWriteError.mock.calls).toEqual([[expect.stringContaining("couldn't store")]]);
  expect(await listPeriodStarts(device.member)).toEqual([DATES[0]]);
});

test('an unsent write concerns only its own query and the queries that it invalidates', async () => {
  const { enqueue, store } = device.getAccount().writeQueue;
  const listAffectedNames = () =>
    ['cycle', 'test-plan', 'questions'].filter((name) =>
      hasUnsentQueryWrites(store.getState(), [name]),
    );
  const body = { id: device.services.createId(), periodStart: DATES[0] };
  enqueue({
    queryKey: ['cycle'],
    method: 'POST',
    url: '/cycle',
    body,
    invalidatedKeys: [['test-plan']],
  });
  expect(listAffectedNames()).toEqual(['cycle', 'test-plan']);
  await advanceTime(0);
  expect(listAffectedNames()).toEqual([]);
});

test('replays offline writes in order after a restart', async () => {
  device.server.switches.isOffline = true;
  DATES.forEach(device.logPeriod);
  await advanceTime(0);
  device.server.switches.isOffline = false;
  await device.launchApp();
  await advanceTime(0);
  expect(listSentDates()).toEqual(DATES);
});

test.each([500, 503, 429])(
  'retries a %i with a doubling delay of at most a minute',
  async (status) => {
    device.server.switches.errorStatus = status;
    DATES.forEach(device.logPeriod);
    await advanceTime(0);
    for (const [index, delaySeconds] of [1, 2, 4, 8, 16, 32, 60, 60].entries()) {
      await advanceTime(delaySeconds * 1000 - 1);
      expect(listSentDates()).toEqual(Array(index + 1).fill(DATES[0]));
      await advanceTime(1);
      expect(listSentDates()).toHaveLength(index + 2);
    }
    device.server.switches.errorStatus = null;
    await advanceTime(60_000);
    expect(await listPeriodStarts(device.member)).toEqual([...DATES].sort());
    expect(device.onWriteError).not.toHaveBeenCalled();
  },
);

test('repeats the identical request after a dropped response', async () => {
  device.server.switches.dropsResponses = true;
  device.logPeriod(DATES[0]);
  await advanceTime(0);
  device.server.switches.dropsResponses = false;
  await advanceTime(60_000);
  const requests = device.server.requests.filter(({ url }) => url === '/cycle');
  expect(requests).toEqual([requests[0], requests[0]]);
  expect(await listPeriodStarts(device.member)).toEqual([DATES[0]]);
});

test('reports and drops a refused write without blocking the next', async () => {
  ['2030-01-01', DATES[0]].forEach(device.logPeriod);
  await advanceTime(60_000);
  expect(listSentDates()).toEqual(['2030-01-01', DATES[0]]);
  expect(device.onWriteError.mock.calls).toEqual([[expect.stringContaining('future')]]);
});

test('shows an acknowledged write over a response that was requested before it', async () => {
  device.server.switches.latencyMs = 1000;
  const staleFetch = device.fetchCycle();
  await advanceTime(0);
  device.server.switches.latencyMs = 0;
  device.logPeriod(DATES[0]);
  await advanceTime(1000);
  expect((await staleFetch).entries).toEqual([]);
  expect(listShownDates()).toEqual([DATES[0]]);
});

test('keeps an acknowledged write until a stored response includes it', async () => {
  await device.fetchCycle();
  device.logPeriod(DATES[0]);
  await advanceTime(0);
  await device.launchApp();
  expect(listShownDates()).toEqual([DATES[0]]);

  await device.fetchCycle();
  await advanceTime(0);
  expect(getQueuedWrites()).toEqual([]);
  expect(listShownDates()).toEqual([DATES[0]]);
  expect(listSentDates()).toEqual([DATES[0]]);
});

test('keeps writes through a 401 for the same user, and never sends them as another', async () => {
  const otherMember = await device.server.createMember();
  const sessions = device.server.context.getTable('sessions');
  sessions.remove(({ token }) => ![device.member.token, otherMember.token].includes(token));
  device.logPeriod(DATES[0]);
  await advanceTime(60_000);
  expect(device.getSessionState()).toMatchObject({ user: null, signOutReason: 'expired' });

  await device.launchApp();
  await device.signIn(otherMember);
  await advanceTime(60_000);
  expect(getQueuedWrites()).toEqual([]);
  expect(await listPeriodStarts(otherMember)).toEqual([]);

  await device.getRuntime().session.actions.signOut();
  await device.signIn(device.member);
  await advanceTime(0);
  expect(await listPeriodStarts(device.member)).toEqual([DATES[0]]);
});

test('sends and stores nothing more after a sign-out during a request', async () => {
  device.server.switches.latencyMs = 1000;
  DATES.forEach(device.logPeriod);
  await advanceTime(0);
  await device.getRuntime().session.actions.signOut();
  await advanceTime(60_000);
  expect(listSentDates()).toEqual([DATES[0]]);
  expect(await device.services.keyValueStorage.getAllKeys()).toEqual(['preferences']);
});
