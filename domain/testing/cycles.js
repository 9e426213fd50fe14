import { addDays } from '../src/dates/index.js';

/** The starts of consecutive cycles of `cycleLengths`: one more start than there are lengths. */
export function listPeriodStarts(firstStart, cycleLengths) {
  return cycleLengths.reduce(
    (starts, length) => [...starts, addDays(starts.at(-1), length)],
    [firstStart],
  );
}

export function createCycleHistory(firstStart, cycleLengths = []) {
  const entries = listPeriodStarts(firstStart, cycleLengths).map((periodStart, index) => ({
    id: `entry-${index}`,
    periodStart,
    periodEnd: null,
  }));
  return { entries, ovulationTests: [], typicalCycleLength: 28 };
}
