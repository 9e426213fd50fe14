// Each `limit` is in the marker's canonical unit. Values are rounded as for scoring, so that a rule
// and a status never disagree about one result.
import { getMarker } from './catalogue/index.js';
import { roundToDecimals } from './numbers.js';

export function getRoundedValue({ markerCode, valueCanonical }) {
  return roundToDecimals(valueCanonical, getMarker(markerCode).scoringDecimals);
}

/** True when every value that `result` may stand for is below `limit`, as "<30" is below 30. */
export function isBelowLimit(result, limit) {
  const value = getRoundedValue(result);
  return result.comparator ? result.comparator === '<' && value <= limit : value < limit;
}

/** True when every value that `result` may stand for is above `limit`. */
export function isAboveLimit(result, limit) {
  const value = getRoundedValue(result);
  return result.comparator ? result.comparator === '>' && value >= limit : value > limit;
}
