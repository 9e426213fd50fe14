import { DomainError } from '@seedleaf/domain';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { enqueueMail, redeemCode } from './emailCodeService.js';
import * as repository from './repository.js';
import { hashNewPassword, verifySecret } from './secrets.js';
import { createSession, revokeSessions } from './sessionService.js';

/** Calls `callback(context, user)` in a member transaction, or throws `mismatchError`. */
async function runWithPassword(outerContext, { email, password, mismatchError }, callback) {
  const credentials = await repository.findCredentials(outerContext.database, email);
  if (!(await verifySecret(credentials?.passwordHash, password))) throw mismatchError;
  return runMemberTransaction(outerContext, credentials.userId, async (context, user) => {
    // The password may have changed, or the account been disabled, while the hash was verified.
    const lockedCredentials = await repository.findCredentials(context.database, email);
    if (lockedCredentials?.passwordHash !== credentials.passwordHash) throw mismatchError;
    return callback(context, user);
  });
}

async function replacePassword(context, userId, passwordHash, currentToken) {
  await repository.updatePasswordHash(context.database, userId, passwordHash);
  await repository.deleteEmailCode(context.database, userId, 'reset');
  await revokeSessions(context, userId, currentToken);
  await enqueueMail(context, userId, 'passwordChanged');
}

export function signIn(context, { email, password }) {
  const message = "That email and password don't match.";
  const mismatchError = new DomainError('invalid_credentials', message, { status: 401 });
  return runWithPassword(context, { email, password, mismatchError }, createSession);
}

export async function changePassword(
  outerContext,
  { user, token },
  { currentPassword, newPassword },
) {
  const { email } = user;
  const passwordHash = await hashNewPassword(newPassword, { email, field: 'newPassword' });
  const mismatchError = new DomainError('wrong_password', "That isn't your current password.", {
    field: 'currentPassword',
  });
  await runWithPassword(
    outerContext,
    { email, password: currentPassword, mismatchError },
    (context) => replacePassword(context, user.id, passwordHash, token),
  );
  return {};
}

/** Does the same work and gives the same answer whether or not `email` has an account. */
export async function requestPasswordReset(context, { email }) {
  const credentials = await repository.findCredentials(context.database, email);
  return enqueueMail(context, credentials?.isEmailVerified ? credentials.userId : null, 'reset');
}

export async function resetPassword(outerContext, { email, code, newPassword }) {
  const passwordHash = await hashNewPassword(newPassword, { email, field: 'newPassword' });
  const userId = (await repository.findCredentials(outerContext.database, email))?.userId;
  return redeemCode(outerContext, { userId, purpose: 'reset', code }, async (context, user) => {
    await replacePassword(context, userId, passwordHash);
    return createSession(context, user);
  });
}
