import { LOW_CONFIDENCE_THRESHOLD } from '@seedleaf/domain';
import { queryRow, queryRows } from '../../infrastructure/database.js';

const REPORT_COLUMNS = `id, status, error_text, collected_on, lab_name, printed_collected_on,
  created_at, confirmed_at`;

/** Returns null when a report with this `id` exists already, whoever owns it. */
export function insertReport(database, userId, { id, collectedOn, labName, status, createdAt }) {
  return queryRow(
    database,
    `insert into reports (id, user_id, collected_on, lab_name, status, created_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (id) do nothing
     returning ${REPORT_COLUMNS}`,
    [id, userId, collectedOn, labName, status, createdAt],
  );
}

export function findReport(database, userId, reportId) {
  return queryRow(
    database,
    `select ${REPORT_COLUMNS} from reports where user_id = $1 and id = $2`,
    [userId, reportId],
  );
}

export function listReports(database, userId) {
  return queryRows(
    database,
    `select ${REPORT_COLUMNS},
       (select count(*) from report_files where report_id = reports.id) as file_count,
       case status
         when 'confirmed' then (select count(*) from results where report_id = reports.id)
         else (select count(*) from extracted_rows where report_id = reports.id)
       end as row_count
     from reports where user_id = $1
     order by collected_on desc, created_at desc, id`,
    [userId],
  );
}

export function getReportUsage(database, userId) {
  return queryRow(
    database,
    `select (select count(*) from reports where user_id = $1) as report_count,
       (select count(*) from results where user_id = $1) as result_count,
       (select coalesce(sum(byte_count), 0) from report_files where user_id = $1) as byte_count`,
    [userId],
  );
}

export function updateReport(database, userId, report) {
  const { id, status, errorText, collectedOn, labName, printedCollectedOn, confirmedAt } = report;
  return queryRow(
    database,
    `update reports set status = $3, error_text = $4, collected_on = $5, lab_name = $6,
       printed_collected_on = $7, confirmed_at = $8
     where user_id = $1 and id = $2
     returning ${REPORT_COLUMNS}`,
    [userId, id, status, errorText, collectedOn, labName, printedCollectedOn, confirmedAt],
  );
}

export function deleteReport(database, userId, reportId) {
  return queryRows(database, 'delete from reports where user_id = $1 and id = $2', [
    userId,
    reportId,
  ]);
}

/** Another readable report of this member that holds one of the same files; a saved one first. */
export function findDuplicateReport(database, userId, reportId) {
  return queryRow(
    database,
    `select reports.id, status, collected_on
     from report_files as own
     join report_files as other using (user_id, content_hash)
     join reports on reports.id = other.report_id
     where own.user_id = $1 and own.report_id = $2 and other.report_id <> $2 and status <> 'failed'
     order by confirmed_at nulls last, created_at limit 1`,
    [userId, reportId],
  );
}

export function insertReportFiles(database, userId, reportId, files) {
  return queryRows(
    database,
    `insert into report_files
       (user_id, report_id, file_index, file_path, mime_type, byte_count, content_hash)
     select $1, $2, * from jsonb_to_recordset($3) as file
       ("fileIndex" int, "filePath" text, "mimeType" text, "byteCount" int, "contentHash" text)`,
    [userId, reportId, JSON.stringify(files)],
  );
}

/** The files of one report, or of all the member's reports when `reportId` is null. */
export function listReportFiles(database, userId, reportId = null) {
  return queryRows(
    database,
    `select report_id, file_index, file_path, mime_type, byte_count from report_files
     where user_id = $1 and ($2::uuid is null or report_id = $2)
     order by report_id, file_index`,
    [userId, reportId],
  );
}

export function insertExtractedRows(database, userId, reportId, rows) {
  return queryRows(
    database,
    `insert into extracted_rows (user_id, report_id, row_index, fields, crop_path)
     select $1, $2, * from jsonb_to_recordset($3) as row ("rowIndex" int, fields jsonb, "cropPath" text)`,
    [userId, reportId, JSON.stringify(rows)],
  );
}

export function listExtractedRows(database, userId, reportId) {
  return queryRows(
    database,
    `select row_index, fields, crop_path, crop_path is not null as has_crop from extracted_rows
     where user_id = $1 and report_id = $2 order by row_index`,
    [userId, reportId],
  );
}

export async function findCropPath(database, userId, reportId, rowIndex) {
  const row = await queryRow(
    database,
    'select crop_path from extracted_rows where user_id = $1 and report_id = $2 and row_index = $3',
    [userId, reportId, rowIndex],
  );
  return row?.cropPath ?? null;
}

/** The id of the member who owns `resultId`, if that result was read with low confidence. */
export async function findLowConfidenceOwnerId(database, resultId) {
  const row = await queryRow(
    database,
    'select user_id from results where id = $1 and confidence < $2',
    [resultId, LOW_CONFIDENCE_THRESHOLD],
  );
  return row?.userId ?? null;
}
