import { createCell } from './cells.js';
import { getHorizontalGap } from './geometry.js';

const MAX_LINE_DISTANCE = 5;
const MIN_DASH_COUNT = 2;
// A result, its unit, and two bounds. OCR may lose or misread the dash between them.
const ROW_PATTERN = /\d \S{0,3} ?[^\s\d]\S{0,12} ([\d.,]{1,8}) (?:\D )?([\d.,]{1,8})$/;

const parseBound = (text) => Number(text.replace(',', '.'));
const overlaps = (first, second) => getHorizontalGap(first, second) < 0;

function findBounds(cells) {
  if (cells.length < 3 || !/\d$/.test(cells.at(-1).text)) return null;
  const words = cells.flatMap((cell) => cell.words).slice(-6);
  const [, low, high] = ROW_PATTERN.exec(words.map(({ text }) => text).join(' ')) ?? [];
  if (!low || !(parseBound(low) < parseBound(high))) return null;
  const hasSeparator = words.at(-2).text !== low;
  const dash = /^[-–—]$/.test(words.at(-2).text) ? words.at(-2) : null;
  return { low: words.at(hasSeparator ? -3 : -2), dash, high: words.at(-1) };
}

/**
 * Joins bounds that stand far apart in columns of their own, `70     -   100`, where the rows around
 * them have a column of dashes. `rows` holds the cells of each line of a page.
 */
export function joinRangeColumns(rows) {
  const boundsByRow = rows.map(findBounds);
  return rows.map((cells, index) => {
    const { low, high } = boundsByRow[index] ?? {};
    const lowIndex = cells.findIndex(({ words }) => words[0] === low);
    if (lowIndex === -1 || lowIndex === cells.length - 1) return cells;
    const window = [Math.max(0, index - MAX_LINE_DISTANCE), index + MAX_LINE_DISTANCE + 1];
    const dashes = boundsByRow
      .slice(...window)
      .filter((other) => other?.dash && overlaps(other.low, low) && overlaps(other.high, high))
      .map(({ dash }) => dash);
    // In a column that also holds numbers, a dash stands for a missing result.
    const isNumberInColumn = (cell) => /^[\d.,]{2,}$/.test(cell.text) && overlaps(cell, dashes[0]);
    if (
      dashes.length < MIN_DASH_COUNT ||
      rows
        .slice(...window)
        .flat()
        .some(isNumberInColumn)
    )
      return cells;
    const dash = { ...dashes[0], top: low.top, bottom: low.bottom, characterConfidences: [1] };
    return [...cells.slice(0, lowIndex), createCell([low, dash, high])];
  });
}
