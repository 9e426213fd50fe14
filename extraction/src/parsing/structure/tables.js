import { getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { isNumber, isPlainNumber, isUnit, isWord } from '../tokens/token.js';
import { getRole, readHeader, readHeaderPart, resolveColumns, stackTitles } from './headers.js';
import { isTestName, NO_RESULT_PATTERN } from './labels.js';

// Rows of times or request numbers may separate a row of dates from the other titles.
const MAX_LINES_WITHIN_HEADER = 5;
const MAX_TITLE_COUNT = 40;
// In text heights: the furthest that a row of a table lies below the row before it.
const MAX_ROW_GAP = 5;

const isAdjacent = (upper, lower) => upper?.page === lower.page && getVerticalGap(upper, lower) < 1;

const isResultRow = (line) => line.tokens.some((token) => isUnit(token) || token.type === 'range');

const hasResultTitle = (titles) => titles.some(({ tags }) => getRole(tags) === 'result');

/** A table that continues on another page keeps its columns, at that page's scale. */
function scaleColumns(columns, fromPage, toPage) {
  const scale = toPage.width / fromPage.width;
  return columns?.map((column) => ({
    ...column,
    left: column.left * scale,
    right: column.right * scale,
    top: column.top * scale,
    bottom: column.bottom * scale,
  }));
}

function readTitleRow(line, previousLine, header) {
  const titles = readHeader(line);
  if (!titles) {
    const part = previousLine?.isHeader && isAdjacent(previousLine, line) && readHeaderPart(line);
    // Text under the title of the names alone is the first line of a test's name.
    const nameTitle = header?.titles.find(({ tags }) => getRole(tags) === 'name');
    const isName = part?.length === 1 && nameTitle && getHorizontalGap(nameTitle, line) < 0;
    return part && !isName ? stackTitles(header.titles, part) : null;
  }
  const isSameHeader =
    header?.lineCount <= MAX_LINES_WITHIN_HEADER &&
    !line.startsPanel &&
    (!hasResultTitle(titles) || (previousLine.isHeader && isAdjacent(previousLine, line)));
  if (isSameHeader) return stackTitles(header.titles, titles);
  const part =
    isAdjacent(previousLine, line) &&
    !previousLine.text.includes(':') &&
    readHeaderPart(previousLine);
  const isAboveValues = part && previousLine.cells.at(-1).left > titles[0].right;
  return isAboveValues ? stackTitles(part, titles) : titles;
}

const isInColumn = (box, columns, rolePattern) =>
  columns.some((column) => rolePattern.test(column.role) && getHorizontalGap(box, column) < 2);

const hasValueInColumn = ({ cells }, columns) =>
  cells.some((cell) => isPlainNumber(cell.tokens[0]) && isInColumn(cell, columns, /result/));

/** Tests that `line` is a row of the table under `headerLine`: it has a name, or is next to it. */
function confirmsHeader(line, headerLine) {
  // Only a cumulative table, or one whose results are pending, can hold previous results alone.
  const mayLackResults =
    line.columns.filter(({ date }) => date).length > 1 || NO_RESULT_PATTERN.test(line.text);
  const rolePattern = mayLackResults ? /result|previous/ : /result/;
  const value = line.tokens.findLast(
    (token) =>
      isNumber(token) &&
      !token.cell.isProse &&
      !isTestName(token.cell.label) &&
      isInColumn(token, line.columns, rolePattern),
  );
  if (!value) return false;
  const isNear = line.page === headerLine.page && getVerticalGap(headerLine, line) < MAX_ROW_GAP;
  return isNear || line.cells.some(({ label }) => isTestName(label) && label.left < value.left);
}

/** A page's heading or the dates of a form can resemble a header, but no row follows it. */
function removeFalseTables(lines) {
  const confirmedHeaders = new Set();
  for (const line of lines) {
    if (!line.columns || confirmedHeaders.has(line.headerLine)) continue;
    const hasResultColumn = line.columns.some(({ role }) => role === 'result');
    if (!hasResultColumn || (!line.isHeader && confirmsHeader(line, line.headerLine)))
      confirmedHeaders.add(line.headerLine);
  }
  for (const line of lines) {
    if (!line.columns || confirmedHeaders.has(line.headerLine)) continue;
    for (const token of line.tokens.filter(isNumber)) {
      token.isMisaligned = line.cells.length > 1 && isInColumn(token, line.columns, /previous/);
    }
    Object.assign(line, { columns: null, isInTable: false });
  }
}

/** Text under a title such as "What it does" is no part of a name or range, whatever it mentions. */
function markExplanations({ cells, columns, isHeader, isInTable }) {
  const explanationColumn = columns?.find(({ tags }) => tags.has('explanation'));
  if (!explanationColumn || isHeader || !isInTable) return;
  for (const cell of cells) {
    const [column, otherColumn] = columns.filter((title) => getHorizontalGap(cell, title) < 0);
    const isText = isTestName(cell.label) || cell.tokens.every(isWord);
    if (isText && column === explanationColumn && !otherColumn)
      Object.assign(cell, { isProse: true, label: undefined, labelTokens: undefined });
  }
}

/**
 * Sets `isHeader` on the header lines of tables and their `columns` on the lines below them.
 * `isInTable` is false where the rows have been interrupted, so that the columns may not apply.
 */
export function markTables(lines, dateOrder) {
  let [header, columns, lastRow] = [null, null, null];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    if (previousLine && previousLine.page !== line.page) {
      [header, columns, lastRow] = [
        null,
        scaleColumns(columns, previousLine.page, line.page),
        null,
      ];
    }
    if (line.startsPanel && line.isUnderName) [header, columns, lastRow] = [null, null, null];
    const titles = readTitleRow(line, previousLine, header)?.slice(0, MAX_TITLE_COUNT);
    if (titles) [header, columns] = [{ titles, lineCount: 0 }, resolveColumns(titles, dateOrder)];
    else if (header) header.lineCount += isResultRow(line) ? Infinity : 1;

    const hasValue = Boolean(columns) && hasValueInColumn(line, columns);
    line.isHeader = Boolean(titles);
    // Columns that continue from another page must be confirmed again.
    line.headerLine = titles || previousLine?.page !== line.page ? line : previousLine.headerLine;
    line.columns = columns;
    line.isInTable =
      (hasValue && isResultRow(line)) ||
      (lastRow !== null && getVerticalGap(lastRow, line) < MAX_ROW_GAP);
    const isRow =
      hasValue || (isResultRow(line) && (line.cells.length > 2 || line.left > columns?.[0].right));
    if (line.isHeader || (line.isInTable && isRow)) lastRow = line;
  });
  removeFalseTables(lines);
  lines.forEach(markExplanations);
}
