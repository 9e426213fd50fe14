import { assertProfileChanges } from '@seedleaf/domain';
import { getMemberToday, getTimeAfter, HOUR_MS } from '../../infrastructure/clock.js';
import { publishEvent } from '../../infrastructure/events.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import * as repository from './repository.js';

/** Returns null for a closed account. */
export function getUser({ database }, userId) {
  return repository.findUser(database, userId);
}

export function updateProfile(
  outerContext,
  userId,
  { disclaimerAccepted, lastPeriodStart, ...changes },
) {
  return runMemberTransaction(outerContext, userId, async (context, previousUser) => {
    const fields = { ...previousUser, ...changes };
    assertProfileChanges(changes, getMemberToday(context, fields));
    if (disclaimerAccepted) fields.disclaimerAcceptedAt ??= context.clock.now();
    const user = await repository.updateUser(context.database, fields);
    if (user.role !== 'member') return user;
    await publishEvent(context, 'profileChanged', { user, previousUser });
    if (lastPeriodStart) {
      await publishEvent(context, 'periodStartReported', { user, periodStart: lastPeriodStart });
    }
    return user;
  });
}

/**
 * Records that `staffUser` read or changed data of `memberIds`. An open queue refreshes itself,
 * so one staff user's listings of one member are recorded once an hour.
 */
export function recordStaffAccess(context, staffUser, action, memberIds) {
  return repository.insertStaffAccesses(context.database, {
    staffUser,
    action,
    memberIds,
    now: context.clock.now(),
    repeatsAfter: action === 'queue_listed' ? getTimeAfter(context, -HOUR_MS) : 'infinity',
  });
}

export async function getAccessLog({ database }, user) {
  return { entries: await repository.listStaffAccesses(database, user.id) };
}
