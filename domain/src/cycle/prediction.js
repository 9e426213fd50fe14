import { addDays, countDaysBetween } from '../dates/index.js';
import { estimateCycleLength, getRoundedMean } from './cycleStatistics.js';

const DEFAULT_LUTEAL_LENGTH = 14;
// Outside these bounds the interval reflects a false positive, an unlogged period or a pregnancy.
const MIN_LUTEAL_LENGTH = 5;
const MAX_LUTEAL_LENGTH = 25;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;

const sortDistinctDates = (dates) => [...new Set(dates)].sort();

/** The mean days from ovulation to the next period, using each completed cycle's last ovulation. */
function estimateLutealLength(periodStarts, ovulationDates) {
  const lengths = periodStarts.slice(1).flatMap((nextStart, index) => {
    const ovulationDate = ovulationDates.findLast((date) => date <= nextStart);
    return ovulationDate > periodStarts[index] ? countDaysBetween(ovulationDate, nextStart) : [];
  });
  const isPlausible = (length) => length >= MIN_LUTEAL_LENGTH && length <= MAX_LUTEAL_LENGTH;
  return getRoundedMean(lengths.filter(isPlausible)) ?? DEFAULT_LUTEAL_LENGTH;
}

/**
 * Predicts the cycle that begins at the latest of `periodStarts`, or returns null without one.
 * The current date has no effect: a late period does not roll the prediction forward.
 */
export function predictCycle({ periodStarts, ovulationDates = [], typicalCycleLength }) {
  if (periodStarts.length === 0) return null;
  const starts = sortDistinctDates(periodStarts);
  const ovulations = sortDistinctDates(ovulationDates);
  const { cycleLength, marginDays } = estimateCycleLength(starts, typicalCycleLength);

  const hasOvulationDate = ovulations.at(-1) > starts.at(-1);
  const nextPeriodStart = hasOvulationDate
    ? addDays(ovulations.at(-1), estimateLutealLength(starts, ovulations))
    : addDays(starts.at(-1), cycleLength);
  const ovulationDate = hasOvulationDate
    ? ovulations.at(-1)
    : addDays(nextPeriodStart, -DEFAULT_LUTEAL_LENGTH);

  return {
    nextPeriodStart,
    nextPeriodStartMin: addDays(nextPeriodStart, -marginDays),
    nextPeriodStartMax: addDays(nextPeriodStart, marginDays),
    ovulationDate,
    fertileWindowStart: addDays(ovulationDate, -FERTILE_DAYS_BEFORE_OVULATION),
    fertileWindowEnd: addDays(ovulationDate, FERTILE_DAYS_AFTER_OVULATION),
  };
}

/** `predictCycle` for logged records. Ovulation is the day after a positive test. */
export function predictFromHistory({ entries, ovulationTests, typicalCycleLength }) {
  return predictCycle({
    periodStarts: entries.map((entry) => entry.periodStart),
    ovulationDates: ovulationTests.map((test) => addDays(test.testedOn, 1)),
    typicalCycleLength,
  });
}

export function arePredictionsPaused({ healthProfile }) {
  return ['pregnant', 'paused'].includes(healthProfile.conceptionStage);
}

/** The body of `GET /cycle`. */
export function buildCycleResponse({ entries, ovulationTests }, user) {
  const { typicalCycleLength } = user;
  const prediction = arePredictionsPaused(user)
    ? null
    : predictFromHistory({ entries, ovulationTests, typicalCycleLength });
  return { entries, ovulationTests, prediction };
}
