import { queryRow, queryRows } from '../../infrastructure/database.js';
import { queryUser, queryUsers, USER_COLUMNS } from '../../infrastructure/userRows.js';

/** Returns null when `email` is taken. */
export function insertUser(database, { email, passwordHash, role, displayName, verifiedAt, now }) {
  return queryUser(
    database,
    `insert into users (email, password_hash, role, display_name, email_verified_at, created_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (email) do nothing
     returning ${USER_COLUMNS}`,
    [email, passwordHash, role, displayName, verifiedAt, now],
  );
}

export function findCredentials(database, email) {
  return queryRow(
    database,
    `select id as user_id, password_hash, email_verified_at is not null as is_email_verified
     from users where email = $1 and disabled_at is null`,
    [email],
  );
}

export function updatePasswordHash(database, userId, passwordHash) {
  return queryRows(database, 'update users set password_hash = $2 where id = $1', [
    userId,
    passwordHash,
  ]);
}

export function markEmailVerified(database, userId, now) {
  return queryUser(
    database,
    `update users set email_verified_at = $2 where id = $1 returning ${USER_COLUMNS}`,
    [userId, now],
  );
}

export function markStaffDisabled(database, email, now) {
  return queryRow(
    database,
    `update users set disabled_at = $2 where email = $1 and role <> 'member' returning id`,
    [email, now],
  );
}

export function insertSession(database, { tokenHash, userId, createdAt, expiresAt }) {
  return queryRows(
    database,
    'insert into sessions (token_hash, user_id, created_at, expires_at) values ($1, $2, $3, $4)',
    [tokenHash, userId, createdAt, expiresAt],
  );
}

/**
 * The user of each valid session, with its `tokenIndex` in `tokenHashes`. `sessionCreatedAt` is set
 * only if the session expires before `renewBefore`.
 */
export function listSessionUsers(database, tokenHashes, now, renewBefore) {
  // The subquery hides the array's length, for which PostgreSQL would plan every call anew.
  return queryUsers(
    database,
    `select ordinality - 1 as token_index, token_user.*
     from unnest((select $1::bytea[])) with ordinality as tokens (token_hash), lateral (
       select ${USER_COLUMNS},
         case when sessions.expires_at < $3 then sessions.created_at end as session_created_at
       from sessions join users on users.id = sessions.user_id
       where sessions.token_hash = tokens.token_hash and sessions.expires_at > $2
       limit 1
     ) as token_user`,
    [tokenHashes, now, renewBefore],
  );
}

export function extendSession(database, tokenHash, expiresAt) {
  return queryRows(
    database,
    'update sessions set expires_at = $2 where token_hash = $1 and expires_at < $2',
    [tokenHash, expiresAt],
  );
}

export function deleteSession(database, tokenHash) {
  return queryRows(database, 'delete from sessions where token_hash = $1', [tokenHash]);
}

export function deleteUserSessions(database, userId, exceptTokenHash) {
  return queryRows(
    database,
    'delete from sessions where user_id = $1 and token_hash is distinct from $2',
    [userId, exceptTokenHash],
  );
}

export function upsertEmailCode(database, { userId, purpose, codeHash, expiresAt }) {
  return queryRows(
    database,
    `insert into email_codes (user_id, purpose, code_hash, expires_at) values ($1, $2, $3, $4)
     on conflict (user_id, purpose) do update set code_hash = $3, expires_at = $4, attempt_count = 0`,
    [userId, purpose, codeHash, expiresAt],
  );
}

/** Counts one attempt and returns `{ codeHash }`, or null when no code can still be tried. */
export function countEmailCodeAttempt(database, { userId, purpose, maxAttemptCount, now }) {
  return queryRow(
    database,
    `update email_codes set attempt_count = attempt_count + 1
     where user_id = $1 and purpose = $2 and attempt_count < $3 and expires_at > $4
     returning code_hash`,
    [userId, purpose, maxAttemptCount, now],
  );
}

export function deleteEmailCode(database, userId, purpose) {
  return queryRow(
    database,
    'delete from email_codes where user_id = $1 and purpose = $2 returning code_hash',
    [userId, purpose],
  );
}

export async function deleteExpiredCredentials(database, now) {
  await queryRows(database, 'delete from sessions where expires_at <= $1', [now]);
  await queryRows(database, 'delete from email_codes where expires_at <= $1', [now]);
}
