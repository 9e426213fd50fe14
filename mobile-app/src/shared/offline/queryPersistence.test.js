import { createTestDevice } from '../../../testing/runtime';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice();
});

afterEach(() => jest.useRealTimers());

const listStorageKeys = () => [...device.services.keyValueStorage.items.keys()];

async function persistResponse(name, data) {
  const options = { queryKey: [name], queryFn: () => data, meta: { isPersisted: true } };
  await device.getAccount().queryClient.fetchQuery({ ...options, staleTime: 0 });
  await jest.advanceTimersByTimeAsync(0);
}

test('stores a response without rewriting the other responses', async () => {
  await persistResponse('results', { text: 'x'.repeat(10_000) });
  const { setItem } = device.services.keyValueStorage;
  setItem.mockClear();
  await persistResponse('cycle', { count: 1 });
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.lastCall[1].length).toBeLessThan(10_000);
});

test('keeps one record per query across launches, under a name that omits the query key', async () => {
  await persistResponse('results', { count: 1 });
  await persistResponse('cycle', { count: 1 });
  const storageKeys = listStorageKeys();
  await device.launchApp();
  await persistResponse('cycle', { count: 2 });
  await device.launchApp();

  const { queryClient } = device.getAccount();
  expect(queryClient.getQueryData(['results'])).toEqual({ count: 1 });
  expect(queryClient.getQueryData(['cycle'])).toEqual({ count: 2 });
  expect(listStorageKeys()).toEqual(storageKeys);
  expect(storageKeys.join()).not.toMatch(/results|cycle/);
});
