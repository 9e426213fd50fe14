import { getHorizontalGap } from '../../layout/geometry.js';
import { collectTags, createTermPattern } from '../lexicon.js';
import {
  isBracketed,
  isDate,
  isFootnoteCode,
  isNumeric,
  isPlainNumber,
  isUnit,
  isWord,
} from '../tokens/tokenize.js';
import { isDuration } from '../tokens/units.js';
import { NO_RESULT_TERMS } from '../vocabulary/reportTerms.js';
import { assignColumns } from './columns.js';
import { getRole } from './headers.js';
import { isModifier, isTestName, joinLabels, segmentHeader, segmentRangeLabel } from './labels.js';

const STATUS_PATTERN =
  /(?:in|of|within|outside|above|below)(?: normal| reference)? ?range$|\bnormale?s?\b(?! (?:range|val))/;
const NO_RESULT_PATTERN = createTermPattern(NO_RESULT_TERMS);

const isUnderOtherTitle = (cell, { columns, isInTable }) =>
  isInTable &&
  columns.some(({ role }) => role === 'name') &&
  columns.some(
    (column) =>
      /^(?:other|flag|unit|range)$/.test(column.role) && getHorizontalGap(cell, column) < 0,
  );

function findNameCells(line) {
  const cells = line.cells.filter((cell) => cell.label && !cell.isProse);
  const nameColumn = line.columns?.find(({ role }) => role === 'name');
  const nameCell =
    cells.find((cell) => cell.label.kind === 'analyte') ??
    cells.find((cell) => nameColumn && getHorizontalGap(cell, nameColumn) < 0) ??
    cells.find(
      (cell) =>
        (cell === line.cells[0] || isTestName(cell.label)) && !isUnderOtherTitle(cell, line),
    );
  if (!nameCell) return [];
  // A specimen or fraction may have a column of its own: "Glucose | Urine". A lone letter is a flag.
  const index = line.cells.indexOf(nameCell);
  const isNamePart = ({ label, tokens, text }) =>
    !tokens.some(isNumeric) &&
    text.length > 2 &&
    ((isModifier(label) && !label.match.tags.has('normal')) || label?.kind === 'analyte');
  const isExtensible = nameCell.label.kind === 'analyte' && !nameCell.tokens.some(isNumeric);
  return line.cells
    .slice(Math.max(0, index - 1), index + 2)
    .filter((cell) => cell === nameCell || (isExtensible && isNamePart(cell)));
}

/** Sets `captionTokens` on each numeric token: the text between it and the number before it. */
function attachCaptions(tokens) {
  let captionTokens = [];
  for (const token of tokens) {
    if (isNumeric(token)) token.captionTokens = captionTokens;
    if (isNumeric(token) || (isUnit(token) && !isBracketed(token))) captionTokens = [];
    else captionTokens.push(token);
  }
}

export const joinWords = (tokens) =>
  tokens
    .filter(isWord)
    .map((token) => token.text)
    .join(' ');

/** An inline caption, as in "Previous: 2.1", overrides the column in which a number stands. */
function applyCaptionRole(token) {
  const caption = joinWords(token.captionTokens.slice(-6)).replace(STATUS_PATTERN, '');
  const role = caption && getRole(collectTags(segmentHeader(caption)));
  // "Low: 20" is a limit, but "Low 20" may be a flag and its value.
  const isLimit =
    /^(?:low|high)$/.test(role) && (token.previous?.text === ':' || /limit|min|max/.test(caption));
  if (role === 'previous' || (!token.role && (isLimit || /^(?:result|range|change)$/.test(role))))
    token.role = role;
}

/** After the result, a number with a date of its own is an earlier one: "1,98 (12/03/2025)". */
function markDatedValue(token) {
  const neighbors = [token.next, token.next?.next, ...token.captionTokens];
  if (!token.role && neighbors.some((other) => other && isDate(other) && !other.isCollectionDate))
    token.role = 'previous';
}

