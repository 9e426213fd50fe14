// Invented results of the fictional demo couple, oldest first. A typed row is
// [markerCode, value, unit, labRefLow, labRefHigh]. Her dates fall on day 3 of the cycles in
// ./cycle.js. Her progesterone was drawn too early, so the test planner has a date to suggest.

const CONVENTIONAL_LAB = 'Example Diagnostics';
const SI_LAB = 'Sampletown Fertility Clinic';
const ANDROLOGY_LAB = 'Sampletown Andrology';

export const TYPED_REPORTS = [
  {
    owner: 'woman',
    daysAgo: 219,
    labName: CONVENTIONAL_LAB,
    rows: [
      ['AMH', 2.7, 'ng/mL', 0.7, 7.6],
      ['FSH', 6.8, 'mIU/mL', 3.5, 12.5],
      ['LH', 5.1, 'mIU/mL', 2.4, 12.6],
      ['ESTRADIOL', 42, 'pg/mL', 21, 233],
      ['TSH', 3.4, 'µIU/mL', 0.4, 4],
      ['FREE_T4', 1.1, 'ng/dL', 0.8, 1.8],
      ['PROLACTIN', 16.4, 'ng/mL', 4.8, 23.3],
      ['VITAMIN_D', 16, 'ng/mL', 30, 100],
      ['VITAMIN_B12', 268, 'pg/mL', 200, 900],
      ['FOLATE', 7.2, 'ng/mL', 4, null],
      ['FERRITIN', 13, 'ng/mL', 15, 150],
      ['HBA1C', 5.3, '%', 4, 5.6],
      ['GLUCOSE_FASTING', 88, 'mg/dL', 70, 99],
      ['HOMOCYSTEINE', 12.1, 'µmol/L', null, 15],
    ],
  },
  {
    owner: 'man',
    daysAgo: 212,
    labName: CONVENTIONAL_LAB,
    rows: [
      ['TESTOSTERONE_TOTAL', 412, 'ng/dL', 264, 916],
      ['SHBG', 27, 'nmol/L', 18, 54],
      ['FSH', 4.6, 'mIU/mL', 1.5, 12.4],
      ['LH', 4.2, 'mIU/mL', 1.7, 8.6],
      ['TSH', 1.7, 'µIU/mL', 0.4, 4],
      ['PROLACTIN', 8.9, 'ng/mL', 4, 15.2],
      ['VITAMIN_D', 22, 'ng/mL', 30, 100],
      ['VITAMIN_B12', 455, 'pg/mL', 200, 900],
      ['FERRITIN', 168, 'ng/mL', 30, 400],
      ['HBA1C', 5.6, '%', 4, 5.6],
      ['GLUCOSE_FASTING', 101, 'mg/dL', 70, 99],
      ['INSULIN_FASTING', 13.2, 'µIU/mL', 2.6, 24.9],
      ['HS_CRP', 3.4, 'mg/L', null, 3],
    ],
  },
  {
    owner: 'man',
    daysAgo: 180,
    labName: ANDROLOGY_LAB,
    rows: [
      ['SEMEN_VOLUME', 2.8, 'mL', 1.4, null],
      ['SPERM_CONCENTRATION', 24, 'million/mL', 16, null],
      ['SPERM_MOTILITY_TOTAL', 39, '%', 42, null],
      ['SPERM_MOTILITY_PROGRESSIVE', 27, '%', 30, null],
      ['SPERM_MORPHOLOGY', 4, '%', 4, null],
    ],
  },
  {
    owner: 'woman',
    daysAgo: 127,
    labName: SI_LAB,
    rows: [
      ['FSH', 7.2, 'IU/L', 3.5, 12.5],
      ['LH', 5.6, 'IU/L', 2.4, 12.6],
      ['ESTRADIOL', 169, 'pmol/L', 75, 854],
      ['TSH', 2.9, 'mIU/L', 0.27, 4.2],
      ['TESTOSTERONE_TOTAL', 1.1, 'nmol/L', 0.3, 1.7],
      ['SHBG', 68, 'nmol/L', 32, 128],
      ['VITAMIN_D', 56, 'nmol/L', 50, 200],
      ['VITAMIN_B12', 251, 'pmol/L', 148, 664],
      ['FOLATE', 27.4, 'nmol/L', 9, null],
      ['FERRITIN', 24, 'µg/L', 15, 150],
      ['HBA1C', 33, 'mmol/mol', 20, 41],
      ['INSULIN_FASTING', 41, 'pmol/L', 18, 150],
      ['HS_CRP', 1.4, 'mg/L', null, 3],
    ],
  },
  {
    owner: 'man',
    daysAgo: 84,
    labName: ANDROLOGY_LAB,
    rows: [
      ['SEMEN_VOLUME', 3.1, 'mL', 1.4, null],
      ['SPERM_CONCENTRATION', 41, 'million/mL', 16, null],
      ['SPERM_MOTILITY_TOTAL', 52, '%', 42, null],
      ['SPERM_MOTILITY_PROGRESSIVE', 38, '%', 30, null],
      ['SPERM_MORPHOLOGY', 5, '%', 4, null],
    ],
  },
  { owner: 'woman', daysAgo: 82, labName: SI_LAB, rows: [['PROGESTERONE', 11, 'nmol/L']] },
  {
    owner: 'man',
    daysAgo: 40,
    labName: SI_LAB,
    rows: [
      ['TESTOSTERONE_TOTAL', 16.8, 'nmol/L', 8.6, 29],
      ['VITAMIN_D', 81, 'nmol/L', 50, 200],
      ['FOLATE', 19.5, 'nmol/L', 9, null],
      ['HBA1C', 35, 'mmol/mol', 20, 41],
      ['GLUCOSE_FASTING', 5.2, 'mmol/L', 3.9, 5.5],
      ['INSULIN_FASTING', 66, 'pmol/L', 18, 150],
      ['HS_CRP', 3.1, 'mg/L', null, 3],
    ],
  },
];

/** Her latest report, printed as a PDF. Its clipped hs-CRP unit puts a row in the review queue. */
export const UPLOADED_REPORT = {
  daysAgo: 36,
  labName: CONVENTIONAL_LAB,
  lines: [
    ['TSH', '2.2', 'mIU/L', '0.4 - 4.0'],
    ['Free T4', '1.2', 'ng/dL', '0.8 - 1.8'],
    ['Anti-Mullerian Hormone (AMH)', '2.5', 'ng/mL', '0.7 - 7.6'],
    ['Vitamin D, 25-Hydroxy', '27', 'ng/mL', '30 - 100'],
    ['Vitamin B12', '412', 'pg/mL', '200 - 900'],
    ['Folate', '16.8', 'ng/mL', '> 4.0'],
    ['Ferritin', '38', 'ng/mL', '15 - 150'],
    ['Homocysteine', '8.4', 'µmol/L', '< 15.0'],
    ['hs-CRP', '0.9', 'mg', '< 3.0'],
    ['Hemoglobin', '13.1', 'g/dL', '12.0 - 15.5'],
    ['Calcium', '9.4', 'mg/dL', '8.6 - 10.2'],
  ],
};
