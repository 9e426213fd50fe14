import { getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { createTermPattern } from '../lexicon.js';
import { getDateKey, resolveDate } from '../tokens/dates.js';
import { isDate, isWord } from '../tokens/tokenize.js';
import { DATE_LABEL_TERMS } from '../vocabulary/reportTerms.js';

const MAX_LABEL_TOKENS = 8;
const MIN_DATE_CONFIDENCE = 0.8;

const LABEL_PATTERNS = Object.entries(DATE_LABEL_TERMS).map(([kind, terms]) => [
  kind,
  new RegExp(createTermPattern(terms), 'g'),
]);

/** The word nearest to the date decides: "Collected and received" differs from "Sample received". */
function classifyLabel(text) {
  let [nearestKind, nearestEnd] = [undefined, -1];
  for (const [kind, pattern] of LABEL_PATTERNS) {
    for (const match of text.matchAll(pattern)) {
      const end = match.index + match[0].length;
      if (end > nearestEnd) [nearestKind, nearestEnd] = [kind, end];
    }
  }
  return /previous|prior|last|recep/.test(text) ? 'other' : nearestKind;
}

function readLabelKind(date, line, lineAbove) {
  const index = line.tokens.indexOf(date);
  // "Collected  22/05/25  19/11/25" heads a cumulative table: its first date is not the label's.
  const next = line.tokens
    .slice(index + 1, index + 4)
    .find(({ type }) => type !== 'time' && type !== 'symbol');
  if (
    next &&
    (isDate(next) || /^\d+[-/]\d+[-/]/.test(next.text)) &&
    !lineAbove?.cells.some(
      (cell) =>
        getHorizontalGap(cell, date) < 0 &&
        classifyLabel(cell.foldedText) &&
        !cell.tokens.some(isDate),
    )
  )
    return undefined;
  const wrappedTokens = date.cell.isProse && lineAbove?.cells[0].isProse ? lineAbove.tokens : [];
  const before = [...wrappedTokens, ...line.tokens.slice(0, index)].slice(-MAX_LABEL_TOKENS);
  const words = before.slice(before.findLastIndex(isDate) + 1).filter(isWord);
  const labelWords = date.cell.isProse
    ? words
    : words.filter(({ cell }) => cell === words.at(-1).cell);
  const kind = classifyLabel(labelWords.map(({ text }) => text).join(' '));
  if (
    kind ||
    date.cell.isProse ||
    date.previous?.text === ':' ||
    !lineAbove ||
    getVerticalGap(lineAbove, line) > 2
  )
    return kind;
  const cellAbove = lineAbove.cells.find((cell) => getHorizontalGap(cell, date) < 0);
  return cellAbove && !cellAbove.tokens.some(isDate)
    ? classifyLabel(cellAbove.foldedText)
    : undefined;
}

const isLegible = ({ digitConfidence }) => digitConfidence >= MIN_DATE_CONFIDENCE;
const hasCollectionLabel = ({ labelKind }) => Boolean(labelKind) && labelKind !== 'other';

/**
 * Lists the report's date tokens. Each gets the `labelKind` of the words that introduce it, and
 * `isCollectionDate` if the same date is labelled as the collection date anywhere.
 */
export function listDates(lines) {
  const dates = lines.flatMap((line, index) =>
    line.tokens
      .filter((token) => isDate(token) && !token.isApproximate)
      .map((date) =>
        Object.assign(date, { labelKind: readLabelKind(date, line, lines[index - 1]) }),
      ),
  );
  const collectionKeys = new Set(dates.filter(hasCollectionLabel).map(getDateKey));
  for (const date of dates) date.isCollectionDate = collectionKeys.has(getDateKey(date));
  return dates;
}

/** Returns 'dayFirst' or 'monthFirst' when the report's other dates or its language settle it. */
export function detectDateOrder(dates) {
  const legibleDates = dates.filter(isLegible);
  const isMonthFirst = legibleDates.some((date) => !date.dayFirst);
  const isDayFirst = legibleDates.some((date) => !date.monthFirst);
  if (isDayFirst !== isMonthFirst) return isDayFirst ? 'dayFirst' : 'monthFirst';
  const isEuropean = dates.some(({ labelKind }) => labelKind === 'nonEnglishCollection');
  return isEuropean && !isMonthFirst ? 'dayFirst' : null;
}

/**
 * Returns the date that heads the results, or else the one labelled as the collection date. It is
 * null when it is ambiguous or unclear, or when the report gives several.
 */
export function findCollectionDate(dates, readings, dateOrder) {
  const isUsable = (date) => date && !date.isApproximate && date.labelKind !== 'other';
  const listReadingDates = (getDate) => readings.map(getDate).filter(isUsable);
  const labelledDates = dates.filter(hasCollectionLabel);
  const hasSeveralSpecimens = new Set(labelledDates.map(getDateKey)).size > 1;
  const candidates = [
    listReadingDates(({ valueToken }) => valueToken.column?.date),
    hasSeveralSpecimens
      ? listReadingDates(({ dateToken, dateAbove }) => dateToken ?? dateAbove)
      : labelledDates,
    listReadingDates(({ dateToken }) => dateToken),
  ].find(({ length }) => length > 0);
  if (!candidates?.some(isLegible) || new Set(candidates.map(getDateKey)).size > 1) return null;
  const date = resolveDate(candidates[0], dateOrder);
  return labelledDates.some((other) => resolveDate(other, dateOrder) > date) ? null : date;
}
