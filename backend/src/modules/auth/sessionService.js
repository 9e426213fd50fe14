import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { DAY_MS, getTimeAfter, HOUR_MS } from '../../infrastructure/clock.js';
import * as repository from './repository.js';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
const MEMBER_LIFETIME_MS = 365 * DAY_MS;
const STAFF_LIFETIME_MS = 12 * HOUR_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

const hashToken = (token) => hash('sha256', token, 'buffer');

export async function createSession(context, user) {
  const token = randomBytes(32).toString('base64url');
  await repository.insertSession(context.database, {
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: context.clock.now(),
    expiresAt: getTimeAfter(context, user.role === 'member' ? IDLE_TIMEOUT_MS : STAFF_LIFETIME_MS),
  });
  return { token, user };
}

/** One row, or null, for each of `tokenHashes`. */
async function findSessionRows(context, tokenHashes) {
  const { database, clock } = context;
  const renewBefore = getTimeAfter(context, IDLE_TIMEOUT_MS - RENEWAL_INTERVAL_MS);
  const rows = await repository.listSessionUsers(database, tokenHashes, clock.now(), renewBefore);
  const rowsByTokenIndex = tokenHashes.map(() => null);
  for (const row of rows) rowsByTokenIndex[row.tokenIndex] = row;
  return rowsByTokenIndex;
}

function renewSession(context, tokenHash, createdAt) {
  const remainingLifetimeMs = MEMBER_LIFETIME_MS - (context.clock.now() - createdAt);
  const expiresAt = getTimeAfter(context, Math.min(IDLE_TIMEOUT_MS, remainingLifetimeMs));
  return repository.extendSession(context.database, tokenHash, expiresAt);
}

/**
 * Returns a function that resolves to the user of a token, or null. Use restarts a member's idle
 * timeout, once a day. Tokens that arrive in one turn of the event loop share one statement.
 * Nothing is cached, so a revoked token fails at once.
 */
export function createAuthenticator(context) {
  const sessionLoader = new DataLoader((tokenHashes) => findSessionRows(context, tokenHashes), {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
  return async function authenticateToken(token) {
    const tokenHash = hashToken(token);
    const row = await sessionLoader.load(tokenHash);
    if (!row) return null;
    const { tokenIndex, sessionCreatedAt, ...user } = row;
    if (sessionCreatedAt && user.role === 'member') {
      await renewSession(context, tokenHash, sessionCreatedAt);
    }
    return user;
  };
}

export async function signOut({ database }, token) {
  await repository.deleteSession(database, hashToken(token));
  return {};
}

export function revokeSessions({ database }, userId, exceptToken) {
  return repository.deleteUserSessions(database, userId, exceptToken && hashToken(exceptToken));
}
