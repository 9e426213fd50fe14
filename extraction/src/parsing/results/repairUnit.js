import { convertToCanonical, isKnownUnit, isPlausibleValue, listUnits } from '@seedleaf/domain';
import { foldText } from '../foldText.js';
import { listDeletionKeys } from '../names/spelling.js';
import { isUnusualRange } from './confidence.js';
import { preferMatches } from './preferMatches.js';

// The slash and the strokes beside it are what OCR most often loses or merges into an "A" or a "V".
const toSkeleton = (unit) =>
  foldText(unit)
    .replace(/[i1v]|a$/g, 'l')
    .replace(/[/.]/g, '');

function isOneEditApart(first, second) {
  const keys = new Set(listDeletionKeys(toSkeleton(first)));
  return listDeletionKeys(toSkeleton(second)).some((key) => key !== '' && keys.has(key));
}

/**
 * Returns the unit that OCR has damaged to `row.unit`, as in "nmol/" or "pol/L": the only one of
 * the marker's that is spelt nearly so and suits the value and range. A lone percent sign is
 * often lost altogether.
 */
export function repairUnit(row) {
  const { markerCode, value } = row;
  const text = row.unit ?? '';
  if (isKnownUnit(text)) return undefined;
  const units = listUnits(markerCode).filter(
    (unit) =>
      (unit === '%' ? text === '' : isOneEditApart(text, unit)) &&
      isPlausibleValue(markerCode, convertToCanonical(markerCode, value, unit)) &&
      !isUnusualRange({ ...row, labRefUnit: unit }),
  );
  const nearestUnits = preferMatches(units, (unit) =>
    toSkeleton(unit).startsWith(toSkeleton(text)),
  );
  const conversions = new Set(nearestUnits.map((unit) => convertToCanonical(markerCode, 1, unit)));
  return conversions.size === 1 ? nearestUnits[0] : undefined;
}
