import { publishEvent } from '../../infrastructure/events.js';
import { enqueueJob } from '../../infrastructure/jobQueue.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { revokeSessions } from '../auth/service.js';
import * as repository from './repository.js';

export const DELETION_JOB_NAME = 'delete-closed-accounts';

/** Ends all access to the account in one transaction, and leaves the bulk deletion to a job. */
export function closeAccount(outerContext, userId) {
  return runMemberTransaction(outerContext, userId, async (context) => {
    await publishEvent(context, 'accountClosed', { userId });
    await repository.markUserClosed(context.database, userId, context.clock.now());
    await revokeSessions(context, userId);
    await enqueueJob(context, DELETION_JOB_NAME);
    return {};
  });
}

/** The row goes last, so an interrupted deletion is found again by the next run. */
export async function deleteClosedAccounts({ database, fileStore }) {
  const errors = [];
  for (const { id } of await repository.listClosedUsers(database)) {
    try {
      await fileStore.deleteMemberFiles(id);
      await repository.deleteClosedUser(database, id);
    } catch (error) {
      // One failing account must not delay the deletion of the others.
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
