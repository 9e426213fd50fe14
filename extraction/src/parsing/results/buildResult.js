import { convertToCanonical, getMarker, listUnits } from '@seedleaf/domain';
import { resolveMarker } from '../names/resolveMarker.js';
import { isFootnoteCode } from '../tokens/token.js';
import { resolveUnit } from '../tokens/units.js';
import { listFlagReasons } from './confidence.js';
import { repairUnit } from './repairUnit.js';

const MAX_UNIT_LENGTH = 30;
const MAX_OTHER_NAME_WORDS = 8;
const MAX_VALUE = 1e9;
// In characters: room for a flag or a range after a value that has no unit.
const MAX_SUFFIX_LENGTH = 16;

const IDENTIFIER_PATTERN = /^\d{4,}$/;
const UNITLESS_PATTERN = /\b(?:ph|inr|homa|ratio|index|indice|quotient|score|gravity)\b/;
const PHASE_PATTERNS = Object.entries({
  mid_luteal: /mid.?luteal/,
  luteal: /luteal|lutea\b/,
  early_follicular: /\b(?:day|jour|tag|dia|cd) ?[1-5]\b/,
});

function readStatedPhase(markerCode, { name, nearbyText, isSentence }, context) {
  if (!getMarker(markerCode)?.isPhaseDependent) return null;
  const text = isSentence ? `${nearbyText} ${name.text}` : name.text;
  const namedPhase = PHASE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  // "Day 21 progesterone" was not taken on the cycle day that the report gives for other tests.
  return namedPhase ?? (/\b(?:day|jour|tag|dia|cd) ?\d/.test(text) ? null : context.cyclePhase);
}

function isMarkerResult(
  { name, valueToken, unitToken, hasOwnRange, isCommentary, isInTable, isOnNameLine },
  hasKnownUnit,
) {
  if (isCommentary) return hasKnownUnit && (hasOwnRange || !valueToken.comparator);
  if (unitToken || hasOwnRange || (isInTable && valueToken.role === 'result')) return true;
  return isOnNameLine && name.match.unknownCount === 0 && !IDENTIFIER_PATTERN.test(valueToken.text);
}

/** Separates results from addresses, identifiers and figures in tables of interpretation. */
function isOtherResult(reading) {
  const { name, valueToken, hasOwnUnit, hasOwnRange, isCommentary, isInTable } = reading;
  const isName =
    /[a-z].?[a-z\d]|^k$/.test(name.text) && name.text.split(' ').length <= MAX_OTHER_NAME_WORDS;
  if (!isName || (reading.isSentence && !reading.isAboutMember)) return false;
  const isInResultColumn = isInTable && valueToken.role === 'result';
  if (isCommentary) return hasOwnUnit && hasOwnRange;
  if (valueToken.comparator)
    return [hasOwnUnit, hasOwnRange, isInResultColumn].filter(Boolean).length > 1;
  if (hasOwnUnit) return true;
  if (
    IDENTIFIER_PATTERN.test(valueToken.text) ||
    valueToken.cell.tokens.at(-1).end > valueToken.end + MAX_SUFFIX_LENGTH
  )
    return false;
  const startsCell = /^:? ?$/.test(valueToken.cell.text.slice(0, valueToken.start));
  return (
    hasOwnRange ||
    (reading.isOnNameLine && startsCell && (isInResultColumn || UNITLESS_PATTERN.test(name.text)))
  );
}

/** Motility has no unit but %, so a missing one needs no guess. */
function findOnlyUnit(markerCode) {
  const units = listUnits(markerCode);
  return units.length === 1 ? units[0] : undefined;
}

const trimName = (text) =>
  text.replace(/(?: 0\d)?[\s:=,;([*-]{0,8}$/, '').replace(/^([^(]*)\)$/, '$1');

/** Returns `{ row, reading, reasons }`, or null when `reading` is not a test result. */
export function buildResult(reading, context) {
  const markerCode = resolveMarker(reading, context);
  const { valueToken, ranges, page, box } = reading;
  if (valueToken.value >= MAX_VALUE || (isFootnoteCode(valueToken) && !reading.unitToken))
    return null;
  const resolve = (text) =>
    resolveUnit(markerCode, text?.slice(0, MAX_UNIT_LENGTH) ?? null, page.isOcr);
  const { unit, isKnown, isRepaired } = resolve(reading.printedUnit ?? findOnlyUnit(markerCode));
  if (!(markerCode ? isMarkerResult(reading, isKnown) : isOtherResult(reading))) return null;
  const rangeUnit = resolve(reading.printedRangeUnit);
  const row = {
    markerCode,
    printedName: trimName(reading.name.printedText),
    value: valueToken.value,
    comparator: valueToken.comparator,
    unit,
    valueCanonical: convertToCanonical(markerCode, valueToken.value, unit),
    labRefLow: ranges.labRange?.low ?? null,
    labRefHigh: ranges.labRange?.high ?? null,
    labRefUnit: rangeUnit.isKnown ? rangeUnit.unit : unit,
    printedRanges: ranges.printedRanges,
    statedCyclePhase: readStatedPhase(markerCode, reading, context),
    sourceBox: { pageIndex: page.index, ...box },
  };
  const repairedUnit = page.isOcr && !isKnown ? repairUnit(row) : undefined;
  if (repairedUnit) {
    if (row.labRefUnit === row.unit) row.labRefUnit = repairedUnit;
    row.unit = repairedUnit;
    row.valueCanonical = convertToCanonical(markerCode, row.value, repairedUnit);
  }
  const isUnitRepaired = isRepaired || Boolean(repairedUnit);
  return { row, reading, reasons: listFlagReasons(row, { ...reading, isUnitRepaired }, context) };
}
