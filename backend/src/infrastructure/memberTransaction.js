import { DomainError } from '@seedleaf/domain';
import { queryRow, runTransaction } from './database.js';
import { runSerially } from './runSerially.js';
import { queryUsers, USER_COLUMNS } from './userRows.js';

const ACCOUNT_CLOSED = 'account_closed';

export function createAccountClosedError() {
  return new DomainError(ACCOUNT_CLOSED, 'This account has been deleted.', { status: 404 });
}

export async function isAccountClosed({ database }, userId) {
  const sql = 'select id from users where id = $1 and closed_at is null';
  return (await queryRow(database, sql, [userId])) === null;
}

export function isAccountClosedError(error) {
  return error.code === ACCOUNT_CLOSED;
}

/** Locks and returns the open accounts among `userIds`, in id order so that locks cannot deadlock. */
export function lockMembers({ database }, userIds) {
  return queryUsers(
    database,
    `select ${USER_COLUMNS} from users
     where id = any($1) and closed_at is null
     order by id for no key update`,
    [userIds],
  );
}

/**
 * Calls `callback(context, user)` in a transaction that holds the lock on the user's row, which
 * serialises one member's writes with each other and with the deletion of the account.
 */
export function runMemberTransaction(outerContext, userId, callback) {
  const runLocked = () =>
    runTransaction(outerContext, async (context) => {
      const [user] = await lockMembers(context, [userId]);
      if (!user) throw createAccountClosedError();
      return callback(context, user);
    });
  // Waiting for the row lock takes a connection, so one member's burst could exhaust the pool.
  return outerContext.isInTransaction ? runLocked() : runSerially(userId, runLocked);
}
