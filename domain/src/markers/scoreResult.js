import { getMarker, isMarkerForSex } from './catalogue/index.js';
import { SCORING_FLAGS } from './constants.js';
import { roundToDecimals } from './numbers.js';
import { resolveRanges } from './ranges.js';
import { sortByUrgency } from './sorting.js';
import { convertToCanonical, findConversion, isPlausibleValue } from './units.js';

// Moves a rounded value past a bound that it equals; smaller than any scoring resolution.
const EPSILON = 1e-6;
const COMPARATOR_SIGNS = { '<': -1, '>': 1 };
const CONTRADICTED_DIRECTIONS = { '<': 'high', '>': 'low' };

const OPERATORS = {
  '<': (value, limit) => value < limit,
  '<=': (value, limit) => value <= limit,
  '>': (value, limit) => value > limit,
  '>=': (value, limit) => value >= limit,
};

const UNSCORED = {
  status: null,
  direction: null,
  referenceRange: null,
  optimalRange: null,
  rangeSource: null,
  referral: null,
  cyclePhase: null,
};

/** Returns how far `value` lies below (negative) or above (positive) a canonical range. */
export function getRangeOffset({ scoringDecimals }, value, { low, high }) {
  const lowLimit = low === null ? -Infinity : roundToDecimals(low, scoringDecimals);
  const highLimit = high === null ? Infinity : roundToDecimals(high, scoringDecimals);
  if (value < lowLimit) return value - lowLimit;
  return value > highLimit ? value - highLimit : 0;
}

function classifyValue(marker, value, { referenceRange, optimalRange }) {
  const referenceOffset = getRangeOffset(marker, value, referenceRange);
  const offset = referenceOffset || (optimalRange && getRangeOffset(marker, value, optimalRange));
  if (!offset) return { status: optimalRange ? 'optimal' : 'in_range', direction: null };
  return {
    status: referenceOffset ? 'attention' : 'in_range',
    direction: offset < 0 ? 'low' : 'high',
  };
}

/**
 * Returns -1 or 1 when the printed value is outside a laboratory range on the same scale, else 0.
 * Rounding absorbs conversion error; it must not pull such a value back into range.
 */
function getPrintedRangeSign({ markerCode, value, unit }, labRange) {
  if (labRange?.factor !== findConversion(markerCode, unit).factor) return 0;
  if (value < (labRange.low ?? -Infinity)) return -1;
  return value > (labRange.high ?? Infinity) ? 1 : 0;
}

/** A limit such as "<20" cannot show that a value is high, so only a matching direction counts. */
function findReferral(marker, value, comparator, { sexAtBirth, cyclePhase }) {
  const passedThresholds = marker.referrals
    .filter(
      ({ sex = sexAtBirth, phase = cyclePhase }) => sex === sexAtBirth && phase === cyclePhase,
    )
    .filter(({ when }) => when.startsWith(comparator ?? ''))
    .filter(({ when, value: limit }) => OPERATORS[when](value, limit));
  const [threshold] = sortByUrgency(passedThresholds);
  if (!threshold) return null;
  return { urgency: threshold.urgency, direction: threshold.when.startsWith('<') ? 'low' : 'high' };
}

/**
 * Scores one row for a member of the given `sexAtBirth` and `age` at collection. `cyclePhase` is
 * the phase inferred from logged periods; `row.statedCyclePhase` wins over it. The rules are
 * described in docs/markers.md.
 */
export function scoreResult(row, { sexAtBirth, age, cyclePhase: inferredPhase }) {
  const marker = getMarker(row.markerCode);
  const valueCanonical = convertToCanonical(row.markerCode, row.value, row.unit);
  if (marker === null) return { ...UNSCORED, valueCanonical, scoringFlags: [] };
  if (!isMarkerForSex(marker.code, sexAtBirth)) {
    return { ...UNSCORED, valueCanonical, scoringFlags: ['not_applicable'] };
  }
  if (valueCanonical === null) {
    return { ...UNSCORED, valueCanonical, scoringFlags: ['unknown_unit'] };
  }

  const hasPhase = marker.isPhaseDependent && sexAtBirth === 'female';
  const cyclePhase = hasPhase ? (row.statedCyclePhase ?? inferredPhase ?? 'unknown') : null;
  const member = { sexAtBirth, age, cyclePhase };
  const { labRange, isUnclear, hasUnknownUnit, ...ranges } = resolveRanges(marker, row, member);

  const comparatorSign = COMPARATOR_SIGNS[row.comparator] ?? 0;
  const roundedValue = roundToDecimals(valueCanonical, marker.scoringDecimals);
  const scoringValue = Math.max(roundedValue + comparatorSign * EPSILON, 0);
  const printedRangeShift = 2 * EPSILON * getPrintedRangeSign(row, labRange);
  const { status, direction } = classifyValue(marker, scoringValue + printedRangeShift, ranges);
  const intervalEnd = classifyValue(marker, comparatorSign < 0 ? 0 : Infinity, ranges);

  const flagStates = {
    range_unclear: isUnclear,
    unknown_range_unit: hasUnknownUnit,
    spans_statuses:
      comparatorSign !== 0 &&
      (intervalEnd.status !== status || intervalEnd.direction !== direction),
    implausible_value: !isPlausibleValue(marker.code, valueCanonical),
  };
  return {
    valueCanonical,
    status,
    // "<5" cannot show that a value is high, nor ">20" that it is low.
    direction: direction === CONTRADICTED_DIRECTIONS[row.comparator] ? null : direction,
    ...ranges,
    rangeSource: labRange ? 'lab' : 'default',
    referral: findReferral(marker, scoringValue, row.comparator, member),
    cyclePhase,
    scoringFlags: SCORING_FLAGS.filter((flag) => flagStates[flag]),
  };
}
