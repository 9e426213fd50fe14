import { isKnownUnit, LOW_CONFIDENCE_THRESHOLD } from '@seedleaf/domain';
import { getHorizontalGap } from '../../layout/geometry.js';
import { listUnknownTerms } from '../lexicon.js';
import { hasValue } from '../structure/entries.js';
import { isRangeRole } from '../structure/headers.js';
import { isPlainNumber, isWord } from '../tokens/token.js';
import { convertPrintedValue, resolveUnit } from '../tokens/units.js';
import { preferMatches } from './preferMatches.js';
import {
  haveSameQualifiers,
  isForMembers,
  isMemberSpecific,
  MAX_ADULT_START_AGE,
  QUALIFIER_KEYS,
  toPrintedRange,
} from './rangeQualifiers.js';
import { isAbnormalTier, mergeOptimalTier } from './rangeTiers.js';

const MAX_PRINTED_RANGES = 20;
const MAX_LINES_TO_BARE_RANGE = 2;
const MAX_CAPTION_TERMS = 4;

const haveSameBounds = (first, second) => first.low === second.low && first.high === second.high;

/** Tests for no unit, the value's, or an equivalent one such as µg/L for ng/mL. */
function hasUnitOfValue({ unit }, value) {
  if (!unit || !value.unit || unit.text === value.unit.text) return true;
  const [factor, valueFactor] = [unit, value.unit].map((token) =>
    convertPrintedValue(value.markerCode, 1, token),
  );
  return factor !== null && factor === valueFactor;
}

/** Tests for a unit that is neither the value's nor another of its marker's, nor damaged by OCR. */
function hasForeignUnit({ unit }, value) {
  if (hasUnitOfValue({ unit }, value)) return false;
  return isKnownUnit(unit.text) && !resolveUnit(value.markerCode, unit.text, true).isKnown;
}

/** "Athletes: 20-200" may be meant for other people than the member. */
const hasUnknownCaption = ({ captionTerms, tags }) =>
  captionTerms.length <= MAX_CAPTION_TERMS &&
  !tags.has('keyword') &&
  listUnknownTerms(captionTerms).some(({ text }) => !/^[hl]$/.test(text));

/** Finds a different range in the same unit directly under `range`: the next item of a list. */
const findRangeBelow = (range, ranges, entries) =>
  ranges.find(
    (other) =>
      other.entry === entries[entries.indexOf(range.entry) + 1] &&
      getHorizontalGap(other.token.cell, range.token.cell) < 0 &&
      !other.entry.tokens.some(isPlainNumber) &&
      !haveSameBounds(other, range) &&
      other.unit?.text === range.unit?.text,
  );

/** "Over 30 nmol/L suggests ovulation" is a threshold, not the range at mid-cycle. */
const isOvulationThreshold = ({ cyclePhase, low, high }, ranges) =>
  cyclePhase === 'ovulatory' &&
  (low === null || high === null) &&
  !ranges.some((other) => other.cyclePhase?.endsWith('luteal'));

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
  (!range.isQualified ||
    (range.captionTerms.length === 0 && haveSameQualifiers(range, previous))) &&
  !range.token.captionTokens.some(isWord);

/** A range beside the result in a second unit belongs to that, unless it continues a list. */
function belongsToSecondValue(range, previousRanges, value) {
  const { entry, token, isQualified } = range;
  if (entry === value.entry || !hasValue(entry)) return false;
  // "<1.0 Low risk" is a tier, although its limit could be a censored value.
  if (isQualified && entry.values.includes(token)) return false;
  const continuesList =
    isQualified &&
    previousRanges.at(-1)?.isQualified &&
    !previousRanges.some((other) => haveSameQualifiers(other, range));
  return !continuesList;
}

/** A range bar is labelled "<30  30-100  >100". */
const isOuterZone = ({ token, entry, isQualified }, ranges) =>
  !isQualified &&
  Boolean(token.comparator) &&
  ranges.some(
    (other) =>
      other.entry === entry &&
      token.value === other.token[token.comparator === '<' ? 'low' : 'high'],
  );

/** A caption outside the vocabulary leaves two ranges alike, or one sex or phase without a name. */
function hasUnreadCaption(ranges) {
  const candidates = ranges.filter(isForMembers);
  if (
    candidates.some(({ sex, cyclePhase }) => sex || cyclePhase) &&
    !candidates.every(({ isQualified }) => isQualified)
  )
    return true;
  const countDistinct = (...keys) =>
    new Set(candidates.map((range) => keys.map((key) => range[key]).join())).size;
  return countDistinct(...QUALIFIER_KEYS, 'low', 'high') > countDistinct(...QUALIFIER_KEYS);
}

/** Finds the one qualified range that needs no selection: the lab's own choice, or the normal tier. */
function findRangeForAllMembers(ranges, value) {
  const [first] = ranges;
  const isLabsChoice = ranges.length === 1 && (first.entry === value.entry || first.hasKeyword);
  if (isLabsChoice) return isForMembers(first) ? first : undefined;
  const candidates = ranges.filter(isForMembers);
  const isForAllAdults = (range) =>
    !isMemberSpecific({ ...range, ageMin: null }) && range.ageMin <= MAX_ADULT_START_AGE;
  const normalRanges = preferMatches(candidates, ({ tier }) => tier === 'normal');
  return normalRanges.length === 1 && candidates.every(isForAllAdults)
    ? normalRanges[0]
    : undefined;
}

/** Selects `range`, unless it is the first of a list whose captions could not be read. */
function checkUnqualifiedRange(range, rangeBelow, ranges, value) {
  const selection = { printedRanges: [], usedRanges: [range] };
  const isUnread = Boolean(value.markerCode) && hasUnknownCaption(range);
  if (isUnread && rangeBelow) return { ...selection, isUncertain: true };
  const isRival = (other) =>
    !other.isQualified &&
    !haveSameBounds(other, range) &&
    (other.entry === range.entry || other === rangeBelow || isRangeRole(other.token.role));
  const isUncertain =
    (!value.secondValue && ranges.some(isRival)) ||
    (isUnread && range.token.previous?.text === ':');
  return { ...selection, labRange: range, isUncertain };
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
    (range) => hasUnitOfValue(range, value),
    (range, index, list) => !belongsToSecondValue(range, list.slice(0, index), value),
  ]
    .reduce(
      preferMatches,
      allRanges.filter(
        (range) =>
          belongsToResult(range, value, entries) && !isOvulationThreshold(range, allRanges),
      ),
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
  const isCaption = (token) =>
    isWord(token) && !(first.hasKeyword && /^(?:high|low)$/.test(token.cell.foldedText));
  const isUncaptioned = first.entry === value.entry || !first.token.captionTokens.some(isCaption);
  const isOnlyRange =
    ranges.length === 1 &&
    isUncaptioned &&
    !isAbnormalTier(first, value, allRanges) &&
    (first.hasCodeAsCaption || !isMemberSpecific(first));
  if (!first.isQualified || isOnlyRange) {
    const hasAlternative = allRanges.some((range) => range !== first && isForMembers(range));
    const rangeBelow = hasAlternative && findRangeBelow(first, allRanges, entries);
    return checkUnqualifiedRange(first, rangeBelow, ranges, value);
  }

  const tieredRanges = ranges.map((range) => mergeOptimalTier(range, ranges));
  const labRange = findRangeForAllMembers(tieredRanges, value);
  return {
    labRange,
    printedRanges: tieredRanges.map(toPrintedRange),
    usedRanges: ranges,
    isUncertain: !labRange && hasUnreadCaption(ranges),
  };
}
