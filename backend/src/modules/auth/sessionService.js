import { hash, randomBytes } from 'node:crypto';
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

/** Returns the user of `token`, or null. Use restarts a member's idle timeout, once a day. */
export async function authenticateToken(context, token) {
  const { database, clock } = context;
  const tokenHash = hashToken(token);
  const renewBefore = getTimeAfter(context, IDLE_TIMEOUT_MS - RENEWAL_INTERVAL_MS);
  const row = await repository.findSessionUser(database, tokenHash, clock.now(), renewBefore);
  if (!row) return null;
  const { sessionCreatedAt, ...user } = row;
  if (sessionCreatedAt && user.role === 'member') {
    const remainingLifetimeMs = MEMBER_LIFETIME_MS - (clock.now() - sessionCreatedAt);
    const expiresAt = getTimeAfter(context, Math.min(IDLE_TIMEOUT_MS, remainingLifetimeMs));
    await repository.extendSession(database, tokenHash, expiresAt);
  }
  return user;
}

export async function signOut({ database }, token) {
  await repository.deleteSession(database, hashToken(token));
  return {};
}

export function revokeSessions({ database }, userId, exceptToken) {
  return repository.deleteUserSessions(database, userId, exceptToken && hashToken(exceptToken));
}
