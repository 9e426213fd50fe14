import { queryRow, queryRows } from '../../infrastructure/database.js';

const COLUMNS = 'id, status, file_path, created_at, expires_at';

const listFilePaths = (rows) => rows.flatMap(({ filePath }) => filePath ?? []);

export function findExportJob(database, userId) {
  return queryRow(database, `select ${COLUMNS} from export_jobs where user_id = $1`, [userId]);
}

export function insertExportJob(database, userId, { status, createdAt, expiresAt }) {
  return queryRow(
    database,
    `insert into export_jobs (user_id, status, created_at, expires_at) values ($1, $2, $3, $4)
     returning ${COLUMNS}`,
    [userId, status, createdAt, expiresAt],
  );
}

/** Returns false when the export is no longer pending. */
export async function settleExportJob(database, { userId, exportId }, status, filePath = null) {
  const row = await queryRow(
    database,
    `update export_jobs set status = $3, file_path = $4
     where user_id = $1 and id = $2 and status = 'pending' returning id`,
    [userId, exportId, status, filePath],
  );
  return row !== null;
}

/** Returns the paths of the files to release. */
export async function deleteExportJob(database, userId) {
  const sql = 'delete from export_jobs where user_id = $1 returning file_path';
  return listFilePaths(await queryRows(database, sql, [userId]));
}

/** Returns the paths of the files to release. */
export async function deleteExpiredExportJobs(database, now) {
  const sql = 'delete from export_jobs where expires_at <= $1 returning file_path';
  return listFilePaths(await queryRows(database, sql, [now]));
}
