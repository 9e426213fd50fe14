import { countDaysBetween } from '../dates/index.js';
import { isAboveLimit, isBelowLimit } from './limits.js';

// Canonical units: ng/mL for ferritin and mg/L for hs-CRP.
const LOW_FERRITIN = 30;
const MAX_FERRITIN_MASKED_BY_INFLAMMATION = 100;
const RAISED_CRP = 5;
// Inflammation passes within weeks, whereas HbA1c reflects about three months.
const INFLAMMATION_WINDOW_DAYS = 14;
const HBA1C_WINDOW_DAYS = 90;

const HORMONAL_MEDICINES = ['hormonal', 'testosterone'];

const isLowFerritin = (result) => isBelowLimit(result, LOW_FERRITIN);
const isRaisedCrp = (result) => isAboveLimit(result, RAISED_CRP);

/** Returns the circumstances in `healthProfile` under which the default ranges do not apply. */
export function listCaveats(healthProfile) {
  if (!healthProfile) return [];
  const { conceptionStage, isBreastfeeding, medicines = [] } = healthProfile;
  return [
    conceptionStage === 'pregnant' && 'pregnant',
    isBreastfeeding && 'breastfeeding',
    medicines.some((medicine) => HORMONAL_MEDICINES.includes(medicine)) && 'hormonal_medicine',
  ].filter(Boolean);
}

/** Returns codes of notes on a `result` whose status alone could mislead, given all `results`. */
export function listResultNotes(result, results) {
  const { markerCode, status, measuredOn, cyclePhase } = result;
  if (status === null) return [];
  const listResultsWithin = (otherCode, dayCount) =>
    results
      .filter((other) => other.markerCode === otherCode && other.status !== null)
      .filter((other) => Math.abs(countDaysBetween(other.measuredOn, measuredOn)) <= dayCount);

  const isFerritinInRange = markerCode === 'FERRITIN' && status !== 'attention';
  return [
    cyclePhase === 'unknown' && 'unknown_phase',
    isFerritinInRange && isLowFerritin(result) && 'low_iron_stores',
    isFerritinInRange &&
      !isAboveLimit(result, MAX_FERRITIN_MASKED_BY_INFLAMMATION) &&
      listResultsWithin('HS_CRP', INFLAMMATION_WINDOW_DAYS).some(isRaisedCrp) &&
      'inflammation_raises_ferritin',
    markerCode === 'HBA1C' &&
      listResultsWithin('FERRITIN', HBA1C_WINDOW_DAYS).some(isLowFerritin) &&
      'low_iron_raises_hba1c',
  ].filter(Boolean);
}
