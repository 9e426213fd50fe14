import { mergeBoxes } from '../../boxes.js';
import { splitCells } from '../../layout/cells.js';
import { groupLines } from '../../layout/lines.js';
import { foldText } from '../foldText.js';
import { detectDecimalSeparator } from '../tokens/numbers.js';
import { tokenizeCell } from '../tokens/tokenize.js';
import { labelCells } from './labels.js';

export const createLine = (cells, page) => ({
  page,
  cells,
  tokens: cells.flatMap((cell) => cell.tokens),
  text: cells.map((cell) => cell.foldedText).join('  '),
  ...mergeBoxes(cells),
});

/** Converts the words of `pages` to lines of cells of typed tokens. */
export function readLines(pages) {
  const rows = pages.flatMap(({ words, width, source }, index) => {
    const page = { index, width, isOcr: source === 'ocr' };
    return groupLines(words).map((lineWords) => ({ page, cells: splitCells(lineWords) }));
  });
  const allCells = rows.flatMap((row) => row.cells);
  const decimalSeparator = detectDecimalSeparator(allCells.map((cell) => cell.text));
  for (const cell of allCells) {
    cell.foldedText = foldText(cell.text);
    cell.tokens = tokenizeCell(cell, decimalSeparator);
  }
  return rows.flatMap((row) => {
    const cells = row.cells.filter((cell) => cell.tokens.length > 0);
    if (cells.length === 0) return [];
    labelCells(cells);
    return createLine(cells, row.page);
  });
}
