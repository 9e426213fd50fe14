import { isMarkerForSex, isPlausibleValue, LOW_CONFIDENCE_THRESHOLD } from '../markers/index.js';

function listReadingFlags({ confidence, flagReasons }) {
  if (confidence >= LOW_CONFIDENCE_THRESHOLD) return [];
  if (flagReasons.length === 0) return ['low_confidence'];
  return flagReasons.filter((reason) => reason !== 'duplicate_marker');
}

function listValueFlags({ markerCode, unit, valueCanonical }, sexAtBirth) {
  if (markerCode === null) return [];
  if (!isMarkerForSex(markerCode, sexAtBirth)) return ['not_applicable'];
  if (valueCanonical === null) return [unit ? 'unknown_unit' : 'missing_unit', 'not_scored'];
  return isPlausibleValue(markerCode, valueCanonical) ? [] : ['implausible_value'];
}

/**
 * The reasons for which a member should check `row` before saving it. An edit settles the doubts
 * about how the row was read, but a typed value is checked like an extracted one.
 */
export function listRowFlags(row, { sexAtBirth, isEdited = false, isDuplicate = false }) {
  const flags = [
    isDuplicate && 'duplicate_marker',
    ...(isEdited ? [] : listReadingFlags(row)),
    ...listValueFlags(row, sexAtBirth),
  ];
  return [...new Set(flags.filter(Boolean))];
}
