import { mergeBoxes } from '../../boxes.js';
import { locateSpan } from '../../layout/cells.js';
import { getHorizontalGap } from '../../layout/geometry.js';
import { collectTags, listUnknownTerms } from '../lexicon.js';
import { findNewestDate, isLegibleDate } from '../tokens/dates.js';
import { isDate, isNumeric, isUnit, isWord } from '../tokens/token.js';
import { segmentHeader, segmentRangeLabel } from './labels.js';

// "Previous result" is a previous column and "Reference value" a range column.
const ROLE_PRECEDENCE =
  'previous change optimal current low high range result value unit flag date name other tier'.split(
    ' ',
  );
const ROLES_BY_TAG = { current: 'result', value: 'result', tier: 'range' };
const RANGE_ROLES = ['range', 'low', 'high', 'optimal'];
const MIN_TIER_COUNT = 3;
const MAX_TERM_TOKENS = 3;
// In text heights.
const MAX_TITLE_GAP = 1;

export const isRangeRole = (role) => RANGE_ROLES.includes(role);

export function getRole(tags) {
  // A centile beside a reference word names the lower reference limit.
  const isLimit = tags.has('change') && (tags.has('range') || tags.has('low'));
  const isSpan = tags.has('low') && tags.has('high');
  const isLatestRange = tags.has('current') && tags.has('range');
  if (isLimit || isSpan || isLatestRange) return 'range';
  if (tags.has('result') && tags.has('optimal') && !tags.has('range')) return 'result';
  const tag = ROLE_PRECEDENCE.find((role) => tags.has(role));
  return ROLES_BY_TAG[tag] ?? tag;
}

// An edition or a sample number, as in "WHO 2021" or "Result 2".
const isTitleNumber = (token) =>
  Boolean(token.previous) && !isUnit(token.next) && /^(?:[1-6]|19\d\d|20\d\d)$/.test(token.text);

const isRowNumber = (token) => /^[1-9]$/.test(token.cell.text);

const isRequestNumber = (token) => /^\d{6,}$/.test(token.text);

const isMemberTerm = ({ text, tags }) =>
  text.length > 2 && /male|follicular|ovulatory|luteal|menopausal/.test(tags[0]);

const hasOnlyTerm = ({ foldedText, tokens }, tag) =>
  tokens.length <= MAX_TERM_TOKENS &&
  segmentHeader(foldedText).every(({ tags }) => tags.includes(tag));

// "AB" titles a column of flags, although it also names two grades of motility.
const namesMarker = (cell) => Boolean(cell.label?.match.rule) && !hasOnlyTerm(cell, 'flag');

/** A narrow gap can leave "Result" in one cell with the title after it. */
function splitTitles(cell, terms) {
  const splitIndex = terms.findIndex(
    (term, index) =>
      term.start > 0 &&
      /^(?:range|previous|unit)$/.test(term.tags[0]) &&
      terms.slice(0, index).some((earlier) => /^(?:result|ergebnis)/.test(earlier.text)),
  );
  if (splitIndex === -1) return [{ ...mergeBoxes([cell]), tags: collectTags(terms) }];
  const offset = terms[splitIndex].start;
  return [
    { ...locateSpan(cell, 0, offset), tags: collectTags(terms.slice(0, splitIndex)) },
    { ...locateSpan(cell, offset, cell.text.length), tags: collectTags(terms.slice(splitIndex)) },
  ];
}

/** Returns the column titles in `cell`: boxes with `tags`, which are empty for other text. */
export function readTitles(cell) {
  const dates = cell.tokens.filter(isDate);
  if (dates.length > 1)
    return dates.map((date) => ({ ...mergeBoxes([date]), tags: new Set(), date }));
  const isWordTerm = (term) =>
    !dates.some(({ start, end }) => term.start >= start && term.start < end);
  const isCandidate = cell.tokens.length <= 14 && !namesMarker(cell);
  const terms = isCandidate ? segmentHeader(cell.foldedText).filter(isWordTerm) : [];
  const unknownCount = listUnknownTerms(terms).filter(({ text }) => /[a-z]{3}/.test(text)).length;
  const isKnown = unknownCount <= terms.length - listUnknownTerms(terms).length;
  const titles = splitTitles(cell, isKnown ? terms : []);
  // "Female" or "Luteal phase" heads a column of ranges.
  const isQualifier =
    isCandidate &&
    /caption|qualifier/.test(cell.label?.kind) &&
    segmentRangeLabel(cell.label.text).some(isMemberTerm);
  if (isQualifier) return [{ ...titles[0], tags: new Set(['range']), captionTokens: cell.tokens }];
  const isDated = isKnown || !cell.tokens.some(isWord);
  return titles.map((title) => ({
    ...title,
    date: isDated ? dates[0] : undefined,
    unit: cell.tokens.find(isUnit),
    cell,
  }));
}

