// A calendar date is a YYYY-MM-DD string, so `<` and `>` order dates. Arithmetic runs in UTC,
// where every day has 24 hours: no result depends on the process's time zone.
const MILLISECONDS_PER_DAY = 86_400_000;

const formatUtcDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 or 29 February. */
export function addMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + monthCount, day);
  const lastDay = Date.UTC(year, month + monthCount, 0);
  return formatUtcDate(Math.min(sameDay, lastDay));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

/** The YYYY-MM month that contains `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

/** Completed years on `date`. */
export function getAge(birthDate, date) {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

// Constructing a DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  const key = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(key)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimeZone.set(key, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(key);
}

export function isTimeZone(timeZone) {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** The calendar date at the instant `now` (a Date) in the IANA `timeZone`. */
export function getToday(now, timeZone) {
  const [month, day, year] = getFormatter(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}
