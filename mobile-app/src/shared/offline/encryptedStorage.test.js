import { createFakeServer } from '../../../../dev/fake-server';
import { createTestServices } from '../../../testing/testServices';
import { openEncryptedStorage } from './encryptedStorage';

let services;
let storage;

beforeEach(async () => {
  services = createTestServices(createFakeServer());
  storage = await openEncryptedStorage(services, 'user-1');
});

test('stores the last of a burst of writes', async () => {
  await Promise.all([1, 2, 3].map((count) => storage.writeRecord('record', { count })));
  expect(await storage.readRecord('record')).toEqual({ count: 3 });
  expect(services.keyValueStorage.setItem).toHaveBeenCalledTimes(1);
});

test("keeps each stored value under Android's 2 MB read limit", async () => {
  const returnText = async (key, text) => text;
  const cipher = { encrypt: returnText, decrypt: returnText };
  storage = await openEncryptedStorage({ ...services, cipher }, 'user-1');
  // With its quotation marks, the second text fills exactly one chunk.
  for (const length of [3_000_000, 999_998, 10]) {
    await storage.writeRecord('record', 'x'.repeat(length));
    expect((await storage.readRecord('record')).length).toBe(length);
  }
  const storedLengths = [...services.keyValueStorage.items.values()].map(({ length }) => length);
  expect(Math.max(...storedLengths)).toBeLessThan(2_000_000);
});

test('reads null once the key is lost', async () => {
  await storage.writeRecord('record', { count: 1 });
  services.secureStorage.items.clear();
  const reopenedStorage = await openEncryptedStorage(services, 'user-1');
  expect(await reopenedStorage.readRecord('record')).toBeNull();
});

test('rejects, rather than reads null, when the device fails to read', async () => {
  services.keyValueStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await expect(storage.readRecord('record')).rejects.toThrow('I/O error');
});
