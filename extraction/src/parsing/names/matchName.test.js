import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMarker } from '@seedleaf/domain';
import { parseText, testLayout } from '../../../evaluation/layoutTest.js';

// For each marker: names that mean it, then names of other tests that resemble it.
// prettier-ignore
const NAMES = {
  ESTRADIOL: ['E2|17-beta-Östradiol|Œstradiol|17ß-Estradiol|17-B-Ostradiol|Estradiol sérico', 'Estrone|Estriol|Free estradiol|Salivary estradiol|Estrogens, Total'],
  PROLACTIN: ['PRL|Prolaktin basal|Prolactinémie', 'Macroprolactin|Prolactin, Monomeric|Post-PEG prolactin|Procalcitonin'],
  TESTOSTERONE_TOTAL: ['S Testosterone|Gesamttestosteron|Testostérone totale', 'Calculated free testosterone|Testosterone (calc.)|Testosterone, Free and Weakly Bound|Dihydrotestosterone|Testosterona libre'],
  SHBG: ['Sex Horm Binding Glob, Serum|Sex Hormone Bind. Globu|Sexualhormonbindendes Globulin', 'Testosterone/SHBG ratio|Thyroxine binding globulin|Globulin'],
  TSH: ['T. S. H.|TSH with Reflex to Free T4|TSHus|Tirotropina', 'TSH receptor antibody|Neonatal TSH|TSH after TRH|Thyroid stimulating immunoglobulin'],
  FREE_T4: ['T4, Free (Direct)|T4L|Freies Thyroxin', 'T4|Thyroxine|Gesamt-T4|Free thyroxine index|Free T3'],
  VITAMIN_D: ['25(OH)D|25 Hydroxy (OH) Vit D|Calcidiol|Serum vitamin D level (XE2e7)|25-Hydroxyvitamin D3', '1,25-Dihydroxyvitamin D|1.25-OH Vitamin D|1,25(OH)2D|Vitamin D (1,25)|25-Hydroxyvitamin D2|Vitamin D binding protein'],
  VITAMIN_B12: ['Vitamin B-12|Cianocobalamina|Total B12', 'Vitamin B12 - Active|Holotranscobalamin|Vitamin B1|Vitamin B2'],
  FOLATE: ['Vitamin B9/Folic Acid|Folsaeure|Serum folate level (42U5.)|Ácido fólico', 'Folate, RBC|Whole blood folate|Folates érythrocytaires|Folinic acid'],
  FERRITIN: ['S. Ferritin|Fertine|Ferritin (iron stores)|Ferritinémie', 'Transferrin|Ferritin index|Serum iron'],
  HBA1C: ['Hgb A1c|Hémoglobine glyquée|HbA1c (average blood sugar)', 'Hemoglobin|Hemoglobin A2|HbA1|Fructosamine'],
  GLUCOSE_FASTING: ['FBS|Glucose, Fasting (F), Plasma|Nüchternblutzucker|Glucemia basal', 'Glucose, Urine|Fasting urine sugar|Average blood glucose|Random glucose|Blood Sugar (R)|Glucose, 1 hour|Glucose-6-phosphate dehydrogenase'],
  INSULIN_FASTING: ['Insulin (F)|Nüchterninsulin', 'Insulin-like growth factor 1|Proinsulin|Free insulin|Insulin PP|Insulin, 2 hour'],
  HOMOCYSTEINE: ['Homocyst(e)ine|tHcy|Homozystein', 'Homocystine|Cysteine|Homocysteine after methionine load'],
  HS_CRP: ['Cardio CRP|CRP us|PCR de alta sensibilidad', 'CRP|C-Reactive Protein|Protein C|PCR'],
  AMH: ['AMH (ovarian reserve)|Anti-Mueller-Hormon|Hormona antimülleriana|Hormone antimillerienne', 'Inhibin B|Antimitochondrial antibody|ADH'],
  FSH: ['Follitropin|Hormone folliculo-stimulante', 'LH/FSH ratio|Urine FSH|FSH after GnRH|FISH'],
  LH: ['LH-Leutinising Hormone|Luteinis. Hormon|Lutropina', 'LHRH|LDH|LDL|Glucose 1h'],
  PROGESTERONE: ['Day 21 progesterone|Mid-luteal progesterone|P4', '17-OHP|17-alpha-Hydroxyprogesteron|Progesterone receptor|Medroxyprogesterone'],
  SEMEN_VOLUME: ['Volume of Semen|Volumen del eyaculado', 'Urine volume|Testicular volume|Post-wash volume'],
  SPERM_CONCENTRATION: ['Sperm Density|Concentration en spermatozoïdes', 'Motile sperm concentration|Round cell concentration|Post-wash concentration'],
  SPERM_MOTILITY_TOTAL: ['Percent Motile|Movilidad total', 'Non-motile|Immotile|Motility at 2 hours|Vitality'],
  SPERM_MOTILITY_PROGRESSIVE: ['Total Progressive Motility|Vorwärtsbeweglichkeit', 'Non-progressive motility|Rapid progressive|Slow progressive'],
  SPERM_MORPHOLOGY: ['Kruger Morphology|Normal Sperms|Formes typiques', 'Abnormal morphology|Formes atypiques|RBC morphology'],
};

for (const [markerCode, [aliases, otherNames]] of Object.entries(NAMES)) {
  test(`${markerCode} is told apart from tests with similar names`, () => {
    const readCode = (name) =>
      parseText(`${name}     5.1  ${getMarker(markerCode).canonicalUnit}`).rows[0]?.markerCode;
    for (const name of aliases.split('|')) assert.equal(readCode(name), markerCode, name);
    for (const name of otherNames.split('|')) assert.equal(readCode(name), null, name);
  });
}

testLayout(
  'glucose is fasting glucose when the report says so, except in urine',
  `
Fasting: Yes
Glucose     88 mg/dL

URINALYSIS
Glucose     30 mg/dL`,
  ['GLUCOSE_FASTING 88 mg/dL', '"Glucose" 30 mg/dL'],
);

testLayout('glucose after a meal is another test', 'Fasting: No\nGlucose     118 mg/dL', [
  '"Glucose" 118 mg/dL',
]);

testLayout(
  'a method line can make CRP high-sensitivity',
  'CRP     0.6 mg/L\nMethod: high sensitivity immunoturbidimetry',
  ['HS_CRP 0.6 mg/L'],
);

testLayout("a man's progesterone is another test", 'Sex: Male\nProgesterone     0.2 ng/mL', [
  '"Progesterone" 0.2 ng/mL',
]);

testLayout(
  'vitamin D3 gives way to the total',
  `
Vitamin D, 25-OH, Total     31 ng/mL
Vitamin D, 25-OH, D3        27 ng/mL`,
  ['VITAMIN_D 31 ng/mL', '"Vitamin D, 25-OH, D3" 27 ng/mL'],
);

testLayout(
  'digits in a record code are not the value',
  'Serum folate level - (GP1) - Normal - No Action 4.2 ug/L (3.0 - 20.0)',
  ['FOLATE 4.2 ug/L 3..20'],
);

testLayout(
  'a urine heading may contain a duration',
  `
Plaquettes     264 000 /mm3     150 000 - 400 000
URINES DE 24 HEURES
Glucose        0,05 g/L`,
  ['"Plaquettes" 264000 /mm3 150000..400000', '"Glucose" 0.05 g/L'],
);

testLayout(
  'a routine urinalysis does not include the hormones after it',
  `
URINALYSIS
Glucose            Negative

SPECIAL TESTS
Estradiol          48     pg/mL    12-166`,
  ['ESTRADIOL 48 pg/mL 12..166'],
);
