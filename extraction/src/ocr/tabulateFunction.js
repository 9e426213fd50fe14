import { clampValue } from '../statistics.js';

const CELL_COUNT = 24;
const STRIDE = CELL_COUNT + 1;

/** Returns a fast bilinear approximation of `getValue(point)` within `radius` of `center`. */
export function tabulateFunction(getValue, center, radius) {
  const cellSize = (2 * radius) / CELL_COUNT;
  const [left, top] = [center.x - radius, center.y - radius];
  const values = Float64Array.from({ length: STRIDE ** 2 }, (_, index) =>
    getValue({
      x: left + (index % STRIDE) * cellSize,
      y: top + Math.floor(index / STRIDE) * cellSize,
    }),
  );
  return (point) => {
    const x = (point.x - left) / cellSize;
    const y = (point.y - top) / cellSize;
    const column = clampValue(Math.floor(x), 0, CELL_COUNT - 1);
    const row = clampValue(Math.floor(y), 0, CELL_COUNT - 1);
    const above = row * STRIDE + column;
    const below = above + STRIDE;
    const upper = values[above] + (values[above + 1] - values[above]) * (x - column);
    const lower = values[below] + (values[below + 1] - values[below]) * (x - column);
    return upper + (lower - upper) * (y - row);
  };
}
