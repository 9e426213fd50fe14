import { getDisplayValue, getMarker, isAboveLimit, isBelowLimit } from '../markers/index.js';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

const COMPARATOR_PREFIXES = { '<': 'under ', '>': 'over ' };

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWords(words, conjunction = 'and') {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

/** The marker's name inside a sentence: "vitamin D", but "TSH" and "HbA1c". */
function getInlineName(markerCode) {
  return getMarker(markerCode).name.replace(/^[A-Z](?=[a-z]{2})/, (letter) => letter.toLowerCase());
}

/** Null for a limit such as "<5", unless it shows on which side of a range the value lies. */
function describePosition({ status, direction, comparator }) {
  if (!direction && comparator) return null;
  if (!direction) return status === 'optimal' ? 'in the optimal range' : 'in range';
  const rangeName = status === 'attention' ? 'reference' : 'optimal';
  return `${direction === 'low' ? 'below' : 'above'} the ${rangeName} range`;
}

function describeResult(result, unitSystem) {
  const { value, comparator, unit } = getDisplayValue(result, unitSystem);
  const amount = `${COMPARATOR_PREFIXES[comparator] ?? ''}${value}${unit === '%' ? '' : ' '}${unit}`;
  const date = dateFormat.format(new Date(result.measuredOn));
  const reading = `Your ${getInlineName(result.markerCode)} was ${amount} on ${date}`;
  return `${[reading, describePosition(result)].filter(Boolean).join(', ')}.`;
}

/** The vocabulary in which the rule tables query `basis`. An untested marker matches nothing. */
export function createFacts(basis, unitSystem = 'conventional') {
  const { healthProfile } = basis;
  const resultsByCode = new Map(basis.results.map((result) => [result.markerCode, result]));
  const createResultTest = (predicate) => (markerCode, limit) =>
    resultsByCode.has(markerCode) && predicate(resultsByCode.get(markerCode), limit);
  const createListTest =
    (listName) =>
    (...codes) =>
      codes.some((code) => healthProfile[listName].includes(code));

  return {
    isFemale: basis.sexAtBirth === 'female',
    isMale: basis.sexAtBirth === 'male',
    age: basis.age,
    stage: healthProfile.conceptionStage,
    isPregnant: basis.sexAtBirth === 'female' && healthProfile.conceptionStage === 'pregnant',
    shouldAvoidAlcohol: basis.sexAtBirth === 'female' && healthProfile.conceptionStage !== 'paused',
    isBreastfeeding: healthProfile.isBreastfeeding,
    isEvaluationDue: basis.isEvaluationDue,
    diet: healthProfile.diet,
    takesMedicine: createListTest('medicines'),
    takesSupplement: createListTest('supplements'),
    hasCondition: createListTest('conditions'),
    hasAllergy: createListTest('allergies'),
    getResult: (markerCode) => resultsByCode.get(markerCode),
    isLow: createResultTest(({ direction }) => direction === 'low'),
    isHigh: createResultTest(({ direction }) => direction === 'high'),
    needsClinician: createResultTest(
      ({ status, urgency }) => status === 'attention' || urgency !== null,
    ),
    isUrgent: createResultTest(({ urgency }) => urgency === 'urgent'),
    isTimeSensitive: createResultTest(
      ({ urgency }) => urgency === 'urgent' || urgency === 'prompt',
    ),
    isBelow: createResultTest(isBelowLimit),
    isAbove: createResultTest(isAboveLimit),
    describeResult: (markerCode) => describeResult(resultsByCode.get(markerCode), unitSystem),
  };
}
