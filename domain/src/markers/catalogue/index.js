// The marker catalogue. Every figure is in the marker's canonicalUnit, which is also its
// conventional display unit. Bounds are inclusive and null is an open bound. Sources are listed in
// docs/markers.md.
//
// unitFactors, unitOffsets  canonical value = printed value * factor + offset
// plausibleRange            a value outside it is flagged as a likely misreading, never refused
// ranges                    by sex, cycle phase and age; an omitted condition matches everyone
//   optimal: 'reference'    no narrower band is supported, so it follows the range in force
//   optimal: null           the best possible status is in_range
// referrals                 see-a-doctor thresholds, which apply whatever the laboratory's range
import { HORMONE_MARKERS } from './hormoneMarkers.js';
import { METABOLIC_MARKERS } from './metabolicMarkers.js';
import { REPRODUCTIVE_MARKERS } from './reproductiveMarkers.js';
import { VITAMIN_MARKERS } from './vitaminMarkers.js';

export const MARKER_CATEGORIES = ['hormone', 'vitamin', 'metabolic', 'reproductive'];

export const MARKERS = [
  ...HORMONE_MARKERS,
  ...VITAMIN_MARKERS,
  ...METABOLIC_MARKERS,
  ...REPRODUCTIVE_MARKERS,
].map((marker) => ({
  sexSpecific: 'any',
  specimen: 'blood',
  siUnit: marker.canonicalUnit,
  siDecimals: marker.scoringDecimals,
  unitOffsets: {},
  isPhaseDependent: marker.ranges.some(({ phase }) => phase),
  ...marker,
}));

export const MARKER_CODES = MARKERS.map(({ code }) => code);

const MARKERS_BY_CODE = new Map(MARKERS.map((marker) => [marker.code, marker]));

/** Returns null for an "other" row, whose `markerCode` is null. */
export function getMarker(markerCode) {
  return MARKERS_BY_CODE.get(markerCode) ?? null;
}

/** The reproductive category holds both hormones and semen values. */
export function isHormoneMarker(markerCode) {
  const { category, specimen } = getMarker(markerCode);
  return category === 'hormone' || (category === 'reproductive' && specimen === 'blood');
}

export function isMarkerForSex(markerCode, sexAtBirth) {
  const marker = getMarker(markerCode);
  return marker !== null && (marker.sexSpecific === 'any' || marker.sexSpecific === sexAtBirth);
}

export function listMarkersForSex(sexAtBirth) {
  return MARKERS.filter(({ code }) => isMarkerForSex(code, sexAtBirth));
}
