import { listMonthWeeks } from './calendarGrid';

it.each([
  ['2027-02', 2, 4, '2027-02-01', '2027-02-28'],
  ['2027-02', 1, 5, '2027-01-31', '2027-03-06'],
  ['2027-05', 2, 6, '2027-04-26', '2027-06-06'],
  ['2028-02', 7, 5, '2028-01-29', '2028-03-03'],
])(
  'covers %s from weekday %i with %i weeks',
  (month, firstWeekday, weekCount, firstDate, lastDate) => {
    const weeks = listMonthWeeks(month, firstWeekday);
    expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstDate, lastDate]);
  },
);
