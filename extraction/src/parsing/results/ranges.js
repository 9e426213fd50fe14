import { getHorizontalGap } from '../../layout/geometry.js';
import { isRangeRole } from '../structure/headers.js';
import { isRangeCaption, isTestName } from '../structure/labels.js';
import {
  isBracketed,
  isFootnoteCode,
  isNumeric,
  isPlainNumber,
  isUnit,
  isWord,
} from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';
import { applyHeading, NO_HEADING, readHeading } from './rangeHeadings.js';
import { hasQualifier, readQualifiers } from './rangeQualifiers.js';

const MAX_INFANT_AGE = 2;
// Male, then female. Beside "H" for hombre or "V" for varón, "M" stands for mujer.
const SEX_INITIALS = ['mf', 'mw', 'hf', 'hm', 'vm'].map((letters) => [...letters]);
const STATUS_PATTERN = /^(?:[a-z]|normal|high|low|optimal|borderline|(?:de|in|su)[a-z]{3,8}ent)$/;

/** Returns 'low' or 'high' for a limit. "- 12" and "10 -" are ranges that are open at one end. */
function getLimitSide({ comparator, role, previous, next }) {
  if (comparator) return comparator === '<' ? 'high' : 'low';
  if (role === 'low' || role === 'high') return role;
  if (previous?.text === '-' && (!previous.previous || isBracketed(previous))) return 'high';
  return next?.text === '-' && !next.next ? 'low' : undefined;
}

export function getBounds(token) {
  if (token.type === 'range') return { low: token.low, high: token.high };
  const isUpper = getLimitSide(token) === 'high';
  return { low: isUpper ? null : token.value, high: isUpper ? token.value : null };
}

/** The description "Peaks 24 to 36 hours before ovulation" gives neither a range nor an age. */
const isDurationBeforeValue = (token, value) =>
  Boolean(value.markerCode) &&
  isUnit(token.next) &&
  isDuration(token.next) &&
  token.right < value.token.left &&
  value.entry.tokens.includes(token);

function isRangeToken(token, value) {
  if (!isNumeric(token) || token === value.token || token === value.secondValue?.token)
    return false;
  if (token.type === 'number' && /^(?:previous|change)$/.test(token.role)) return false;
  if (!isPlainNumber(token)) return !isDurationBeforeValue(token, value);
  if (/^(?:199|20[0-3])\d$/.test(token.text) && token.previous) return false;
  // OCR may read the sign before a limit as one or two letters.
  const isInPhrase = isTestName(token.cell.label) && token.cell.label.text.length > 2;
  return isRangeRole(token.role) && !isInPhrase && !isFootnoteCode(token);
}

/** Lists the tokens after `token` up to the next number: the caption of "3.5-12.5 follicular". */
function listTrailingTokens(token, tokens) {
  const following = tokens.slice(tokens.indexOf(token) + 1);
  const end = following.findIndex(isNumeric);
  return end === -1 ? following : following.slice(0, end);
}

function readCaption(token, entry, { isValueLine, isTrailing }) {
  const tokens = isTrailing ? listTrailingTokens(token, entry.tokens) : token.captionTokens;
  const isNamePart = (other) => other.cell === entry.line.cells[0] && other.cell !== token.cell;
  if (!isValueLine) return tokens.filter((other) => !(entry.continuesName && isNamePart(other)));
  // Beside the value, "High" or "F" in a cell of its own is the result's status.
  const isStatus = (other) =>
    (other.cell !== token.cell ||
      isBracketed(token) ||
      entry.values.some(({ cell }) => cell === other.cell)) &&
    other.next?.text !== ':' &&
    STATUS_PATTERN.test(other.text);
  return tokens.filter((other) => !isStatus(other) && !isNamePart(other));
}

/** Joins "0.4" and "4.0" from the Low and High columns, and reads "20-24  1.2-9.0" as age and range. */
function mergeAdjacentRanges(ranges, { isAgeTable, markerCode } = {}) {
  const [first, second] = ranges;
  if (!second) return ranges;
  if (isPlainNumber(first.token) && isPlainNumber(second.token)) {
    return [{ ...first, high: second.token.value, isBareLimit: false }, ...ranges.slice(2)];
  }
  // "1.5 (1.4-1.7)" is a lower reference limit with its confidence interval.
  if (first.token.type === 'number' && isBracketed(second.token) && second.low < first.low)
    return [first];
  const withAge = (ageMin, ageMax) =>
    ranges.slice(1).map((range) => ({ ...range, sex: range.sex ?? first.sex, ageMin, ageMax }));
  if (markerCode && isDuration(first.unit)) return withAge(0, MAX_INFANT_AGE);
  const isAge =
    (isAgeTable || first.token.next?.text === ':') &&
    /^\D{0,3}\d\d?(?:[^\d.,]{1,5}\d\d?)?$/.test(first.token.text) &&
    !isUnit(first.token.next);
  return isAge ? withAge(first.low, first.high) : ranges;
}

