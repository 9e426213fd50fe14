export const BLOOD_SUGAR_MARKERS = ['HBA1C', 'GLUCOSE_FASTING', 'INSULIN_FASTING'];

/** None beside a low fasting glucose, which advice against high blood sugar could lower further. */
export const findHighBloodSugarMarkers = (facts) =>
  facts.isLow('GLUCOSE_FASTING') ? [] : BLOOD_SUGAR_MARKERS.filter(facts.isHigh);

export const SEMEN_MARKERS = [
  'SPERM_CONCENTRATION',
  'SPERM_MOTILITY_TOTAL',
  'SPERM_MOTILITY_PROGRESSIVE',
  'SPERM_MORPHOLOGY',
  'SEMEN_VOLUME',
];
