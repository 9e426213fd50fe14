import { getMarker, LOW_CONFIDENCE_THRESHOLD } from '@seedleaf/domain';
import { getHeight, getHeightRatio, isLeftAligned } from '../../layout/geometry.js';
import { hasOutcome, hasValue } from '../structure/entries.js';
import { findNewestDate } from '../tokens/dates.js';
import { isBracketed, isDate, isFootnoteCode, isNumber, isUnit, isWord } from '../tokens/token.js';
import { convertPrintedValue } from '../tokens/units.js';
import { preferMatches } from './preferMatches.js';

const MAX_LINES_TO_VALUE = 7;
const MIN_EMPHASIS_RATIO = 1.2;
const MIN_DISPLAY_RATIO = 1.5;
// Each unit's value is rounded separately.
const SECOND_UNIT_TOLERANCE = 0.06;

export const isSameQuantity = (first, second) =>
  first !== null &&
  second !== null &&
  Math.abs(first - second) <= SECOND_UNIT_TOLERANCE * Math.max(first, second);

/** Returns the unit that follows `token` on its line, past a flag but before any other number. */
function findFollowingUnit(token, entry) {
  const index = entry.tokens.indexOf(token);
  const next = entry.tokens
    .slice(index + 1, index + 6)
    .find(({ type }) => !/^(?:word|symbol)$/.test(type));
  return isUnit(next) ? next : undefined;
}

const countWords = ({ token }) => token.cell.tokens.filter(isWord).length;

/** The 2000 of "27 ng/mL - please add 2000 IU daily". */
const isInRemark = ({ token, unit }, chosen) =>
  !unit &&
  isUnit(chosen.token.next) &&
  token.cell === chosen.token.cell &&
  token.start > chosen.token.start &&
  token.captionTokens.filter(isWord).length > 1;

/** OCR reads the bracket or border after a range as "1". */
const isMisreadBracket = ({ token, entry: { tokens, line } }) =>
  line.page.isOcr && token.text === '1' && tokens[tokens.indexOf(token) - 1]?.type === 'range';

const convertCandidate = ({ token, unit }, markerCode) =>
  convertPrintedValue(markerCode, token.value, unit);

/** A row of a semen analysis may give a percentage, a concentration and a total. */
function isOtherQuantity({ token, unit = token.column?.unit }, markerCode) {
  const isSemen = getMarker(markerCode)?.specimen === 'semen';
  if (!isSemen || !unit) return false;
  const value = convertCandidate({ token, unit }, markerCode);
  return value === null || (unit.text === '%' && value > 100);
}

function isSecondUnit(candidate, chosen, markerCode) {
  if (!candidate.unit || !chosen.unit || candidate.unit.text === chosen.unit.text) return false;
  return isSameQuantity(
    convertCandidate(candidate, markerCode),
    convertCandidate(chosen, markerCode),
  );
}

/** A list of dated values is a history: only its newest line is the result. */
function selectEntries({ entries }, dateOrder) {
  const datedEntries = entries.filter(
    (entry) => entry.tokens.some(isDate) && (hasValue(entry) || isDate(entry.line.tokens[0])),
  );
  const firstEntry = entries.slice(0, MAX_LINES_TO_VALUE).find(hasOutcome);
  if (!firstEntry) return { entries: [] };
  if (datedEntries.length > 1 && datedEntries.includes(firstEntry)) {
    const dates = datedEntries.map((entry) => entry.tokens.find(isDate));
    const { index, isCertain } = findNewestDate(dates, dateOrder);
    const lastIndex = entries.indexOf(datedEntries.at(-1));
    const hasUndatedValue = entries
      .slice(0, lastIndex + 2)
      .some((entry) => hasValue(entry) && !datedEntries.includes(entry));
    return { entries: [datedEntries[index]], isUncertain: !isCertain || hasUndatedValue };
  }
  const isOnNameLine = firstEntry === entries[0] || firstEntry.continuesName;
  if (isOnNameLine || firstEntry.hasNoResult) return { entries: [firstEntry] };
  const isCurrent = (entry) => entry === firstEntry || !datedEntries.includes(entry);
  return { entries: entries.slice(0, MAX_LINES_TO_VALUE).filter(isCurrent) };
}

