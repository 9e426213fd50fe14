import { isKnownUnit, LOW_CONFIDENCE_THRESHOLD } from '@seedleaf/domain';
import { hasValue } from '../structure/entries.js';
import { isRangeRole } from '../structure/headers.js';
import { isWord } from '../tokens/token.js';
import { resolveUnit } from '../tokens/units.js';
import { preferMatches } from './preferMatches.js';

const MAX_PRINTED_RANGES = 20;
const MAX_LINES_TO_BARE_RANGE = 2;
// Laboratories start their adult range at up to this age.
const MIN_ADULT_AGE = 20;
const QUALIFIER_KEYS = ['sex', 'cyclePhase', 'ageMin', 'ageMax', 'tier'];
const NON_CYCLING_PHASES = ['pregnancy', 'postmenopausal'];

const isMemberSpecific = ({ sex, cyclePhase, ageMin, ageMax }) =>
  [sex, cyclePhase, ageMin, ageMax].some((qualifier) => qualifier !== null);

/** Tests for a unit that is neither the value's nor another of its marker's, nor damaged by OCR. */
function hasForeignUnit({ unit }, value) {
  if (!unit || !value.unit || unit.text === value.unit.text) return false;
  return isKnownUnit(unit.text) && !resolveUnit(value.markerCode, unit.text, true).isKnown;
}

/** Away from the value's line, a range needs a caption, a range column or to be directly adjacent. */
function belongsToResult(range, value, entries) {
  if (range.entry === value.entry) return true;
  if (hasForeignUnit(range, value)) return false;
  if (range.isQualified) return true;
  if (range.entry.line.isCommentary && !value.entry.line.isCommentary) return range.hasKeyword;
  const lineDistance = Math.abs(entries.indexOf(range.entry) - entries.indexOf(value.entry));
  const { captionTokens, cell } = range.token;
  const isBare =
    (!captionTokens.some(isWord) && cell.tokens.filter(isWord).length < 2) ||
    isRangeRole(range.token.role);
  return range.hasKeyword || (isBare && lineDistance <= MAX_LINES_TO_BARE_RANGE);
}

/** "Luteal  22-341  82-1251" gives one range in two units. */
const isRestatement = (range, previous) =>
  previous?.entry === range.entry &&
  previous.isQualified &&
  !range.isQualified &&
  !range.token.captionTokens.some(isWord);

/** A range bar is labelled "<30  30-100  >100". */
const isOuterZone = ({ token, entry, isQualified }, ranges) =>
  !isQualified &&
  Boolean(token.comparator) &&
  ranges.some(
    (other) =>
      other.entry === entry &&
      token.value === other.token[token.comparator === '<' ? 'low' : 'high'],
  );

function toPrintedRange({ low, high, sex, cyclePhase, ageMin, ageMax, tier }, hasNormalTier) {
  // "Optimal" is the normal tier unless the lab prints a wider normal tier as well.
  const optimalTier = hasNormalTier ? null : 'normal';
  return {
    low,
    high,
    sex,
    cyclePhase,
    ageMin,
    ageMax,
    tier: tier === 'optimal' ? optimalTier : tier,
  };
}

const isForMembers = ({ cyclePhase, ageMax, tier }) =>
  tier !== 'abnormal' &&
  !NON_CYCLING_PHASES.includes(cyclePhase) &&
  (ageMax ?? Infinity) >= MIN_ADULT_AGE;

/** A caption outside the vocabulary leaves two ranges alike, or one phase without a name. */
function hasUnreadCaption(ranges) {
  const candidates = ranges.filter(isForMembers);
  if (
    candidates.some(({ cyclePhase }) => cyclePhase) &&
    !candidates.every(({ isQualified }) => isQualified)
  )
    return true;
  const countDistinct = (...keys) =>
    new Set(candidates.map((range) => keys.map((key) => range[key]).join())).size;
  return countDistinct(...QUALIFIER_KEYS, 'low', 'high') > countDistinct(...QUALIFIER_KEYS);
}

/** Finds the one qualified range that needs no selection: the lab's own choice, or the normal tier. */
function findCommonRange(ranges, printedRanges, value) {
  const [first] = ranges;
  const isLabsChoice = ranges.length === 1 && (first.entry === value.entry || first.hasKeyword);
  if (isLabsChoice) return isForMembers(first) ? first : undefined;
  const isNormal = (range) => printedRanges[ranges.indexOf(range)].tier === 'normal';
  const candidates = ranges.filter(isForMembers);
  const isForAllAdults = (range) =>
    !isMemberSpecific({ ...range, ageMin: null }) && range.ageMin <= MIN_ADULT_AGE;
  const normalRanges = preferMatches(candidates, isNormal);
  return normalRanges.length === 1 && candidates.every(isForAllAdults)
    ? normalRanges[0]
    : undefined;
}

/**
 * Returns `{ labRange, printedRanges, usedRanges, isUncertain }`. `labRange` is set only when one
 * range applies to every member; otherwise scoring selects among `printedRanges`.
 */
export function selectRanges(allRanges, value, entries) {
  const ranges = [
    (range, index, list) => !isRestatement(range, list[index - 1]),
    (range, index, list) => !isOuterZone(range, list),
    // OCR reads digits into the bar beside a range.
    ({ isBareLimit, token }) => !isBareLimit || token.digitConfidence >= LOW_CONFIDENCE_THRESHOLD,
    ({ token, tier }) => token.role !== 'optimal' || (tier && token.column?.tierTokens),
    ({ unit }) => !unit || !value.unit || unit.text === value.unit.text,
    // A range beside another number belongs to that number: the result in a second unit.
    ({ entry }) => entry === value.entry || !hasValue(entry),
  ]
    .reduce(
      preferMatches,
      allRanges.filter((range) => belongsToResult(range, value, entries)),
    )
    .slice(0, MAX_PRINTED_RANGES);
  if (ranges.length === 0) return { printedRanges: [], usedRanges: [] };

  // An unqualified range beside the value outranks a table of interpretation below it.
  const [first] = [
    ({ tier }) =>
      tier !== 'optimal' || !ranges.some((other) => other.hasKeyword && !other.isQualified),
    ({ entry }) => entry === value.entry,
    ({ hasKeyword, isQualified }) => hasKeyword || isQualified,
  ].reduce(preferMatches, ranges);
  // A lone range has no tiers, so a tier beside it is the status of the result.
  const isCaption = (token) =>
    isWord(token) && !(first.hasKeyword && /^(?:high|low)$/.test(token.cell.foldedText));
  const isUncaptioned = first.entry === value.entry || !first.token.captionTokens.some(isCaption);
  const isOnlyRange =
    ranges.length === 1 && isUncaptioned && (first.hasCodeAsCaption || !isMemberSpecific(first));
  if (!first.isQualified || isOnlyRange) {
    const isRival = (range) =>
      !range.isQualified &&
      (range.low !== first.low || range.high !== first.high) &&
      (range.entry === first.entry || isRangeRole(range.token.role));
    const isUncertain = !value.secondValue && ranges.some(isRival);
    return { labRange: first, printedRanges: [], usedRanges: [first], isUncertain };
  }

  const hasNormalTier = ranges.some(({ tier }) => tier === 'normal');
  const printedRanges = ranges.map((range) => toPrintedRange(range, hasNormalTier));
  const labRange = findCommonRange(ranges, printedRanges, value);
  return {
    labRange,
    printedRanges,
    usedRanges: ranges,
    isUncertain: !labRange && hasUnreadCaption(ranges),
  };
}
