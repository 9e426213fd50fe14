import { createNotFoundError, DomainError } from '@seedleaf/domain';
import { runTransaction } from '../../infrastructure/database.js';
import { enqueueMail } from './emailCodeService.js';
import * as repository from './repository.js';
import { hashNewPassword } from './secrets.js';
import { createSession, revokeSessions } from './sessionService.js';

async function createUser({ database, clock }, fields) {
  const user = await repository.insertUser(database, { ...fields, now: clock.now() });
  if (user) return user;
  const message = 'There is already an account with that email. Try signing in.';
  throw new DomainError('email_taken', message, { status: 409, field: 'email' });
}

export async function signUp(outerContext, { email, password }) {
  const passwordHash = await hashNewPassword(password, { email, field: 'password' });
  return runTransaction(outerContext, async (context) => {
    const user = await createUser(context, { email, passwordHash, role: 'member' });
    await enqueueMail(context, user.id, 'verification');
    return createSession(context, user);
  });
}

/** A staff address comes from the operator, so it starts verified. */
export async function createStaffAccount(context, { email, password, role, displayName }) {
  const passwordHash = await hashNewPassword(password, { email, field: 'password' });
  const verifiedAt = context.clock.now();
  return createUser(context, { email, passwordHash, role, displayName, verifiedAt });
}

export function disableStaffAccount(outerContext, email) {
  return runTransaction(outerContext, async (context) => {
    const staff = await repository.markStaffDisabled(context.database, email, context.clock.now());
    if (!staff) throw createNotFoundError('staff account');
    await revokeSessions(context, staff.id);
  });
}
