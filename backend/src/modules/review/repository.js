import { queryRow, queryRows } from '../../infrastructure/database.js';

const FIRST_PAGE_CURSOR = { urgencyRank: -1, queuedAt: null, id: null };

// A closed account's draft is deleted at once, but its results wait for the deletion job.
const OPEN_DRAFTS = `protocols where status in ('draft', 'in_review')`;
const UNCERTAIN_RESULTS = `results where needs_review
  and user_id not in (select id from users where closed_at is not null)`;

/** Each branch reads at most `rowCount` entries of its queue index, however long the queue is. */
export function listQueueRows(database, { cursor = FIRST_PAGE_CURSOR, rowCount, hasExtractions }) {
  return queryRows(
    database,
    `select items.*, sex_at_birth, birth_date, time_zone
     from (
       (select 'protocol' as kind, id, user_id, urgency_rank, queued_at, version, status,
          based_on_report_id, null as marker_code
        from ${OPEN_DRAFTS} and (urgency_rank, queued_at, id) > ($1, $2, $3)
        order by urgency_rank, queued_at, id limit $4)
       union all
       (select 'extraction', id, user_id, urgency_rank, created_at, null, null, null, marker_code
        from ${UNCERTAIN_RESULTS} and (urgency_rank, created_at, id) > ($1, $2, $3) and $5
        order by urgency_rank, created_at, id limit $4)
       order by urgency_rank, queued_at, id limit $4
     ) as items
     join users on users.id = items.user_id
     order by urgency_rank, queued_at, items.id`,
    [cursor.urgencyRank, cursor.queuedAt, cursor.id, rowCount, hasExtractions],
  );
}

export async function countQueueRows(database, { hasExtractions }) {
  const { rowCount } = await queryRow(
    database,
    `select (select count(*) from ${OPEN_DRAFTS})
       + (select count(*) from ${UNCERTAIN_RESULTS} and $1) as row_count`,
    [hasExtractions],
  );
  return rowCount;
}
