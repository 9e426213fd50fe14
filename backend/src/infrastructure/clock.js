import { getToday } from '@seedleaf/domain';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const systemClock = { now: () => new Date() };

export function getTimeAfter({ clock }, durationMs) {
  return new Date(clock.now().getTime() + durationMs);
}

export function getMemberToday({ clock }, user) {
  return getToday(clock.now(), user.timeZone);
}
