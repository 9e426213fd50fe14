import {
  getMarker,
  listMarkersForSex,
  MARKER_CATEGORIES,
  MARKER_CODES,
} from './catalogue/index.js';
import { sortByUrgency } from './sorting.js';

// "Latest" means collection date. Of two results collected on one date, the earlier list element
// wins: the servers list the most recently saved result first.

/** Returns the scored results of one marker, newest first. */
export function getMarkerHistory(results, markerCode) {
  return results
    .filter((result) => result.markerCode === markerCode && result.status !== null)
    .sort((a, b) => Number(a.measuredOn < b.measuredOn) - Number(a.measuredOn > b.measuredOn));
}

/** Returns the latest scored result of each marker, in catalogue order. */
export function getLatestResults(results) {
  const latestByCode = new Map();
  for (const result of results) {
    if (result.status === null) continue;
    const latest = latestByCode.get(result.markerCode);
    if (!latest || result.measuredOn > latest.measuredOn) {
      latestByCode.set(result.markerCode, result);
    }
  }
  return MARKER_CODES.map((code) => latestByCode.get(code)).filter(Boolean);
}

/** Returns the latest results that are past a referral threshold, most urgent first. */
export function listReferrals(results) {
  return sortByUrgency(getLatestResults(results).filter(({ referral }) => referral));
}

/** `fillPercent` is null, not 0, for a category without a scored result. */
export function buildRings(results, sexAtBirth) {
  const latestResults = getLatestResults(results);
  const markers = listMarkersForSex(sexAtBirth);
  const buildRing = (category) => {
    const scored = latestResults.filter(
      ({ markerCode }) => getMarker(markerCode).category === category,
    );
    const inRangeCount = scored.filter(({ status }) => status !== 'attention').length;
    return {
      fillPercent: scored.length > 0 ? Math.round((100 * inRangeCount) / scored.length) : null,
      scoredCount: scored.length,
      markerCount: markers.filter((marker) => marker.category === category).length,
    };
  };
  return Object.fromEntries(MARKER_CATEGORIES.map((category) => [category, buildRing(category)]));
}
