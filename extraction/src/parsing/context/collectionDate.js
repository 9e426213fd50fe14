import { addDays } from '@seedleaf/domain';
import { getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { createTermPattern } from '../lexicon.js';
import { getDateKey, isLegibleDate, resolveDate } from '../tokens/dates.js';
import { isDate, isWord, joinTokens } from '../tokens/token.js';
import { DATE_LABEL_TERMS } from '../vocabulary/reportTerms.js';

const MAX_LABEL_TOKENS = 10;
const MAX_LABEL_GAP = 2;
const MAX_TURNAROUND_DAYS = 7;

const LABEL_PATTERNS = Object.entries(DATE_LABEL_TERMS).map(([kind, terms]) => [
  kind,
  new RegExp(createTermPattern(terms), 'g'),
]);

/** The word nearest to the date decides: "Sample collection received" labels another date. */
function classifyLabel(labelText) {
  const text = labelText.replace(/1(?=1?[a-z])/g, 'l').replace(/0(?=[a-z]{2})/g, 'o');
  let [nearestKind, nearestEnd] = [undefined, -1];
  for (const [kind, pattern] of LABEL_PATTERNS) {
    for (const match of text.matchAll(pattern)) {
      const end = match.index + match[0].length;
      if (end > nearestEnd) [nearestKind, nearestEnd] = [kind, end];
    }
  }
  if (/previous|prior|last/.test(text)) return 'previous';
  return text.includes('recep') ? 'other' : nearestKind;
}

function readLabelBefore(date, line, lineAbove) {
  const index = line.tokens.indexOf(date);
  // "Collected  22/05/25  19/11/25" heads a cumulative table: the label is not its first date's.
  const next = line.tokens
    .slice(index + 1, index + 4)
    .find(({ type }) => type !== 'time' && type !== 'symbol');
  if (next && (isDate(next) || /^\d{1,8}[-/.]\d{1,8}[-/.]/.test(next.text))) return undefined;

  const wrappedTokens = date.cell.isProse && lineAbove?.cells[0].isProse ? lineAbove.tokens : [];
  const before = [...wrappedTokens, ...line.tokens.slice(0, index)].slice(-MAX_LABEL_TOKENS);
  const tokens = before.slice(before.findLastIndex(isDate) + 1);
  const labelCell = tokens.findLast(isWord)?.cell;
  return classifyLabel(
    joinTokens(tokens.filter(({ cell }) => date.cell.isProse || cell === labelCell)),
  );
}

function readLabelAbove(date, line, lineAbove) {
  const hasOwnLabel = date.cell.isProse || date.previous?.text === ':';
  if (hasOwnLabel || !lineAbove || getVerticalGap(lineAbove, line) > MAX_LABEL_GAP)
    return undefined;
  const cell = lineAbove.cells.find((candidate) => getHorizontalGap(candidate, date) < 0);
  return cell && !cell.tokens.some(isDate) ? classifyLabel(cell.foldedText) : undefined;
}

const readLabelKind = (...position) => readLabelBefore(...position) ?? readLabelAbove(...position);

const hasCollectionLabel = ({ labelKind }) => /collection$/i.test(labelKind);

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

/** Tests that the collection date, read in `order`, is just before a date such as "6 October". */
function precedesReport(dates, order) {
  const collectionDate = dates.find(hasCollectionLabel)?.[order];
  return dates.some(({ text, dayFirst }) => {
    if (!collectionDate || !/[a-z]/.test(text)) return false;
    return dayFirst >= collectionDate && dayFirst <= addDays(collectionDate, MAX_TURNAROUND_DAYS);
  });
}

/** Returns 'dayFirst' or 'monthFirst' when the report's other dates or its language settle it. */
export function detectDateOrder(dates) {
  const legibleDates = dates.filter(isLegibleDate);
  const isMonthFirst = legibleDates.some((date) => !date.dayFirst);
  const isDayFirst = legibleDates.some((date) => !date.monthFirst);
  if (isDayFirst !== isMonthFirst) return isDayFirst ? 'dayFirst' : 'monthFirst';
  const isEuropean = dates.some(({ labelKind }) => labelKind === 'nonEnglishCollection');
  if (isMonthFirst) return null;
  if (isEuropean) return 'dayFirst';
  const orders = ['dayFirst', 'monthFirst'].filter((order) => precedesReport(legibleDates, order));
  return orders.length === 1 ? orders[0] : null;
}

/**
 * Returns the date that heads the results, or else the one labelled as the collection date. It is
 * null when it is ambiguous or unclear, or when the report gives several.
 */
export function findCollectionDate(dates, readings, dateOrder) {
  const isUsable = (date) =>
    date && !date.isApproximate && (!date.labelKind || hasCollectionLabel(date));
  const listReadingDates = (getDate) => readings.map(getDate).filter(isUsable);
  const labelledDates = dates.filter(hasCollectionLabel);
  const areSeveral = (tokens) =>
    new Set(tokens.map((date) => resolveDate(date, dateOrder ?? 'dayFirst'))).size > 1;
  const candidates = [
    listReadingDates(
      ({ valueToken, isLayoutUncertain }) => !isLayoutUncertain && valueToken.column?.date,
    ),
    areSeveral(labelledDates)
      ? listReadingDates(({ dateToken, dateAbove }) => dateToken ?? dateAbove)
      : labelledDates,
    listReadingDates(({ dateToken }) => dateToken),
  ].find(({ length }) => length > 0);
  if (!candidates?.some(isLegibleDate) || areSeveral(candidates)) return null;
  const date = resolveDate(candidates[0], dateOrder);
  return labelledDates.some((other) => resolveDate(other, dateOrder) > date) ? null : date;
}
