import { addDays, addMonths, countDaysBetween } from '@seedleaf/domain';

const DAYS_PER_WEEK = 7;

/** The whole weeks that cover `month` (YYYY-MM). `firstWeekday` is 1 for Sunday to 7 for Saturday. */
export function listMonthWeeks(month, firstWeekday) {
  const firstDate = `${month}-01`;
  const weekday = new Date(firstDate).getUTCDay() + 1;
  const gridStart = addDays(firstDate, -((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
  const weekCount = Math.ceil(countDaysBetween(gridStart, addMonths(firstDate, 1)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) =>
      addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
