import { queryRows } from '../../infrastructure/database.js';

export function listInsights(database, userId) {
  return queryRows(
    database,
    `select id, month, improved, changed, focus, new_result_count, created_at
     from insights where user_id = $1 order by month desc`,
    [userId],
  );
}

/** Pages by id through members whose latest insight precedes `month`; '' stands for none. */
export function listMembersMissingMonth(database, { month, afterId, limit }) {
  return queryRows(
    database,
    `select id, time_zone, created_at, latest_month
     from users,
       lateral (
         select coalesce(max(month), '') as latest_month from insights where user_id = users.id
       ) as latest
     where id > $2 and role = 'member' and closed_at is null and latest_month < $1
     order by id limit $3`,
    [month, afterId, limit],
  );
}

/** An existing insight keeps its id and creation time, and is rewritten only if it differs. */
export async function upsertInsights(database, insights, createdAt) {
  await queryRows(
    database,
    `insert into insights (user_id, month, improved, changed, focus, new_result_count, created_at)
     select *, $2 from jsonb_to_recordset($1) as input (
       "userId" uuid, month text, improved text[], changed text[], focus text[],
       "newResultCount" integer
     )
     on conflict (user_id, month) do update
     set improved = excluded.improved, changed = excluded.changed, focus = excluded.focus,
       new_result_count = excluded.new_result_count
     where (insights.improved, insights.changed, insights.focus, insights.new_result_count)
       <> (excluded.improved, excluded.changed, excluded.focus, excluded.new_result_count)`,
    [JSON.stringify(insights), createdAt],
  );
}

export async function deleteInsightsExcept(database, userId, months) {
  await queryRows(database, 'delete from insights where user_id = $1 and month <> all ($2)', [
    userId,
    months,
  ]);
}
