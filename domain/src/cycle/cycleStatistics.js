import { countDaysBetween } from '../dates/index.js';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '../schemas/account.js';

export const DEFAULT_CYCLE_LENGTH = 28;
const RECENT_CYCLE_COUNT = 6;
const MIN_CYCLE_COUNT = 2;
const SHORT_CYCLE_THRESHOLD = 25;
const MAX_REGULAR_VARIATION = 9;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const isValidLength = (length) => length >= MIN_CYCLE_LENGTH && length <= MAX_CYCLE_LENGTH;

/** The mean of positive `values`, rounded half up, or null for an empty array. */
export function getRoundedMean(values) {
  return values.length > 0 ? Math.round(sumValues(values) / values.length) : null;
}

function listCycleLengths(periodStarts) {
  return periodStarts.slice(1).map((start, index) => countDaysBetween(periodStarts[index], start));
}

/**
 * The half-width in days of an 80% prediction interval. The sample variance is pooled with a prior
 * of 6 days² at 3 degrees of freedom, so a few equal cycles do not give a range of zero.
 */
function getMarginDays(lengths) {
  const cycleCount = lengths.length;
  const mean = sumValues(lengths) / cycleCount;
  const sumOfSquares = sumValues(lengths.map((length) => (length - mean) ** 2));
  const variance = (18 + sumOfSquares) / (3 + Math.max(cycleCount - 1, 0));
  return Math.round(1.05 * Math.sqrt(variance * (1 + 1 / (cycleCount + 1))));
}

/** Estimates the next cycle's length from distinct, ascending `periodStarts`. */
export function estimateCycleLength(periodStarts, typicalCycleLength) {
  const lengths = listCycleLengths(periodStarts).filter(isValidLength).slice(-RECENT_CYCLE_COUNT);
  const isTypicalLengthUsed = lengths.length < MIN_CYCLE_COUNT;
  return {
    cycleLength: isTypicalLengthUsed
      ? (typicalCycleLength ?? DEFAULT_CYCLE_LENGTH)
      : getRoundedMean(lengths),
    marginDays: getMarginDays(lengths),
    cycleCount: lengths.length,
    isTypicalLengthUsed,
  };
}

/** Adds the lengths of the cycle and period that each entry starts; null while not yet known. */
export function listCycles(entries) {
  const cycleLengths = listCycleLengths(entries.map((entry) => entry.periodStart));
  return entries.map((entry, index) => {
    const cycleLength = cycleLengths[index] ?? null;
    return {
      ...entry,
      cycleLength,
      periodLength: entry.periodEnd && countDaysBetween(entry.periodStart, entry.periodEnd) + 1,
      isOutlier: cycleLength !== null && !isValidLength(cycleLength),
    };
  });
}

function findConcern(recentLengths, validCycleCount) {
  if (recentLengths.length < MIN_CYCLE_COUNT) return null;
  if (validCycleCount === 0) return 'all_outliers';
  const variation = Math.max(...recentLengths) - Math.min(...recentLengths);
  if (variation > MAX_REGULAR_VARIATION) return 'irregular';
  const meanLength = getRoundedMean(recentLengths);
  if (meanLength > MAX_CYCLE_LENGTH) return 'irregular';
  return meanLength < SHORT_CYCLE_THRESHOLD ? 'short' : null;
}

/** Summarises the recent cycles. A non-null `concern` is a pattern worth raising with a doctor. */
export function getCycleStatistics({ entries, typicalCycleLength }) {
  const periodStarts = entries.map((entry) => entry.periodStart);
  const estimate = estimateCycleLength(periodStarts, typicalCycleLength);
  const recentLengths = listCycleLengths(periodStarts).slice(-RECENT_CYCLE_COUNT);
  const periodLengths = listCycles(entries).flatMap((cycle) => cycle.periodLength ?? []);
  const hasCycles = recentLengths.length > 0;
  return {
    ...estimate,
    shortestLength: hasCycles ? Math.min(...recentLengths) : null,
    longestLength: hasCycles ? Math.max(...recentLengths) : null,
    meanPeriodLength: getRoundedMean(periodLengths.slice(-RECENT_CYCLE_COUNT)),
    concern: findConcern(recentLengths, estimate.cycleCount),
  };
}