/** Tests whether a number looks like a code, a footnote or a label of a range bar. */
function isIncidental({ token, entry, unit }, block) {
  if (isFootnoteCode(token) && !unit) return true;
  if (getHeightRatio(token, block.name) > MIN_EMPHASIS_RATIO) return false;
  if (isBracketed(token)) return true;
  if (entry === block.entries[0])
    return token.role !== 'result' && token.right < block.name.left && !isUnit(token.next);
  const isBareLine = entry.tokens.every(({ type }) => type === 'number');
  const isBound = (other) =>
    other !== token &&
    [other.low, other.high, other.comparator && other.value].includes(token.value);
  return (
    isBareLine &&
    (entry.tokens.length > 1 || block.entries.some(({ tokens }) => tokens.some(isBound)))
  );
}

/** "<39" above "39 - 44" is the first tier of a scale, not a result. */
function startsScale(token, entry, { entries }) {
  if (!token.comparator) return false;
  const index = entries.indexOf(entry);
  const isNextTier = (other) =>
    (other.type === 'range' || other.comparator) &&
    isLeftAligned(other, token, 2) &&
    other.captionTokens.length === 0;
  const isBare = token.cell.tokens.length === 1 && !findFollowingUnit(token, entry);
  return (
    isBare &&
    [entries[index - 1], entries[index + 1]].some((neighbor) => neighbor?.tokens.some(isNextTier))
  );
}

/** Whatever the columns say, a much larger number with a unit may be the result. */
const hasLargerNumber = ({ entries }, chosen) =>
  entries
    .slice(0, entries.indexOf(chosen.entry) + 1)
    .flatMap(({ tokens }) => tokens)
    .some(
      (token) =>
        isNumber(token) &&
        isUnit(token.next) &&
        getHeightRatio(token, chosen.token) > MIN_DISPLAY_RATIO,
    );

/**
 * Chooses the result among a block's numbers. Returns `{ token, entry, unit, secondValue,
 * isUncertain }` or null; `isUncertain` means that another number could not be ruled out.
 */
export function selectValue(block, dateOrder) {
  const selection = selectEntries(block, dateOrder);
  const allCandidates = selection.entries.flatMap((entry) =>
    entry.values
      .filter((token) => !startsScale(token, entry, block))
      .map((token) => ({ token, entry, unit: findFollowingUnit(token, entry) })),
  );
  if (allCandidates.length === 0) return null;

  const markerCode = block.name.match.rule?.markerCode;
  const maxHeight = Math.max(...allCandidates.map(({ token }) => getHeight(token)));
  const [chosen, ...rivals] = [
    (candidate) => !isIncidental(candidate, block),
    ({ token, entry }) =>
      token.role === 'result' && (!token.column || entry.line.isInTable || entry.name),
    ({ token, entry }) =>
      entry === block.entries[0] || getHeight(token) * MIN_EMPHASIS_RATIO > maxHeight,
    ({ entry }) => entry.tokens.some(isUnit),
    ({ token, unit }) => Boolean(unit) || token.digitConfidence >= LOW_CONFIDENCE_THRESHOLD,
    (candidate) => !isOtherQuantity(candidate, markerCode),
  ].reduce(preferMatches, allCandidates);

  const isEquivalent = (candidate) => isSecondUnit(candidate, chosen, markerCode);
  const isRuledOut = (rival) =>
    rival.token.value === chosen.token.value ||
    isEquivalent(rival) ||
    isMisreadBracket(rival) ||
    isInRemark(rival, chosen) ||
    (rival.entry !== chosen.entry && countWords(rival) > 1 + countWords(chosen)) ||
    (!markerCode && rival.unit?.text !== chosen.unit?.text) ||
    (rival.token.comparator && !chosen.token.comparator);
  const isUncertain =
    selection.isUncertain ||
    chosen.token.column?.isUncertain ||
    chosen.token.isMisaligned ||
    hasLargerNumber(block, chosen) ||
    chosen.entry.values.some(
      (token) => token.left < chosen.token.left && token.digitConfidence < LOW_CONFIDENCE_THRESHOLD,
    ) ||
    chosen.token.role === 'previous' ||
    (chosen.token.role === 'unknown' && chosen.entry.line.isInTable) ||
    (isIncidental(chosen, block) && chosen.token.role !== 'result') ||
    !rivals.every(isRuledOut);
  return {
    ...chosen,
    markerCode,
    secondValue: allCandidates.find(isEquivalent),
    isUncertain: Boolean(isUncertain),
  };
}
