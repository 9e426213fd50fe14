import { buildDismissals, buildTestPlan, buildVisitSummary } from '@seedleaf/domain';
import { getMemberToday } from '../../infrastructure/clock.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { getCycleHistory } from '../cycle/service.js';
import { listResults } from '../markers/service.js';
import { getSharedPartnerData } from '../partner/service.js';
import { renderVisitSummary } from './pdf/renderVisitSummary.js';
import * as repository from './repository.js';

async function loadCoupleData(context, user, { includePartner = true } = {}) {
  const [results, cycleHistory, partner] = await Promise.all([
    listResults(context, user.id),
    getCycleHistory(context, user),
    includePartner ? getSharedPartnerData(context, user) : null,
  ]);
  return { user, results, cycleHistory, partner, today: getMemberToday(context, user) };
}

export function listDismissals({ database }, user) {
  return repository.listDismissals(database, user.id);
}

export async function getTestPlan(context, user) {
  const [coupleData, dismissals] = await Promise.all([
    loadCoupleData(context, user),
    listDismissals(context, user),
  ]);
  return buildTestPlan({ ...coupleData, dismissals });
}

export function dismissTests(outerContext, userId, markerCodes) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const results = await listResults(context, userId);
    const today = getMemberToday(context, user);
    const dismissals = buildDismissals({ user, results, today }, markerCodes, context.clock.now());
    await repository.upsertDismissals(context.database, userId, dismissals);
  });
}

export function restoreTests({ database }, userId, markerCodes) {
  return repository.deleteDismissals(database, userId, markerCodes);
}

/** Resolves to the bytes of the PDF. */
export async function createVisitSummary(context, user, { paperSize, includePartner }) {
  const coupleData = await loadCoupleData(context, user, { includePartner });
  return renderVisitSummary(buildVisitSummary(coupleData), paperSize);
}
