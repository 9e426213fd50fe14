import { getCycleStatistics, predictFromHistory } from '../cycle/index.js';
import { addDays } from '../dates/index.js';

/** The first and last day of each cycle-timed visit, counted from the start of a period. */
const DAY_OFFSETS = { early_cycle: [1, 3], mid_luteal: [-7, -7] };

export const CYCLE_VISIT_KINDS = Object.keys(DAY_OFFSETS);

export const getLatestDate = (dates) => dates.reduce((a, b) => (a > b ? a : b));

/**
 * The first `{ start, end }` of `kind` from `earliestDate` on. Null without a logged period, and
 * while a period is late, because a prediction never rolls forward.
 */
export function findCycleWindow(kind, cycleHistory, { earliestDate, today }) {
  const prediction = cycleHistory && predictFromHistory(cycleHistory);
  if (!prediction || prediction.nextPeriodStart < today) return null;
  const { cycleLength } = getCycleStatistics(cycleHistory);
  const [startOffset, endOffset] = DAY_OFFSETS[kind];
  const hasEnded = (periodStart) => addDays(periodStart, endOffset) < earliestDate;

  let { periodStart } = cycleHistory.entries.at(-1);
  if (hasEnded(periodStart)) periodStart = prediction.nextPeriodStart;
  while (hasEnded(periodStart)) periodStart = addDays(periodStart, cycleLength);
  return {
    start: getLatestDate([addDays(periodStart, startOffset), earliestDate]),
    end: addDays(periodStart, endOffset),
  };
}