/** "<0.2" may be a result or a one-sided range. */
function isCensoredValue(token, numerics, name) {
  const hasRangeCaption = segmentRangeLabel(joinWords(token.captionTokens)).some(
    ({ tags, text }) => tags.length > 0 && tags[0] !== 'connector' && !/^(?:low|high)$/.test(text),
  );
  if (hasRangeCaption || token.captionTokens.some(({ type }) => type === 'age')) return false;
  if (token.role === 'result') return true;
  const followsTextResult = token.captionTokens.some(
    ({ cell }) => cell.label?.kind === 'unknown' && cell.label !== name,
  );
  if (token.isVerbal || isBracketed(token) || /[=≤≥]/.test(token.text) || followsTextResult)
    return false;
  const others = numerics.filter((other) => other !== token && other.role !== 'previous');
  if (others.some((other) => other.type === 'number' && other.left < token.left)) return false;
  if (others.length === 0) return name?.kind !== 'unknown';
  return (
    !isPlainNumber(others[0]) ||
    (isUnit(token.next) && others[0].cell === token.cell && !isUnit(others[0].next))
  );
}

function listValues(numerics, name, line) {
  const values = numerics.filter((token) => {
    if (token.type !== 'number' || (token.role ?? 'result') !== 'result') return false;
    if (isFootnoteCode(token) && token.previous && !token.next && token.cell.label) return false;
    if (name?.match.rule && isUnit(token.next) && isDuration(token.next)) return false;
    return !token.comparator || isCensoredValue(token, numerics, name);
  });
  if (values.length > 0 || line.isInTable || !line.tokens.some(isUnit)) return values;
  // The header may belong to an earlier table: a lone number with a unit is then still a result.
  const numbers = numerics.filter(
    (token) => isPlainNumber(token) && !isDuration(token.next) && !isFootnoteCode(token),
  );
  const [number] = numbers;
  if (numbers.length !== 1 || number.role !== number.column?.role) return [];
  const isUnderTitle = getHorizontalGap(number, number.column) < 0;
  if (number.role === 'previous') return isUnderTitle ? [] : numbers;
  const hasTextResult = number.captionTokens.some(({ cell }) => cell !== line.cells[0]);
  return hasTextResult ? [] : numbers;
}

/**
 * Reads a line as `{ line, name, tokens, values }`: its label, the tokens outside the name of a
 * test, and the numbers among them that could be a result.
 */
export function createEntry(line) {
  if (line.isHeader) return { line, name: null, nameTokens: [], tokens: [], values: [] };
  const nameCells = findNameCells(line);
  const name = nameCells.length > 0 ? nameCells.map((cell) => cell.label).reduce(joinLabels) : null;
  // The words of any other label may be the caption of a range.
  const nameTokens = name?.kind === 'analyte' ? nameCells.flatMap((cell) => cell.labelTokens) : [];
  const nameTokenSet = new Set(nameTokens);
  const tokens = line.tokens.filter((token) => !token.cell.isProse && !nameTokenSet.has(token));
  const numerics = tokens.filter(isNumeric);
  attachCaptions(tokens);
  if (line.columns) assignColumns(numerics, line.columns);
  numerics.slice(name?.kind === 'unknown' ? 1 : 0).forEach(applyCaptionRole);
  if (!numerics[0]?.captionTokens.some(isDate) && tokens.filter(isDate).length === 1)
    numerics.slice(1).filter(isPlainNumber).forEach(markDatedValue);
  const values = name?.kind === 'metadata' ? [] : listValues(numerics, name, line);
  const noResultCell = line.cells.find(
    (cell) => !cell.isProse && NO_RESULT_PATTERN.test(cell.foldedText),
  );
  const isReported = (token) =>
    !noResultCell || token.role === 'result' || token.right < noResultCell.right;
  return {
    line,
    name,
    nameTokens,
    tokens,
    values: values.filter(isReported),
    hasNoResult: Boolean(noResultCell),
  };
}

export const hasValue = (entry) => entry.values.length > 0;
