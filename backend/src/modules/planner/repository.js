import { queryRows } from '../../infrastructure/database.js';

export function listDismissals(database, userId) {
  return queryRows(
    database,
    `select marker_code, reason, last_measured_on, dismissed_at from test_dismissals
     where user_id = $1 order by dismissed_at, marker_code`,
    [userId],
  );
}

export function upsertDismissals(database, userId, dismissals) {
  return queryRows(
    database,
    `insert into test_dismissals (user_id, marker_code, reason, last_measured_on, dismissed_at)
     select $1, * from json_to_recordset($2)
       as dismissal ("markerCode" text, reason text, "lastMeasuredOn" date, "dismissedAt" timestamptz)
     on conflict (user_id, marker_code) do update set
       reason = excluded.reason,
       last_measured_on = excluded.last_measured_on,
       dismissed_at = excluded.dismissed_at`,
    [userId, JSON.stringify(dismissals)],
  );
}

export function deleteDismissals(database, userId, markerCodes) {
  return queryRows(
    database,
    'delete from test_dismissals where user_id = $1 and marker_code = any($2)',
    [userId, markerCodes],
  );
}
