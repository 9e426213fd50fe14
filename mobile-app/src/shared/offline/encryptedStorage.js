import { createMutex } from './mutex';

/**
 * Named JSON records of one account, encrypted with that account's key from secure storage.
 * Writes reach the device in call order.
 */
export async function openEncryptedStorage({ cipher, keyValueStorage, secureStorage }, userId) {
  const keyName = `encryptionKey.${userId}`;
  const prefix = `account.${userId}.`;
  const runExclusive = createMutex();
  const unwrittenValues = new Map();
  let isClosed = false;

  let key = await secureStorage.getItem(keyName);
  if (!key) {
    key = await cipher.generateKey();
    await secureStorage.setItem(keyName, key);
  }

  /** Encrypts only the latest value, so a burst of writes to one record costs one encryption. */
  async function flushRecord(name) {
    if (!unwrittenValues.has(name)) return;
    const value = unwrittenValues.get(name);
    await keyValueStorage.setItem(prefix + name, await cipher.encrypt(key, JSON.stringify(value)));
    if (unwrittenValues.get(name) === value) unwrittenValues.delete(name);
  }

  return {
    /** Resolves to null for a record that is absent, corrupt or encrypted with a lost key. */
    async readRecord(name) {
      const ciphertext = await keyValueStorage.getItem(prefix + name);
      if (ciphertext === null) return null;
      return cipher.decrypt(key, ciphertext).then(JSON.parse, () => null);
    },

    async writeRecord(name, value) {
      if (isClosed) return;
      unwrittenValues.set(name, value);
      await runExclusive(() => flushRecord(name));
    },

    /** Ignores later writes and erases all but `keptNames`; with none kept, erases the key too. */
    erase({ keptNames }) {
      isClosed = true;
      return runExclusive(async () => {
        if (keptNames.length === 0) await secureStorage.removeItem(keyName);
        const erasedKeys = (await keyValueStorage.getAllKeys()).filter(
          (storageKey) =>
            storageKey.startsWith(prefix) && !keptNames.includes(storageKey.slice(prefix.length)),
        );
        await Promise.all(erasedKeys.map((storageKey) => keyValueStorage.removeItem(storageKey)));
      });
    },
  };
}
