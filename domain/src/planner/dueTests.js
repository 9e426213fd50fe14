import { addDays, addMonths } from '../dates/index.js';
import { getMarkerHistory, listMarkersForSex } from '../markers/index.js';
import { MAX_CYCLE_LENGTH } from '../schemas/account.js';
import {
  FLEXIBLE_WINDOW_DAYS,
  getTestRule,
  isCoreTest,
  isSemenMarker,
  ONE_YEAR,
} from './testRules.js';

const LAST_EARLY_CYCLE_DAY = 5;

/** An unscored result also shows that the test was done, unless a scored one is as recent. */
export function findLastResult(results, markerCode) {
  return results
    .filter((result) => result.markerCode === markerCode)
    .reduce(
      (last, result) => (!last || result.measuredOn > last.measuredOn ? result : last),
      getMarkerHistory(results, markerCode)[0],
    );
}

/** False when the timing is unknown: a missing log is no reason to test again. */
function wasDrawnOnUnsuitableDay({ cyclePhase, cycleDay, status }, kind) {
  if (!cyclePhase) return false;
  // A later day more likely follows a period that was not logged.
  const isDayKnown = cycleDay !== null && cycleDay <= MAX_CYCLE_LENGTH;
  if (kind === 'mid_luteal') {
    if (cyclePhase === 'luteal') return isDayKnown && status === 'attention';
    return cyclePhase === 'unknown' ? isDayKnown : cyclePhase !== 'mid_luteal';
  }
  return ['unknown', 'follicular'].includes(cyclePhase)
    ? isDayKnown && cycleDay > LAST_EARLY_CYCLE_DAY
    : cyclePhase !== 'early_follicular';
}

/** The last result, unless it is in range but badly timed and an earlier one is still valid. */
function findEffectiveResult(results, markerCode, { kind }, today) {
  const isValid = ({ status, measuredOn }) =>
    status !== 'attention' && addMonths(measuredOn, ONE_YEAR.delayMonths) > today;
  const isUninformative = (result) => isValid(result) && wasDrawnOnUnsuitableDay(result, kind);
  const lastResult = findLastResult(results, markerCode);
  if (!lastResult || !isUninformative(lastResult)) return lastResult;
  const earlierResult = getMarkerHistory(results, markerCode).find(
    (result) => !isUninformative(result),
  );
  return earlierResult && isValid(earlierResult) ? earlierResult : lastResult;
}

function selectRetest(result, rule, healthProfile) {
  const isTrying = healthProfile?.conceptionStage === 'trying';
  const retest = result.status === 'attention' ? rule.getRetest(result, { isTrying }) : null;
  if (!retest?.overridesCycleTiming && wasDrawnOnUnsuitableDay(result, rule.kind)) {
    return { reason: 'unsuitable_day', delayDays: 1 };
  }
  return retest ? { reason: 'out_of_range', ...retest } : { reason: 'over_a_year', ...ONE_YEAR };
}

function findDueTest(markerCode, { sexAtBirth, results, healthProfile }, today) {
  const rule = getTestRule(markerCode, sexAtBirth);
  const result = findEffectiveResult(results, markerCode, rule, today);
  const test = {
    markerCode,
    kind: rule.kind,
    preparations: rule.preparations,
    windowDays: FLEXIBLE_WINDOW_DAYS,
    lastMeasuredOn: result?.measuredOn ?? null,
    needsDoctorFirst: ['prompt', 'urgent'].includes(result?.referral?.urgency),
  };
  if (!result) {
    // Laboratories report different semen values, so a missing one calls for no new analysis.
    const isCovered =
      isSemenMarker(markerCode) && results.some((other) => isSemenMarker(other.markerCode));
    const isSuggested = isCoreTest(markerCode, sexAtBirth) && !isCovered;
    return isSuggested ? { ...test, reason: 'never_tested', dueOn: today } : null;
  }
  const retest = selectRetest(result, rule, healthProfile);
  const { delayMonths = 0, delayDays = 0, isHiddenUntilDue, ...schedule } = retest;
  const dueOn = addDays(addMonths(result.measuredOn, delayMonths), delayDays);
  return isHiddenUntilDue && dueOn > today ? null : { ...test, ...schedule, dueOn };
}

/** The tests of `person` that are due or coming up, each with its earliest date `dueOn`. */
export function listDueTests(person, today) {
  if (!person.sexAtBirth) return [];
  return listMarkersForSex(person.sexAtBirth).flatMap(
    ({ code }) => findDueTest(code, person, today) ?? [],
  );
}
