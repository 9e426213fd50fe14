import { queryRow, queryRows } from '../../infrastructure/database.js';

export function findShareSettings(database, userId) {
  return queryRow(
    database,
    'select share_markers, share_cycle, share_protocol from share_settings where user_id = $1',
    [userId],
  );
}

/** An undefined setting keeps its stored value. */
export function upsertShareSettings(database, userId, { shareMarkers, shareCycle, shareProtocol }) {
  return queryRow(
    database,
    `insert into share_settings as stored (user_id, share_markers, share_cycle, share_protocol)
     values ($1, coalesce($2, false), coalesce($3, false), coalesce($4, false))
     on conflict (user_id) do update set
       share_markers = coalesce($2, stored.share_markers),
       share_cycle = coalesce($3, stored.share_cycle),
       share_protocol = coalesce($4, stored.share_protocol)
     returning share_markers, share_cycle, share_protocol`,
    [userId, shareMarkers, shareCycle, shareProtocol],
  );
}

export function deleteShareSettings(database, userIds) {
  return queryRows(database, 'delete from share_settings where user_id = any($1)', [userIds]);
}

/**
 * One unfiltered row for the member and one for an actively linked partner. A single statement
 * reads the link, the share settings and the data from the same snapshot.
 */
export function listCoupleRows(database, userId, scheduleStart) {
  return queryRows(
    database,
    `select users.id, display_name, sex_at_birth, birth_date, time_zone, typical_cycle_length,
       share_markers is true as share_markers,
       share_cycle is true as share_cycle,
       share_protocol is true as share_protocol,
       link.status, link.invite_code, link.expires_at, link.linked_at,
       cycle_log.entries, cycle_log.ovulation_tests,
       schedule.version, schedule.task_timings, schedule.checks,
       (select coalesce(json_agg(result), '[]') from (
          select marker_code as "markerCode", status, value, comparator, unit,
            measured_on as "measuredOn"
          from latest_results where user_id = users.id
        ) result) as results
     from users
     cross join get_cycle_log(users.id) cycle_log
     cross join get_schedule(users.id, $2) schedule
     left join share_settings on share_settings.user_id = users.id
     left join partner_link_members membership on membership.user_id = users.id
     left join partner_links link on link.id = membership.link_id
     where users.id in ($1, (
       select other.user_id from partner_link_members own
       join partner_link_members other using (link_id)
       where own.user_id = $1 and other.user_id <> $1
     ))`,
    [userId, scheduleStart],
  );
}
