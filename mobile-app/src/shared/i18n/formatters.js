const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

const FORMAT_OPTIONS = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  day: { day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

/** Builds the date, number and list formatters of `locale`, worded by the translator `t`. */
export function createFormatters({ locale, clock, t }) {
  // Constructing an Intl formatter costs far more than using one.
  const intlFormatters = new Map();
  function getIntlFormatter(IntlFormatter, options) {
    const key = JSON.stringify(options);
    if (!intlFormatters.has(key)) intlFormatters.set(key, new IntlFormatter(locale, options));
    return intlFormatters.get(key);
  }

  // Month grids and monthly insights are Gregorian, whichever calendar the locale defaults to.
  function formatInstant(isoText, options) {
    const formatter = getIntlFormatter(Intl.DateTimeFormat, { ...options, calendar: 'gregory' });
    return formatter.format(new Date(isoText));
  }

  // Zoneless values are parsed and printed in UTC, so the device's time zone cannot shift them.
  function formatUtc(isoText, style) {
    return formatInstant(isoText, { ...FORMAT_OPTIONS[style], timeZone: 'UTC' });
  }

  function formatDate(date, style = 'medium') {
    return formatUtc(`${date}T12:00:00Z`, style);
  }

  function formatNumber(value, options) {
    return getIntlFormatter(Intl.NumberFormat, { maximumFractionDigits: 6, ...options }).format(
      value,
    );
  }

  function formatDayCount(dayCount) {
    if (dayCount < 2 * DAYS_PER_MONTH) return t('common.time.days', { count: dayCount });
    if (dayCount < 2 * DAYS_PER_YEAR) {
      return t('common.time.months', { count: Math.round(dayCount / DAYS_PER_MONTH) });
    }
    return t('common.time.years', { count: Math.floor(dayCount / DAYS_PER_YEAR) });
  }

  /** Returns null for a `timestamp` that is under a minute old or in the future. */
  function formatAge(timestamp) {
    const minuteCount = Math.floor((clock.now() - new Date(timestamp)) / 60_000);
    if (minuteCount < 1) return null;
    if (minuteCount < MINUTES_PER_HOUR) return t('common.time.minutes', { count: minuteCount });
    if (minuteCount < MINUTES_PER_DAY) {
      return t('common.time.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    return formatDayCount(Math.floor(minuteCount / MINUTES_PER_DAY));
  }

  return {
    decimalSeparator: formatNumber(0.5).includes(',') ? ',' : '.',
    formatDate,
    formatNumber,
    formatMonth: (month) => formatDate(`${month}-01`, 'month'),
    formatTime: (time) => formatUtc(`2000-01-01T${time}:00Z`, 'time'),
    formatPercent: (percent) =>
      formatNumber(percent / 100, { style: 'percent', maximumFractionDigits: 0 }),
    formatElapsedTime: (timestamp) => formatAge(timestamp) ?? t('common.time.underMinute'),

    formatDateRange(startDate, endDate) {
      if (startDate === endDate) return formatDate(startDate, 'short');
      return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
    },

    formatTimestamp(timestamp) {
      return formatInstant(timestamp, { ...FORMAT_OPTIONS.medium, ...FORMAT_OPTIONS.time });
    },

    formatRelativeTime(timestamp) {
      const duration = formatAge(timestamp);
      return duration ? t('common.time.past', { duration }) : t('common.time.justNow');
    },

    // Hermes has no Intl.ListFormat.
    formatList(items) {
      if (items.length < 2) return items.join('');
      return t('common.list.ending', {
        items: items.slice(0, -1).join(t('common.list.separator')),
        lastItem: items.at(-1),
      });
    },
  };
}
