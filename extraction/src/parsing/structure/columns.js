import { getHorizontalGap } from '../../layout/geometry.js';
import { isBracketed, isPlainNumber, isUnit } from '../tokens/token.js';
import { isRangeRole } from './headers.js';

// Costs are in text heights, like the distance between a number and a column's title.
const TEXT_COLUMN_COST = 4;
const WRONG_TYPE_COST = 8;
const SHARED_COLUMN_COST = 6;
const DISPLACEMENT_COST = 3;
const MAX_UNTITLED_GAP = 1;

const TEXT_ROLES = new Set(['name', 'unit', 'flag', 'date']);

const isRangeLike = (token) => token.type === 'range' || (token.comparator && isBracketed(token));

function getTypeCost(token, { role }) {
  if (isRangeLike(token)) return isRangeRole(role) ? 0 : WRONG_TYPE_COST;
  if (TEXT_ROLES.has(role)) return WRONG_TYPE_COST;
  if (role === 'other' || role === 'unknown') return TEXT_COLUMN_COST / 2;
  return role === 'range' && isPlainNumber(token) ? TEXT_COLUMN_COST : 0;
}

function getDistance(token, column) {
  const right = isUnit(token.next) ? token.next.right : token.right;
  const box = { left: token.left, top: token.top, right, bottom: token.bottom };
  return Math.max(0, getHorizontalGap(box, column));
}

/** Finds the cheapest assignment that keeps the left-to-right order of `tokens`. */
function alignTokens(tokens, columns) {
  let paths = [];
  tokens.forEach((token, tokenIndex) => {
    const sharingCost = tokens[tokenIndex - 1]?.cell === token.cell ? 1 : SHARED_COLUMN_COST;
    const titlesAbove = columns.filter((column) => getHorizontalGap(token, column) < 0);
    const ownColumn = titlesAbove.length === 1 && titlesAbove[0];
    let leftPath = { cost: tokenIndex === 0 ? 0 : Infinity };
    paths = columns.map((column, index) => {
      if (paths[index - 1]?.cost < leftPath.cost) leftPath = paths[index - 1];
      const sharedCost = (paths[index]?.cost ?? Infinity) + sharingCost;
      const cost =
        getDistance(token, column) +
        getTypeCost(token, column) +
        (ownColumn && ownColumn !== column ? DISPLACEMENT_COST : 0);
      const previous = sharedCost < leftPath.cost ? paths[index] : leftPath;
      return { column, previous, cost: cost + Math.min(sharedCost, leftPath.cost) };
    });
  });
  const assignedColumns = [];
  let path = paths.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
  for (; path.column; path = path.previous) assignedColumns.unshift(path.column);
  return assignedColumns;
}

/**
 * Sets `column` and `role` on the `numericTokens` of a line. `isMisaligned` marks a result that
 * lies as near to a column of previous results as to its own.
 */
export function assignColumns(numericTokens, columns) {
  const hasRangeColumn = columns.some(({ role }) => isRangeRole(role));
  const tokens = numericTokens.filter((token) => hasRangeColumn || !isRangeLike(token));
  if (tokens.length === 0) return;
  const hasResultColumn = columns.some(({ role }) => role === 'result');
  const assignedColumns = alignTokens(tokens, columns);
  const emptyColumns = columns.filter((column) => !assignedColumns.includes(column));
  // A dated table with more numbers than dates has a column whose title was not read.
  const datedCount = columns.filter(({ role }) => role === 'result' || role === 'previous').length;
  const numberCount = tokens.filter(
    (token, index) =>
      isPlainNumber(token) && !/other|change|low|high/.test(assignedColumns[index].role),
  ).length;
  const hasUntitledDate =
    columns.some(({ date, role }) => date && role === 'result') && numberCount > datedCount;
  assignedColumns.forEach((column, index) => {
    const token = tokens[index];
    const distance = getDistance(token, column);
    // Where the results have no title, a number that is under none of the titles is a result.
    if (!hasResultColumn && distance > MAX_UNTITLED_GAP) return;
    if (
      TEXT_ROLES.has(column.role) ||
      (!hasResultColumn && /^(?:unknown|other)$/.test(column.role))
    )
      return;
    token.column = column;
    token.role = column.role;
    const isNearPrevious = (other) =>
      other.role === 'previous' && getDistance(token, other) < 2 * distance;
    token.isMisaligned = hasUntitledDate || emptyColumns.some(isNearPrevious);
  });
}
