// A calendar date is a YYYY-MM-DD string, so `<` and `>` order dates. Day arithmetic runs in UTC,
// where every day has 24 hours: no result depends on the process's time zone.
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const MILLISECONDS_PER_DAY = 86_400_000;

const padNumber = (number, length) => String(number).padStart(length, '0');

// Several times faster than `toISOString`.
function formatUtcDate(timestamp) {
  const date = new Date(timestamp);
  if (Number.isNaN(date.getTime())) throw new RangeError(`Invalid timestamp: ${timestamp}`);
  const year = padNumber(date.getUTCFullYear(), 4);
  return `${year}-${padNumber(date.getUTCMonth() + 1, 2)}-${padNumber(date.getUTCDate(), 2)}`;
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 or 29 February. */
export function addMonths(date, monthCount) {
  return formatISO(addMonthsToDate(parseISO(date), monthCount), { representation: 'date' });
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

/** Returns `(now) => date` for `timeZone`. Intl is slow, so it is asked once for each second. */
function createFormatter(timeZone) {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', options);
  let latest = {};
  return (now) => {
    const epochSecond = Math.floor(now / 1000);
    if (epochSecond !== latest.epochSecond) {
      const [month, day, year] = dateTimeFormat.format(now).split('/');
      latest = { epochSecond, date: `${year}-${month}-${day}` };
    }
    return latest.date;
  };
}

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  const key = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(key)) formattersByTimeZone.set(key, createFormatter(timeZone));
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
  return getFormatter(timeZone)(now);
}
