import { randomInt } from 'node:crypto';
import {
  assertCanJoin,
  assertUnlinked,
  buildLinkRecord,
  buildPartnerSummary,
  DEFAULT_SHARE_SETTINGS,
  generateInvite,
  inviteRequestSchema,
  joinRequestSchema,
  selectSharedData,
  shareSettingsChangesSchema,
} from '@seedleaf/domain';
import { listResults } from '../resultStore.js';
import { getCycleHistory } from './cycle.js';
import { getCompletionRate } from './protocol.js';

function listLinks(context, userId) {
  return context
    .getTable('partnerLinks')
    .filter(({ userAId, userBId }) => userAId === userId || userBId === userId);
}

function findCurrentLink(context, userId) {
  return listLinks(context, userId).find((link) => link.status !== 'ended');
}

export function listPartnerLinks(context, user) {
  return listLinks(context, user.id).map(buildLinkRecord);
}

export function getShareSettings(context, { id: userId }) {
  return context.getTable('shareSettings').find({ userId })?.settings ?? DEFAULT_SHARE_SETTINGS;
}

function updateShareSettings(context, user, changes) {
  const settings = { ...getShareSettings(context, user), ...changes };
  const table = context.getTable('shareSettings');
  table.remove({ userId: user.id });
  table.insert({ userId: user.id, settings });
  return settings;
}

function unlinkPartner(context, userId) {
  const link = findCurrentLink(context, userId);
  if (link?.status === 'active') {
    const memberIds = [link.userAId, link.userBId];
    context.getTable('shareSettings').remove((row) => memberIds.includes(row.userId));
  }
  if (link) link.status = 'ended';
  return {};
}

function loadMemberData(context, user) {
  return {
    ...user,
    results: listResults(context, user.id),
    cycleHistory: getCycleHistory(context, user),
    completionRate: getCompletionRate(context, user),
    shareSettings: getShareSettings(context, user),
  };
}

function loadPartnerData(context, user) {
  const link = findCurrentLink(context, user.id);
  if (link?.status !== 'active') return null;
  const partnerId = link.userAId === user.id ? link.userBId : link.userAId;
  return loadMemberData(context, context.getUser(partnerId));
}

export function getSharedPartnerData(context, user) {
  const partner = loadPartnerData(context, user);
  return partner && selectSharedData(partner, partner.shareSettings);
}

function getPartnerSummary(context, user) {
  return buildPartnerSummary({
    user,
    self: loadMemberData(context, user),
    partner: loadPartnerData(context, user),
    link: findCurrentLink(context, user.id),
    now: context.clock.now(),
  });
}

function createInvite(context, user, { shareSettings }) {
  assertUnlinked(findCurrentLink(context, user.id));
  unlinkPartner(context, user.id);
  updateShareSettings(context, user, shareSettings);
  const createdAt = context.clock.now();
  const invite = generateInvite(randomInt, createdAt);
  const link = { ...invite, userAId: user.id, status: 'pending', createdAt, linkedAt: null };
  context.getTable('partnerLinks').insert(link);
  return invite;
}

function joinPartner(context, user, { inviteCode, shareSettings }) {
  const now = context.clock.now();
  const invite = context.getTable('partnerLinks').find({ inviteCode, status: 'pending' });
  assertCanJoin({ invite, currentLink: findCurrentLink(context, user.id), userId: user.id, now });
  unlinkPartner(context, user.id);
  updateShareSettings(context, user, shareSettings);
  Object.assign(invite, { status: 'active', userBId: user.id, linkedAt: now });
  return getPartnerSummary(context, user);
}

export const partnerModule = {
  registerRoutes(app, context) {
    const roles = ['member'];
    app.get('/me/share-settings', { roles }, ({ user }) => getShareSettings(context, user));
    app.put('/me/share-settings', { roles, body: shareSettingsChangesSchema }, ({ user, body }) =>
      updateShareSettings(context, user, body),
    );
    app.post('/partner/invite', { roles, body: inviteRequestSchema }, ({ user, body }) =>
      createInvite(context, user, body),
    );
    app.post('/partner/join', { roles, body: joinRequestSchema }, ({ user, body }) =>
      joinPartner(context, user, body),
    );
    app.get('/partner/summary', { roles }, ({ user }) => getPartnerSummary(context, user));
    app.delete('/partner', { roles }, ({ user }) => unlinkPartner(context, user.id));
  },
  eventHandlers: { accountClosed: (context, { userId }) => unlinkPartner(context, userId) },
};
