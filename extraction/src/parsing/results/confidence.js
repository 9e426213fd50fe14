import {
  convertToCanonical,
  getMarker,
  isPlausibleValue,
  LOW_CONFIDENCE_THRESHOLD,
} from '@seedleaf/domain';
import { getFastingState } from '../names/resolveMarker.js';
import { isForMembers } from './rangeQualifiers.js';

const MIN_VALUE_DIGIT_PROBABILITY = 0.8;
const MIN_RANGE_DIGIT_PROBABILITY = 0.7;
// Lower, because most of the doubt is between equivalents: "." and ",", ">" and "≥", "l" and "I".
const MIN_SYMBOL_PROBABILITY = 0.4;
// A lost decimal point multiplies a number by at least ten.
const MAX_OCR_RANGE_EXCESS = 4;
const MAX_RANGE_DEVIATION = 4;
const MAX_STRICT_MORPHOLOGY = 50;
const MIN_SPERM_CONCENTRATION = 0.001;

// "l.8", "4. 86", "1O" or ".5": OCR may have split the number or read a digit as a letter.
const BROKEN_NUMBER_PATTERN =
  /(?:^|[^a-z/])[OoIl][.,]?\d|\d[.,] \d|\d [.,]\d|\d[.,]?[Oo](?![a-z])|(?:^|\D)\.\d/;

/** The confidence of a row with each reason, most important first. */
const CONFIDENCE_BY_REASON = {
  unclear_text: 0.45,
  implausible_value: 0.3,
  unknown_unit: 0.5,
  missing_unit: 0.5,
  ambiguous_number: 0.5,
  uncertain_name: 0.6,
  uncertain_layout: 0.55,
  flag_mismatch: 0.5,
  uncertain_range: 0.6,
  fasting_unknown: 0.65,
  duplicate_marker: 0.6,
};

function getPosition({ value, comparator, labRefLow, labRefHigh }) {
  if (comparator || (labRefLow === null && labRefHigh === null)) return undefined;
  if (value === labRefLow || value === labRefHigh) return undefined;
  if (value < (labRefLow ?? -Infinity)) return 'low';
  return value > (labRefHigh ?? Infinity) ? 'high' : 'within';
}

/** Tests for a printed H or L that the value and its range bear out. */
export const isFlaggedByLab = ({ flag, valueToken: { value }, ranges: { labRange } }) =>
  flag === 'high' ? value > (labRange?.high ?? Infinity) : flag === 'low' && value < labRange?.low;

function hasUnclearText({ valueToken, unitToken, ranges, isUnitRepaired, page }) {
  const rangeTokens = ranges.usedRanges.map(({ token }) => token);
  const isBroken = ({ cell, start, end }) =>
    BROKEN_NUMBER_PATTERN.test(cell.text.slice(Math.max(0, start - 3), end + 2));
  return (
    valueToken.digitConfidence < MIN_VALUE_DIGIT_PROBABILITY ||
    rangeTokens.some((token) => token.digitConfidence < MIN_RANGE_DIGIT_PROBABILITY) ||
    [valueToken, unitToken, ...rangeTokens].some(
      (token) => token?.confidence < MIN_SYMBOL_PROBABILITY,
    ) ||
    (isUnitRepaired && !ranges.labRange) ||
    (page.isOcr && [valueToken, ...rangeTokens].some(isBroken))
  );
}

function isImplausible(row, { page, flag, valueToken, ranges }) {
  if (row.valueCanonical === null) return false;
  if (!isPlausibleValue(row.markerCode, row.valueCanonical)) return true;
  // A total of 100% is the sum of the motile and immotile grades.
  if (row.markerCode === 'SPERM_MOTILITY_TOTAL') return row.value === 100;
  if (row.markerCode === 'SPERM_MORPHOLOGY') return row.value > MAX_STRICT_MORPHOLOGY;
  // "11.8 /mL" has lost its power of ten.
  if (
    row.markerCode === 'SPERM_CONCENTRATION' &&
    row.value > 0 &&
    row.valueCanonical < MIN_SPERM_CONCENTRATION
  )
    return true;
  const isFarAbove =
    row.labRefUnit === row.unit && row.value > MAX_OCR_RANGE_EXCESS * (row.labRefHigh ?? Infinity);
  const hasDecimals = (token) => /\d[.,]\d/.test(token.text);
  if (!page.isOcr || !isFarAbove) return false;
  return flag !== 'high' || (hasDecimals(ranges.labRange.token) && !hasDecimals(valueToken));
}

