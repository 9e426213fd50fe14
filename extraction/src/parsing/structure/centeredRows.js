import { getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { isNumber, isUnit } from '../tokens/token.js';

// In text heights.
const MAX_UNIT_GAP = 1;

const overlaps = (first, second) => getHorizontalGap(first, second) < 0;

const isUnitBelow = (valueCell, cell) =>
  cell.tokens.every(isUnit) &&
  overlaps(valueCell, cell) &&
  getVerticalGap(valueCell, cell) < MAX_UNIT_GAP;

function isBetweenValueAndUnit(upper, middle, lower) {
  if (!upper || upper.page !== lower?.page) return false;
  const valueCell = upper.cells.find(({ tokens }) => isNumber(tokens[0]));
  if (!valueCell || !lower.cells.some((cell) => isUnitBelow(valueCell, cell))) return false;
  const outerCells = [...upper.cells, ...lower.cells];
  return middle.cells.every(
    (cell) =>
      !(isNumber(cell.tokens[0]) && cell.left < valueCell.left) &&
      !outerCells.some((other) => overlaps(cell, other)),
  );
}

/**
 * Where a value is stacked above its unit, the row's one-line cells may be centred between the two.
 * This moves those cells to the value's line. `rows` holds `{ page, cells }` for each line.
 */
export function joinCenteredRows(rows) {
  const joinedRows = [];
  rows.forEach((row, index) => {
    const isCentered = isBetweenValueAndUnit(rows[index - 1], row, rows[index + 1]);
    const cells = isCentered
      ? [...joinedRows.pop().cells, ...row.cells].sort((a, b) => a.left - b.left)
      : row.cells;
    joinedRows.push({ page: row.page, cells });
  });
  return joinedRows;
}
