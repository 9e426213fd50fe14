import { getMarker, MARKER_CATEGORIES } from '@seedleaf/domain';

function selectColumn(markers, otherMarkers, category) {
  const isCommon = ({ markerCode }) =>
    otherMarkers.some((other) => other.markerCode === markerCode);
  const column = markers.filter(({ markerCode }) => getMarker(markerCode).category === category);
  return [...column.filter(isCommon), ...column.filter((marker) => !isCommon(marker))];
}

/**
 * Lays out two marker lists, each in catalogue order, as rows of `{ self, partner }` by category.
 * Markers that both members have tested come first, so that each shares a row with its counterpart.
 */
export function buildMarkerRows(selfMarkers, partnerMarkers) {
  return MARKER_CATEGORIES.map((category) => {
    const selfColumn = selectColumn(selfMarkers, partnerMarkers, category);
    const partnerColumn = selectColumn(partnerMarkers, selfMarkers, category);
    const length = Math.max(selfColumn.length, partnerColumn.length);
    const rows = Array.from({ length }, (_, index) => ({
      self: selfColumn[index],
      partner: partnerColumn[index],
    }));
    return { category, rows };
  }).filter(({ rows }) => rows.length > 0);
}
