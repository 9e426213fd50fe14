import { SOURCES } from './sources.js';

const VITAMIN_D_CAUTION =
  'Ask a doctor first if you have kidney problems, high calcium or sarcoidosis, or take thiazide water tablets.';

/** Keeps the member from doubling a nutrient that a current supplement may already supply. */
function describeOverlap(facts, supplementCode) {
  return (
    facts.takesSupplement(supplementCode, 'prenatal', 'multivitamin') &&
    'Count what you already take towards this amount.'
  );
}

export const SUPPLEMENT_RULES = [
  {
    key: 'folic_acid',
    frequency: 'daily',
    priority: 100,
    appliesTo: (facts) => facts.isFemale,
    findMarkers: (facts) => ['FOLATE'].filter(facts.getResult),
    title: 'Take 400 µg of folic acid',
    why: (facts) => [
      facts.isPregnant
        ? 'Folic acid is advised until week 12 of your pregnancy, whatever your blood level.'
        : 'Whatever your blood level, folic acid is advised from at least a month before you conceive until week 12.',
      'There is strong evidence that it lowers the chance of neural tube defects.',
      describeOverlap(facts, 'folic_acid'),
      'With diabetes, epilepsy or a family history, ask a doctor whether you need more.',
    ],
    evidence: 'strong',
    source: SOURCES.uspstfFolicAcid,
  },
  {
    key: 'vitamin_d',
    frequency: 'daily',
    priority: 90,
    appliesTo: (facts) => facts.isBelow('VITAMIN_D', 20),
    findMarkers: () => ['VITAMIN_D'],
    title: 'Take 1,000 IU (25 µg) of vitamin D',
    why: (facts) => [
      'There is moderate evidence that this dose raises the level, but it is not proven to help conception.',
      'Tell your doctor about this result.',
      describeOverlap(facts, 'vitamin_d'),
      VITAMIN_D_CAUTION,
    ],
    evidence: 'moderate',
    source: SOURCES.vitaminDLevels,
  },
  {
    key: 'vitamin_d',
    frequency: 'daily',
    priority: 72,
    appliesTo: (facts) =>
      !facts.isBelow('VITAMIN_D', 20) &&
      (facts.isLow('VITAMIN_D') || (facts.isFemale && !facts.takesSupplement('prenatal'))),
    findMarkers: (facts) => ['VITAMIN_D'].filter(facts.getResult),
    title: 'Take 400 IU (10 µg) of vitamin D',
    why: (facts) => [
      facts.isFemale
        ? 'A small daily dose is advised for you before and during pregnancy. The evidence is moderate in pregnancy and unproven for conception.'
        : 'A small daily dose helps to lift your level. It is not proven to help conception.',
      describeOverlap(facts, 'vitamin_d'),
      VITAMIN_D_CAUTION,
    ],
    evidence: 'moderate',
    source: SOURCES.nhsVitamins,
  },
  {
    key: 'iron',
    frequency: 'daily',
    priority: 88,
    appliesTo: (facts) => facts.isFemale && facts.isBelow('FERRITIN', 30),
    findMarkers: () => ['FERRITIN'],
    title: 'Take 18 mg of iron, alone or in a prenatal',
    why: (facts) => [
      'The evidence is strong that iron rebuilds low stores, and limited for fertility.',
      'Ask your doctor for a blood count; higher doses come from them.',
      describeOverlap(facts, 'iron'),
      'Keep it 4 hours apart from thyroid medicine and away from children.',
      'Ask first if you take antibiotics or have haemochromatosis or thalassaemia.',
    ],
    evidence: 'moderate',
    source: SOURCES.commonPractice,
  },
  {
    key: 'vitamin_b12',
    frequency: 'daily',
    priority: 76,
    appliesTo: (facts) => facts.isLow('VITAMIN_B12') && !facts.isBelow('VITAMIN_B12', 200),
    findMarkers: () => ['VITAMIN_B12'],
    title: 'Take 50 µg of vitamin B12',
    why: (facts) => [
      'A small dose can lift a borderline level, though the evidence is limited.',
      facts.takesMedicine('metformin', 'acid_reducer') &&
        'A medicine you take can lower B12, so mention this result to your doctor.',
      describeOverlap(facts, 'vitamin_b12'),
      'See a doctor promptly if you notice numbness or tingling.',
    ],
    evidence: 'low',
    source: SOURCES.niceB12,
  },
  {
    key: 'iodine',
    frequency: 'daily',
    priority: (facts) => (facts.isPregnant || facts.isBreastfeeding ? 82 : 70),
    appliesTo: (facts) =>
      facts.isFemale &&
      !facts.takesSupplement('prenatal') &&
      (facts.stage !== 'paused' || facts.isBreastfeeding),
    title: 'Take 150 µg of iodine',
    why: (facts) => [
      'Your thyroid needs more iodine in pregnancy and while breastfeeding, for a baby’s brain development.',
      'The evidence is moderate and advice varies by country.',
      describeOverlap(facts, 'iodine') || 'One prenatal often covers this and your other vitamins.',
      'Ask a doctor first if you have a thyroid condition.',
    ],
    evidence: 'moderate',
    source: SOURCES.nhmrcIodine,
  },
  {
    key: 'supplement_labels',
    frequency: 'weekly',
    priority: 40,
    appliesTo: (facts) => facts.isMale,
    title: 'Check the label of anything you take',
    why: () => [
      'You can skip products sold for male fertility: two randomised trials found no gain in births.',
      'Some gym products contain hormones that suppress sperm production, so ask a pharmacist about anything you are unsure of.',
    ],
    evidence: 'moderate',
    source: SOURCES.maleSupplementTrials,
  },
];
