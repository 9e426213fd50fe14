import { convertToCanonical, findConversion } from './units.js';

const PARENT_PHASES = { early_follicular: 'follicular', mid_luteal: 'luteal' };
const NON_CYCLING_PHASES = ['postmenopausal', 'pregnancy'];

const toRange = ([low, high]) => ({ low, high });
const getLow = ({ low }) => low ?? -Infinity;
const getHigh = ({ high }) => high ?? Infinity;
const toBound = (limit) => (Number.isFinite(limit) ? limit : null);
const isWithin = (value, [low, high]) => value >= (low ?? -Infinity) && value <= (high ?? Infinity);

function isUsableRange(range) {
  const limits = [getLow(range), getHigh(range)];
  return limits.some(Number.isFinite) && limits[0] <= limits[1];
}

function intersectRanges(ranges) {
  const limits = [Math.max(...ranges.map(getLow)), Math.min(...ranges.map(getHigh))];
  return limits[0] <= limits[1] ? toRange(limits.map(toBound)) : null;
}

function getRangeUnion(ranges) {
  return toRange([Math.min(...ranges.map(getLow)), Math.max(...ranges.map(getHigh))].map(toBound));
}

/** Keeps the ranges of `cyclePhase`, or of the phase that contains it when it has none. */
function filterByPhase(ranges, phaseField, cyclePhase) {
  const matches = ranges.filter((range) => range[phaseField] === cyclePhase);
  const parentPhase = PARENT_PHASES[cyclePhase];
  return matches.length === 0 && parentPhase
    ? filterByPhase(ranges, phaseField, parentPhase)
    : matches;
}

function selectDefaultRange(marker, { sexAtBirth, age, cyclePhase }) {
  const ranges = marker.ranges.filter(
    ({ sex = sexAtBirth, ages = [] }) => sex === sexAtBirth && isWithin(age, ages),
  );
  return (cyclePhase ? filterByPhase(ranges, 'phase', cyclePhase) : ranges)[0];
}

/** Returns the bounds on which all `ranges` agree, or null. */
function findCommonRange(ranges) {
  const distinctBounds = new Set(ranges.map((range) => `${getLow(range)}:${getHigh(range)}`));
  return distinctBounds.size === 1 ? ranges[0] : null;
}

/**
 * Chooses among several printed ranges. `range` is null when none is known to fit, and the union of
 * the cycle-phase ranges when only the phase is unknown; both cases set `isUnclear`.
 */
function selectPrintedRange(printedRanges, { sexAtBirth, age, cyclePhase }) {
  const candidates = printedRanges.filter(
    (range) =>
      isUsableRange(range) &&
      (range.sex ?? sexAtBirth) === sexAtBirth &&
      isWithin(age, [range.ageMin, range.ageMax]) &&
      range.tier !== 'abnormal' &&
      !NON_CYCLING_PHASES.includes(range.cyclePhase),
  );
  const phaseRanges = sexAtBirth === 'female' ? candidates.filter((range) => range.cyclePhase) : [];
  if (phaseRanges.length > 0 && (cyclePhase ?? 'unknown') === 'unknown') {
    const union = getRangeUnion(phaseRanges);
    return { range: isUsableRange(union) ? union : null, isUnclear: true };
  }

  const matches =
    phaseRanges.length > 0
      ? filterByPhase(phaseRanges, 'cyclePhase', cyclePhase)
      : candidates.filter((range) => !range.cyclePhase);
  const range =
    findCommonRange(matches) ?? findCommonRange(matches.filter(({ tier }) => tier === 'normal'));
  return { range, isUnclear: range === null };
}

/** Tests that `range` is the only printed one, and that its caption names a sex, age or phase. */
function isCaptionedRange(range, printedRanges) {
  const [{ sex, cyclePhase, ageMin, ageMax }] = printedRanges;
  return (
    printedRanges.length === 1 &&
    findCommonRange([range, ...printedRanges]) !== null &&
    Boolean(sex || cyclePhase || ageMin || ageMax) &&
    // Extraction never selects such a range, so the member entered it.
    !NON_CYCLING_PHASES.includes(cyclePhase)
  );
}

function selectLabRange({ labRefLow, labRefHigh, printedRanges }, member) {
  const bounds = { low: labRefLow, high: labRefHigh };
  const range = isUsableRange(bounds) ? bounds : null;
  const needsSelection =
    printedRanges?.length > 0 && (!range || isCaptionedRange(range, printedRanges));
  return needsSelection ? selectPrintedRange(printedRanges, member) : { range, isUnclear: false };
}

/**
 * Resolves the canonical ranges in force for `row`. The laboratory's range is converted from its
 * own unit, replaces the default reference range and clips the optimal range. `labRange` holds its
 * bounds as printed, with their conversion `factor`.
 */
export function resolveRanges(marker, row, member) {
  const { reference, optimal } = selectDefaultRange(marker, member);
  const { range, isUnclear } = selectLabRange(row, member);
  const labRefUnit = row.labRefUnit || row.unit;
  const conversion = findConversion(marker.code, labRefUnit);
  const labRange = range && conversion && { ...range, factor: conversion.factor };
  const referenceRange = toRange(
    labRange
      ? [range.low, range.high].map((bound) => convertToCanonical(marker.code, bound, labRefUnit))
      : reference,
  );
  const optimalRange =
    optimal === 'reference'
      ? referenceRange
      : optimal && intersectRanges([toRange(optimal), referenceRange]);
  const hasUnknownUnit = range !== null && conversion === null;
  return { referenceRange, optimalRange, labRange, isUnclear, hasUnknownUnit };
}
