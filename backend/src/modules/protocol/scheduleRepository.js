// Everything here reaches the member, so each statement excludes drafts: their tasks have no
// starts_on and they have no approved_at.
import { queryRow, queryRows } from '../../infrastructure/database.js';

const REMEMBERED_WRITE_COUNT = 100;

/** The `schedule` of `buildTodayProtocol`, in one statement. */
export function getSchedule(database, userId, startDate) {
  return queryRow(
    database,
    `select version, approved_at, next_steps, has_open_draft, tasks, checks
     from get_schedule($1, $2)`,
    [userId, startDate],
  );
}

/** Ignores a replayed or outdated write. Returns null unless the member was given the task. */
export function upsertTaskCheck(database, userId, { id, taskId, date, done, checkedAt }) {
  return queryRow(
    database,
    `with task as (
       select id, key from tasks where id = $2 and user_id = $1 and starts_on is not null
     ), written as (
       insert into task_checks (user_id, date, task_key, task_id, done, checked_at, write_ids)
       select $1, $3, key, id, $4, $5, array[$6::uuid] from task
       on conflict (user_id, date, task_key) do update set
         task_id = excluded.task_id, done = excluded.done, checked_at = excluded.checked_at,
         write_ids = (excluded.write_ids || task_checks.write_ids)[:${REMEMBERED_WRITE_COUNT}]
       where $6 <> all (task_checks.write_ids) and excluded.checked_at >= task_checks.checked_at
     )
     select id from task`,
    [userId, taskId, date, done, checkedAt, id],
  );
}

export async function listMemberRecords(database, userId) {
  const listRows = (sql) => queryRows(database, sql, [userId]);
  return {
    protocols: await listRows(
      `select id, version, based_on_report_id, status, next_steps, approved_at
       from protocols where user_id = $1 and approved_at is not null order by version`,
    ),
    tasks: await listRows(
      `select id, protocol_id, pillar, title, why, frequency, linked_marker_codes, evidence, source,
         starts_on, ends_on, suspension_reason
       from tasks where user_id = $1 and starts_on is not null
       order by starts_on, protocol_id, position`,
    ),
    taskChecks: await listRows(
      `select task_id, date, done, checked_at
       from task_checks where user_id = $1 order by date, task_key`,
    ),
  };
}
