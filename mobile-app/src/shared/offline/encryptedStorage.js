import { createMutex } from './mutex';

// On Android, AsyncStorage writes a value of more than about 2 MB but cannot read it back.
const CHUNK_LENGTH = 1_000_000;

/** The last chunk is always shorter than CHUNK_LENGTH, which marks the end of `text`. */
async function writeChunks(keyValueStorage, storageKey, text) {
  for (let offset = 0; offset <= text.length; offset += CHUNK_LENGTH) {
    const chunk = text.slice(offset, offset + CHUNK_LENGTH);
    await keyValueStorage.setItem(`${storageKey}#${offset}`, chunk);
  }
}

async function readChunks(keyValueStorage, storageKey) {
  let text = '';
  for (let offset = 0; offset === text.length; offset += CHUNK_LENGTH) {
    text += (await keyValueStorage.getItem(`${storageKey}#${offset}`)) ?? '';
  }
  return text;
}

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
    const ciphertext = await cipher.encrypt(key, JSON.stringify(value));
    await writeChunks(keyValueStorage, prefix + name, ciphertext);
    if (unwrittenValues.get(name) === value) unwrittenValues.delete(name);
  }

  /** Resolves to null for a record that is absent, corrupt or encrypted with a lost key. */
  async function readRecord(name) {
    const ciphertext = await readChunks(keyValueStorage, prefix + name);
    if (!ciphertext) return null;
    return cipher.decrypt(key, ciphertext).then(JSON.parse, () => null);
  }

  return {
    readRecord,

    /** Resolves to every readable record whose name starts with `namePrefix`. */
    async readRecords(namePrefix) {
      const names = (await keyValueStorage.getAllKeys())
        .filter((storageKey) => storageKey.startsWith(prefix + namePrefix))
        .map((storageKey) => storageKey.slice(prefix.length, storageKey.lastIndexOf('#')));
      return (await Promise.all([...new Set(names)].map(readRecord))).filter(Boolean);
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
            storageKey.startsWith(prefix) &&
            !keptNames.some((name) => storageKey.startsWith(`${prefix}${name}#`)),
        );
        await Promise.all(erasedKeys.map((storageKey) => keyValueStorage.removeItem(storageKey)));
      });
    },
  };
}
