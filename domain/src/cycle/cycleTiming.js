import { countDaysBetween } from '../dates/index.js';
import { MAX_CYCLE_LENGTH } from '../schemas/account.js';
import { predictFromHistory } from './prediction.js';

// A later day more likely follows a gap in the log than belongs to one cycle.
const MAX_CYCLE_DAY = 2 * MAX_CYCLE_LENGTH;

/** The 1-based day of the cycle that began on `periodStart`, or null when implausibly late. */
export function getCycleDay(periodStart, date) {
  const cycleDay = countDaysBetween(periodStart, date) + 1;
  return cycleDay <= MAX_CYCLE_DAY ? cycleDay : null;
}

function inferPhase({ entries, ovulationTests, typicalCycleLength }, entryIndex, date) {
  const { periodStart } = entries[entryIndex];
  if (countDaysBetween(periodStart, date) < 5) return 'early_follicular';

  const loggedStart = entries[entryIndex + 1]?.periodStart;
  const predictedStart = predictFromHistory({
    entries: entries.slice(0, entryIndex + 1),
    ovulationTests: ovulationTests.filter((test) => !loggedStart || test.testedOn < loggedStart),
    typicalCycleLength,
  }).nextPeriodStart;
  const nextStart = loggedStart ?? predictedStart;

  const remainingDays = countDaysBetween(date, nextStart);
  if (remainingDays >= 6 && remainingDays <= 8) return 'mid_luteal';
  if (remainingDays >= 3 && remainingDays <= 11) return 'luteal';
  if (remainingDays < 18) return null;

  // An overlong interval may hide an unlogged period, whose luteal days must not count as follicular.
  const isOverlong = countDaysBetween(periodStart, nextStart) > MAX_CYCLE_LENGTH;
  return isOverlong && countDaysBetween(date, predictedStart) < 18 ? null : 'follicular';
}

/**
 * The cycle day and phase on `date`, each null when unknown. The days around ovulation and the
 * last two days of a cycle have no phase, because a calendar cannot establish one.
 */
export function getCycleTiming(cycleHistory, date) {
  const entryIndex = cycleHistory.entries.findLastIndex((entry) => entry.periodStart <= date);
  if (entryIndex === -1) return { cycleDay: null, cyclePhase: null };
  return {
    cycleDay: getCycleDay(cycleHistory.entries[entryIndex].periodStart, date),
    cyclePhase: inferPhase(cycleHistory, entryIndex, date),
  };
}
