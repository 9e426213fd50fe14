import { getMarker } from './catalogue/index.js';
import { roundToDecimals } from './numbers.js';
import { convertFromCanonical, findConversion } from './units.js';

export function getDisplayUnit(markerCode, unitSystem) {
  const { siUnit, canonicalUnit } = getMarker(markerCode);
  return unitSystem === 'si' ? siUnit : canonicalUnit;
}

/** Converts and rounds a canonical value or bound. An open (null) bound stays null. */
export function convertForDisplay(markerCode, valueCanonical, unitSystem) {
  if (valueCanonical === null) return null;
  const { siDecimals, scoringDecimals } = getMarker(markerCode);
  const displayUnit = getDisplayUnit(markerCode, unitSystem);
  const value = convertFromCanonical(markerCode, valueCanonical, displayUnit);
  const decimalCount = unitSystem === 'si' ? siDecimals : scoringDecimals;
  // A small value keeps two significant digits instead of rounding to zero.
  const isSmall = value < 10 ** (1 - decimalCount);
  return isSmall ? Number(value.toPrecision(2)) : roundToDecimals(value, decimalCount);
}

/**
 * Returns a result's `{ value, comparator, unit }` in `unitSystem`. The printed figure is kept
 * exactly when it needs no conversion or cannot be converted.
 */
export function getDisplayValue(result, unitSystem) {
  const { markerCode, value, comparator, unit, valueCanonical } = result;
  const printedConversion = findConversion(markerCode, unit);
  if (printedConversion === null) return { value, comparator, unit };
  const displayUnit = getDisplayUnit(markerCode, unitSystem);
  const isSameScale = printedConversion.factor === findConversion(markerCode, displayUnit).factor;
  return {
    value: isSameScale ? value : convertForDisplay(markerCode, valueCanonical, unitSystem),
    comparator,
    unit: displayUnit,
  };
}