/** A range far from every default one suggests a misread bound, a wrong unit or another analyte. */
export function isUnusualRange({ markerCode, labRefLow, labRefHigh, labRefUnit }) {
  const [low, high] = [labRefLow, labRefHigh].map((bound) =>
    convertToCanonical(markerCode, bound, labRefUnit),
  );
  const { ranges, plausibleRange } = getMarker(markerCode);
  const lows = ranges.map(({ reference }) => reference[0] ?? reference[1] / MAX_RANGE_DEVIATION);
  const highs = ranges.map(({ reference }) => reference[1] ?? reference[0]);
  const isOpenAbove = ranges.some(({ reference }) => reference[1] === null);
  const maxHigh = isOpenAbove ? plausibleRange[1] : Math.max(...highs) * MAX_RANGE_DEVIATION;
  // An abnormal tier, such as "5.7-6.4" for HbA1c, lies outside every default range.
  const isOutside = ({ reference }) =>
    high !== null && (low >= (reference[1] ?? Infinity) || high <= reference[0]);
  return (
    ranges.every(isOutside) ||
    low > Math.min(Math.max(...lows) * MAX_RANGE_DEVIATION, plausibleRange[1]) ||
    (high !== null && (high > maxHigh || high < Math.min(...highs) / MAX_RANGE_DEVIATION))
  );
}

function hasUncertainRange(row, { ranges, page }) {
  const isInverted = ranges.usedRanges.some(({ low, high }) => high !== null && low > high);
  if (!row.markerCode) return isInverted;
  // Semen reports print lower limits without a sign, and have no upper limits alone.
  const isSemen = getMarker(row.markerCode).specimen === 'semen';
  const isOneSidedError = isSemen
    ? row.labRefLow === null && row.labRefHigh !== null
    : ranges.labRange?.isBareLimit;
  // One phase's range can be far from the defaults. In a scan, it may also have been misread.
  const verdicts = row.printedRanges
    .filter(isForMembers)
    .map(({ low, high }) => isUnusualRange({ ...row, labRefLow: low, labRefHigh: high }));
  const hasUnusualRange =
    isUnusualRange(row) || (verdicts.includes(true) && (page.isOcr || !verdicts.includes(false)));
  return isInverted || ranges.isUncertain || isOneSidedError || hasUnusualRange;
}

/** With no column or range to confirm it, "Progesterone >30 nmol/L" may be guidance. */
const mayBeThreshold = ({ valueToken, ranges, isOnNameLine, isAboutMember }) =>
  Boolean(valueToken.comparator) &&
  valueToken.role !== 'result' &&
  ranges.usedRanges.length === 0 &&
  isOnNameLine &&
  !isAboutMember;

function hasFlagMismatch(row, { flag, page, isSentence }, context) {
  const position = row.labRefUnit === row.unit ? getPosition(row) : undefined;
  if (!position) return false;
  if (flag) return flag !== position && flag !== 'unspecified';
  // Where the lab flags abnormal results, an unflagged one may have been misread.
  return page.isOcr && context.pagesWithFlags.has(page) && !isSentence && position !== 'within';
}

/** Lists the reasons to doubt `row`, which was built from `reading`. */
export function listFlagReasons(row, reading, context) {
  const { match } = reading.name;
  const isMarker = row.markerCode !== null;
  // A printed range confirms a misspelt name or an inferred unit, since an unusual one is flagged.
  const hasLabRange = Boolean(reading.ranges.labRange);
  const checks = {
    unclear_text: hasUnclearText(reading),
    implausible_value: isImplausible(row, reading),
    unknown_unit: isMarker && row.unit !== null && row.valueCanonical === null,
    missing_unit: isMarker && !reading.printedUnit && !(row.unit && hasLabRange),
    ambiguous_number: reading.valueToken.isAmbiguous || reading.ranges.labRange?.token.isAmbiguous,
    uncertain_name:
      isMarker &&
      (match.unbracketedUnknownCount > 0 ||
        // Laboratories letter the grades in two ways.
        (row.markerCode === 'SPERM_MOTILITY_TOTAL' && match.tags.has('gradeSum')) ||
        ((match.isCorrected || match.unknownCount > 0) && reading.ranges.usedRanges.length === 0)),
    uncertain_layout: reading.isLayoutUncertain || mayBeThreshold(reading),
    flag_mismatch: hasFlagMismatch(row, reading, context),
    uncertain_range: hasUncertainRange(row, reading),
    fasting_unknown:
      isMarker &&
      match.rule.condition === 'fasting' &&
      getFastingState(reading, context) !== 'fasting',
  };
  return Object.keys(checks).filter((reason) => checks[reason]);
}

/** Returns `{ confidence, flagReasons }`; the confidence is below 0.7 exactly when there is a reason. */
export function rateConfidence(reasons, reading) {
  const flagReasons = Object.keys(CONFIDENCE_BY_REASON).filter((reason) =>
    reasons.includes(reason),
  );
  const evidence = [
    reading.valueToken.confidence,
    reading.name.match.unknownCount > 0 ? 0.9 : 1,
    reading.ranges.usedRanges.length > 0 ? 1 : 0.95,
    reading.valueToken.role === 'result' ? 0.99 : 0.95,
    reading.isSentence ? 0.9 : 1,
  ].reduce((product, factor) => product * factor);
  const confidence =
    flagReasons.length === 0
      ? Math.max(LOW_CONFIDENCE_THRESHOLD, evidence)
      : Math.min(...flagReasons.map((reason) => CONFIDENCE_BY_REASON[reason])) *
        0.9 ** (flagReasons.length - 1);
  return { confidence: Math.round(confidence * 100) / 100, flagReasons };
}
