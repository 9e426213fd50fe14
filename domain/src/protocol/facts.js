import { getDisplayValue, getMarker } from '../markers/index.js';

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

function describePosition({ status, direction }) {
  if (status === 'optimal') return 'in the optimal range';
  if (!direction) return status === 'attention' ? 'outside the reference range' : 'in range';
  const rangeName = status === 'attention' ? 'reference' : 'optimal';
  return `${direction === 'low' ? 'below' : 'above'} the ${rangeName} range`;
}

function describeResult(result, unitSystem) {
  const { value, comparator, unit } = getDisplayValue(result, unitSystem);
  const amount = `${COMPARATOR_PREFIXES[comparator] ?? ''}${value}${unit === '%' ? '' : ' '}${unit}`;
  const date = dateFormat.format(new Date(result.measuredOn));
  return `Your ${getInlineName(result.markerCode)} was ${amount} on ${date}, ${describePosition(result)}.`;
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
    // `limit` is in the marker's canonical unit. "<30" is below 30, and ">20" is not.
    isBelow: createResultTest(({ valueCanonical, comparator }, limit) =>
      comparator ? comparator === '<' && valueCanonical <= limit : valueCanonical < limit,
    ),
    isAbove: createResultTest(({ valueCanonical, comparator }, limit) =>
      comparator ? comparator === '>' && valueCanonical >= limit : valueCanonical > limit,
    ),
    describeResult: (markerCode) => describeResult(resultsByCode.get(markerCode), unitSystem),
  };
}
