import { randomInt } from 'node:crypto';
import { DomainError, EMAIL_CODE_LENGTH } from '@seedleaf/domain';
import { getTimeAfter, MINUTE_MS } from '../../infrastructure/clock.js';
import { enqueueJob } from '../../infrastructure/jobQueue.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { MAIL_TEMPLATES } from './mailTemplates.js';
import * as repository from './repository.js';
import { hashSecret, verifySecret } from './secrets.js';

export const MAIL_JOB_NAME = 'send-account-mail';
const CODE_LIFETIME_MINUTES = { verification: 60, reset: 10 };
const MAX_ATTEMPT_COUNT = 5;

/** `purpose` is a key of MAIL_TEMPLATES. A null `userId` sends nothing. */
export async function enqueueMail(context, userId, purpose) {
  await enqueueJob(context, MAIL_JOB_NAME, { userId, purpose });
  return {};
}

async function issueCode(context, userId, purpose) {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const lifetimeMinutes = CODE_LIFETIME_MINUTES[purpose];
  await repository.upsertEmailCode(context.database, {
    userId,
    purpose,
    codeHash: await hashSecret(code),
    expiresAt: getTimeAfter(context, lifetimeMinutes * MINUTE_MS),
  });
  return { code, lifetimeMinutes };
}

/** The job creates the code itself, so that no readable code is ever stored in the queue. */
export async function sendMail(jobContext, { userId, purpose }) {
  if (!userId) return;
  const mail = await runMemberTransaction(jobContext, userId, async (context, user) => {
    const parameters =
      purpose in CODE_LIFETIME_MINUTES && (await issueCode(context, userId, purpose));
    return { to: user.email, ...MAIL_TEMPLATES[purpose](parameters) };
  });
  await jobContext.mailer.sendMail(mail);
}

function createInvalidCodeError() {
  const message = "That code isn't right or has expired. Check it, or ask for a new one.";
  return new DomainError('invalid_code', message, { field: 'code' });
}

/** Consumes `code` and calls `callback(context, user)` in the same member transaction. */
export async function redeemCode(outerContext, { userId, purpose, code }, callback) {
  // Outside the transaction, so that a wrong guess stays counted.
  const attempt = await repository.countEmailCodeAttempt(outerContext.database, {
    userId,
    purpose,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    now: outerContext.clock.now(),
  });
  if (!(await verifySecret(attempt?.codeHash, code))) throw createInvalidCodeError();
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const deletedCode = await repository.deleteEmailCode(context.database, userId, purpose);
    if (deletedCode?.codeHash !== attempt.codeHash) throw createInvalidCodeError();
    return callback(context, user);
  });
}

export function verifyEmail(context, user, { code }) {
  return redeemCode(
    context,
    { userId: user.id, purpose: 'verification', code },
    ({ database, clock }) => repository.markEmailVerified(database, user.id, clock.now()),
  );
}
