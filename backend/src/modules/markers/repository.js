import { queryRow, queryRows } from '../../infrastructure/database.js';
import { convertToCamelCase, convertToSnakeCase } from '../../infrastructure/letterCase.js';

const WRITABLE_COLUMNS = `
  report_id, measured_on, lab_name, marker_code, printed_name, value, comparator, unit,
  lab_ref_low, lab_ref_high, lab_ref_unit, printed_ranges, stated_cycle_phase, confidence,
  flag_reasons, source_row_index, is_member_edited, is_reviewer_verified, corrected_from,
  value_canonical, status, direction, reference_range, optimal_range, range_source, referral,
  cycle_phase, cycle_day, scoring_flags`;

const SELECT_RESULTS = `select id, ${WRITABLE_COLUMNS} from results`;
const NEWEST_FIRST = 'measured_on desc, sequence_number desc';
const ALIASED_COLUMNS = WRITABLE_COLUMNS.replace(
  /\w+/g,
  (name) => `${name} as "${convertToCamelCase(name)}"`,
);

/** Serialises `results` for jsonb_populate_recordset, which matches keys to column names. */
function serializeResults(results) {
  const toRecord = (result) =>
    Object.fromEntries(
      Object.entries(result).map(([field, value]) => [convertToSnakeCase(field), value]),
    );
  return JSON.stringify(results.map(toRecord));
}

export function listResults(database, userId) {
  return queryRows(database, `${SELECT_RESULTS} where user_id = $1 order by ${NEWEST_FIRST}`, [
    userId,
  ]);
}

/** The rows of `listResults` as the text `resultsJson`, and `latestResults` from the same snapshot. */
export function getSerializedResults(database, userId) {
  return queryRow(
    database,
    `select
       (select coalesce(json_agg(result), '[]')::text from (
          select id, ${ALIASED_COLUMNS} from results where user_id = $1 order by ${NEWEST_FIRST}
        ) result) as results_json,
       (select coalesce(json_agg(result), '[]') from (
          select marker_code as "markerCode", status from latest_results where user_id = $1
        ) result) as latest_results`,
    [userId],
  );
}

export function listReportResults(database, userId, reportId) {
  return queryRows(
    database,
    `${SELECT_RESULTS} where user_id = $1 and report_id = $2 order by sequence_number`,
    [userId, reportId],
  );
}

export function findResult(database, userId, resultId) {
  return queryRow(database, `${SELECT_RESULTS} where user_id = $1 and id = $2`, [userId, resultId]);
}

export function listScoresOfMembers(database, userIds, sinceDates) {
  return queryRows(
    database,
    `select user_id, marker_code, measured_on, value_canonical, comparator, status, direction,
       optimal_range, referral, cycle_phase, scoring_flags
     from results
     where status is not null and user_id = any (array(
       select member_id from unnest($1::uuid[], $2::date[]) as members (member_id, since_date)
       where (select max(measured_on) from results where user_id = member_id) >= since_date
     ))
     order by ${NEWEST_FIRST}`,
    [userIds, sinceDates],
  );
}

export async function insertResults(database, userId, results, createdAt) {
  await queryRows(
    database,
    `insert into results (id, user_id, created_at, ${WRITABLE_COLUMNS})
     select id, $1, $2, ${WRITABLE_COLUMNS}
     from jsonb_populate_recordset(null::results, $3) with ordinality
     order by ordinality`,
    [userId, createdAt, serializeResults(results)],
  );
}

export async function updateResults(database, userId, results) {
  await queryRows(
    database,
    `update results
     set (${WRITABLE_COLUMNS}) = (
       select ${WRITABLE_COLUMNS} from jsonb_populate_record(null::results, changes.fields)
     )
     from jsonb_array_elements($2) as changes (fields)
     where user_id = $1 and id = (changes.fields ->> 'id')::uuid`,
    [userId, serializeResults(results)],
  );
}

export function deleteResult(database, userId, resultId) {
  return queryRow(database, 'delete from results where user_id = $1 and id = $2 returning id', [
    userId,
    resultId,
  ]);
}

export function deleteReportResults(database, userId, reportId) {
  return queryRows(
    database,
    'delete from results where user_id = $1 and report_id = $2 returning id',
    [userId, reportId],
  );
}
