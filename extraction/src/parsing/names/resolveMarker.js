import { getMarker, isMarkerForSex } from '@seedleaf/domain';
import { readFastingState } from '../context/reportContext.js';
import { isOtherSpecimen } from '../structure/sections.js';
import { resolveUnit } from '../tokens/units.js';
import { EXCLUDED_UNITS } from '../vocabulary/markerRules.js';
import { segmentName } from './matchName.js';

const MAX_UNKNOWN_WORDS = 2;
// These are also measured in urine or saliva, under the same name.
const AMBIGUOUS_MARKERS_BY_SECTION = {
  urinalysis: ['GLUCOSE_FASTING'],
  otherSpecimen: ['GLUCOSE_FASTING', 'ESTRADIOL', 'PROGESTERONE', 'TESTOSTERONE_TOTAL'],
};
const BLOOD_PATTERN = /serum|plasma|blood|blut|glycemie|glucemia|suero/;

function isSemenResult({ name, section, printedUnit }, hasKnownUnit, context) {
  const { tags, unbracketedUnknownCount } = name.match;
  if (!context.hasSemenAnalysis || section === 'processedSemen') return false;
  // "Volume", "count" and "concentration" name many other tests.
  const isSpecific = tags.has('semen') || !(tags.has('volume') || tags.has('concentration'));
  if (!isSpecific && (isOtherSpecimen(section) || unbracketedUnknownCount > 0)) return false;
  const mayBeTotalCount = tags.has('concentration') && !/[ck]on[cz]/.test(name.text);
  return hasKnownUnit || (!printedUnit && !mayBeTotalCount);
}

function isBloodResult({ name, section, unitToken, nearbyText, ranges }, hasKnownUnit, context) {
  const { rule, unbracketedUnknownCount, isCorrected } = name.match;
  if (context.sex && !isMarkerForSex(rule.markerCode, context.sex)) return false;
  // Urine glucose has no lower limit.
  const hasBloodRange = rule.markerCode === 'GLUCOSE_FASTING' && ranges.labRange?.low > 0;
  const isOtherFluid =
    !hasBloodRange &&
    AMBIGUOUS_MARKERS_BY_SECTION[section]?.includes(rule.markerCode) &&
    !BLOOD_PATTERN.test(name.text);
  const hasOtherUnit = Boolean(unitToken) && !hasKnownUnit;
  const isOtherQuantity =
    hasOtherUnit &&
    (unbracketedUnknownCount > 0 ||
      isCorrected ||
      ['%', 'percent', ...(EXCLUDED_UNITS[rule.markerCode] ?? [])].includes(unitToken.text));
  if (isOtherFluid || isOtherQuantity) return false;
  if (rule.condition === 'highSensitivity') {
    return segmentName(nearbyText).some(({ tags }) => tags.includes('highSensitivity'));
  }
  return rule.condition !== 'fasting' || getFastingState({ nearbyText }, context) !== 'fed';
}

export const getFastingState = ({ nearbyText }, context) =>
  context.fastingState ?? readFastingState(nearbyText);

/** Returns the code of the marker that `reading` measures, or null for any other test. */
export function resolveMarker(reading, context) {
  const { rule, unbracketedUnknownCount } = reading.name.match;
  if (!rule || unbracketedUnknownCount > MAX_UNKNOWN_WORDS) return null;
  const { isKnown } = resolveUnit(rule.markerCode, reading.printedUnit, reading.page.isOcr);
  const isResult = getMarker(rule.markerCode).specimen === 'semen' ? isSemenResult : isBloodResult;
  return isResult(reading, isKnown, context) ? rule.markerCode : null;
}
