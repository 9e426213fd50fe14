import { getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { createTermPattern } from '../lexicon.js';
import { resolveDate } from '../tokens/dates.js';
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
  const wrappedTokens = date.cell.isProse && lineAbove?.cells[0].isProse ? lineAbove.tokens : [];
  const before = [...wrappedTokens, ...line.tokens.slice(0, index)].slice(-MAX_LABEL_TOKENS);
  const words = before.slice(before.findLastIndex(isDate) + 1).filter(isWord);
  const labelWords = date.cell.isProse
    ? words
    : words.filter(({ cell }) => cell === words.at(-1).cell);
  const kind = classifyLabel(labelWords.map(({ text }) => text).join(' '));
  if (kind || date.previous || !lineAbove || getVerticalGap(lineAbove, line) > 2) return kind;
  const cellAbove = lineAbove.cells.find((cell) => getHorizontalGap(cell, date) < 0);
  return cellAbove && !cellAbove.tokens.some(isDate)
    ? classifyLabel(cellAbove.foldedText)
    : undefined;
}

/** Lists the report's date tokens, each with the `labelKind` of the words that introduce it. */
export const listDates = (lines) =>
  lines.flatMap((line, index) =>
    line.tokens
      .filter((token) => isDate(token) && !token.isMonthOnly)
      .map((date) =>
        Object.assign(date, { labelKind: readLabelKind(date, line, lines[index - 1]) }),
      ),
  );

/** Returns 'dayFirst' or 'monthFirst' when the report's other dates or its language settle it. */
export function detectDateOrder(dates) {
  const legibleDates = dates.filter(({ confidence }) => confidence >= MIN_DATE_CONFIDENCE);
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
  const resultDates = readings
    .map(({ dateToken }) => dateToken)
    .filter((date) => date && !date.isMonthOnly && date.labelKind !== 'other');
  const labelledDates = dates.filter(({ labelKind }) => labelKind && labelKind !== 'other');
  const isCumulative = readings.some(
    ({ dateToken, valueToken }) => dateToken && dateToken === valueToken.column?.date,
  );
  const candidates = isCumulative || labelledDates.length === 0 ? resultDates : labelledDates;
  const values = new Set(candidates.map((date) => resolveDate(date, dateOrder)));
  const isLegible = candidates.some(({ confidence }) => confidence >= MIN_DATE_CONFIDENCE);
  return values.size === 1 && isLegible ? [...values][0] : null;
}
