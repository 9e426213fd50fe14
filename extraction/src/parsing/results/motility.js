import { removeFloatError } from '@seedleaf/domain';
import { mergeBoxes } from '../../boxes.js';
import { demoteToOther, getCondition } from './buildResult.js';

const PROGRESSIVE = 'SPERM_MOTILITY_PROGRESSIVE';
const TOTAL = 'SPERM_MOTILITY_TOTAL';
const MAX_NAME_LENGTH = 120;

const findMarker = (results, markerCode) =>
  results.find(({ row }) => row.markerCode === markerCode);
const listGrades = (results, grade) => results.filter((result) => getCondition(result) === grade);

/** "Progressive (a)" and "Actively motile" are the rapid grade only beside a slow one. */
function isAmbiguousGrade({ row, reading: { name } }) {
  const { tags } = name.match;
  const isLetteredOnly = tags.has('gradeA') && tags.has('progressive') && !tags.has('rapid');
  return (
    row.markerCode === PROGRESSIVE && (isLetteredOnly || /active|^progressive\W*$/.test(name.text))
  );
}

function createSum({ row: rapid, reading }, { row: slow }) {
  const value = removeFloatError(rapid.value + slow.value);
  const row = {
    ...rapid,
    printedName: `${rapid.printedName} + ${slow.printedName}`.slice(0, MAX_NAME_LENGTH),
    value,
    valueCanonical: value,
    labRefLow: null,
    labRefHigh: null,
    printedRanges: [],
    sourceBox: { ...rapid.sourceBox, ...mergeBoxes([rapid.sourceBox, slow.sourceBox]) },
  };
  return { row, reading, reasons: ['uncertain_layout'] };
}

/**
 * Makes grades a and b "other" rows. Returns their sum, flagged, as a list of one result if the
 * report does not print progressive motility itself.
 */
export function sumMotilityGrades(results) {
  const slowGrades = listGrades(results, 'slowGrade');
  const rapidGrades = listGrades(results, 'rapidGrade').filter(
    (result) => !isAmbiguousGrade(result),
  );
  if (slowGrades.length > 0 && rapidGrades.length === 0)
    rapidGrades.push(...results.filter(isAmbiguousGrade).slice(0, 1));
  const sums =
    rapidGrades.length > 0 && slowGrades.length > 0
      ? [createSum(rapidGrades[0], slowGrades[0])]
      : [];
  [...rapidGrades, ...slowGrades].forEach(demoteToOther);
  return findMarker(results, PROGRESSIVE) ? [] : sums;
}

/** Flags both rows when progressive motility exceeds total motility. */
export function checkMotility(results) {
  const [total, progressive] = [TOTAL, PROGRESSIVE].map((code) => findMarker(results, code));
  if (!(progressive?.row.value > total?.row.value)) return;
  for (const result of [total, progressive]) result.reasons.push('implausible_value');
}
