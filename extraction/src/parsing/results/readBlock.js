import { mergeBoxes } from '../../boxes.js';
import { getHorizontalGap } from '../../layout/geometry.js';
import { createTermPattern, splitTerms } from '../lexicon.js';
import { isRangeRole } from '../structure/headers.js';
import { resolveDate } from '../tokens/dates.js';
import {
  getPrintedText,
  isDate,
  isNumeric,
  isPlainNumber,
  isUnit,
  isWord,
} from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';
import { FLAG_TERMS } from '../vocabulary/rangeTerms.js';
import { NO_SPERM_TERMS } from '../vocabulary/reportTerms.js';
import { readRangeBar } from './rangeBar.js';
import { findRangeUnit } from './rangeUnit.js';
import { readRanges } from './ranges.js';
import { selectRanges } from './selectRanges.js';
import { selectValue } from './selectValue.js';

const MAX_LINES_TO_UNIT = 5;
const NO_SPERM_PATTERN = createTermPattern(NO_SPERM_TERMS);
// Flags that give no direction, or a different one in each language.
const MARK_PATTERN = /^[ab*#!+-]$/;
const FLAGS_BY_TEXT = new Map([
  ...[...splitTerms(FLAG_TERMS.high), ...'↑▲⬆'].map((text) => [text, 'high']),
  ...[...splitTerms(FLAG_TERMS.low), ...'↓▼⬇'].map((text) => [text, 'low']),
]);

/** Reads the flag between the value and any previous result after it. */
function readFlag({ token, entry }, ranges) {
  const following = entry.tokens.slice(entry.tokens.indexOf(token) + 1);
  const end = following.findIndex((other) => other.type === 'number' && other.role === 'previous');
  const isTierCaption = ({ cell }) =>
    ranges.some((range) => range.tier && range.token.cell === cell);
  const flag = following
    .slice(0, end === -1 ? undefined : end)
    .concat(token.previous && !token.previous.previous ? token.previous : [])
    .find(
      (other) =>
        FLAGS_BY_TEXT.has(other.text) &&
        ![other.previous?.text[0], other.next?.text[0]].includes('/') &&
        !isTierCaption(other),
    );
  const hasMark = [token.previous, following[0]].some((other) => MARK_PATTERN.test(other?.text));
  return FLAGS_BY_TEXT.get(flag?.text) ?? (hasMark ? 'unspecified' : undefined);
}

/** A patient portal prints "CM" after a value that has a comment. */
const isCommentMark = (token) => getPrintedText(token) === 'CM';

/** The unit may also stand before the value, in the name, in a range or in the column's title. */
function findUnitToken(value, entries) {
  if (value.unit && !isCommentMark(value.unit)) return value.unit;
  const isOtherValue = (token) =>
    token && isPlainNumber(token) && token.role !== 'previous' && !isRangeRole(token.role);
  const isMeasure = (token) => isUnit(token) && !isDuration(token) && !isOtherValue(token.previous);
  const lines = [value.entry, ...entries.slice(0, MAX_LINES_TO_UNIT)].map((entry) => entry.line);
  const tokens = lines
    .filter((line, index) => index < 2 || !line.isHeading)
    .flatMap((line) => line.tokens)
    .filter((token) => !token.cell.isProse && !isCommentMark(token));
  return tokens.find(isMeasure) ?? value.token.column?.unit ?? value.unit;
}

/** Tests that the unit is the value's, and that neither is part of a phrase such as "28 day cycle". */
function isOwnUnit(unitToken, { unit, entry, token }) {
  if (!unit) return entry.line.tokens.includes(unitToken) && unitToken.cell !== token.cell;
  return !isDuration(unit) || ![token.previous, unit.next].some((other) => other && isWord(other));
}

/** Returns text that stands where a unit should, although it is none that the grammar knows. */
function findUnparsedUnit({ token, entry }) {
  const isUnitText = (other) => other && isWord(other) && !FLAGS_BY_TEXT.has(other.text);
  if (isUnitText(token.next))
    return token.cell.text.slice(token.next.start).split(/[ ([,;]|\.$/)[0];
  const unitColumn = entry.line.columns?.find(({ role }) => role === 'unit');
  const isUnitCell = (cell) =>
    cell !== token.cell &&
    !cell.tokens.some(
      (other) => isDate(other) || (isNumeric(other) && (other.role || !unitColumn)),
    ) &&
    (unitColumn
      ? getHorizontalGap(cell, unitColumn) < 0
      : cell.left > token.right && cell.text.includes('/'));
  return entry.line.cells.find(isUnitCell)?.text;
}

function getUnitText(unit, nameLine) {
  // "Count/ml: 48 million"
  const denominator = nameLine.cells[0].labelTokens?.find(
    (token) => isUnit(token) && /^(?:\/|p[eao]r )/.test(token.text),
  );
  if (denominator && /^mi[a-z.]*$/.test(unit.text))
    return `${getPrintedText(unit)} ${getPrintedText(denominator)}`;
  // In "xyz/mL", the grammar has matched only the denominator.
  const isJoined =
    unit.previous?.end === unit.start && isWord(unit.previous) && unit.text.startsWith('/');
  return unit.cell.text.slice(isJoined ? unit.previous.start : unit.start, unit.end);
}

function readReferenceTable({ referenceEntries }, value, unitToken) {
  const units = referenceEntries.flatMap(({ line }) => line.tokens.filter(isUnit));
  if (units.some(({ text, cell }) => !cell.isProse && text !== unitToken?.text)) return [];
  return readRanges(referenceEntries, value).filter(({ isQualified }) => isQualified);
}

/** "Sperm count: nil" is a concentration of zero. */
function readAbsentSperm({ name, entries: [entry] }) {
  const cell = entry.line.cells.find((candidate) => NO_SPERM_PATTERN.test(candidate.foldedText));
  if (name.match.rule?.markerCode !== 'SPERM_CONCENTRATION' || !cell) return null;
  const token = {
    ...mergeBoxes([cell]),
    cell,
    text: '',
    value: 0,
    comparator: null,
    confidence: 1,
  };
  return { token, entry, isUncertain: true, impliedUnit: 'million/mL' };
}

/**
 * Returns the block's reading, or null if it has no value. A reading is a name with its value,
 * unit, flag and ranges, and the evidence from the layout by which later stages judge it.
 */
export function readBlock(block, dateOrder) {
  const value = selectValue(block, dateOrder) ?? readAbsentSperm(block);
  if (!value) return null;
  const entries = [...block.leadingEntries, ...block.entries];
  const unitToken = findUnitToken(value, block.entries);
  const ownRanges = readRanges(entries, value);
  const allRanges = ownRanges.length > 0 ? ownRanges : readReferenceTable(block, value, unitToken);
  const ranges =
    (allRanges.length === 0 && readRangeBar(block, value, unitToken)) ||
    selectRanges(allRanges, { ...value, unit: unitToken }, entries);
  const rangeUnit = findRangeUnit(value, ranges);
  const { line } = value.entry;
  const rowDate = [...(line.columns ?? []), ...line.tokens].some(({ role }) => role === 'previous')
    ? undefined
    : line.tokens.find(isDate);
  const [rowDay, collectionDay] = [rowDate, line.dateAbove].map(
    (date) => date && resolveDate(date, dateOrder),
  );
  const isEarlier = rowDate?.cell === value.token.cell && rowDay < collectionDay;
  return {
    name: block.name,
    valueToken: value.token,
    unitToken,
    hasOwnUnit: isOwnUnit(unitToken, value),
    printedUnit: unitToken
      ? getUnitText(unitToken, block.entries[0].line)
      : (value.impliedUnit ?? findUnparsedUnit(value)),
    printedRangeUnit: rangeUnit && getPrintedText(rangeUnit),
    flag: readFlag(value, allRanges),
    ranges,
    dateToken: value.token.column?.date ?? rowDate,
    dateAbove: line.dateAbove,
    page: line.page,
    section: line.section,
    isCommentary:
      line.isCommentary &&
      !(line.isInTable && value.token.role === 'result' && line.tokens.includes(unitToken)),
    isInTable: line.isInTable,
    startsWithTime: line.tokens[0].type === 'time',
    hasOwnRange: ranges.usedRanges.some((range) => range.entry === value.entry || range.hasKeyword),
    isOnNameLine: value.entry === block.entries[0],
    isLayoutUncertain: value.isUncertain || Boolean(block.isInterrupted) || isEarlier,
    nearbyText: block.entries
      .slice(0, 3)
      .flatMap((entry) =>
        entry.line.cells.filter((cell) => !cell.isProse).map((cell) => cell.foldedText),
      )
      .join('  '),
    box: mergeBoxes([block.name, line, ...ranges.usedRanges.map(({ token }) => token.cell)]),
  };
}
