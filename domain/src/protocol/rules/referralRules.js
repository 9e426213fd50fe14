import { BLOOD_SUGAR_MARKERS, SEMEN_MARKERS } from './markerGroups.js';
import { SOURCES } from './sources.js';

/** Replaces a rule's `advice`, which reassures, when a result is urgent. */
export const URGENT_ADVICE =
  'A result at this level should not wait for a repeat test. If it is recent and no doctor has seen it, contact one today.';

/**
 * Next steps for results that need attention or pass a referral threshold. Every marker is in
 * exactly one rule. `getCaution(facts)` may add a sentence to the advice.
 */
export const REFERRAL_RULES = [
  {
    key: 'thyroid_referral',
    markerCodes: ['TSH', 'FREE_T4'],
    title: 'Talk to a doctor about your thyroid results',
    advice:
      'Thyroid levels matter before and during pregnancy. A doctor can repeat the test and tell you whether anything is needed.',
    source: SOURCES.referenceRanges,
  },
  {
    key: 'hormone_referral',
    markerCodes: [
      'FSH',
      'LH',
      'ESTRADIOL',
      'PROGESTERONE',
      'PROLACTIN',
      'TESTOSTERONE_TOTAL',
      'SHBG',
    ],
    title: 'Talk to a doctor about your hormone results',
    advice:
      'Hormones shift with timing, illness and medicines, so one result says little alone. This is one for a clinician, not a supplement.',
    getCaution: (facts) =>
      facts.isTimeSensitive('PROLACTIN') &&
      'Get care today if you notice any change in your vision.',
    source: SOURCES.referenceRanges,
  },
  {
    key: 'amh_referral',
    markerCodes: ['AMH'],
    title: 'Go through your AMH result with a doctor',
    advice:
      'AMH helps a clinic to plan treatment. It does not measure your chance of conceiving naturally, and it is not something to work on.',
    source: SOURCES.steiner,
  },
  {
    key: 'semen_referral',
    markerCodes: SEMEN_MARKERS,
    title: 'Talk to a doctor about your semen analysis',
    advice:
      'Samples vary a lot, so a doctor will usually repeat the test. This is one for a clinician, not a supplement.',
    source: SOURCES.referenceRanges,
  },
  {
    key: 'blood_sugar_referral',
    markerCodes: BLOOD_SUGAR_MARKERS,
    title: 'Talk to a doctor about your blood sugar',
    advice: 'A doctor can confirm the result and explain what it means for your plans.',
    getCaution: (facts) =>
      facts.isFemale &&
      !facts.isPregnant &&
      facts.isUrgent('HBA1C') &&
      'With an HbA1c this high, guidelines advise postponing pregnancy until it has come down.',
    source: SOURCES.referenceRanges,
  },
  {
    key: 'ferritin_referral',
    markerCodes: ['FERRITIN'],
    title: 'Ask a doctor about your ferritin',
    advice: 'A doctor can check your blood count and look for the reason behind this level.',
    source: SOURCES.referenceRanges,
  },
  {
    key: 'vitamin_referral',
    markerCodes: ['VITAMIN_D', 'VITAMIN_B12', 'FOLATE', 'HOMOCYSTEINE'],
    title: 'Ask a doctor about your vitamin levels',
    advice: 'A doctor can look for the reason and go through any supplements with you.',
    getCaution: (facts) =>
      facts.isBelow('VITAMIN_B12', 200) &&
      'Tell them about any folic acid you take, because a high dose can hide the signs of low B12.',
    source: SOURCES.referenceRanges,
  },
  {
    key: 'inflammation_referral',
    markerCodes: ['HS_CRP'],
    title: 'Ask a doctor about your CRP result',
    advice: 'Even a cold can raise it, so it is usually repeated two weeks after you feel well.',
    source: SOURCES.referenceRanges,
  },
];
