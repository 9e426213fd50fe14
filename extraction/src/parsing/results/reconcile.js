import { findUnit } from '@seedleaf/domain';
import { readFastingState } from '../context/reportContext.js';
import { findNewestDate, getDateKey } from '../tokens/dates.js';
import { demoteToOther, getCondition } from './buildResult.js';
import { checkMotility, sumMotilityGrades } from './motility.js';
import { preferMatches } from './preferMatches.js';
import { isSameQuantity } from './selectValue.js';

const MAX_COMPARED_RESULTS = 20;

function keepNewest(results, dateOrder) {
  const dates = results.map(({ reading }) => reading.dateToken ?? reading.dateAbove);
  if (!dates.every(Boolean)) return results;
  const distinctDates = [...new Map(dates.map((date) => [getDateKey(date), date])).values()];
  const { index, isCertain } = findNewestDate(distinctDates, dateOrder);
  const newestKey = getDateKey(distinctDates[index]);
  return isCertain
    ? results.filter((_, resultIndex) => getDateKey(dates[resultIndex]) === newestKey)
    : results;
}

function isRepetition({ row: first }, { row: second }) {
  if (first.comparator !== second.comparator) return false;
  const [firstUnit, secondUnit] = [first, second].map((row) => findUnit(row.markerCode, row.unit));
  if (firstUnit === secondUnit || !firstUnit || !secondUnit) return first.value === second.value;
  return isSameQuantity(first.valueCanonical, second.valueCanonical);
}

const rateResult = ({ reasons, reading }) =>
  Math.min(reading.ranges.usedRanges.length, 1) + Number(reading.hasOwnRange) - 3 * reasons.length;

/** Complete table rows on pages of their own were read correctly, although the member must pick one. */
const areSeparateSpecimens = (results) =>
  new Set(results.map(({ reading }) => reading.page)).size === results.length &&
  results.every((result) => {
    const { isInTable, hasOwnRange, dateAbove } = result.reading;
    return (
      isInTable && hasOwnRange && dateAbove?.isCollectionDate && getCondition(result) !== 'semen'
    );
  }) &&
  new Set(results.map(({ reading }) => reading.dateAbove)).size === results.length;

/** Returns the results of one marker that remain. Weaker matches become "other" rows. */
function reconcileMarker(results, dateOrder) {
  const current = [
    ({ reading }) => !reading.isSentence,
    ({ reading }) => reading.section !== 'history',
    ({ reading }) => !reading.isCommentary || reading.ranges.usedRanges.length > 0,
    ({ reading }) => !reading.isLayoutUncertain,
    ({ reading }) => reading.unitToken || reading.ranges.usedRanges.length > 0,
  ].reduce(preferMatches, results);
  const newest = keepNewest(current, dateOrder);
  const strongest = [
    (result) => getCondition(result) !== 'noTotal',
    ({ reading }) => reading.name.match.unbracketedUnknownCount === 0,
    // Reference limits are printed for the fresh sample, not for the prepared one.
    (result) => getCondition(result) !== 'semen' || result.reading.hasOwnRange,
    (result) =>
      getCondition(result) !== 'fasting' ||
      readFastingState(result.reading.nearbyText) === 'fasting',
  ].reduce(preferMatches, newest);
  const strongestSet = new Set(strongest);
  const weaker = newest.filter((result) => !strongestSet.has(result));
  weaker.forEach(demoteToOther);

  const distinct = [];
  for (const result of [...strongest].sort((a, b) => rateResult(b) - rateResult(a))) {
    const isRepeated = distinct
      .slice(0, MAX_COMPARED_RESULTS)
      .some((other) => isRepetition(other, result));
    if (!isRepeated) distinct.push(result);
  }
  if (distinct.length > 1 && !areSeparateSpecimens(distinct)) {
    for (const result of distinct) result.reasons.push('duplicate_marker');
  }
  return [...distinct, ...weaker];
}

/** Beside a table, a sentence gives a result only if it is plainly about the member. */
function filterSentences(results) {
  const hasTable = results.some(
    ({ reading }) => !reading.isSentence && (reading.hasOwnRange || reading.isInTable),
  );
  const isLetter = results.filter(({ reading }) => reading.isAboutMember).length > 1;
  if (!hasTable || isLetter) return results;
  return results.filter(({ reading }) => !reading.isSentence || reading.isAboutMember);
}

/** Beside a row for vitamin D2, vitamin D3 is only a part of the total. */
function checkVitaminFractions(results) {
  const isD2 = ({ reading: { name } }) =>
    name.match.tags.has('vitaminD') && name.match.tags.has('d2');
  if (!results.some(isD2)) return;
  results.find((result) => getCondition(result) === 'noTotal')?.reasons.push('uncertain_name');
}

/** Applies the rules that compare a report's results with each other. Keeps their order. */
export function reconcileResults(allResults, dateOrder) {
  const results = filterSentences(allResults);
  results.push(...sumMotilityGrades(results));
  const resultsByMarker = new Map();
  for (const result of results) {
    const { markerCode } = result.row;
    if (!resultsByMarker.has(markerCode)) resultsByMarker.set(markerCode, []);
    resultsByMarker.get(markerCode).push(result);
  }
  const keptResults = new Set(
    [...resultsByMarker].flatMap(([markerCode, group]) =>
      markerCode ? reconcileMarker(group, dateOrder) : group,
    ),
  );
  const reconciled = results.filter((result) => keptResults.has(result));
  checkMotility(reconciled);
  checkVitaminFractions(reconciled);
  return reconciled;
}
