import { addDays, calendarDateSchema } from '@seedleaf/domain';
import { isNumeric } from './token.js';

// English, German, French and Spanish, in folded form.
const MONTH_NAMES = [
  'jan(?:uary|uar|vier|v|ner)?|ene(?:ro)?',
  'feb(?:ruary|ruar|rero)?|fev(?:rier|r)?',
  'mar(?:ch|zo|z|s)?|maerz|mrz',
  'apr(?:il)?|avr(?:il)?|abr(?:il)?',
  'mayo?|mai',
  'jun(?:e|io|i)?|juin',
  'jul(?:y|io|i)?|juil(?:let)?',
  'aug(?:ust)?|aout|ago(?:sto)?',
  'sep(?:tember|tembre|tiembre|t)?',
  '[o0][ck]t(?:ober|obre|ubre)?',
  'nov(?:ember|embre|iembre)?',
  'de[cz](?:ember|embre)?|dic(?:iembre)?',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));
export const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er)?`;
// OCR may drop the space between a year and the time after it.
const YEAR_END = String.raw`(?=\d{1,2}[:h]\d\d|(?![\d:]|[.,]\d))`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = String.raw`(${FULL_YEAR}(?=:)|(?:${FULL_YEAR}|\d\d)${YEAR_END})`;

const DAYS_BY_PERIOD = { d: 1, w: 7, mo: 30, y: 365 };
const DATE_START_PATTERN = new RegExp(String.raw`\d.{5}|${MONTH}`, 'y');

const getMonthNumber = (name) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;

function formatDate(year, month, day) {
  const century = Number(year) < 70 ? '20' : '19';
  const parts = [year.length === 2 ? century + year : year, month, day];
  const date = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return Number(month) <= 12 && calendarDateSchema.safeParse(date).success ? date : null;
}

const createReadings = (date) => ({ dayFirst: date, monthFirst: date });

const DATE_FORMATS = [
  [
    String.raw`(${FULL_YEAR})[-/ ]${MONTH}[-/ ](\d\d)(?![\d:])`,
    ([, year, month, day]) => createReadings(formatDate(year, getMonthNumber(month), day)),
  ],
  [
    String.raw`(${FULL_YEAR})([-/.])(\d\d)\2(\d\d)`,
    ([, year, , month, day]) => createReadings(formatDate(year, month, day)),
  ],
  [
    String.raw`(\d{1,2})\.(\d{1,2})\.${YEAR}`,
    ([, day, month, year]) => createReadings(formatDate(year, month, day)),
  ],
  [
    String.raw`(\d{1,2})(-|/| / )(\d{1,2})\2${YEAR}`,
    ([, first, , second, year]) => ({
      dayFirst: formatDate(year, second, first),
      monthFirst: formatDate(year, first, second),
    }),
  ],
  [
    String.raw`${DAY}(?: of | de |[-/. ]{0,2})${MONTH}(?: del? |[-/., ]{0,3})${YEAR}`,
    ([, day, month, year]) => createReadings(formatDate(year, getMonthNumber(month), day)),
  ],
  [
    String.raw`${MONTH}[-/. ]{0,2}${DAY}[-/,. ]{1,2}(${FULL_YEAR})${YEAR_END}`,
    ([, month, day, year]) => createReadings(formatDate(year, getMonthNumber(month), day)),
  ],
  [
    String.raw`${MONTH}(?:[-/. ]{0,2}(${FULL_YEAR})|(?:-| ?')(\d\d))(?!\d)`,
    ([, month, year, shortYear]) => ({
      ...createReadings(formatDate(year ?? shortYear, getMonthNumber(month), 1)),
      isApproximate: true,
    }),
  ],
  [
    // A portal's "6 mo ago" can be ordered among its neighbours, so any origin will do.
    String.raw`(\d{1,2}) ?(d|w|mo|y)[a-z]{0,4} ago`,
    ([, count, period]) => ({
      ...createReadings(addDays('2100-01-01', -count * DAYS_BY_PERIOD[period])),
      isApproximate: true,
    }),
  ],
].map(([source, readMatch]) => ({ pattern: new RegExp(source, 'y'), readMatch }));

/** Matches a date at `index`. `dayFirst` and `monthFirst` are its readings, null if impossible. */
export function matchDate(foldedText, index) {
  DATE_START_PATTERN.lastIndex = index;
  if (!DATE_START_PATTERN.test(foldedText)) return null;
  for (const { pattern, readMatch } of DATE_FORMATS) {
    pattern.lastIndex = index;
    const match = pattern.exec(foldedText);
    const readings = match && readMatch(match);
    if (readings?.dayFirst || readings?.monthFirst) return { length: match[0].length, ...readings };
  }
  return null;
}

/** Makes dates of the years among a line's `tokens` when it has several and no other number. */
export function markYearColumns(tokens) {
  const numerics = tokens.filter(isNumeric);
  if (numerics.length < 2 || !numerics.every(({ text }) => /^20[1-3]\d$/.test(text))) return;
  for (const token of numerics.filter(({ cell }) => cell.tokens.length === 1)) {
    Object.assign(
      token,
      { type: 'date', isApproximate: true },
      createReadings(`${token.text}-01-01`),
    );
  }
}

/** Returns the date of `token`, or null when it has two readings and `dateOrder` is null. */
export function resolveDate(token, dateOrder) {
  const { dayFirst, monthFirst } = token;
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  return dateOrder ? token[dateOrder] : null;
}

const MIN_DIGIT_PROBABILITY = 0.8;

export const isLegibleDate = (token) => token.digitConfidence >= MIN_DIGIT_PROBABILITY;

/** Equal for two tokens of one report that give the same date. */
export const getDateKey = (token) => resolveDate(token, 'dayFirst');

const isSorted = (dates) =>
  dates.every((date, index) => index === 0 || date >= dates[index - 1]) ||
  dates.every((date, index) => index === 0 || date <= dates[index - 1]);

/**
 * Returns the index of the newest of the date `tokens`. Without a `dateOrder`, a reading that puts
 * them in chronological order is preferred; `isCertain` is false if readings still disagree.
 */
export function findNewestDate(tokens, dateOrder) {
  const orders = dateOrder ? [dateOrder] : ['dayFirst', 'monthFirst'];
  const readings = orders.map((order) => tokens.map((token) => resolveDate(token, order)));
  const sortedReadings = readings.filter(isSorted);
  const indexes = (sortedReadings.length > 0 ? sortedReadings : readings).flatMap((dates) => {
    const newestDate = dates.reduce((newest, date) => (date > newest ? date : newest));
    return [dates.indexOf(newestDate), dates.lastIndexOf(newestDate)];
  });
  return { index: indexes[0], isCertain: new Set(indexes).size === 1 };
}
