import { z } from 'zod';
import { createTextSchema, monthSchema } from './common.js';

export const CONCEPTION_STAGES = ['preparing', 'trying', 'pregnant', 'paused'];
export const DIETS = ['omnivore', 'pescatarian', 'vegetarian', 'vegan'];
export const MAX_HEALTH_TEXT_LENGTH = 300;

/**
 * The profile's four lists. `labels` names each code that the protocol rules know, in the app and
 * in documents that the server writes. `textField` holds whatever the codes miss.
 */
export const HEALTH_PROFILE_LISTS = {
  medicines: {
    textField: 'otherMedicines',
    labels: {
      hormonal: 'Hormonal contraception or fertility medicine',
      testosterone: 'Testosterone or anabolic steroids',
      thyroid: 'Thyroid medicine',
      metformin: 'Metformin',
      diabetes: 'Insulin or other diabetes medicine',
      epilepsy: 'Epilepsy medicine',
      acid_reducer: 'Stomach acid reducer',
      thiazide: 'Thiazide water tablets',
      antibiotic: 'Antibiotics',
      blood_thinner: 'Blood thinner',
      retinoid: 'Isotretinoin or another retinoid',
    },
  },
  supplements: {
    textField: 'otherSupplements',
    labels: {
      prenatal: 'Prenatal vitamin',
      multivitamin: 'Multivitamin',
      folic_acid: 'Folic acid',
      vitamin_d: 'Vitamin D',
      vitamin_b12: 'Vitamin B12',
      iron: 'Iron',
      iodine: 'Iodine',
      omega_3: 'Omega-3',
      biotin: 'Biotin',
      dhea: 'DHEA',
      herbal: 'Herbal remedies',
      vitamin_a: 'Vitamin A or cod liver oil',
    },
  },
  conditions: {
    textField: 'otherConditions',
    labels: {
      thyroid: 'Thyroid condition',
      diabetes: 'Diabetes',
      pcos: 'PCOS',
      endometriosis: 'Endometriosis',
      absent_periods: 'Absent periods',
      underweight: 'Underweight',
      epilepsy: 'Epilepsy',
      coeliac: 'Coeliac disease',
      high_calcium: 'High calcium',
      sarcoidosis: 'Sarcoidosis',
      haemochromatosis: 'Haemochromatosis',
      thalassaemia: 'Thalassaemia',
      kidney: 'Kidney disease or stones',
      pregnancy_losses: 'Two or more pregnancy losses',
      neural_tube_history: 'Neural tube defect in either family',
      cancer_treatment: 'Past chemotherapy or radiotherapy',
    },
  },
  allergies: {
    textField: 'otherAllergies',
    labels: {
      fish: 'Fish',
      shellfish: 'Shellfish',
      nuts: 'Nuts',
      eggs: 'Eggs',
      dairy: 'Dairy',
      gluten: 'Wheat or gluten',
      iodine: 'Iodine',
      legumes: 'Peanuts, soya or pulses',
    },
  },
};

/** Sorted and without duplicates, so that equal profiles serialise equally. */
function createCodeListSchema(listName) {
  const codes = Object.keys(HEALTH_PROFILE_LISTS[listName].labels);
  return z
    .array(z.enum(codes, `Choose ${listName} from the list, and type any others below it.`))
    .overwrite((selectedCodes) => codes.filter((code) => selectedCodes.includes(code)))
    .default([]);
}

function createFreeTextSchema(label) {
  return createTextSchema({ label, minLength: 0, maxLength: MAX_HEALTH_TEXT_LENGTH }).default('');
}

/** Every field has a default, so `healthProfileSchema.parse({})` is the empty profile. */
export const healthProfileSchema = z.object({
  conceptionStage: z
    .enum(CONCEPTION_STAGES, 'Choose preparing, trying, pregnant or paused.')
    .nullable()
    .default(null),
  tryingSince: monthSchema.nullable().default(null),
  isBreastfeeding: z.boolean().default(false),
  diet: z.enum(DIETS, 'Choose a diet from the list.').nullable().default(null),
  medicines: createCodeListSchema('medicines'),
  supplements: createCodeListSchema('supplements'),
  conditions: createCodeListSchema('conditions'),
  allergies: createCodeListSchema('allergies'),
  otherMedicines: createFreeTextSchema('Other medicines'),
  otherSupplements: createFreeTextSchema('Other supplements'),
  otherConditions: createFreeTextSchema('Other conditions'),
  otherAllergies: createFreeTextSchema('Other allergies'),
});

/** The labels of the codes in the list `listName`, followed by its free text. */
export function listHealthProfileEntries(healthProfile, listName) {
  const { labels, textField } = HEALTH_PROFILE_LISTS[listName];
  const entries = [
    ...healthProfile[listName].map((code) => labels[code]),
    healthProfile[textField],
  ];
  return entries.filter(Boolean);
}
