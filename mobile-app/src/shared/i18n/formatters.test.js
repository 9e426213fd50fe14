import { createFormatters } from './formatters';
import { i18n } from './i18n';

const clock = { now: () => new Date('2027-01-15T10:00:00Z') };
const createLocaleFormatters = (locale = 'en-GB') => createFormatters({ locale, clock, t: i18n.t });

afterEach(() => jest.restoreAllMocks());

it.each([
  ['en-GB', '14 Dec 2026', '1,234.5', '20:05'],
  ['en-US', 'Dec 14, 2026', '1,234.5', '8:05 PM'],
  ['de-DE', '14. Dez. 2026', '1.234,5', '20:05'],
])('follows the %s locale', (locale, expectedDate, expectedNumber, expectedTime) => {
  const { formatDate, formatNumber, formatTime } = createLocaleFormatters(locale);
  expect(formatDate('2026-12-14')).toBe(expectedDate);
  expect(formatNumber(1234.5)).toBe(expectedNumber);
  expect(formatTime('20:05').replace(/\s/, ' ')).toBe(expectedTime);
});

it('keeps the Gregorian calendar where the locale defaults to another', () => {
  expect(createLocaleFormatters('th-TH').formatMonth('2026-12')).toContain('2026');
});

it.each([
  ['Pacific/Kiritimati', /^1 Jan 2027.+14:30$/],
  ['Pacific/Pago_Pago', /^31 Dec 2026.+13:30$/],
])('shifts timestamps but not calendar dates in %s', (timeZone, expectedTimestamp) => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
  const { formatDate, formatMonth, formatTime, formatTimestamp } = createLocaleFormatters();
  expect(formatDate('2027-01-01', 'long')).toBe('1 January 2027');
  expect(formatMonth('2027-01')).toBe('January 2027');
  expect(formatTime('23:30')).toBe('23:30');
  expect(formatTimestamp('2027-01-01T00:30:00Z')).toMatch(expectedTimestamp);
});

it('keeps the digits of a small value and drops floating-point noise', () => {
  const { formatNumber, formatPercent } = createLocaleFormatters();
  expect(formatNumber(0.0005)).toBe('0.0005');
  expect(formatNumber(0.1 + 0.2)).toBe('0.3');
  expect(formatPercent(57)).toBe('57%');
});

it.each([
  ['2027-01-15T10:00:30Z', 'just now'],
  ['2027-01-15T09:59:00Z', '1 minute ago'],
  ['2027-01-15T07:00:00Z', '3 hours ago'],
  ['2027-01-13T09:00:00Z', '2 days ago'],
  ['2026-10-15T10:00:00Z', '3 months ago'],
  ['2024-01-15T10:00:00Z', '3 years ago'],
])('formats the timestamp %s as "%s"', (timestamp, expectedText) => {
  expect(createLocaleFormatters().formatRelativeTime(timestamp)).toBe(expectedText);
});

it('formats lists and date ranges', () => {
  const { formatList, formatDateRange } = createLocaleFormatters();
  expect([[], ['a'], ['a', 'b', 'c']].map(formatList)).toEqual(['', 'a', 'a, b and c']);
  expect(formatDateRange('2027-01-30', '2027-02-02')).toBe('30 Jan – 2 Feb');
  expect(formatDateRange('2027-01-30', '2027-01-30')).toBe('30 Jan');
});
