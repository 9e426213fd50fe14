// File format 1: "SLF1", 8-byte key id, 12-byte IV, AES-256-GCM ciphertext, 16-byte tag.
// The file's relative path is authenticated too, so a file moved to another path fails to open.
import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access, constants, mkdir, open, opendir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';

const ALGORITHM = 'aes-256-gcm';
const MAGIC = Buffer.from('SLF1');
const KEY_ID_LENGTH = 8;
const IV_LENGTH = 12;
const IV_OFFSET = MAGIC.length + KEY_ID_LENGTH;
const HEADER_LENGTH = IV_OFFSET + IV_LENGTH;
const TAG_LENGTH = 16;

async function runWithHandle(absolutePath, flags, callback) {
  const handle = await open(absolutePath, flags, 0o600);
  try {
    return await callback(handle);
  } finally {
    await handle.close();
  }
}

async function readBytes(handle, position, length) {
  return (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
}

const syncDirectory = (directory) => runWithHandle(directory, 'r', (handle) => handle.sync());

/** The key id in the first stored file found under `directory`, or null if it holds none. */
async function findStoredKeyId(directory) {
  for await (const entry of await opendir(directory)) {
    const memberDirectory = path.join(directory, entry.name);
    // Other processes delete files meanwhile, and a volume may hold entries such as lost+found.
    for (const fileName of await readdir(memberDirectory).catch(() => [])) {
      const header = await runWithHandle(path.join(memberDirectory, fileName), 'r', (handle) =>
        readBytes(handle, 0, IV_OFFSET),
      ).catch(() => null);
      if (header?.subarray(0, MAGIC.length).equals(MAGIC)) return header.subarray(MAGIC.length);
    }
  }
  return null;
}

/** Encrypted files under `directory`. Every `filePath` has the form `<user id>/<file id>`. */
export async function openFileStore({ directory, encryptionKey }) {
  const keyId = createHmac('sha256', encryptionKey)
    .update(MAGIC)
    .digest()
    .subarray(0, KEY_ID_LENGTH);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);
  const storedKeyId = await findStoredKeyId(directory);
  if (storedKeyId && !storedKeyId.equals(keyId)) {
    throw new Error(`FILE_ENCRYPTION_KEY is not the key that encrypted the files in ${directory}`);
  }

  async function* encryptChunks(filePath, source) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv).setAAD(Buffer.from(filePath));
    yield Buffer.concat([MAGIC, keyId, iv]);
    for await (const chunk of source instanceof Uint8Array ? [source] : source) {
      yield cipher.update(chunk);
    }
    yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
  }

  /** The stream ends with an error if the file was altered. */
  async function openReadStream(filePath) {
    const absolutePath = path.join(directory, filePath);
    const { iv, tag, tagOffset } = await runWithHandle(absolutePath, 'r', async (handle) => {
      const offset = (await handle.stat()).size - TAG_LENGTH;
      return {
        iv: await readBytes(handle, IV_OFFSET, IV_LENGTH),
        tag: await readBytes(handle, offset, TAG_LENGTH),
        tagOffset: offset,
      };
    });
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, iv);
    decipher.setAAD(Buffer.from(filePath)).setAuthTag(tag);
    if (tagOffset === HEADER_LENGTH) return decipher.end();
    const ciphertext = createReadStream(absolutePath, { start: HEADER_LENGTH, end: tagOffset - 1 });
    // `pipeline` destroys `decipher` with any error, which its consumer then receives.
    return pipeline(ciphertext, decipher, () => {});
  }

  return {
    openReadStream,

    readFile: async (filePath) => Buffer.concat(await (await openReadStream(filePath)).toArray()),

    /** Resolves once `source`, a Buffer or a stream, would survive a power failure. */
    async writeFile(filePath, source) {
      const absolutePath = path.join(directory, filePath);
      await mkdir(path.dirname(absolutePath), { recursive: true, mode: 0o700 });
      await runWithHandle(absolutePath, 'wx', async (handle) => {
        await handle.writeFile(encryptChunks(filePath, source));
        await handle.sync();
      });
      await Promise.all([syncDirectory(path.dirname(absolutePath)), syncDirectory(directory)]);
    },

    deleteFile: (filePath) => rm(path.join(directory, filePath), { force: true }),

    deleteMemberFiles: (userId) =>
      rm(path.join(directory, userId), { force: true, recursive: true, maxRetries: 3 }),
  };
}
