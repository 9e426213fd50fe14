import { countDaysBetween } from '../dates/index.js';
import { getLastPeriodDay } from './cycleLog.js';
import { getCycleDay } from './cycleTiming.js';

/**
 * Where `today` falls in the current cycle. `dayCount` is the days until the fertile window in
 * state `before_window`, the days overdue in state `late`, and otherwise the days until the period.
 * State `outdated` means that the last logged period is too old to describe today.
 */
export function getCycleStatus({ entries, prediction, isPaused, today }) {
  const lastEntry = entries.at(-1);
  if (isPaused || !lastEntry) {
    return { state: isPaused ? 'paused' : 'empty', cycleDay: null, dayCount: null };
  }

  // After westward travel, a period logged today can start on what is now tomorrow.
  const date = today < lastEntry.periodStart ? lastEntry.periodStart : today;
  const cycleDay = getCycleDay(lastEntry.periodStart, date);
  const dayCount = countDaysBetween(date, prediction.nextPeriodStart);

  if (cycleDay === null) return { state: 'outdated', cycleDay, dayCount: null };
  if (date <= getLastPeriodDay(lastEntry)) return { state: 'period', cycleDay, dayCount };
  if (dayCount < 0) return { state: 'late', cycleDay, dayCount: -dayCount };
  if (dayCount === 0) return { state: 'due', cycleDay, dayCount };
  if (date > prediction.fertileWindowEnd) return { state: 'after_window', cycleDay, dayCount };
  if (date >= prediction.fertileWindowStart) return { state: 'fertile', cycleDay, dayCount };
  return {
    state: 'before_window',
    cycleDay,
    dayCount: countDaysBetween(date, prediction.fertileWindowStart),
  };
}
