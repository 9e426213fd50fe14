// A month name keeps a date unambiguous in every country.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `date` is a calendar date or a YYYY-MM month. */
export const formatMonth = (date) => `${MONTH_NAMES[date.slice(5, 7) - 1]} ${date.slice(0, 4)}`;

export const formatDate = (date) => `${Number(date.slice(8))} ${formatMonth(date)}`;

export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatValue = ({ comparator, value }) => `${comparator ?? ''}${value}`;

export function formatRange(low, high) {
  if (low === null) return `≤ ${high}`;
  return high === null ? `≥ ${low}` : `${low} – ${high}`;
}
