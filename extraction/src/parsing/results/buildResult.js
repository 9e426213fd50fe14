import { convertToCanonical, getMarker } from '@seedleaf/domain';
import { resolveMarker } from '../names/resolveMarker.js';
import { isFootnoteCode } from '../tokens/tokenize.js';
import { resolveUnit } from '../tokens/units.js';
import { listFlagReasons } from './confidence.js';

const MAX_UNIT_LENGTH = 30;
const MAX_OTHER_NAME_WORDS = 8;
const MAX_VALUE = 1e9;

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

/** Separates results from addresses, counts of pages and figures in tables of interpretation. */
function hasResultEvidence(reading, markerCode) {
  const { name, valueToken, unitToken, ranges, isCommentary, isOnNameLine } = reading;
  const isInResultColumn = valueToken.role === 'result' && !valueToken.column?.isInherited;
  const hasRange = ranges.usedRanges.length > 0;
  if (valueToken.value >= MAX_VALUE || (isFootnoteCode(valueToken) && !unitToken)) return false;
  if (isCommentary && !(unitToken && (hasRange || (markerCode && !valueToken.comparator))))
    return false;
  if (markerCode) {
    return (
      Boolean(unitToken) ||
      hasRange ||
      isInResultColumn ||
      (isOnNameLine && name.match.unknownCount === 0)
    );
  }
  const isName =
    /[a-z].?[a-z\d]|^k$/.test(name.text) && name.text.split(' ').length <= MAX_OTHER_NAME_WORDS;
  const isInOwnCell =
    isOnNameLine && /^:? ?$/.test(valueToken.cell.text.slice(0, valueToken.start));
  const isUnitless = UNITLESS_PATTERN.test(name.text);
  return (
    isName &&
    (reading.hasOwnUnit ||
      (hasRange && (isOnNameLine || unitToken)) ||
      ((isInResultColumn || isUnitless) && isInOwnCell))
  );
}

const trimName = (text) => text.replace(/[\s:=,;([*-]{1,8}$/, '').replace(/^([^(]*)\)$/, '$1');

/** Returns `{ row, reading, reasons }`, or null when `reading` is not a test result. */
export function buildResult(reading, context) {
  const markerCode = resolveMarker(reading, context);
  if (!hasResultEvidence(reading, markerCode)) return null;
  const { valueToken, ranges, page, box } = reading;
  const resolve = (text) =>
    resolveUnit(markerCode, text?.slice(0, MAX_UNIT_LENGTH) ?? null, page.isOcr);
  const { unit, isRepaired } = resolve(reading.printedUnit);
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
  return {
    row,
    reading,
    reasons: listFlagReasons(row, { ...reading, isUnitRepaired: isRepaired }, context),
  };
}
