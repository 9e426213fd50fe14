import { MARKER_CODES } from '../../markers/index.js';
import { findHighBloodSugarMarkers } from './markerGroups.js';
import { SOURCES } from './sources.js';

const hasUrgentResult = (facts) => MARKER_CODES.some(facts.isUrgent);
const canAddTraining = (facts) =>
  !hasUrgentResult(facts) && !facts.hasCondition('underweight', 'absent_periods');

export const MOVEMENT_RULES = [
  {
    key: 'walk_after_meals',
    frequency: 'daily',
    priority: 80,
    findMarkers: findHighBloodSugarMarkers,
    title: 'Walk for 10 to 15 minutes after meals',
    why: () => [
      'There is moderate evidence that an easy walk softens the rise in blood sugar after you eat.',
      'If you use insulin or other diabetes medicine, watch for low blood sugar.',
    ],
    evidence: 'moderate',
    source: SOURCES.commonPractice,
  },
  {
    key: 'activity',
    frequency: 'daily',
    priority: 60,
    appliesTo: canAddTraining,
    // Above 10 mg/L suggests an infection, which exercise does not address.
    findMarkers: (facts) =>
      facts.isAbove('HS_CRP', 3) && !facts.isAbove('HS_CRP', 10) ? ['HS_CRP'] : [],
    title: 'Be active for 25 minutes',
    why: (facts) => [
      'A brisk walk or a swim counts, and takes you past the advised 150 minutes a week.',
      'The evidence is strong for your health and limited for fertility.',
      facts.isPregnant
        ? 'While you are pregnant, keep to a pace at which you can talk, and follow your midwife’s advice.'
        : `Don’t add training if you are underweight${facts.isFemale ? ' or your periods have stopped' : ''}.`,
    ],
    evidence: 'guideline',
    source: SOURCES.whoActivity,
  },
  {
    key: 'gentle_movement',
    frequency: 'daily',
    priority: 60,
    appliesTo: (facts) => !canAddTraining(facts),
    title: 'Keep movement gentle today',
    why: (facts) => [
      hasUrgentResult(facts)
        ? 'One of your results needs a doctor first, so this plan adds no training.'
        : 'You told us about low weight or absent periods, so this plan adds no training.',
      'An easy stroll or a stretch is plenty until you have talked to a doctor. This is a precaution, and the evidence is limited.',
    ],
    evidence: 'low',
    source: SOURCES.commonPractice,
  },
  {
    key: 'strength',
    frequency: 'weekly',
    priority: 46,
    appliesTo: (facts) => canAddTraining(facts) && !facts.isPregnant,
    findMarkers: (facts) => (facts.isMale ? ['TESTOSTERONE_TOTAL'].filter(facts.isLow) : []),
    title: 'Fit in two strength sessions',
    why: () => [
      'Work your main muscle groups on two days, with weights, bands or your own body weight, and no muscle-building products.',
      'The evidence is strong for your general health and limited for hormones or fertility.',
    ],
    evidence: 'guideline',
    source: SOURCES.whoActivity,
  },
];
