import { mergeBoxes } from '../../boxes.js';
import { splitCells } from '../../layout/cells.js';
import { joinDecimals } from '../../layout/joinDecimals.js';
import { joinRangeColumns } from '../../layout/joinRangeColumns.js';
import { groupLines } from '../../layout/lines.js';
import { foldText } from '../foldText.js';
import { markYearColumns } from '../tokens/dates.js';
import { detectDecimalSeparator } from '../tokens/numbers.js';
import { tokenizeCell } from '../tokens/tokenize.js';
import { joinCenteredRows } from './centeredRows.js';
import { labelCells } from './labels.js';

// Several times what a printed line holds. It bounds the comparisons between a line's tokens.
const MAX_TOKENS_PER_LINE = 300;

export function createLine(cells, page) {
  const { left, top, right, bottom } = mergeBoxes(cells);
  const tokens = [].concat(...cells.map((cell) => cell.tokens));
  const text = cells.map((cell) => cell.foldedText).join('  ');
  return { left, top, right, bottom, page, cells, tokens, text };
}

/** Converts the words of `pages` to lines of cells of typed tokens. */
export function readLines(pages) {
  const rows = pages.flatMap(({ words, width, source }, index) => {
    const page = { index, width, isOcr: source === 'ocr' };
    const cellsByLine = groupLines(words).map((lineWords) =>
      splitCells(page.isOcr ? joinDecimals(lineWords) : lineWords),
    );
    return joinRangeColumns(cellsByLine).map((cells) => ({ page, cells }));
  });
  const allCells = rows.flatMap((row) => row.cells);
  const decimalSeparator = detectDecimalSeparator(allCells.map((cell) => cell.text));
  for (const cell of allCells) {
    cell.foldedText = foldText(cell.text);
    cell.tokens = tokenizeCell(cell, decimalSeparator);
  }
  for (const row of rows) row.cells = row.cells.filter((cell) => cell.tokens.length > 0);
  return joinCenteredRows(rows).flatMap(({ cells, page }) => {
    if (cells.length === 0) return [];
    const line = createLine(cells, page);
    if (line.tokens.length > MAX_TOKENS_PER_LINE) return [];
    markYearColumns(line.tokens);
    labelCells(line);
    return line;
  });
}
