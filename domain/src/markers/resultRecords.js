import { getCycleTiming } from '../cycle/index.js';
import { getAge } from '../dates/index.js';
import { DomainError, parseInput } from '../errors.js';
import { resultRowSchema } from '../schemas/resultRows.js';
import { getMarker } from './catalogue/index.js';
import { LOW_CONFIDENCE_THRESHOLD } from './constants.js';
import { hasSameReading, isRowEdited } from './rowEdits.js';
import { scoreResult } from './scoreResult.js';

/** Returns `result` with the score that follows from the member's profile and `cycleHistory`. */
export function rescoreResult(result, { sexAtBirth, birthDate }, cycleHistory) {
  const needsTiming = cycleHistory && getMarker(result.markerCode)?.isPhaseDependent;
  const { cyclePhase = null, cycleDay = null } = needsTiming
    ? getCycleTiming(cycleHistory, result.measuredOn)
    : {};
  const age = getAge(birthDate, result.measuredOn);
  const score = scoreResult(result, { sexAtBirth, age, cyclePhase });
  return { ...result, ...score, cycleDay: score.cyclePhase ? cycleDay : null };
}

/** Builds a result, still to be scored by `rescoreResult`, from a parsed `row` of `report`. */
export function buildResult(id, row, report) {
  return {
    id,
    reportId: report.id,
    measuredOn: report.collectedOn,
    labName: report.labName ?? null,
    markerCode: row.markerCode,
    printedName: row.printedName,
    value: row.value,
    comparator: row.comparator,
    unit: row.unit,
    labRefLow: row.labRefLow,
    labRefHigh: row.labRefHigh,
    labRefUnit: row.labRefUnit,
    printedRanges: row.printedRanges,
    confidence: row.confidence,
    flagReasons: row.flagReasons,
    statedCyclePhase: row.statedCyclePhase,
    sourceRowIndex: row.sourceRowIndex ?? null,
    isMemberEdited: row.isMemberEdited ?? false,
    isReviewerVerified: false,
    correctedFrom: null,
  };
}

function applyChanges(result, changes) {
  const row = parseInput(resultRowSchema, { ...result, comparator: null, ...changes });
  // A comparator belongs to the value that it was printed with.
  if (changes.comparator === undefined && row.value === result.value) {
    row.comparator ??= result.comparator;
  }
  return { ...result, ...row };
}

export function applyMemberChanges(result, changes) {
  const changedResult = applyChanges(result, changes);
  if (!isRowEdited(changedResult, result)) return changedResult;
  const correctedFrom = hasSameReading(result, changedResult) ? result.correctedFrom : null;
  return { ...changedResult, isMemberEdited: true, isReviewerVerified: false, correctedFrom };
}

/** True for an uncertain reading that neither the member nor a reviewer has settled. */
export function needsReview({ markerCode, confidence, isMemberEdited, isReviewerVerified }) {
  const isUncertain = markerCode !== null && confidence < LOW_CONFIDENCE_THRESHOLD;
  return isUncertain && !isMemberEdited && !isReviewerVerified;
}

/** Empty `changes` verify the result as it was read. A member's edit is never overwritten. */
export function applyReviewerChanges(result, changes) {
  if (!needsReview(result)) {
    throw new DomainError(
      'result_already_checked',
      'This result has already been checked by the member or another reviewer.',
      { status: 409 },
    );
  }
  const { value, comparator, unit } = result;
  const changedResult = applyChanges(result, changes);
  const correctedFrom = hasSameReading(result, changedResult) ? null : { value, comparator, unit };
  return { ...changedResult, isReviewerVerified: true, correctedFrom };
}

/**
 * Returns `result` as it may be shown to someone who cannot see the `owner`'s cycle. A status, a
 * referral and a laboratory's range can each reveal the phase, so the result is scored afresh
 * against the default range for an unknown phase.
 */
export function removeCycleDetails(result, owner) {
  const hasPhase = owner.sexAtBirth === 'female' && getMarker(result.markerCode)?.isPhaseDependent;
  if (!hasPhase) return { ...result, statedCyclePhase: null };
  const phaseFreeResult = {
    ...result,
    printedName: getMarker(result.markerCode).name,
    statedCyclePhase: null,
    labRefLow: null,
    labRefHigh: null,
    printedRanges: [],
  };
  return { ...rescoreResult(phaseFreeResult, owner, null), cyclePhase: null };
}
