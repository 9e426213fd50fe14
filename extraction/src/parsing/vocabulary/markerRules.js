// A lone letter or digit beside a blood test's name is a footnote mark.
const BLOOD_TAGS = 'fasting basal normal abnormal concentration gradeA gradeB gradeC';
const INSULIN_TAGS = `${BLOOD_TAGS} total highSensitivity`;
const SIMPLE_TAGS = `${INSULIN_TAGS} nonFasting d2 d3`;

/**
 * A name matches the first rule for which it has every `required` tag and no tag outside
 * `optional` (tags are defined in `analyteTerms.js`). A `condition` must also hold:
 * - fasting: the report does not say that the member had eaten; flagged unless it says fasting
 * - highSensitivity: a method line says so
 * - noTotal: no other row of the report gives this marker
 * - semen: the row is in a semen analysis
 * - rapidGrade, slowGrade: the two rows are added when their sum is not printed
 * `excludedUnits` indicate another analyte, such as free testosterone.
 */
export const MARKER_RULES = [
  { markerCode: 'ESTRADIOL', required: 'estradiol', optional: SIMPLE_TAGS },
  { markerCode: 'PROLACTIN', required: 'prolactin', optional: SIMPLE_TAGS },
  {
    markerCode: 'TESTOSTERONE_TOTAL',
    required: 'testosterone',
    optional: SIMPLE_TAGS,
    excludedUnits: ['pg/ml', 'pmol/l'],
  },
  { markerCode: 'SHBG', required: 'shbg', optional: SIMPLE_TAGS },
  { markerCode: 'TSH', required: 'tsh', optional: SIMPLE_TAGS },
  { markerCode: 'FREE_T4', required: 'thyroxine free', optional: BLOOD_TAGS },
  { markerCode: 'VITAMIN_D', required: 'vitaminD', optional: `${BLOOD_TAGS} hydroxy total` },
  { markerCode: 'VITAMIN_D', required: 'vitaminD d2 d3', optional: 'hydroxy total' },
  {
    markerCode: 'VITAMIN_D',
    required: 'vitaminD d3',
    optional: 'hydroxy total',
    condition: 'noTotal',
  },
  { markerCode: 'VITAMIN_B12', required: 'vitaminB12', optional: SIMPLE_TAGS },
  { markerCode: 'FOLATE', required: 'folate', optional: SIMPLE_TAGS },
  { markerCode: 'FERRITIN', required: 'ferritin', optional: SIMPLE_TAGS },
  {
    markerCode: 'HBA1C',
    required: 'hba1c',
    optional: `${SIMPLE_TAGS} hemoglobin glycated averageGlucose`,
  },
  { markerCode: 'HBA1C', required: 'hemoglobin glycated', optional: BLOOD_TAGS },
  { markerCode: 'GLUCOSE_FASTING', required: 'glucose fasting', optional: BLOOD_TAGS },
  { markerCode: 'GLUCOSE_FASTING', required: 'glucose basal', optional: BLOOD_TAGS },
  {
    markerCode: 'GLUCOSE_FASTING',
    required: 'glucose',
    optional: BLOOD_TAGS,
    condition: 'fasting',
  },
  { markerCode: 'INSULIN_FASTING', required: 'insulin fasting', optional: INSULIN_TAGS },
  { markerCode: 'INSULIN_FASTING', required: 'insulin basal', optional: INSULIN_TAGS },
  {
    markerCode: 'INSULIN_FASTING',
    required: 'insulin',
    optional: INSULIN_TAGS,
    condition: 'fasting',
  },
  { markerCode: 'HOMOCYSTEINE', required: 'homocysteine', optional: SIMPLE_TAGS },
  { markerCode: 'HS_CRP', required: 'crp highSensitivity', optional: SIMPLE_TAGS },
  { markerCode: 'HS_CRP', required: 'crp', optional: SIMPLE_TAGS, condition: 'highSensitivity' },
  { markerCode: 'AMH', required: 'amh', optional: SIMPLE_TAGS },
  { markerCode: 'FSH', required: 'fsh', optional: SIMPLE_TAGS },
  { markerCode: 'LH', required: 'lh', optional: SIMPLE_TAGS },
  { markerCode: 'PROGESTERONE', required: 'progesterone', optional: SIMPLE_TAGS },

  { markerCode: 'SEMEN_VOLUME', required: 'volume', optional: 'semen total', condition: 'semen' },
  {
    markerCode: 'SPERM_CONCENTRATION',
    required: 'concentration',
    optional: 'semen total',
    condition: 'semen',
  },
  {
    markerCode: 'SPERM_MOTILITY_TOTAL',
    required: 'motility',
    optional: 'semen total firstHour',
    condition: 'semen',
  },
  ...[
    ['progressive', 'semen'],
    ['rapid', 'rapidGrade'],
    ['gradeA', 'rapidGrade'],
    ['slow', 'slowGrade'],
    ['gradeB', 'slowGrade'],
  ].map(([required, condition]) => ({
    markerCode: 'SPERM_MOTILITY_PROGRESSIVE',
    required,
    optional: `semen motility progressive firstHour ${condition === 'semen' ? 'total' : 'gradeA gradeB'}`,
    condition,
  })),
  {
    markerCode: 'SPERM_MORPHOLOGY',
    required: 'morphology',
    optional: 'semen normal strict total',
    condition: 'semen',
  },
];
