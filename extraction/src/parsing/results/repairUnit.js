import { convertToCanonical, isKnownUnit, isPlausibleValue, listUnits } from '@seedleaf/domain';
import { foldText } from '../foldText.js';
import { listDeletionKeys } from '../names/spelling.js';
import { isUnusualRange } from './confidence.js';
import { preferMatches } from './preferMatches.js';

const PERCENT_LOOKALIKE_PATTERN = /^(?:[8$&]|9[06]|[0o]\/[0o])$/;

// The slash and the strokes beside it are what OCR most often loses or merges into an "A".
const toSkeleton = (unit) =>
  foldText(unit)
    .replace(/[i1]|a$/g, 'l')
    .replace('/', '');

function isOneEditApart(first, second) {
  const keys = new Set(listDeletionKeys(toSkeleton(first)));
  return listDeletionKeys(toSkeleton(second)).some((key) => key !== '' && keys.has(key));
}

/**
 * Returns the unit that OCR has damaged to `row.unit`, as in "nmol/" or "pol/L": the only one of
 * the marker's that is spelt nearly so and suits the value and range.
 */
export function repairUnit(row) {
  if (row.unit === null || isKnownUnit(row.unit)) return undefined;
  const { markerCode, value } = row;
  const units = listUnits(markerCode).filter(
    (unit) =>
      (unit === '%' ? PERCENT_LOOKALIKE_PATTERN.test(row.unit) : isOneEditApart(row.unit, unit)) &&
      isPlausibleValue(markerCode, convertToCanonical(markerCode, value, unit)) &&
      !isUnusualRange({ ...row, labRefUnit: unit }),
  );
  const nearestUnits = preferMatches(units, (unit) =>
    toSkeleton(unit).startsWith(toSkeleton(row.unit)),
  );
  const conversions = new Set(nearestUnits.map((unit) => convertToCanonical(markerCode, 1, unit)));
  return conversions.size === 1 ? nearestUnits[0] : undefined;
}
