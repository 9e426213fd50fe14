import { getMarker, sortAttentionFirst, sortByUrgency } from '../markers/index.js';

// The side of the optimal range on which daily habits can help an in-range result. Hormone and
// semen results within the reference range call for no action, so they are never a focus.
const ACTIONABLE_DIRECTIONS = { vitamin: 'low', metabolic: 'high' };

function isFocus({ markerCode, status, direction, referral }) {
  if (status === 'attention' || referral) return true;
  return direction === ACTIONABLE_DIRECTIONS[getMarker(markerCode).category];
}

/** Selects from `latestResults` those to focus on next, most urgent first. */
export function selectFocusResults(latestResults) {
  return sortByUrgency(sortAttentionFirst(latestResults.filter(isFocus)));
}