const mayHoldTitles = (line) =>
  line.tokens.every(
    (token, index) =>
      !isNumeric(token) ||
      (index === 0 && isRowNumber(token)) ||
      isTitleNumber(token) ||
      isRequestNumber(token),
  ) && line.cells.every((cell) => !cell.isProse || hasOnlyTerm(cell, 'explanation'));

// A date under "Date of birth" or "Reported" is a field of a form.
const isBareDate = ({ date }) =>
  date && date.labelKind !== 'other' && !date.cell.tokens.some(isWord);

const isBareUnit = ({ unit }) => Boolean(unit) && !unit.cell.tokens.some(isWord);

/** Returns the titles of `line` if it is a table's header, or else null. */
export function readHeader(line) {
  if ((line.cells.length === 1 && !line.tokens.some(isDate)) || !mayHoldTitles(line)) return null;
  // "Collected: 3 May   Reported: 4 May" is a form, not a header.
  if (line.cells.filter((cell) => /(?:^|\D): ?\S/.test(cell.text)).length > 1) return null;
  const titles = line.cells.flatMap(readTitles);
  if (
    titles.some((title, index) => index > 0 && isBareDate(title) && isBareDate(titles[index - 1]))
  ) {
    return titles;
  }
  if (line.cells.some(namesMarker)) return null;
  // An analyser gives each grade of motility under "%" and "M/mL".
  const units = titles.filter(isBareUnit).map(({ unit }) => unit.text);
  if (units.includes('%') && units.some((unit) => unit.endsWith('/ml'))) return titles;
  const roles = new Set(titles.map(({ tags }) => getRole(tags)).filter(Boolean));
  const hasField = line.tokens.some(({ labelKind }) => labelKind === 'other');
  if (hasField && !roles.has('range')) return null;
  const knownCount = titles.filter(({ tags, date }) => getRole(tags) || date).length;
  const hasCompanion = roles.has('name') || roles.has('unit') || titles.some(isBareDate);
  const hasValueColumn =
    roles.has('result') ||
    roles.has('previous') ||
    ((roles.has('range') || (roles.has('low') && roles.has('high'))) && hasCompanion);
  const tableRoles = [...roles].filter((role) => role !== 'other');
  const hasSeveralRoles = tableRoles.length + Number(titles.some(isBareDate)) >= 2;
  return hasValueColumn &&
    hasSeveralRoles &&
    knownCount * 2 >= titles.length - line.tokens.filter(isRequestNumber).length
    ? titles
    : null;
}

/** Returns the titles of a line that may be another row of the header beside it, or else null. */
export function readHeaderPart(line) {
  if (!mayHoldTitles(line)) return null;
  const titles = line.cells.flatMap(readTitles);
  return titles.every(({ tags, date, unit }) => tags.size > 0 || date || unit) ? titles : null;
}

/** Adds the titles of a header's lower row. A title that spans several passes its tags to each. */
export function stackTitles(upperTitles, lowerTitles) {
  const overlaps = (first, second) => getHorizontalGap(first, second) < 0;
  const stackedTitles = lowerTitles.map((lower) => {
    const upper = upperTitles.find((title) => overlaps(title, lower));
    if (!upper) return lower;
    const isSpanning = lowerTitles.filter((title) => overlaps(title, upper)).length > 1;
    return {
      ...lower,
      left: isSpanning ? lower.left : Math.min(upper.left, lower.left),
      right: isSpanning ? lower.right : Math.max(upper.right, lower.right),
      tags: new Set([...upper.tags, ...lower.tags]),
      date: lower.date ?? upper.date,
      unit: lower.unit ?? upper.unit,
    };
  });
  const otherTitles = upperTitles.filter(
    (upper) => !lowerTitles.some((title) => overlaps(title, upper)),
  );
  return [...otherTitles, ...stackedTitles].sort((a, b) => a.left - b.left);
}

