import { randomInt } from 'node:crypto';
import { assertCanJoin, assertUnlinked, buildLinkRecord, generateInvite } from '@seedleaf/domain';
import { runTransaction } from '../../infrastructure/database.js';
import { lockMembers, runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import * as repository from './linkRepository.js';
import { deleteShareSettings, upsertShareSettings } from './sharingRepository.js';

/** Ends `link`, if there is one. Ending an active link resets both members' share settings. */
async function endLink(database, link) {
  const hasEnded = link !== null && (await repository.markLinkEnded(database, link.id));
  if (hasEnded && link.status === 'active') {
    await deleteShareSettings(database, [link.userAId, link.userBId]);
  }
}

/** Creates a code, which replaces the member's earlier one. */
export function createInvite(context, { id: userId }, { shareSettings }) {
  return runMemberTransaction(context, userId, async ({ database, clock }) => {
    const currentLink = await repository.findCurrentLink(database, userId);
    assertUnlinked(currentLink);
    await endLink(database, currentLink);
    if (shareSettings) await upsertShareSettings(database, userId, shareSettings);

    const now = clock.now();
    for (;;) {
      const invite = generateInvite(randomInt, now);
      if (await repository.insertInvite(database, userId, invite, now)) return invite;
    }
  });
}

/** Locks the joining member and the inviter, then returns the invite if it is still pending. */
async function lockInvite(context, userId, inviteCode) {
  const invite = await repository.findInvite(context.database, inviteCode);
  if (!invite) return null;
  const memberIds = [...new Set([userId, invite.userAId])];
  const openAccounts = await lockMembers(context, memberIds);
  const lockedInvite = await repository.findInvite(context.database, inviteCode);
  return openAccounts.length === memberIds.length && lockedInvite?.id === invite.id ? invite : null;
}

export function joinPartner(outerContext, { id: userId }, { inviteCode, shareSettings }) {
  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    const invite = await lockInvite(context, userId, inviteCode);
    const currentLink = await repository.findCurrentLink(database, userId);
    const now = clock.now();
    assertCanJoin({ invite, currentLink, userId, now });

    await endLink(database, currentLink);
    await repository.activateLink(database, invite.id, userId, now);
    if (shareSettings) await upsertShareSettings(database, userId, shareSettings);
  });
}

/** Ends the member's active link or cancels their invite. */
export function unlinkPartner(context, userId) {
  return runMemberTransaction(context, userId, async ({ database }) => {
    await endLink(database, await repository.findCurrentLink(database, userId));
    return {};
  });
}

export async function listPartnerLinks({ database }, user) {
  return (await repository.listLinks(database, user.id)).map(buildLinkRecord);
}
