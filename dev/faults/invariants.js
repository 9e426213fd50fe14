import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { openFileStore } from '../../backend/src/infrastructure/fileStore.js';
import { fileDeletionJob } from '../../backend/src/infrastructure/storedFiles.js';
import { waitUntil } from '../../backend/testing/waitUntil.js';

/** Each query selects the rows that violate the invariant. */
const VIOLATION_QUERIES = {
  'no report stays in progress': `select id from reports where status in ('uploaded', 'reading')`,
  'no export stays pending': `select id from export_jobs where status = 'pending'`,
  'every closed account is deleted': 'select id from users where closed_at is not null',
  'no file awaits deletion': 'select file_path from unreferenced_files',
};

const REFERENCED_FILES_QUERY = `
  select file_path from report_files
  union all select crop_path from extracted_rows where crop_path is not null
  union all select file_path from export_jobs where file_path is not null`;

async function waitForEmptyQueues(database) {
  const sql = `select from pgboss.job where state in ('created', 'retry', 'active')`;
  await waitUntil(async () => (await database.query(sql)).rowCount === 0, { intervalMs: 200 });
}

/**
 * Waits for the running workers, then checks that database and file store agree. Rather than wait
 * up to 20 minutes, it expires the files of killed writers and queues their scheduled deletion.
 */
export async function assertStorageConsistent(
  { database, settings },
  directory = settings.FILE_STORAGE_DIRECTORY,
) {
  await waitForEmptyQueues(database);
  await database.query(`update unreferenced_files set delete_after = '-infinity'`);
  await database.query('insert into pgboss.job (name) values ($1)', [fileDeletionJob.name]);
  await waitForEmptyQueues(database);

  for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
    assert.deepEqual((await database.query(sql)).rows, [], invariant);
  }
  const { rows } = await database.query(REFERENCED_FILES_QUERY);
  const entries = await readdir(directory, { recursive: true });
  const filePaths = entries.filter((entry) => entry.includes('/'));
  assert.deepEqual(filePaths.sort(), rows.map((row) => row.file_path).sort());

  const encryptionKey = Buffer.from(settings.FILE_ENCRYPTION_KEY, 'base64');
  const fileStore = await openFileStore({ directory, encryptionKey });
  // Decryption fails for a truncated file.
  for (const filePath of filePaths) await fileStore.readFile(filePath);
}
