import { getVerticalGap } from '../../layout/geometry.js';
import { isUnit } from '../tokens/tokenize.js';
import { getRole, readHeader, readHeaderPart, resolveColumns, stackTitles } from './headers.js';

// Rows of times or request numbers may separate a row of dates from the other titles.
const MAX_LINES_WITHIN_HEADER = 5;
const MAX_TITLE_COUNT = 40;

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
    isInherited: true,
  }));
}

function readTitleRow(line, previousLine, header) {
  const titles = readHeader(line);
  if (!titles) {
    const part = previousLine?.isHeader && isAdjacent(previousLine, line) && readHeaderPart(line);
    return part ? stackTitles(header.titles, part) : null;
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

/** Sets `isHeader` on the header lines of tables, and their `columns` on the lines below them. */
export function markTables(lines, dateOrder) {
  let [header, columns] = [null, null];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    if (previousLine && previousLine.page !== line.page) {
      [header, columns] = [null, scaleColumns(columns, previousLine.page, line.page)];
    }
    const titles = readTitleRow(line, previousLine, header)?.slice(0, MAX_TITLE_COUNT);
    if (titles) [header, columns] = [{ titles, lineCount: 0 }, resolveColumns(titles, dateOrder)];
    else if (header) header.lineCount += isResultRow(line) ? Infinity : 1;
    line.isHeader = Boolean(titles);
    line.columns = columns;
  });
}
