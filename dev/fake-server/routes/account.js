import {
  accountDeletionSchema,
  ALL_ROLES,
  assertProfileChanges,
  getToday,
  healthProfileSchema,
  profileChangesSchema,
} from '@seedleaf/domain';

async function updateProfile(context, user, { disclaimerAccepted, lastPeriodStart, ...changes }) {
  const now = context.clock.now();
  assertProfileChanges(changes, getToday(now, changes.timeZone ?? user.timeZone));
  const previousUser = { ...user };
  Object.assign(user, changes);
  if (disclaimerAccepted) user.disclaimerAcceptedAt ??= now.toISOString();
  if (user.role !== 'member') return user;
  await context.publishEvent('profileChanged', { user, previousUser });
  if (lastPeriodStart) {
    await context.publishEvent('periodStartReported', { user, periodStart: lastPeriodStart });
  }
  return user;
}

export function listStaffAccesses(context, user) {
  return context
    .getTable('staffAccessLog')
    .filter({ userId: user.id })
    .map(({ id, staffRole, action, createdAt }) => ({ id, staffRole, action, createdAt }))
    .reverse();
}

function registerRoutes(app, context) {
  const roles = ['member'];

  app.get('/me', { roles: ALL_ROLES }, ({ user }) => user);

  app.put('/me', { roles: ALL_ROLES, body: profileChangesSchema }, ({ user, body }) =>
    updateProfile(context, user, body),
  );

  app.put('/me/health-profile', { roles, body: healthProfileSchema }, ({ user, body }) =>
    updateProfile(context, user, { healthProfile: body }),
  );

  app.get('/me/access-log', { roles }, ({ user }) => ({
    entries: listStaffAccesses(context, user),
  }));

  app.delete('/me', { roles, body: accountDeletionSchema }, async ({ user }) => {
    await context.publishEvent('accountClosed', { userId: user.id });
    context.removeUser(user.id);
  });
}

export const accountModule = { registerRoutes };
