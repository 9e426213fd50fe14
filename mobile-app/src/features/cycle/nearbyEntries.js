import { addDays, getLastPeriodDay } from '@seedleaf/domain';

// Bleeding this close to a logged start more likely belongs to that period than to a new one.
export const SAME_PERIOD_DAYS = 9;

/**
 * The logged periods that `date` could belong to: the one that contains it, the one it could
 * end, and the one it could start.
 */
export function findNearbyEntries(entries, date) {
  const previous = entries.findLast((entry) => entry.periodStart <= date);
  const next = entries.find((entry) => entry.periodStart > date);
  const isInside = previous !== undefined && date <= getLastPeriodDay(previous);
  const canEnd = isInside || previous?.periodStart >= addDays(date, -SAME_PERIOD_DAYS);
  const canStart = !isInside && next?.periodStart <= addDays(date, SAME_PERIOD_DAYS);
  return {
    containingEntry: isInside ? previous : null,
    entryToEnd: canEnd && previous.periodEnd !== date ? previous : null,
    entryToStart: canStart ? next : null,
  };
}
