import { arePredictionsPaused, getCycleStatistics } from '../cycle/index.js';
import { isHormoneMarker, listCaveats } from '../markers/index.js';
import { isEvaluationDue } from '../protocol/index.js';
import { isOnboarded } from '../schemas/account.js';
import { TEST_PREPARATIONS, TEST_REASONS } from '../schemas/planner.js';
import { listDueTests } from './dueTests.js';
import { groupIntoVisits } from './visits.js';
import { hasSummaryPage } from './visitSummary.js';

const MAX_USUAL_CYCLE_LENGTH = 35;

function listPreparations({ kind, tests }, healthProfile) {
  const codes = new Set(tests.flatMap(({ preparations }) => preparations));
  if (kind !== 'semen' && healthProfile) {
    const hasHormoneTest = tests.some(({ markerCode }) => isHormoneMarker(markerCode));
    if (hasHormoneTest && listCaveats(healthProfile).length > 0) codes.add('hormone_caveat');
    if (healthProfile.supplements.includes('biotin')) codes.add('biotin');
  }
  return TEST_PREPARATIONS.filter((code) => codes.has(code));
}

function buildItem(visit, owner, healthProfile) {
  const tests = visit.tests
    .map(({ markerCode, reason, lastMeasuredOn, needsDoctorFirst }) => ({
      markerCode,
      reason,
      lastMeasuredOn,
      needsDoctorFirst,
    }))
    .sort((a, b) => TEST_REASONS.indexOf(a.reason) - TEST_REASONS.indexOf(b.reason));
  return {
    owner,
    kind: visit.kind,
    markerCodes: tests.map(({ markerCode }) => markerCode),
    collectionWindowStart: visit.window?.start ?? null,
    collectionWindowEnd: visit.window?.end ?? null,
    tests,
    preparations: listPreparations(visit, healthProfile),
  };
}

function listPartnerItems(partner, today) {
  if (!partner?.results) return [];
  const visits = groupIntoVisits(listDueTests(partner, today), partner.cycleHistory, today);
  return visits.map((visit) => buildItem(visit, 'partner'));
}

function hasIrregularCycles({ sexAtBirth, healthProfile }, cycleHistory) {
  if (sexAtBirth !== 'female') return false;
  const { concern, cycleLength, isTypicalLengthUsed } = getCycleStatistics(cycleHistory);
  const isLong = !isTypicalLengthUsed && cycleLength > MAX_USUAL_CYCLE_LENGTH;
  return concern !== null || isLong || healthProfile.conditions.includes('absent_periods');
}

function findEvaluationReason(user, cycleHistory, today) {
  if (isEvaluationDue(user, today)) return 'time_trying';
  return hasIrregularCycles(user, cycleHistory) ? 'irregular_cycles' : null;
}

const isSameTest = (a, b) =>
  a.markerCode === b.markerCode && a.reason === b.reason && a.lastMeasuredOn === b.lastMeasuredOn;

/** Tests that were dismissed together form one item, the most recently dismissed first. */
function groupDismissedTests(tests) {
  const getTime = ({ dismissal }) => dismissal.dismissedAt.getTime();
  return [...new Set(tests.map(getTime))]
    .sort((a, b) => b - a)
    .map((time) => ({
      markerCodes: tests.filter((test) => getTime(test) === time).map((test) => test.markerCode),
    }));
}

/**
 * The body of `GET /test-plan`. `partner` is null or the output of `selectSharedData`, so nothing
 * that the partner hides can affect the plan.
 */
export function buildTestPlan({ user, results, cycleHistory, dismissals, partner, today }) {
  const isPaused = arePredictionsPaused(user);
  const partnerName = hasSummaryPage(partner) ? partner.displayName : null;
  if (isPaused || !isOnboarded(user)) {
    return { isPaused, items: [], dismissedItems: [], evaluationReason: null, partnerName };
  }
  const tests = listDueTests({ ...user, results }, today).map((test) => ({
    ...test,
    dismissal: dismissals.find((dismissal) => isSameTest(dismissal, test)),
  }));
  const activeTests = tests.filter(({ dismissal }) => !dismissal);
  const ownItems = groupIntoVisits(activeTests, cycleHistory, today).map((visit) =>
    buildItem(visit, 'self', user.healthProfile),
  );
  return {
    isPaused,
    items: [...ownItems, ...listPartnerItems(partner, today)],
    dismissedItems: groupDismissedTests(tests.filter(({ dismissal }) => dismissal)),
    evaluationReason: findEvaluationReason(user, cycleHistory, today),
    partnerName,
  };
}

/** The dismissals to store for `markerCodes`. A marker with no due test needs none. */
export function buildDismissals({ user, results, today }, markerCodes, dismissedAt) {
  return listDueTests({ ...user, results }, today)
    .filter(({ markerCode }) => markerCodes.includes(markerCode))
    .map(({ markerCode, reason, lastMeasuredOn }) => ({
      markerCode,
      reason,
      lastMeasuredOn,
      dismissedAt,
    }));
}
