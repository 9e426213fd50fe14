import { addMonths, getMonth, getToday } from '../dates/index.js';
import { compareResultLists, getLatestResults } from '../markers/index.js';
import { selectFocusResults } from './focus.js';

const NO_NEW_DATA_MESSAGE = 'Not enough new data';

const shiftMonth = (month, monthCount) => getMonth(addMonths(`${month}-01`, monthCount));
const getSignUpMonth = ({ createdAt, timeZone }) =>
  getMonth(getToday(new Date(createdAt), timeZone));
const listMarkerCodes = (items) => items.map(({ markerCode }) => markerCode);

export function getLastEndedMonth(now, timeZone) {
  return shiftMonth(getMonth(getToday(now, timeZone)), -1);
}

/** True when a month of the member's has ended since `latestMonth`, that of their last insight. */
export function isInsightDue(user, latestMonth, now) {
  const lastMonth = getLastEndedMonth(now, user.timeZone);
  return latestMonth < lastMonth && getSignUpMonth(user) <= lastMonth;
}

/**
 * Compares each of `newResults` with its marker's last test on an earlier date. A second result of
 * the same date is the same sample uploaded again, not a retest.
 */
export function compareWithPreviousTests(newResults, results, healthProfile) {
  const datesByCode = new Map(
    getLatestResults(newResults).map(({ markerCode, measuredOn }) => [markerCode, measuredOn]),
  );
  const earlierResults = results.filter(
    ({ markerCode, measuredOn }) =>
      datesByCode.has(markerCode) && measuredOn < datesByCode.get(markerCode),
  );
  return compareResultLists(earlierResults, newResults, healthProfile);
}

/** Describes `month` from the results collected up to its last day. */
function analyzeMonth(month, results, healthProfile) {
  const latestResults = getLatestResults(
    results.filter(({ measuredOn }) => getMonth(measuredOn) <= month),
  );
  const newResults = latestResults.filter(({ measuredOn }) => getMonth(measuredOn) === month);
  return {
    newResultCount: newResults.length,
    comparisons: compareWithPreviousTests(newResults, results, healthProfile),
    focusResults: newResults.length > 0 ? selectFocusResults(latestResults) : [],
  };
}

/** Every ended month since sign-up, and each earlier month with a scored result; newest first. */
function listInsightMonths(user, results, now) {
  const lastMonth = getLastEndedMonth(now, user.timeZone);
  const months = new Set(
    results.filter(({ status }) => status !== null).map(({ measuredOn }) => getMonth(measuredOn)),
  );
  const signUpMonth = getSignUpMonth(user);
  for (let month = signUpMonth; month <= lastMonth; month = shiftMonth(month, 1)) months.add(month);
  return [...months]
    .filter((month) => month <= lastMonth)
    .sort()
    .reverse();
}

/** Builds the insights that `user` should have at `now`, for the months after `afterMonth`. */
export function buildInsights({ user, results, now, afterMonth = '' }) {
  return listInsightMonths(user, results, now)
    .filter((month) => month > afterMonth)
    .map((month) => {
      const analysis = analyzeMonth(month, results, user.healthProfile);
      const listTrendCodes = (trend) =>
        listMarkerCodes(analysis.comparisons.filter((comparison) => comparison.trend === trend));
      return {
        userId: user.id,
        month,
        improved: listTrendCodes('improved'),
        changed: listTrendCodes('changed'),
        focus: listMarkerCodes(analysis.focusResults),
        newResultCount: analysis.newResultCount,
      };
    });
}

function summarizeResult(result) {
  const { markerCode, value, comparator, unit, valueCanonical, status, direction } = result;
  const { referral, measuredOn } = result;
  return {
    markerCode,
    value,
    comparator,
    unit,
    valueCanonical,
    status,
    direction,
    referral,
    measuredOn,
  };
}

/** Adds to each stored insight the values behind its marker codes. */
export function buildInsightsResponse(insights, results, user) {
  const describeInsight = ({ id, month, improved, changed, focus, newResultCount, createdAt }) => {
    const { comparisons, focusResults } = analyzeMonth(month, results, user.healthProfile);
    return {
      id,
      month,
      improved,
      changed,
      focus,
      newResultCount,
      message: newResultCount === 0 ? NO_NEW_DATA_MESSAGE : null,
      comparisons: comparisons.map((comparison) => ({
        ...comparison,
        previous: summarizeResult(comparison.previous),
        latest: summarizeResult(comparison.latest),
      })),
      focusResults: focusResults.map(summarizeResult),
      createdAt: new Date(createdAt).toISOString(),
    };
  };
  return { insights: insights.map(describeInsight) };
}
