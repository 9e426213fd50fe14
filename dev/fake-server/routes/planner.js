import {
  buildDismissals,
  buildTestPlan,
  buildVisitSummary,
  testSelectionSchema,
  visitSummaryQuerySchema,
} from '@seedleaf/domain';
import { createFileResponse } from '../responses.js';
import { listResults } from '../resultStore.js';
import { getCycleHistory } from './cycle.js';
import { getSharedPartnerData } from './partner.js';

function loadCoupleData(context, user) {
  return {
    user,
    results: listResults(context, user.id),
    cycleHistory: getCycleHistory(context, user),
    partner: getSharedPartnerData(context, user),
    today: context.getMemberToday(user),
  };
}

export function listDismissals(context, user) {
  const rows = context.getTable('testDismissals').filter({ userId: user.id });
  return rows.map(({ dismissal }) => dismissal);
}

function deleteDismissals(context, user, markerCodes) {
  context
    .getTable('testDismissals')
    .remove((row) => row.userId === user.id && markerCodes.includes(row.dismissal.markerCode));
}

function registerRoutes(app, context) {
  const roles = ['member'];
  const getTestPlan = (user) =>
    buildTestPlan({ ...loadCoupleData(context, user), dismissals: listDismissals(context, user) });

  app.get('/test-plan', { roles }, ({ user }) => getTestPlan(user));

  app.post('/test-plan/dismiss', { roles, body: testSelectionSchema }, ({ user, body }) => {
    const coupleData = loadCoupleData(context, user);
    deleteDismissals(context, user, body.markerCodes);
    for (const dismissal of buildDismissals(coupleData, body.markerCodes, context.clock.now())) {
      context.getTable('testDismissals').insert({ userId: user.id, dismissal });
    }
    return getTestPlan(user);
  });

  app.post('/test-plan/restore', { roles, body: testSelectionSchema }, ({ user, body }) => {
    deleteDismissals(context, user, body.markerCodes);
    return getTestPlan(user);
  });

  // Only the backend typesets. This file is the summary's content behind a PDF signature.
  app.get('/visit-summary', { roles, querystring: visitSummaryQuerySchema }, ({ user, query }) => {
    const { partner, ...ownData } = loadCoupleData(context, user);
    const summary = buildVisitSummary({
      ...ownData,
      partner: query.includePartner ? partner : null,
    });
    return createFileResponse(`%PDF-1.7\n${JSON.stringify(summary)}`, 'application/pdf');
  });
}

export const plannerModule = { registerRoutes };
