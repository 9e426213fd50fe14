// A lone letter or digit beside a blood test's name is a footnote mark.
const BLOOD_TAGS = 'fasting basal normal abnormal concentration gradeA gradeB gradeC';
const INSULIN_TAGS = `${BLOOD_TAGS} total highSensitivity`;
const SIMPLE_TAGS = `${INSULIN_TAGS} nonFasting rapid d2 d3`;
const MOTILITY_TAGS = 'semen motility firstHour';
const GRADE_TAGS = `${MOTILITY_TAGS} progressive gradeA gradeB`;

/**
 * A name matches the first rule for which it has every `required` tag and no tag outside
 * `optional` (tags are defined in `analyteTerms.js`). A `condition` must also hold:
 * - fasting: the report does not say that the member had eaten; flagged unless it says fasting
 * - highSensitivity: a method line says so
 * - noTotal: no other row of the report gives this marker
 * - semen: the row is in a semen analysis
 * - rapidGrade, slowGrade: the two rows are added when their sum is not printed
 */
// prettier-ignore
export const MARKER_RULES = [
  // markerCode, required, optional, condition
  ['ESTRADIOL', 'estradiol', `${SIMPLE_TAGS} beta`],
  ['PROLACTIN', 'prolactin', SIMPLE_TAGS],
  ['TESTOSTERONE_TOTAL', 'testosterone', SIMPLE_TAGS],
  ['SHBG', 'shbg', SIMPLE_TAGS],
  ['TSH', 'tsh', SIMPLE_TAGS],
  ['FREE_T4', 'thyroxine free', BLOOD_TAGS],
  ['VITAMIN_D', 'vitaminD', `${BLOOD_TAGS} hydroxy total`],
  ['VITAMIN_D', 'vitaminD d2 d3', 'hydroxy total'],
  ['VITAMIN_D', 'vitaminD d3', 'hydroxy total', 'noTotal'],
  ['VITAMIN_B12', 'vitaminB12', SIMPLE_TAGS],
  ['FOLATE', 'folate', SIMPLE_TAGS],
  ['FERRITIN', 'ferritin', SIMPLE_TAGS],
  ['HBA1C', 'hba1c', `${SIMPLE_TAGS} hemoglobin glycated averageGlucose`],
  ['HBA1C', 'hemoglobin glycated', BLOOD_TAGS],
  ['GLUCOSE_FASTING', 'glucose fasting', BLOOD_TAGS],
  ['GLUCOSE_FASTING', 'glucose basal', BLOOD_TAGS],
  ['GLUCOSE_FASTING', 'glucose', BLOOD_TAGS, 'fasting'],
  ['INSULIN_FASTING', 'insulin fasting', INSULIN_TAGS],
  ['INSULIN_FASTING', 'insulin basal', INSULIN_TAGS],
  ['INSULIN_FASTING', 'insulin', INSULIN_TAGS, 'fasting'],
  ['HOMOCYSTEINE', 'homocysteine', SIMPLE_TAGS],
  ['HS_CRP', 'crp highSensitivity', SIMPLE_TAGS],
  ['HS_CRP', 'crp', SIMPLE_TAGS, 'highSensitivity'],
  ['AMH', 'amh', SIMPLE_TAGS],
  ['FSH', 'fsh', SIMPLE_TAGS],
  ['LH', 'lh', SIMPLE_TAGS],
  ['PROGESTERONE', 'progesterone', SIMPLE_TAGS],
  ['SEMEN_VOLUME', 'volume', 'semen total', 'semen'],
  ['SPERM_CONCENTRATION', 'concentration', 'semen total', 'semen'],
  ['SPERM_MOTILITY_TOTAL', 'motility', `${MOTILITY_TAGS} total`, 'semen'],
  ['SPERM_MOTILITY_TOTAL', 'motility total gradeSum', MOTILITY_TAGS, 'semen'],
  ['SPERM_MOTILITY_PROGRESSIVE', 'progressive', `${MOTILITY_TAGS} total gradeSum`, 'semen'],
  ['SPERM_MOTILITY_PROGRESSIVE', 'gradeSum', `${MOTILITY_TAGS} total`, 'semen'],
  ['SPERM_MOTILITY_PROGRESSIVE', 'rapid', GRADE_TAGS, 'rapidGrade'],
  ['SPERM_MOTILITY_PROGRESSIVE', 'gradeA', GRADE_TAGS, 'rapidGrade'],
  ['SPERM_MOTILITY_PROGRESSIVE', 'slow', GRADE_TAGS, 'slowGrade'],
  ['SPERM_MOTILITY_PROGRESSIVE', 'gradeB', GRADE_TAGS, 'slowGrade'],
  ['SPERM_MORPHOLOGY', 'morphology', 'semen normal strict total', 'semen'],
];

/** These units indicate another analyte: free testosterone. */
export const EXCLUDED_UNITS = { TESTOSTERONE_TOTAL: ['pg/ml', 'pmol/l'] };
