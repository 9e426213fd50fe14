const IRON_SOURCES = ['iron', 'iron_rich_food'];
const ALLERGENS = ['fish', 'shellfish', 'nuts', 'eggs', 'dairy', 'gluten', 'legumes', 'iodine'];

/** The words by which a task's text is taken to recommend a food or drink. */
const FOOD_PATTERNS = {
  iron_rich_food: /\biron-rich\b/i,
  alcohol: /\balcohol\b[^.]{0,40}\bunits?\b|\bunits? of alcohol\b/i,
  meat: /\b(meat|beef|lamb|pork|chicken|poultry)\b/i,
  fish: /\b(fish|salmon|sardines?|trout|mackerel|tuna|seafood)\b/i,
  shellfish: /\b(shellfish|prawns?|shrimps?|mussels?|oysters?|seafood)\b/i,
  nuts: /\b((wal|hazel)?nuts?|almonds?|cashews?)\b/i,
  eggs: /\beggs\b/i,
  dairy: /\b(dairy|milk|yogh?urt|cheese)\b/i,
  gluten: /\b(wheat|bread|pasta|cereals?|barley)\b/i,
  legumes: /\b(legumes?|pulses|beans|lentils|chickpeas|peanuts?|soya?|tofu)\b/i,
};

/**
 * When a nutrient or food must not be advised. This one table keeps a task out of a draft, warns a
 * reviewer who writes one, and suspends an approved one. Members and reviewers both read `reason`.
 */
const CONTRAINDICATIONS = [
  {
    code: 'high_ferritin',
    substances: IRON_SOURCES,
    markerCodes: ['FERRITIN'],
    appliesTo: (facts) =>
      facts.isHigh('FERRITIN') || facts.isAbove('FERRITIN', facts.isFemale ? 150 : 300),
    reason: 'Extra iron is not advised when ferritin is high.',
  },
  {
    code: 'unscored_ferritin',
    substances: ['iron'],
    markerCodes: ['FERRITIN'],
    appliesTo: (facts) => facts.getResult('FERRITIN')?.hasUnscoredRetest,
    reason: 'Extra iron is not advised until the newest ferritin result can be scored.',
  },
  {
    code: 'iron_loading',
    substances: IRON_SOURCES,
    appliesTo: (facts) => facts.hasCondition('haemochromatosis', 'thalassaemia'),
    reason: 'Extra iron can build up with haemochromatosis or thalassaemia.',
  },
  {
    code: 'duplicate_iron',
    substances: ['iron'],
    appliesTo: (facts) => facts.takesSupplement('iron'),
    reason: 'The health profile already lists iron, and a second dose could be too much.',
  },
  {
    code: 'antibiotic',
    substances: ['iron'],
    appliesTo: (facts) => facts.takesMedicine('antibiotic'),
    reason: 'Iron can stop some antibiotics from working.',
  },
  {
    code: 'male_iron',
    substances: ['iron'],
    appliesTo: (facts) => facts.isMale,
    reason: 'Men should take iron only on a doctor’s advice.',
  },
  {
    code: 'male_fertility_supplement',
    substances: ['folic_acid', 'zinc'],
    appliesTo: (facts) => facts.isMale,
    reason: 'Folic acid and zinc did not help men’s fertility in a large trial.',
  },
  {
    code: 'thyroid_condition',
    substances: ['iodine'],
    appliesTo: (facts) => facts.hasCondition('thyroid') || facts.takesMedicine('thyroid'),
    reason: 'With a thyroid condition or thyroid medicine, iodine needs a doctor’s advice first.',
  },
  {
    code: 'thyroid_result',
    substances: ['iodine'],
    markerCodes: ['TSH', 'FREE_T4'],
    appliesTo: (facts) => facts.needsClinician('TSH') || facts.needsClinician('FREE_T4'),
    reason: 'When a thyroid result needs attention, iodine needs a doctor’s advice first.',
  },
  {
    code: 'high_vitamin_d',
    substances: ['vitamin_d'],
    markerCodes: ['VITAMIN_D'],
    appliesTo: (facts) => facts.isHigh('VITAMIN_D') || facts.isAbove('VITAMIN_D', 50),
    reason: 'Extra vitamin D is not advised when the level is already above the optimal range.',
  },
  {
    code: 'unscored_vitamin_d',
    substances: ['vitamin_d'],
    markerCodes: ['VITAMIN_D'],
    appliesTo: (facts) => facts.getResult('VITAMIN_D')?.hasUnscoredRetest,
    reason: 'Extra vitamin D is not advised until the newest result can be scored.',
  },
  {
    code: 'calcium_risk',
    substances: ['vitamin_d'],
    appliesTo: (facts) => facts.hasCondition('high_calcium', 'kidney', 'sarcoidosis'),
    reason:
      'With high calcium, kidney problems or sarcoidosis, vitamin D needs a doctor’s advice first.',
  },
  {
    code: 'thiazide',
    substances: ['vitamin_d'],
    appliesTo: (facts) => facts.takesMedicine('thiazide'),
    reason: 'With thiazide water tablets, vitamin D needs a doctor’s advice first.',
  },
  {
    code: 'pregnancy',
    substances: ['unknown_supplement'],
    appliesTo: (facts) => facts.isPregnant,
    reason: 'In pregnancy, this supplement needs a doctor’s advice first.',
  },
  {
    code: 'alcohol',
    substances: ['alcohol'],
    appliesTo: (facts) => facts.shouldAvoidAlcohol,
    reason: 'Guidelines advise no alcohol for anyone who is pregnant or could be.',
  },
  ...ALLERGENS.map((allergen) => ({
    code: `${allergen}_allergy`,
    substances: [allergen],
    appliesTo: (facts) => facts.hasAllergy(allergen),
    reason: `The health profile lists an allergy to ${allergen}.`,
  })),
  {
    code: 'coeliac',
    substances: ['gluten'],
    appliesTo: (facts) => facts.hasCondition('coeliac'),
    reason: 'Foods with gluten are not suitable with coeliac disease.',
  },
  ...Object.entries({
    pescatarian: ['meat'],
    vegetarian: ['meat', 'fish', 'shellfish'],
    vegan: ['meat', 'fish', 'shellfish', 'eggs', 'dairy'],
  }).map(([diet, substances]) => ({
    code: diet,
    substances,
    appliesTo: (facts) => facts.diet === diet,
    reason: `It suggests food that is not part of a ${diet} diet.`,
  })),
];

export function findFoods(text) {
  return Object.keys(FOOD_PATTERNS).filter((food) => FOOD_PATTERNS[food].test(text));
}

/** The contraindications that hold for `facts` and concern any of `substances`. */
export function listContraindications(facts, substances) {
  return CONTRAINDICATIONS.filter(
    (entry) => entry.substances.some((name) => substances.includes(name)) && entry.appliesTo(facts),
  );
}
