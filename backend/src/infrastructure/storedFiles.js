// Keeps the file store consistent with the database. Every file on disk is either referenced by a
// committed row or listed in unreferenced_files, so a crash at any point leaves no orphan.
import { randomUUID } from 'node:crypto';
import { getTimeAfter, MINUTE_MS } from './clock.js';
import { queryRows, runTransaction } from './database.js';
import { enqueueJob } from './jobQueue.js';
import {
  createAccountClosedError,
  isAccountClosed,
  runMemberTransaction,
} from './memberTransaction.js';

const WRITE_TIMEOUT_MS = 15 * MINUTE_MS;
const DELETION_BATCH_SIZE = 500;

async function deleteUnreferencedBatch({ database, fileStore, clock }) {
  const rows = await queryRows(
    database,
    `delete from unreferenced_files where file_path in (
       select file_path from unreferenced_files where delete_after <= $1
       limit $2 for update skip locked
     ) returning file_path`,
    [clock.now(), DELETION_BATCH_SIZE],
  );
  for (const { filePath } of rows) await fileStore.deleteFile(filePath);
  return rows.length;
}

async function deleteUnreferencedFiles(context) {
  let deletedCount;
  do deletedCount = await runTransaction(context, deleteUnreferencedBatch);
  while (deletedCount === DELETION_BATCH_SIZE);
}

export const fileDeletionJob = {
  name: 'delete-unreferenced-files',
  schedule: '*/5 * * * *',
  handle: deleteUnreferencedFiles,
};

function insertUnreferencedFiles(database, filePaths, deleteAfter) {
  return queryRows(
    database,
    'insert into unreferenced_files select unnest($1::text[]), $2 on conflict do nothing',
    [filePaths, deleteAfter],
  );
}

async function claimFiles({ database, clock }, filePaths) {
  const rows = await queryRows(
    database,
    'delete from unreferenced_files where file_path = any($1) and delete_after > $2 returning 1',
    [filePaths, clock.now()],
  );
  if (rows.length < filePaths.length) {
    throw new Error(`Writing ${filePaths.length} files took longer than ${WRITE_TIMEOUT_MS} ms`);
  }
}

// A commit whose answer was lost may have claimed the files, so the table decides what is deleted.
async function deleteUnclaimedFiles(context, filePaths) {
  await queryRows(
    context.database,
    'update unreferenced_files set delete_after = $2 where file_path = any($1)',
    [filePaths, context.clock.now()],
  );
  await deleteUnreferencedFiles(context);
}

async function writeUnreferencedFiles(context, filePaths, sources) {
  const { database, fileStore } = context;
  // A Readable that fails before its turn must not end the process; reading it throws the error.
  for (const source of sources) source.on?.('error', () => {});
  await insertUnreferencedFiles(database, filePaths, getTimeAfter(context, WRITE_TIMEOUT_MS));
  const writes = sources.map((source, index) => fileStore.writeFile(filePaths[index], source));
  // No write may still be running when a failure leads to the deletion of the files.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/**
 * Writes `sources` (Buffers or streams) durably, then calls `callback(context, filePaths, user)`
 * in a member transaction to insert the rows that reference them. Unless that transaction
 * commits, the files are deleted. An array of sources is written concurrently, and an async
 * iterable one source at a time.
 */
export async function storeFiles(outerContext, userId, sources, callback) {
  const { fileStore, isInTransaction } = outerContext;
  if (isInTransaction) throw new Error('storeFiles must be called outside a transaction');
  const filePaths = [];
  function writeBatch(batch) {
    const batchPaths = batch.map(() => `${userId}/${randomUUID()}`);
    filePaths.push(...batchPaths);
    return writeUnreferencedFiles(outerContext, batchPaths, batch);
  }
  try {
    if (Array.isArray(sources)) await writeBatch(sources);
    else for await (const source of sources) await writeBatch([source]);
    return await runMemberTransaction(outerContext, userId, async (context, user) => {
      await claimFiles(context, filePaths);
      return callback(context, filePaths, user);
    });
  } catch (error) {
    // If the database is unreachable, fileDeletionJob deletes the files after WRITE_TIMEOUT_MS.
    await deleteUnclaimedFiles(outerContext, filePaths).catch(() => {});
    if (!(await isAccountClosed(outerContext, userId))) throw error;
    // Deleting the account fails a write in progress, and a later write recreates its directory.
    await fileStore.deleteMemberFiles(userId);
    throw createAccountClosedError();
  }
}

/** Deletes `filePaths` once the transaction of `context` commits. */
export async function releaseFiles(context, filePaths) {
  if (filePaths.length === 0) return;
  await insertUnreferencedFiles(context.database, filePaths, context.clock.now());
  await enqueueJob(context, fileDeletionJob.name);
}