/** In a cumulative table, only the newest dated column holds results. */
function resolveDatedColumns(columns, dateOrder) {
  const datedColumns = columns.filter(
    ({ date, role }) => date && role !== 'previous' && role !== 'name',
  );
  if (datedColumns.length === 0) return;
  const span = mergeBoxes(datedColumns);
  const undatedResults = columns.filter(({ date, role }) => !date && role === 'result');
  // A "Results" title centred above the dates is not a column of its own.
  const isCaption = (column) => column.bottom <= span.top + 1 && getHorizontalGap(column, span) < 0;
  for (const column of undatedResults.filter(isCaption)) column.role = 'caption';
  for (const column of datedColumns) column.role = 'previous';
  const { index, isCertain } = findNewestDate(
    datedColumns.map(({ date }) => date),
    dateOrder,
  );
  const newest = datedColumns[index];
  // "Results | 3 May 2026" is one title.
  const isSeparate = (column) =>
    column.role === 'result' && getHorizontalGap(column, newest) > MAX_TITLE_GAP;
  if (undatedResults.some(isSeparate) && !newest.date.isCollectionDate) return;
  // A date that OCR has misread could be the newest, unless a legible one lies between the two.
  const isAtEnd = index === 0 || index === datedColumns.length - 1;
  const mayBeNewest = (column) => !isAtEnd || Math.abs(datedColumns.indexOf(column) - index) < 2;
  const hasUnclearDate = columns.some((column) =>
    column.date
      ? !isLegibleDate(column.date) && mayBeNewest(column)
      : column.role === 'unknown' && /\d\d/.test(column.cell?.text),
  );
  Object.assign(newest, { role: 'result', isUncertain: !isCertain || hasUnclearDate });
}

/** In "Optimal | Moderate | High", each title is the caption of the ranges under it. */
function markTierColumns(columns) {
  const getTier = ({ cell }) =>
    cell && segmentRangeLabel(cell.foldedText).find(({ tags }) => /Tier$/.test(tags[0]))?.tags[0];
  if (!columns.some((column) => getTier(column) === 'abnormalTier')) return;
  const tierColumns = columns.filter(getTier);
  for (const [index, column] of tierColumns.entries()) {
    column.tierTokens = column.cell.tokens;
    // Where the tiers are listed twice, the first list holds the results.
    const isRepeated = tierColumns
      .slice(index + 1)
      .some(({ cell }) => cell.text === column.cell.text);
    if (isRepeated && tierColumns.length >= 2 * MIN_TIER_COUNT) column.role = 'result';
  }
}

/** Converts a header's titles to columns: boxes with a `role`. */
export function resolveColumns(titles, dateOrder) {
  const columns = titles.map((title) => ({
    ...title,
    role: getRole(title.tags) ?? (title.unit ? 'result' : 'unknown'),
  }));
  resolveDatedColumns(columns, dateOrder);
  markTierColumns(columns);
  const listColumns = (...roles) => columns.filter(({ role }) => roles.includes(role));
  const lastColumn = listColumns('previous').find(({ cell }) =>
    /^(?:last|letzter) /.test(cell?.foldedText),
  );
  if (
    lastColumn &&
    listColumns('result', 'previous').length === 1 &&
    listColumns('name').length > 0
  )
    lastColumn.role = 'result';
  // "Normal | Abnormal | Reference range": the value's position is its flag.
  if (listColumns('result').length === 0 && listColumns('range').length > 1) {
    const lastRange = listColumns('range').at(-1);
    const valueColumns = listColumns('range', 'low', 'high', 'flag');
    for (const column of valueColumns) if (column.left < lastRange.left) column.role = 'result';
  }
  return columns.filter(({ role }) => role !== 'caption');
}
