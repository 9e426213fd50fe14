import { joinWords } from '../facts.js';
import { findFoods, listContraindications } from '../safety/contraindications.js';
import { findHighBloodSugarMarkers } from './markerGroups.js';
import { SOURCES } from './sources.js';

/** Joins those of `foods` that suit the member's diet, allergies and conditions. */
function suggestFoods(facts, foods) {
  const isSuitable = (food) => listContraindications(facts, findFoods(food)).length === 0;
  return joinWords(foods.filter(isSuitable), 'or');
}

export const FOOD_RULES = [
  {
    key: 'fibre',
    frequency: 'daily',
    priority: 86,
    findMarkers: findHighBloodSugarMarkers,
    title: 'Swap sugary drinks and white starch for fibre',
    why: (facts) => [
      `Aim for 25 to 30 g of fibre a day from ${suggestFoods(facts, ['vegetables', 'beans', 'wholemeal bread', 'brown rice'])}.`,
      'Together with regular activity, there is strong evidence that this steadies blood sugar.',
      'If you take medicine for diabetes, talk to your doctor before changing how you eat.',
    ],
    evidence: 'strong',
    source: SOURCES.diabetesPrevention,
  },
  {
    key: 'folate_foods',
    frequency: 'daily',
    priority: 68,
    findMarkers: (facts) => [
      ...['FOLATE'].filter(facts.isLow),
      ...['HOMOCYSTEINE'].filter(facts.isHigh),
    ],
    title: 'Eat a serving of folate-rich food',
    why: (facts) => [
      `Try ${suggestFoods(facts, ['spinach', 'broccoli', 'lentils', 'fortified cereal'])}.`,
      'There is moderate evidence that these foods raise folate, which your body uses to clear homocysteine.',
      facts.isFemale && 'They do not replace your folic acid.',
    ],
    evidence: 'moderate',
    source: SOURCES.nhsVitamins,
  },
  {
    key: 'iron_foods',
    frequency: 'daily',
    priority: 69,
    findMarkers: (facts) => ['FERRITIN'].filter(facts.isLow),
    title: 'Pair an iron-rich food with vitamin C',
    why: (facts) => [
      `Ferritin reflects your iron stores. Have ${suggestFoods(facts, ['lean red meat', 'lentils', 'tofu', 'pumpkin seeds', 'dark greens'])} with peppers or citrus, and keep tea and coffee between meals.`,
      facts.isFemale && 'Avoid liver, which has too much vitamin A for pregnancy.',
      'Evidence that food alone lifts ferritin is limited.',
    ],
    evidence: 'low',
    source: SOURCES.commonPractice,
  },
  {
    key: 'vitamin_b12_foods',
    frequency: 'daily',
    priority: 62,
    appliesTo: (facts) => facts.isLow('VITAMIN_B12') || facts.diet === 'vegan',
    findMarkers: (facts) => ['VITAMIN_B12'].filter(facts.isLow),
    title: 'Include a food with vitamin B12',
    why: (facts) => [
      facts.diet === 'vegan' && 'On your vegan diet, B12 comes only from what has been fortified.',
      `Choose ${suggestFoods(facts, ['eggs', 'yoghurt', 'salmon', 'fortified cereal', 'fortified nutritional yeast'])}.`,
      'Evidence that food alone lifts a low level is limited.',
    ],
    evidence: 'low',
    source: SOURCES.commonPractice,
  },
  {
    key: 'vitamin_d_foods',
    frequency: 'daily',
    priority: 48,
    findMarkers: (facts) => ['VITAMIN_D'].filter(facts.isLow),
    title: 'Include a food with vitamin D',
    why: (facts) => [
      `Choose ${suggestFoods(facts, ['eggs', 'salmon (up to twice a week)', 'fortified cereal', 'UV-grown mushrooms'])}.`,
      'Food adds only a little, and the evidence that it lifts your level is limited.',
    ],
    evidence: 'low',
    source: SOURCES.commonPractice,
  },
  {
    key: 'plants',
    frequency: 'daily',
    priority: 55,
    title: 'Fill half your plate with vegetables and fruit',
    why: (facts) => [
      `Round out your meals with ${suggestFoods(facts, ['beans', 'nuts', 'wholemeal bread', 'brown rice'])}, leaving out anything you are allergic to.`,
      'Eating this way is good for your overall health. Evidence that any diet improves fertility is limited.',
    ],
    evidence: 'low',
    source: SOURCES.asrmNaturalFertility,
  },
  {
    key: 'caffeine',
    frequency: 'daily',
    priority: (facts) => (facts.isPregnant ? 74 : 50),
    appliesTo: (facts) => facts.isFemale && facts.stage !== 'paused',
    title: 'Keep caffeine under 200 mg',
    why: () => [
      'That is about two mugs of instant coffee. Count your tea, cola and energy drinks too.',
      'The evidence is moderate and comes from studies of pregnancy.',
    ],
    evidence: 'moderate',
    source: SOURCES.acogCaffeine,
  },
  {
    key: 'fish',
    frequency: 'weekly',
    priority: 45,
    appliesTo: (facts) => facts.isFemale,
    title: 'Eat two portions of low-mercury fish',
    why: () => [
      'Guidelines suggest that you eat 225 to 340 g a week before and during pregnancy, such as salmon, sardines or trout.',
      'Avoid shark, swordfish, king mackerel and tilefish, and keep albacore tuna under 170 g a week.',
    ],
    evidence: 'guideline',
    source: SOURCES.fdaFish,
  },
];
