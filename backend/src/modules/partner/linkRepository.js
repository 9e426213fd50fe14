import { queryRow, queryRows } from '../../infrastructure/database.js';

/** The member's pending or active link, or null. */
export function findCurrentLink(database, userId) {
  return queryRow(
    database,
    `select id, status, user_a_id, user_b_id from partner_links
     where id = (select link_id from partner_link_members where user_id = $1)`,
    [userId],
  );
}

export function findInvite(database, inviteCode) {
  return queryRow(
    database,
    `select id, user_a_id, expires_at from partner_links
     where invite_code = $1 and status = 'pending'`,
    [inviteCode],
  );
}

export function listLinks(database, userId) {
  return queryRows(
    database,
    `select id, status, created_at, expires_at, linked_at from partner_links
     where user_a_id = $1 or user_b_id = $1 order by created_at`,
    [userId],
  );
}

/** Returns false when another pending link already has `inviteCode`. */
export async function insertInvite(database, userId, { inviteCode, expiresAt }, now) {
  const membership = await queryRow(
    database,
    `with link as (
       insert into partner_links (user_a_id, invite_code, status, created_at, expires_at)
       values ($1, $2, 'pending', $3, $4) on conflict do nothing returning id
     )
     insert into partner_link_members (user_id, link_id) select $1, id from link returning link_id`,
    [userId, inviteCode, now, expiresAt],
  );
  return membership !== null;
}

export function activateLink(database, linkId, userId, now) {
  return queryRows(
    database,
    `with link as (
       update partner_links set status = 'active', user_b_id = $2, linked_at = $3 where id = $1
     )
     insert into partner_link_members (link_id, user_id) values ($1, $2)`,
    [linkId, userId, now],
  );
}

/** Returns false when the link had already ended. */
export async function markLinkEnded(database, linkId) {
  const memberships = await queryRows(
    database,
    `with link as (
       update partner_links set status = 'ended' where id = $1 and status <> 'ended' returning id
     )
     delete from partner_link_members where link_id = (select id from link) returning user_id`,
    [linkId],
  );
  return memberships.length > 0;
}
