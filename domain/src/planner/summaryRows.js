import { getCycleTiming } from '../cycle/index.js';
import {
  convertFromCanonical,
  getLatestResults,
  getMarker,
  getMarkerHistory,
  MARKER_CODES,
  sortAttentionFirst,
  sortByUrgency,
} from '../markers/index.js';
import { findLastResult } from './dueTests.js';
import { formatDate, formatRange, formatValue } from './summaryText.js';

const MAX_TREND_LENGTH = 6;
const MAX_UNSCORED_COUNT = 6;
const STATUS_LABELS = { optimal: 'Optimal', in_range: 'In range' };
const DIRECTION_LABELS = { low: 'Low', high: 'High' };

/** Restores a figure that was printed in the unit of `result`, and rounds a converted one. */
function convertToPrintedUnit({ markerCode, unit }, valueCanonical) {
  if (valueCanonical === null) return null;
  const value = convertFromCanonical(markerCode, valueCanonical, unit);
  const roundValue = (digitCount) => Number(value.toPrecision(digitCount));
  if (roundValue(5) === roundValue(9)) return roundValue(5);
  return value >= 100 ? Math.round(value) : roundValue(3);
}

/** Earlier results from another cycle phase are not comparable, so they form no trend. */
function buildTrend(result, results) {
  const history = getMarkerHistory(results, result.markerCode)
    .filter(({ cyclePhase }) => cyclePhase === result.cyclePhase)
    .slice(0, MAX_TREND_LENGTH);
  if (history.length < 2) return null;
  const { comparator, valueCanonical } = history[1];
  const isCensored = history.some((entry) => entry.comparator);
  return {
    previousValue: formatValue({ comparator, value: convertToPrintedUnit(result, valueCanonical) }),
    values: isCensored ? [] : history.map((entry) => entry.valueCanonical).reverse(),
  };
}

function buildRow(result, { sexAtBirth, results, cycleHistory }) {
  const { markerCode, status, direction, referenceRange, measuredOn } = result;
  const { name, isPhaseDependent } = getMarker(markerCode);
  const isPhaseUnknown =
    isPhaseDependent && sexAtBirth === 'female' && (result.cyclePhase ?? 'unknown') === 'unknown';
  return {
    name,
    value: formatValue(result),
    unit: result.unit,
    range: formatRange(
      convertToPrintedUnit(result, referenceRange.low),
      convertToPrintedUnit(result, referenceRange.high),
    ),
    isDefaultRange: result.rangeSource === 'default',
    isPhaseUnknown,
    needsAttention: status === 'attention',
    status: STATUS_LABELS[status] ?? DIRECTION_LABELS[direction] ?? 'Unclear',
    date: formatDate(measuredOn),
    cycleDay: cycleHistory && getCycleTiming(cycleHistory, measuredOn).cycleDay,
    labName: result.labName,
    trend: isPhaseUnknown ? null : buildTrend(result, results),
  };
}

/** One row per latest scored result: those that need attention first, each group by urgency. */
export function listResultRows(person) {
  const results = sortAttentionFirst(sortByUrgency(getLatestResults(person.results)));
  return results.map((result) => buildRow(result, person));
}

/** The latest results with an unknown unit or outside the catalogue, as one text; '' for none. */
export function describeUnscoredResults(results) {
  const otherResults = results.filter(({ markerCode }) => markerCode === null);
  const isNewestOfName = (result) =>
    otherResults.find(({ printedName }) => printedName === result.printedName) === result;
  const unscoredResults = [
    ...MARKER_CODES.map((markerCode) => findLastResult(results, markerCode)),
    ...otherResults.filter(isNewestOfName),
  ].filter((result) => result?.status === null);

  const texts = unscoredResults.slice(0, MAX_UNSCORED_COUNT).map((result) => {
    const name = getMarker(result.markerCode)?.name ?? result.printedName;
    const parts = [
      `${name}:`,
      formatValue(result),
      result.unit,
      `(${formatDate(result.measuredOn)})`,
    ];
    return parts.filter(Boolean).join(' ');
  });
  const omittedCount = unscoredResults.length - texts.length;
  return [...texts, ...(omittedCount > 0 ? [`${omittedCount} more in the app`] : [])].join('; ');
}
