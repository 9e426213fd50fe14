import { getHeightRatio, getHorizontalGap } from '../../layout/geometry.js';
import {
  isBracketed,
  isFootnoteCode,
  isNumber,
  isPlainNumber,
  isUnit,
  isWord,
  joinWords,
} from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';
import { STATUS_PATTERN } from './captions.js';
import { segmentRangeLabel } from './labels.js';

const MIN_EMPHASIS_RATIO = 1.4;
// As a fraction of the limit.
const MAX_TIER_GAP = 0.05;
const POSSESSIVE_PATTERN = /^(?:y?our|my|ihre?|deine?|votre|vos|[st]us?)$/;

function hasRangeCaption({ captionTokens }) {
  const mayBeFlag = (text) => /^(?:low|high)$/.test(text) && captionTokens.at(-1).text !== ':';
  const isRangeTerm = ({ tags, text }) =>
    tags.length > 0 && tags[0] !== 'connector' && !mayBeFlag(text);
  return (
    captionTokens.some(({ type }) => type === 'age') ||
    segmentRangeLabel(joinWords(captionTokens).replace(STATUS_PATTERN, '')).some(isRangeTerm)
  );
}

const isContiguous = ({ comparator, value }, range) =>
  range?.type === 'range' &&
  Math.abs(range[comparator === '<' ? 'low' : 'high'] / value - 1) < MAX_TIER_GAP;

/** Tests for either end of "<5.7   5.7-6.4   >6.4". */
function isInScale(token, numerics) {
  const index = numerics.indexOf(token);
  return [-1, 1].some((step) => {
    const farTier = numerics[index + 2 * step];
    return (
      isContiguous(token, numerics[index + step]) &&
      farTier &&
      (step < 0
        ? !isPlainNumber(farTier)
        : (numerics.at(-1).comparator ?? token.comparator) !== token.comparator)
    );
  });
}

/** Decides whether "<0.2" is a result or a one-sided range. */
function isCensoredValue(token, numerics, name) {
  if (isInScale(token, numerics)) return false;
  const isInResultCell =
    token.column?.role === 'result' && !token.previous && getHorizontalGap(token, token.column) < 0;
  const isField =
    token === numerics[0] &&
    token.previous?.text === ':' &&
    !token.previous.previous &&
    !token.role;
  const neighbors = [...numerics, ...token.captionTokens.map(({ cell }) => cell)].filter(
    (box) => box !== token,
  );
  const isEmphasized =
    neighbors.length > 0 &&
    neighbors.every((box) => getHeightRatio(token, box) > MIN_EMPHASIS_RATIO);
  if (((isInResultCell || isField) && name?.kind === 'analyte') || isEmphasized) return true;
  if (hasRangeCaption(token)) return false;
  if (token.role === 'result') return !(token.isVerbal && token.cell.label?.kind === 'analyte');
  const [first, second] = numerics;
  const precedesRange =
    name?.kind === 'analyte' &&
    token === first &&
    numerics.length === 2 &&
    second.type === 'range' &&
    !isContiguous(token, second);
  // OCR, whose probabilities are below 1, often reads "<" as "≤".
  const isInclusive = (token.confidence < 1 ? /[=≥]/ : /[=≤≥]/).test(token.text);
  const isWrittenAsRange =
    isBracketed(token) || ((token.isVerbal || isInclusive) && !precedesRange);
  const isTextResult = ({ cell }) => cell.label?.kind === 'unknown' && cell.label !== name;
  if (isWrittenAsRange || token.captionTokens.some(isTextResult)) return false;

  const others = numerics.filter((other) => other !== token && other.role !== 'previous');
  if (others.length === 0) return name?.kind !== 'unknown';
  if (others.some((other) => isNumber(other) && other.left < token.left)) return false;
  const hasOnlyUnit =
    isUnit(token.next) && others[0].cell === token.cell && !isUnit(others[0].next);
  return hasOnlyUnit || !isPlainNumber(others[0]);
}

/** The number of "Your 90 day plan" or "Your 3 next steps". */
const isInTitle = ({ previous, next }) =>
  POSSESSIVE_PATTERN.test(previous?.text) && Boolean(next) && (isWord(next) || isDuration(next));

function isValue(token, numerics, name) {
  if (!isNumber(token) || (token.role ?? 'result') !== 'result' || isInTitle(token)) return false;
  const endsLabel = Boolean(token.cell.label) && !token.next && token.previous?.text !== ':';
  if (isFootnoteCode(token) && endsLabel) return false;
  if (name?.match.rule && isUnit(token.next) && isDuration(token.next)) return false;
  return !token.comparator || isCensoredValue(token, numerics, name);
}

/** Below the end of a table, or under a title outside the vocabulary, a lone number may still be a result. */
function findStrayValues(numerics, line) {
  const numbers = numerics.filter(
    (token) => isPlainNumber(token) && !isDuration(token.next) && !isFootnoteCode(token),
  );
  const [number] = numbers;
  if (numbers.length !== 1 || !number.column || number.role !== number.column.role) return [];
  const isExplained =
    number.role === 'previous'
      ? getHorizontalGap(number, number.column) < 0
      : number.captionTokens.some(({ cell }) => cell !== line.cells[0]);
  return isExplained ? [] : numbers;
}

/** Lists those of a line's `numerics` that could be the result of the test `name`. */
export function listValues(numerics, name, line) {
  // "1 ng/mL = 2.5 nmol/L"
  const isConversion = numerics[0]?.text === '1' && numerics[0].next?.next?.text === '=';
  if (name?.kind === 'metadata' || isConversion) return [];
  const values = numerics.filter((token) => isValue(token, numerics, name));
  const isUntitled = Boolean(name?.match.rule) && numerics.some(({ role }) => role === 'unknown');
  const mayBeStray =
    values.length === 0 && (!line.isInTable || isUntitled) && line.tokens.some(isUnit);
  return mayBeStray ? findStrayValues(numerics, line) : values;
}
