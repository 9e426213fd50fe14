import { countDaysBetween } from '../dates/index.js';

// Canonical units: ng/mL for ferritin and mg/L for hs-CRP.
const LOW_FERRITIN = 30;
const MAX_FERRITIN_MASKED_BY_INFLAMMATION = 100;
const RAISED_CRP = 5;
// Inflammation passes within weeks, whereas HbA1c reflects about three months.
const INFLAMMATION_WINDOW_DAYS = 14;
const HBA1C_WINDOW_DAYS = 90;

const HORMONAL_MEDICINES = ['hormonal', 'testosterone'];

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
  const { markerCode, valueCanonical, status, measuredOn, cyclePhase } = result;
  if (status === null) return [];
  const listValuesWithin = (otherCode, dayCount) =>
    results
      .filter((other) => other.markerCode === otherCode && other.status !== null)
      .filter((other) => Math.abs(countDaysBetween(other.measuredOn, measuredOn)) <= dayCount)
      .map((other) => other.valueCanonical);

  const isFerritinInRange = markerCode === 'FERRITIN' && status !== 'attention';
  return [
    cyclePhase === 'unknown' && 'unknown_phase',
    isFerritinInRange && valueCanonical < LOW_FERRITIN && 'low_iron_stores',
    isFerritinInRange &&
      valueCanonical <= MAX_FERRITIN_MASKED_BY_INFLAMMATION &&
      listValuesWithin('HS_CRP', INFLAMMATION_WINDOW_DAYS).some((value) => value > RAISED_CRP) &&
      'inflammation_raises_ferritin',
    markerCode === 'HBA1C' &&
      listValuesWithin('FERRITIN', HBA1C_WINDOW_DAYS).some((value) => value < LOW_FERRITIN) &&
      'low_iron_raises_hba1c',
  ].filter(Boolean);
}
