import { getMarker } from '@seedleaf/domain';
import { getHeight } from '../../layout/geometry.js';
import { isNumeric, isPlainNumber } from '../tokens/token.js';
import { convertPrintedValue } from '../tokens/units.js';

const MAX_BOUND_RATIO = 2.5;
// For a narrow range, which may exclude the centre of the default one.
const MAX_OFF_CENTER_BOUND_RATIO = 1.25;
// The ratio of the limits that is assumed for a default range with no upper one.
const OPEN_RANGE_SPAN = 5;

/** The ends of an axis and the limits of an abnormal tier do not resemble a default range. */
function resemblesDefaultRange(markerCode, bounds) {
  return getMarker(markerCode).ranges.some(({ reference: [low, high] }) => {
    if (!low) return false;
    const reference = [low, high ?? OPEN_RANGE_SPAN * low];
    const center = Math.sqrt(reference[0] * reference[1]);
    const containsCenter = bounds[0] < center && center < bounds[1];
    const maxRatio = containsCenter ? MAX_BOUND_RATIO : MAX_OFF_CENTER_BOUND_RATIO;
    const isNear = (bound, index) =>
      Math.abs(Math.log(bound / reference[index])) < Math.log(maxRatio);
    return bounds[0] < bounds[1] && bounds.every(isNear);
  });
}

/** Reads a range that is printed only as the two tick labels of a bar, in the form of `selectRanges`. */
export function readRangeBar({ entries }, { token: valueToken, markerCode }, unitToken) {
  const ticks = entries
    .flatMap(({ tokens }) => tokens)
    .filter((token) => isNumeric(token) && token.cell.tokens.length === 1 && token !== valueToken);
  const isTick = (token) =>
    isPlainNumber(token) && !token.column && getHeight(token) < getHeight(valueToken);
  if (!markerCode || !unitToken || ticks.length !== 2 || !ticks.every(isTick)) return null;
  const [low, high] = ticks;
  const bounds = ticks.map(({ value }) => convertPrintedValue(markerCode, value, unitToken));
  if (low.bottom < high.top || !resemblesDefaultRange(markerCode, bounds)) return null;
  const usedRanges = ticks.map((token) => ({ low: low.value, high: high.value, token }));
  return { labRange: usedRanges[0], printedRanges: [], usedRanges };
}
