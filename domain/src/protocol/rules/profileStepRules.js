import { MARKER_CODES } from '../../markers/index.js';
import { listContraindications } from '../safety/contraindications.js';
import { findHighBloodSugarMarkers } from './markerGroups.js';
import { SOURCES } from './sources.js';

const isPlanning = (facts) => facts.stage !== 'pregnant' && facts.stage !== 'paused';
const takesHighRiskMedicine = (facts) =>
  facts.isFemale && facts.takesMedicine('retinoid', 'epilepsy', 'blood_thinner');

/** Reasons against nutrients that the member already takes, alone or in a combined product. */
function listSupplementConflicts(facts) {
  const nutrients = ['iron', 'iodine', 'vitamin_d'].filter(
    (code) =>
      facts.takesSupplement(code) ||
      (facts.isFemale && facts.takesSupplement('prenatal', 'multivitamin')),
  );
  return [
    ...listContraindications(facts, nutrients)
      .filter(({ code }) => code !== 'duplicate_iron')
      .map(({ reason }) => reason),
    facts.isFemale &&
      facts.takesSupplement('vitamin_a') &&
      'Vitamin A as retinol, including cod liver oil, can harm a developing baby.',
    facts.takesSupplement('dhea') && 'DHEA is a hormone, and trials found no gain in births.',
    facts.takesSupplement('herbal') && 'Many herbal remedies are untested around pregnancy.',
  ].filter(Boolean);
}

/** Next steps that follow from age, sex and the health profile. */
export const PROFILE_STEP_RULES = [
  {
    key: 'antenatal_care',
    urgency: 'prompt',
    appliesTo: (facts) => facts.isPregnant,
    title: 'Contact a midwife or doctor about your pregnancy',
    why: () => [
      'If you haven’t yet, arrange your pregnancy care and show them this plan: their advice comes first.',
      'The usual lab ranges don’t apply in pregnancy. One-sided pain, heavy bleeding or fainting is an emergency.',
    ],
    source: SOURCES.commonPractice,
  },
  {
    key: 'high_risk_medicine',
    urgency: 'prompt',
    appliesTo: takesHighRiskMedicine,
    title: 'Talk to your prescriber about pregnancy',
    why: () => [
      'You listed a kind of medicine that needs careful planning around pregnancy.',
      'Speak to your prescriber before trying, or straight away if you may be pregnant. Never stop a prescription on your own.',
    ],
    source: SOURCES.acogPrepregnancy,
  },
  {
    key: 'testosterone_use',
    urgency: 'routine',
    appliesTo: (facts) => facts.takesMedicine('testosterone'),
    title: 'Tell your doctor about the hormones you take',
    why: (facts) => [
      facts.isMale
        ? 'Testosterone and anabolic steroids suppress sperm production.'
        : 'Testosterone and anabolic steroids need a doctor’s review before pregnancy.',
      'Talk through your options, and never stop a prescription on your own.',
    ],
    source: SOURCES.testosteroneTherapy,
  },
  {
    key: 'prescribed_folic_acid',
    urgency: 'routine',
    appliesTo: (facts) =>
      facts.isFemale &&
      (facts.hasCondition('diabetes', 'epilepsy', 'neural_tube_history') ||
        facts.takesMedicine('diabetes', 'epilepsy') ||
        findHighBloodSugarMarkers(facts).some(facts.isTimeSensitive)),
    title: 'Ask a doctor whether you need more folic acid',
    why: () => [
      'With high blood sugar or diabetes, epilepsy medicine or a neural tube defect in either family, doctors often prescribe a higher dose.',
      'Keep to the amount in your plan until you have asked.',
    ],
    source: SOURCES.nhsVitamins,
  },
  {
    key: 'supplement_review',
    urgency: 'routine',
    appliesTo: (facts) => listSupplementConflicts(facts).length > 0,
    title: 'Show your supplements to a pharmacist or doctor',
    why: (facts) => ['Something you take may not suit you.', ...listSupplementConflicts(facts)],
    source: SOURCES.acogPrepregnancy,
  },
  {
    key: 'fertility_evaluation',
    urgency: 'routine',
    appliesTo: (facts) =>
      facts.isEvaluationDue ||
      (facts.stage === 'trying' &&
        facts.hasCondition(
          'pcos',
          'endometriosis',
          'absent_periods',
          'pregnancy_losses',
          'cancer_treatment',
        )),
    title: 'Consider asking for a fertility check-up',
    why: (facts) => [
      facts.isEvaluationDue
        ? 'Given your age and how long you have been trying, guidelines suggest a check-up now.'
        : 'With the history you shared, guidelines suggest a check-up without waiting.',
      'It doesn’t mean that anything is wrong, and it is best done for both partners together.',
    ],
    source: SOURCES.asrmEvaluation,
  },
  {
    key: 'biotin_before_tests',
    appliesTo: (facts) => facts.takesSupplement('biotin'),
    title: 'Tell the lab what you take before a blood test',
    why: () => [
      'High-dose biotin can distort your thyroid results. Labs usually ask for a pause of 3 to 5 days before a blood test.',
    ],
    source: SOURCES.biotin,
  },
  {
    key: 'hormone_context',
    appliesTo: (facts) => facts.isBreastfeeding || facts.takesMedicine('hormonal'),
    title: 'Read your hormone results with a clinician',
    why: (facts) => [
      `${facts.isBreastfeeding ? 'Breastfeeding' : 'Hormonal medicine'} changes hormone levels, so the usual ranges may not apply to you.`,
    ],
    source: SOURCES.commonPractice,
  },
  {
    key: 'preconception_visit',
    appliesTo: isPlanning,
    title: 'Book a preconception visit, if you haven’t had one',
    why: (facts) => [
      'One visit covers your conditions, medicines, vaccines, and screening for infections and inherited conditions.',
      facts.isFemale &&
        facts.age >= 35 &&
        'From age 35, guidelines suggest a fertility check-up after 6 months of trying, and sooner over 40.',
      'Never stop a prescription on your own.',
    ],
    source: SOURCES.acogPrepregnancy,
  },
  {
    key: 'timing',
    // Encouragement to try would contradict a step that asks to see a doctor first.
    appliesTo: (facts) =>
      facts.stage === 'trying' &&
      !takesHighRiskMedicine(facts) &&
      !facts.takesMedicine('testosterone') &&
      !MARKER_CODES.some(facts.isTimeSensitive),
    title: 'Keep timing simple',
    why: () => [
      'If you are trying through sex, every 2 to 3 days is enough, with no need to plan around ovulation.',
      'Some lubricants harm sperm, so look for a sperm-friendly one.',
    ],
    source: SOURCES.niceFertility,
  },
];
