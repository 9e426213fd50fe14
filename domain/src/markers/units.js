import { normalizeTypedText } from '../typedText.js';
import { getMarker, MARKERS } from './catalogue/index.js';
import { removeFloatError } from './numbers.js';

// Spellings that normalizeUnit alone does not reduce to the catalogue's label.
const UNIT_SPELLINGS = {
  'IU/L': ['U/L', 'UI/L', 'IE/L', 'IUnits/L'],
  'mIU/L': ['mU/L', 'mUI/L', 'mIE/L'],
  'mIU/mL': ['mU/mL', 'mUI/mL', 'mIE/mL'],
  'µIU/mL': ['µU/mL', 'µUI/mL', 'µIE/mL'],
  'µg/mL': ['mg/L'],
  'mg/dL': ['mg%', 'mg/100mL'],
  'mmol/mol': ['mmol/mol Hb'],
  '%': ['% NGSP', '% DCCT', '% of total Hgb', '% normal', 'percent'],
  mL: ['cc', 'cm3'],
  'million/mL': [
    '10^6/mL',
    'millions/mL',
    'millones/mL',
    'million/cc',
    'mill/mL',
    'mil/mL',
    'Mio/mL',
    'M/mL',
  ],
  '/mL': ['sperm/mL'],
};

/** Returns a key that is equal for spellings that differ in case, spacing or notation. */
function normalizeUnit(unitText) {
  return normalizeTypedText(unitText)
    .toLowerCase()
    .replace(/ per |[∕⁄]/, '/')
    .replace(/[\s.()[\]]/g, '')
    .replace(/μ|micro|mc/g, 'u')
    .replace(/^[x×*]?10[*^e]?/, '10');
}

const UNITS_BY_MARKER_CODE = new Map(
  MARKERS.map(({ code, unitFactors }) => {
    const labels = Object.keys(unitFactors);
    const spellings = labels.flatMap((label) =>
      (UNIT_SPELLINGS[label] ?? []).map((spelling) => [normalizeUnit(spelling), label]),
    );
    // Labels come last so that they win over a spelling of another label.
    return [code, new Map([...spellings, ...labels.map((label) => [normalizeUnit(label), label])])];
  }),
);

export function listUnits(markerCode) {
  return Object.keys(getMarker(markerCode)?.unitFactors ?? {});
}

/** Returns the catalogue's label for `unitText`, or null if it is not a unit of that marker. */
export function findUnit(markerCode, unitText) {
  if (!unitText) return null;
  return UNITS_BY_MARKER_CODE.get(markerCode)?.get(normalizeUnit(unitText)) ?? null;
}

export function isKnownUnit(unitText) {
  const key = normalizeUnit(unitText);
  return MARKERS.some(({ code }) => UNITS_BY_MARKER_CODE.get(code).has(key));
}

/** Returns `{ factor, offset }`, or null for an unknown unit. */
export function findConversion(markerCode, unitText) {
  const unit = findUnit(markerCode, unitText);
  if (unit === null) return null;
  const { unitFactors, unitOffsets } = getMarker(markerCode);
  return { factor: unitFactors[unit], offset: unitOffsets[unit] ?? 0 };
}

/** The unrounded value in `unitText`, which must be a unit of the marker. */
export function convertFromCanonical(markerCode, valueCanonical, unitText) {
  const { factor, offset } = findConversion(markerCode, unitText);
  return Math.max((valueCanonical - offset) / factor, 0);
}

/** Returns null for an unknown unit, which is never guessed, and for a null `value`. */
export function convertToCanonical(markerCode, value, unitText) {
  const conversion = findConversion(markerCode, unitText);
  if (conversion === null || typeof value !== 'number') return null;
  return removeFloatError(value * conversion.factor + conversion.offset);
}

export function isPlausibleValue(markerCode, valueCanonical) {
  const [min, max] = getMarker(markerCode).plausibleRange;
  return valueCanonical >= min && valueCanonical <= max;
}
