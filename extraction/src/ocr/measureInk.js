import { getMedian } from '../statistics.js';

const INK_LEVEL = 150;
export const FAINT_INK_LEVEL = 175;
const BASELINE_DENSITY = 0.45;
const RULE_COVERAGE = 0.9;
const MIN_RULE_HEIGHT_RATIO = 1.6;
const MAX_RULE_WIDTH_RATIO = 0.17;
const MIN_GLYPH_WIDTH = 5;
const MAX_LETTER_GAP = 0.25;
const MIN_ASCENT_RATIO = 0.75;
const MIN_CAP_HEIGHT_RATIO = 0.24;

function countRowInk({ data, width, height }, left, right) {
  const counts = new Uint32Array(height);
  for (let row = 0; row < height; row++) {
    for (let index = row * width + left; index < row * width + right; index++) {
      if (data[index] < INK_LEVEL) counts[row]++;
    }
  }
  // A vertical rule adds the same count to every row.
  const minimum = Math.min(...counts);
  return counts.map((count) => count - minimum);
}

/**
 * Walks from the centre in `direction` to the sparsest row, which separates this line from the
 * next line or from a table rule. Returns that row.
 */
function findValley(counts, direction, ruleCount) {
  const center = counts.length / 2;
  let valley = center + direction * Math.round((MIN_CAP_HEIGHT_RATIO * counts.length) / 2);
  for (let row = valley; row >= 0 && row < counts.length && counts[valley] > 0; row += direction) {
    if (counts[row] >= ruleCount) break;
    if (counts[row] < counts[valley]) valley = row;
  }
  return valley;
}

/**
 * Omits a run that is a vertical rule. Where a border or a dark area reaches in from the strip's
 * edge, keeps only the ink beyond it, which `touchesBorder`.
 */
function removeRule({ ruleStart, ruleEnd, ...run }, { width, height }) {
  if (ruleStart === undefined) return run;
  if (run.right - run.left <= MAX_RULE_WIDTH_RATIO * height) return [];
  if (run.left === 0) run.left = ruleEnd + 1;
  else if (run.right === width) run.right = ruleStart - 1;
  else return run;
  return run.right - run.left >= MIN_GLYPH_WIDTH ? { ...run, touchesBorder: true } : [];
}

const crossesLine = ({ data, width }, column, top, bottom) =>
  [top - 1, bottom].every((row) => data[row * width + column] < FAINT_INK_LEVEL);

function findInkRuns(strip, top, bottom) {
  const { data, width, height } = strip;
  const ruleCount = Math.min(RULE_COVERAGE * height, MIN_RULE_HEIGHT_RATIO * (bottom - top));
  const runs = [];
  for (let column = 0; column < width; column++) {
    let inkCount = 0;
    let firstRow = height;
    let lastRow = -1;
    for (let row = 0; row < height; row++) {
      if (data[row * width + column] >= FAINT_INK_LEVEL) continue;
      inkCount++;
      if (row <= top || row >= bottom - 1) continue;
      firstRow = Math.min(firstRow, row);
      lastRow = row;
    }
    if (lastRow === -1) continue;
    if (runs.at(-1)?.right !== column) runs.push({ left: column, top: height, bottom: 0 });
    const run = runs.at(-1);
    run.right = column + 1;
    run.top = Math.min(run.top, firstRow);
    run.bottom = Math.max(run.bottom, lastRow + 1);
    if (inkCount > ruleCount && crossesLine(strip, column, top, bottom)) {
      run.ruleStart ??= column;
      run.ruleEnd = column + 1;
    }
  }
  return runs.flatMap((run) => removeRule(run, strip));
}

/** Keeps the runs in the detected box, and those outside it that continue its end words. */
function selectRuns(runs, width, endMargin, capHeight) {
  const isInside = ({ left, right }) =>
    left + right > 2 * endMargin && left + right < 2 * (width - endMargin);
  const touchesEdge = ({ left, right }) => left === 0 || right === width;
  const isJoined = (index) =>
    runs[index + 1]?.left - runs[index]?.right < MAX_LETTER_GAP * capHeight;
  let [first, last] = [runs.findIndex(isInside), runs.findLastIndex(isInside)];
  if (first === -1) return { runs: [], isCutOff: false };
  while (isJoined(first - 1)) first--;
  while (isJoined(last)) last++;
  const joinedRuns = runs.slice(first, last + 1);
  return {
    runs: joinedRuns.filter((run) => isInside(run) || !touchesEdge(run)),
    isCutOff: joinedRuns.some((run) => !isInside(run) || touchesEdge(run)),
  };
}

/**
 * Locates the text in a normalised strip: its rows (`top`, `bottom`), `capHeight`, and the `runs`
 * of columns with ink, without table rules. `isCutOff` tells that it may continue beyond the strip.
 */
export function measureInk(strip, endMargin) {
  const counts = countRowInk(strip, endMargin, strip.width - endMargin);
  const ruleCount = RULE_COVERAGE * (strip.width - 2 * endMargin);
  const top = findValley(counts, -1, ruleCount) + 1;
  const bottom = findValley(counts, 1, ruleCount);

  const baselineCount = BASELINE_DENSITY * getMedian(counts.subarray(top, bottom));
  const baseline = counts.subarray(0, bottom).findLastIndex((count) => count >= baselineCount) + 1;
  const capHeight = Math.max(
    baseline - top,
    MIN_ASCENT_RATIO * (bottom - top),
    MIN_CAP_HEIGHT_RATIO * strip.height,
  );
  const runs = findInkRuns(strip, top, bottom);
  return { top, bottom, capHeight, ...selectRuns(runs, strip.width, endMargin, capHeight) };
}
