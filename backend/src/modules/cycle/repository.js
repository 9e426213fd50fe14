import { queryRow, queryRows } from '../../infrastructure/database.js';

export function findCycleLog(database, userId) {
  return queryRow(database, 'select entries, ovulation_tests from get_cycle_log($1)', [userId]);
}

export function listWriteReceipts(database, userId) {
  return queryRows(
    database,
    'select write_key, client_id, record_id, written_at from cycle_writes where user_id = $1',
    [userId],
  );
}

export function insertWriteReceipt(database, userId, { writeKey, clientId, recordId, writtenAt }) {
  return queryRows(
    database,
    `insert into cycle_writes (user_id, write_key, client_id, record_id, written_at)
     values ($1, $2, $3, $4, $5)`,
    [userId, writeKey, clientId, recordId, writtenAt],
  );
}

export function upsertEntry(database, userId, { id, periodStart, periodEnd }) {
  return queryRows(
    database,
    `insert into cycle_entries (user_id, id, period_start, period_end) values ($1, $2, $3, $4)
     on conflict (user_id, id) do update set period_start = $3, period_end = $4`,
    [userId, id, periodStart, periodEnd],
  );
}

export function deleteEntry(database, userId, id) {
  return queryRows(database, 'delete from cycle_entries where user_id = $1 and id = $2', [
    userId,
    id,
  ]);
}

export function upsertOvulationTest(database, userId, { id, testedOn }) {
  return queryRows(
    database,
    `insert into ovulation_tests (user_id, id, tested_on) values ($1, $2, $3)
     on conflict (user_id, id) do update set tested_on = $3`,
    [userId, id, testedOn],
  );
}

export function deleteOvulationTest(database, userId, id) {
  return queryRows(database, 'delete from ovulation_tests where user_id = $1 and id = $2', [
    userId,
    id,
  ]);
}
