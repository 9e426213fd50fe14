/** The greeting key for `hour` (0-23). The hours before 05:00 still count as the evening. */
export function getDayPeriod(hour) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
