import { addDays, getToday } from '../dates/index.js';
import { DomainError } from '../errors.js';

// Far older than any queued check. It bounds the rows that one member can create.
const MAX_CHECK_AGE_YEARS = 5;

/**
 * Validates a parsed `PUT /task-checks` body and fixes its `checkedAt`. Storage must then ignore a
 * write whose `id` it has seen, or whose `checkedAt` precedes the stored one.
 */
export function resolveTaskCheck(check, { timeZone }, now) {
  // A queued check can be a day ahead once the member has travelled west.
  if (check.date > addDays(getToday(now, timeZone), 1)) {
    throw new DomainError('future_date', 'You can’t tick off a task for a future day.', {
      field: 'date',
    });
  }
  if (check.date < String(now.getUTCFullYear() - MAX_CHECK_AGE_YEARS)) {
    throw new DomainError('date_too_old', 'That day is too long ago to tick off.', {
      field: 'date',
    });
  }
  // Capped so that a device whose clock is ahead cannot block later writes.
  const checkedAt = new Date(Math.min(new Date(check.checkedAt ?? now), now));
  return { ...check, checkedAt };
}

/** Idempotently records a check in `todayProtocol.checks`; follow it with `rebuildTodayProtocol`. */
export function applyTaskCheck(todayProtocol, { taskKey, date, done }) {
  const checks = todayProtocol.checks.filter(
    (check) => check.taskKey !== taskKey || check.date !== date,
  );
  return { ...todayProtocol, checks: done ? [...checks, { taskKey, date }] : checks };
}
