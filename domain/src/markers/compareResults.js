import { getMarker, isHormoneMarker } from './catalogue/index.js';
import { getLatestResults } from './latestResults.js';
import { getRoundedValue, isAboveLimit, isBelowLimit } from './limits.js';
import { listCaveats } from './notes.js';
import { removeFloatError } from './numbers.js';
import { getRangeOffset } from './scoreResult.js';

const DIRECTION_SIGNS = { low: -1, high: 1 };

/** True when every value that `lower` may stand for is below every value of `upper`. */
function isCertainlyBelow(lower, upper) {
  if (lower.comparator === '>' || upper.comparator === '<') return false;
  return isBelowLimit(lower, getRoundedValue(upper)) || isAboveLimit(upper, getRoundedValue(lower));
}

function getMovement(previous, latest) {
  if (isCertainlyBelow(previous, latest)) return 'up';
  return isCertainlyBelow(latest, previous) ? 'down' : null;
}

/** Returns why the two results cannot be judged against one optimal range, or null. */
function findIncomparableReason(previous, latest, healthProfile) {
  if (isHormoneMarker(latest.markerCode) && listCaveats(healthProfile).length > 0) {
    return 'paused';
  }
  if (previous.cyclePhase === 'unknown' || latest.cyclePhase === 'unknown') return 'unknown_phase';
  if (previous.cyclePhase !== latest.cyclePhase) return 'different_phase';
  return latest.optimalRange === null ? 'no_optimal_range' : null;
}

/** Measures both values against the latest optimal range, by distance to its nearer edge. */
function getMovementReason(previous, latest) {
  const [previousOffset, latestOffset] = [previous, latest].map((result) =>
    removeFloatError(
      getRangeOffset(getMarker(latest.markerCode), getRoundedValue(result), latest.optimalRange),
    ),
  );
  const isSameStatus = previous.status === latest.status;
  const hasCrossedRange = previousOffset * DIRECTION_SIGNS[latest.direction] < 0;

  if (previous.comparator || latest.comparator) {
    const flags = [...previous.scoringFlags, ...latest.scoringFlags];
    const isCertain = !flags.includes('spans_statuses') && getMovement(previous, latest) !== null;
    const isDistanceAmbiguous =
      previousOffset === latestOffset || (hasCrossedRange && isSameStatus);
    if (!isCertain || isDistanceAmbiguous) return 'censored';
  }
  if (hasCrossedRange && latest.status === 'attention') return 'overshoot';
  if (Math.abs(latestOffset) < Math.abs(previousOffset)) {
    // Assays differ, so a value is on that side of the optimal range only if its own range agrees.
    const isSideConfirmed = previousOffset * DIRECTION_SIGNS[previous.direction] > 0;
    return isSideConfirmed ? 'toward_optimal' : 'different_range';
  }
  if (latestOffset === 0) return isSameStatus ? 'stayed_optimal' : 'different_range';
  return hasCrossedRange ? 'overshoot' : 'away_from_optimal';
}

/**
 * Compares two scored results of one marker. `movement` is null when the values are equal or
 * their comparators leave the order open; `reason` explains the `trend` and is null if unchanged.
 */
export function compareResults(previous, latest, healthProfile) {
  const isSameValue =
    getRoundedValue(previous) === getRoundedValue(latest) &&
    previous.comparator === latest.comparator;
  if (isSameValue && previous.status === latest.status) {
    return { trend: 'unchanged', movement: null, reason: null };
  }
  const reason =
    findIncomparableReason(previous, latest, healthProfile) ??
    (isSameValue ? 'different_range' : getMovementReason(previous, latest));
  return {
    trend: reason === 'toward_optimal' ? 'improved' : 'changed',
    movement: getMovement(previous, latest),
    reason,
  };
}

/**
 * Compares the latest result of each marker that both lists hold. Returns
 * `{ markerCode, previous, latest, trend, movement, reason }` items in catalogue order.
 */
export function compareResultLists(previousResults, latestResults, healthProfile) {
  const previousByCode = new Map(
    getLatestResults(previousResults).map((result) => [result.markerCode, result]),
  );
  return getLatestResults(latestResults)
    .filter(({ markerCode }) => previousByCode.has(markerCode))
    .map((latest) => {
      const { markerCode } = latest;
      const previous = previousByCode.get(markerCode);
      return { markerCode, previous, latest, ...compareResults(previous, latest, healthProfile) };
    });
}
