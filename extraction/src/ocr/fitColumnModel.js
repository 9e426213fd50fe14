import { getMedianHeight } from './textLines.js';

const MAX_SLOPE = 0.2;
const MAX_STEP_COUNT = 60;
const BIN_WIDTH = 0.35;
// Breaks ties in favour of the smaller correction, as when only the left margin is aligned.
const SLOPE_PENALTY = 0.5;

/** Measures how many edges coincide, as the energy of their histogram. */
function scoreAlignment(edges, leftSlope, rightSlope, histogram) {
  histogram.fill(0);
  for (const { position, leftLever, rightLever } of edges) {
    const shifted = position - leftSlope * leftLever - rightSlope * rightLever;
    const bin = Math.floor(shifted);
    histogram[bin] += 1 - (shifted - bin);
    histogram[bin + 1] += 1;
    histogram[bin + 2] += shifted - bin;
  }
  let energy = 0;
  for (let bin = 0; bin < histogram.length; bin++) energy += histogram[bin] * histogram[bin];
  return energy * (1 - SLOPE_PENALTY * (Math.abs(leftSlope) + Math.abs(rightSlope - leftSlope)));
}

/**
 * Finds the slant of printed columns that best aligns the lines' left edges. A column at `x` has
 * the slope dx/dy = `leftSlope + slopeGradient * (x - bounds.left)`.
 */
export function fitColumnModel(lines, bounds) {
  const [width, height] = [bounds.right - bounds.left, bounds.bottom - bounds.top];
  const binWidth = BIN_WIDTH * getMedianHeight(lines);
  const maxSlope = MAX_SLOPE * Math.min(1, (1.5 * width) / height);
  const maxShift = (maxSlope * height) / 2;
  const edges = lines.map(({ left, knots }) => {
    const fraction = (left - bounds.left) / width;
    const lever = (knots[0].y - bounds.top - height / 2) / binWidth;
    return {
      position: (left - bounds.left + maxShift) / binWidth,
      leftLever: (1 - fraction) * lever,
      rightLever: fraction * lever,
    };
  });
  const histogram = new Float32Array(Math.ceil((width + 2 * maxShift) / binWidth) + 3);
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil((2 * maxShift) / binWidth));
  const slopes = Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => maxSlope * (index / stepCount - 1),
  );

  let best = { score: -Infinity };
  for (const leftSlope of slopes) {
    for (const rightSlope of slopes) {
      const score = scoreAlignment(edges, leftSlope, rightSlope, histogram);
      if (score > best.score) best = { score, leftSlope, rightSlope };
    }
  }
  return { leftSlope: best.leftSlope, slopeGradient: (best.rightSlope - best.leftSlope) / width };
}
