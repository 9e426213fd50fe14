import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { describe, it } from 'node:test';
import { useTestServer } from '../../testing/testServer.js';
import { MINUTE_MS } from './clock.js';
import { runTransaction } from './database.js';
import { openFileStore } from './fileStore.js';
import { fileDeletionJob, releaseFiles, storeFiles } from './storedFiles.js';

const server = useTestServer();
const CONTENT = Buffer.from('Ferritin 42 ng/mL');

const createUserId = async () => (await server.createMember()).user.id;
const resolvePath = (filePath) => path.join(server.config.files.directory, filePath);
const countFiles = async (userId) => (await readdir(resolvePath(userId))).length;
const storeSources = (userId, sources, context = server.context) =>
  storeFiles(context, userId, sources, (_, filePaths) => filePaths);

describe('file store', () => {
  it('returns buffers and streams unchanged, and keeps only ciphertext on disk', async () => {
    const chunks = [randomBytes(100_000), CONTENT];
    const filePaths = await storeSources(await createUserId(), [
      CONTENT,
      Readable.from(chunks),
      Buffer.alloc(0),
    ]);
    const contents = await Promise.all(filePaths.map(server.context.fileStore.readFile));
    assert.deepEqual(contents, [CONTENT, Buffer.concat(chunks), Buffer.alloc(0)]);
    assert.equal((await readFile(resolvePath(filePaths[0]))).includes('Ferritin'), false);
  });

  it('refuses a file that was altered or moved', async () => {
    const [alteredPath, movedPath] = await storeSources(await createUserId(), [CONTENT, CONTENT]);
    await copyFile(resolvePath(alteredPath), resolvePath(movedPath));
    const bytes = await readFile(resolvePath(alteredPath));
    bytes[30] ^= 1;
    await writeFile(resolvePath(alteredPath), bytes);
    for (const filePath of [alteredPath, movedPath]) {
      await assert.rejects(server.context.fileStore.readFile(filePath), /unable to authenticate/);
    }
  });

  it('does not open with a key other than that of its files', async () => {
    await storeSources(await createUserId(), [CONTENT]);
    const options = { ...server.config.files, encryptionKey: randomBytes(32) };
    await assert.rejects(openFileStore(options), /FILE_ENCRYPTION_KEY is not the key/);
  });
});

describe('storeFiles', () => {
  it('deletes the files when the transaction fails', async () => {
    const userId = await createUserId();
    const failInsert = () => Promise.reject(new Error('insert failed'));
    await assert.rejects(
      storeFiles(server.context, userId, [CONTENT], failInsert),
      /insert failed/,
    );
    assert.equal(await countFiles(userId), 0);
  });

  it('leaves the files of a writer that never returns to the job, after the write timeout', async () => {
    const userId = await createUserId();
    await new Promise((onWritten) => {
      const writeAndHang = async (filePath, source) => {
        onWritten(await server.context.fileStore.writeFile(filePath, source));
        await new Promise(() => {});
      };
      storeSources(userId, [CONTENT], {
        ...server.context,
        fileStore: { writeFile: writeAndHang },
      });
    });
    await server.runJob(fileDeletionJob.name);
    assert.equal(await countFiles(userId), 1);
    server.clock.advance(15 * MINUTE_MS);
    await server.runJob(fileDeletionJob.name);
    assert.equal(await countFiles(userId), 0);
  });

  it('leaves nothing for an account that was deleted meanwhile', async () => {
    const member = await server.createMember();
    await member.delete('/me', { confirmationText: 'DELETE' });
    await server.runJobs();
    const openDeletedFile = () => createReadStream(resolvePath(`${member.user.id}/deleted`));
    for (const createSource of [() => CONTENT, openDeletedFile]) {
      const storing = storeSources(member.user.id, [createSource()]);
      await assert.rejects(storing, { code: 'account_closed' });
      await assert.rejects(countFiles(member.user.id), { code: 'ENOENT' });
    }
  });
});

describe('releaseFiles', () => {
  it('deletes the files only if its transaction commits', async () => {
    const userId = await createUserId();
    const filePaths = await storeSources(userId, [CONTENT]);
    const rolledBack = runTransaction(server.context, async (context) => {
      await releaseFiles(context, filePaths);
      throw new Error('rolled back');
    });
    await assert.rejects(rolledBack, /rolled back/);
    await server.runJob(fileDeletionJob.name);
    assert.equal(await countFiles(userId), 1);

    await runTransaction(server.context, (context) => releaseFiles(context, filePaths));
    await server.runJobs();
    assert.equal(await countFiles(userId), 0);
  });
});
