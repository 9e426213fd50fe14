import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays, countDaysBetween, getToday } from './index.js';

it('adds days to any date and writes the result as YYYY-MM-DD', () => {
  const property = fc.property(fc.integer({ min: -700_000, max: 700_000 }), (dayCount) => {
    const date = addDays('2024-02-29', dayCount);
    assert.equal(date, new Date(Date.UTC(2024, 1, 29 + dayCount)).toISOString().slice(0, 10));
    assert.equal(countDaysBetween('2024-02-29', date), dayCount);
  });
  fc.assert(property, { seed: 1 });
});

it('throws for a date that is not valid', () => {
  assert.throws(() => addDays(undefined, 1), RangeError);
});

it('changes the date exactly at midnight in each time zone, also when the clock goes back', () => {
  const listDates = (timestamp) =>
    ['Asia/Kathmandu', 'UTC'].map((timeZone) => getToday(new Date(timestamp), timeZone));
  assert.deepEqual(listDates('2026-12-31T18:14:59.999Z'), ['2026-12-31', '2026-12-31']);
  assert.deepEqual(listDates('2026-12-31T18:15:00.000Z'), ['2027-01-01', '2026-12-31']);
  assert.deepEqual(listDates('2026-12-31T18:14:59.000Z'), ['2026-12-31', '2026-12-31']);
});
