import { getMean } from '../statistics.js';
import { solveLeastSquares } from './leastSquares.js';
import { tabulateFunction } from './tabulateFunction.js';
import { getMedianHeight } from './textLines.js';

const CREASE_POSITIONS = [-0.6, -0.4, -0.2, 0, 0.2, 0.4, 0.6];

// Basis functions of normalised coordinates, each with the prior deviation of its coefficient.
// Small deviations keep the terms for curl and creases near zero unless the text calls for them.
const BASIS = [
  { getTerm: (x) => x, deviation: 0.1 },
  { getTerm: (x, y) => x * y, deviation: 0.05 },
  { getTerm: (x) => x * x, deviation: 0.004 },
  { getTerm: (x, y) => x * x * y, deviation: 0.004 },
  ...CREASE_POSITIONS.flatMap((position) => [
    { getTerm: (x) => Math.abs(x - position), deviation: 0.006 },
    { getTerm: (x, y) => Math.abs(x - position) * y, deviation: 0.003 },
    { getTerm: (x, y) => Math.abs(y - position) * x, deviation: 0.006 },
  ]),
];

const TABLE_EXTENT = 1.2;

// Distances are multiples of the median line height.
const KNOT_DEVIATION = 0.06;
const OUTLIER_DISTANCE = 0.1;
const MAX_LINK_OFFSET = 0.35;
// Each pass links lines across a wider gap, so that errors never grow to a whole row.
const LINK_GAPS = [0, 0, 2, 5, 10, 15, 25, 50];

function createObservation(first, second, getTerms, weight) {
  const [firstTerms, secondTerms] = [first, second].map(getTerms);
  const terms = secondTerms.map((term, index) => term - firstTerms[index]);
  return { first, second, terms, target: second.y - first.y, weight };
}

/** Pairs knots half a line apart. */
function pairKnots({ knots }) {
  const offset = Math.ceil(knots.length / 2);
  return knots.slice(offset).map((knot, index) => [knots[index], knot]);
}

/** Pairs each line with the nearest line to its right that appears to be in the same row. */
function pairNeighbors(lines, getRowY, maxGap, maxOffset) {
  const rowYs = lines.map(({ knots }) => getMean(knots.map(getRowY)));
  return lines.flatMap((line, index) => {
    const neighbor = lines.find(
      (other, otherIndex) =>
        otherIndex > index &&
        other.left - line.right < maxGap &&
        Math.abs(rowYs[otherIndex] - rowYs[index]) < maxOffset,
    );
    return neighbor ? [[line.knots.at(-1), neighbor.knots[0]]] : [];
  });
}

/**
 * Fits the vertical displacement of printed rows to the text lines. Returns `getOffset(point)`,
 * such that `point.y - getOffset(point)` is constant along a row.
 */
export function fitRowModel(lines, bounds) {
  const center = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  const radius = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) / 2;
  const getTerms = ({ x, y }) =>
    BASIS.map(({ getTerm }) => getTerm((x - center.x) / radius, (y - center.y) / radius));
  const lineHeight = getMedianHeight(lines);
  const penalties = BASIS.map(
    ({ deviation }) => ((KNOT_DEVIATION * lineHeight) / (deviation * radius)) ** 2,
  );
  const sortedLines = lines.toSorted((first, second) => first.left - second.left);

  let coefficients = penalties.map(() => 0);
  const getOffset = (point) =>
    getTerms(point).reduce((sum, term, index) => sum + term * coefficients[index], 0);
  const getRowY = (point) => point.y - getOffset(point);

  LINK_GAPS.forEach((gap, passIndex) => {
    const links = gap
      ? pairNeighbors(sortedLines, getRowY, gap * lineHeight, MAX_LINK_OFFSET * lineHeight)
      : [];
    const observations = [...lines.flatMap(pairKnots), ...links].map(([first, second]) => {
      const residual = passIndex === 0 ? 0 : (getRowY(second) - getRowY(first)) / lineHeight;
      return createObservation(
        first,
        second,
        getTerms,
        1 / (1 + (residual / OUTLIER_DISTANCE) ** 2),
      );
    });
    coefficients = solveLeastSquares(observations, penalties);
  });
  return tabulateFunction(getOffset, center, TABLE_EXTENT * radius);
}