function readInitial({ token, entry }) {
  const words = [
    token.captionTokens.findLast(isWord),
    listTrailingTokens(token, entry.tokens).find(isWord),
  ];
  return words.find((word) => /^[fhmvw]$/.test(word?.text))?.text;
}

/** A lone letter may be a flag or a code, but a pair of them beside two ranges names the sexes. */
function resolveSexInitials(ranges) {
  const initials = ranges.map(readInitial);
  const pair = SEX_INITIALS.find((letters) => letters.every((letter) => initials.includes(letter)));
  if (!pair) return ranges;
  return ranges.map((range, index) => {
    const sex = ['male', 'female'][pair.indexOf(initials[index])];
    return sex ? { ...range, sex, isQualified: true } : range;
  });
}

/** "Follicular and luteal: 2-10" is a range of each phase. */
const splitByPhase = (range) =>
  range.cyclePhase === 'luteal' && range.tags.has('follicular')
    ? [{ ...range, cyclePhase: 'follicular' }, range]
    : range;

/** Returns the tokens of a caption in brackets under the range `token`. */
function findCaptionBelow(token, nextEntry) {
  if (!nextEntry || nextEntry.tokens.some(isNumeric)) return [];
  const isCaption = (cell) =>
    /^\(.*\)$/.test(cell.text) && isRangeCaption(cell.label) && getHorizontalGap(cell, token) < 0;
  return nextEntry.line.cells.find(isCaption)?.tokens ?? [];
}

const getColumnUnit = ({ column }) => (isRangeRole(column?.role) ? column.unit : undefined);

function readEntryRanges(entry, nextEntry, value) {
  const tokens = entry.tokens.filter((token) => isRangeToken(token, value));
  const isValueLine = entry === value.entry;
  const readToken = (token, isTrailing) =>
    readQualifiers([
      ...(token.column?.captionTokens ?? []),
      ...((tokens.length > 1 && !isPlainNumber(token) && token.column?.tierTokens) || []),
      ...readCaption(token, entry, { isValueLine, isTrailing }),
      ...findCaptionBelow(token, nextEntry),
    ]);
  const leading = tokens.length > 0 && readToken(tokens[0], false);
  const endsInBracket = (token) =>
    listTrailingTokens(token, entry.tokens).some(
      ({ text, previous }) => text === ')' && previous && isWord(previous),
    );
  const trailing =
    leading &&
    !hasQualifier(leading) &&
    readToken(endsInBracket(tokens[0]) ? tokens[0] : tokens.at(-1), true);
  // In "Range: 0.4-4.5   Low", the tier is the status of the result.
  const isTrailing =
    Boolean(trailing) && hasQualifier(leading.hasKeyword ? { ...trailing, tier: null } : trailing);
  return tokens.map((token) => ({
    ...getBounds(token),
    ...readToken(token, isTrailing),
    token,
    entry,
    // "F" for final, or the code of a laboratory.
    hasCodeAsCaption:
      isTrailing &&
      listTrailingTokens(token, entry.tokens)
        .filter(isWord)
        .every(({ cell }) => cell.text.length <= 2),
    unit: isUnit(token.next) ? token.next : (token.leadingUnit ?? getColumnUnit(token)),
    // In a scan, the other end of "- 12" may have been lost.
    isBareLimit:
      isPlainNumber(token) &&
      (entry.line.page.isOcr ? getLimitSide(token) !== token.role : !getLimitSide(token)),
  }));
}

/** Lists every range printed in `entries`, with the sex, phase, age or tier that labels it. */
export function readRanges(entries, value) {
  let heading = NO_HEADING;
  let isAgeTable = false;
  const lastIndex = entries.findLastIndex(({ tokens }) =>
    tokens.some((token) => isRangeToken(token, value)),
  );
  const allRanges = entries.slice(0, lastIndex + 1).flatMap((entry, index) => {
    isAgeTable ||= /\b(?:age|alter|edad)\b/.test(entry.line.text);
    const ranges = mergeAdjacentRanges(readEntryRanges(entry, entries[index + 1], value), {
      isAgeTable,
      markerCode: value.markerCode,
    });
    // Above the value, "Ovulation" is the subtitle of a card.
    if (ranges.length === 0 && entry === value.entry)
      heading = { ...heading, cyclePhase: null, tier: null };
    if (ranges.length === 0) heading = readHeading(entry, heading);
    const [qualifiedRanges, nextHeading] = applyHeading(ranges, heading);
    heading = nextHeading;
    return qualifiedRanges;
  });
  // A narrow column wraps a range at its dash.
  const isWrapped = [allRanges[0]?.token.next, allRanges[1]?.token.previous].some(
    (token) => token?.text === '-',
  );
  const ranges = isWrapped ? mergeAdjacentRanges(allRanges) : allRanges;
  return resolveSexInitials(ranges).flatMap(splitByPhase);
}
