import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestResult } from '../../testing/results.js';
import { buildInsights, getLastEndedMonth } from './index.js';

const USER = { id: 'member', createdAt: '2026-10-20T10:00:00Z', timeZone: 'Europe/London' };

function buildFromRows(rows) {
  const results = rows.map(([markerCode, value, measuredOn]) =>
    createTestResult({ markerCode, value, measuredOn }),
  );
  return buildInsights({ user: USER, results, now: new Date('2027-01-15T10:00:00Z') });
}

describe('buildInsights', () => {
  it('covers each ended month since sign-up and earlier months with results', () => {
    const insights = buildFromRows([
      ['TSH', 2, '2027-01-02'],
      ['TSH', 9, '2026-03-02'],
    ]);
    assert.deepEqual(
      insights.map(({ month, newResultCount, focus }) => [month, newResultCount, ...focus]),
      [
        ['2026-12', 0],
        ['2026-11', 0],
        ['2026-10', 0],
        ['2026-03', 1, 'TSH'],
      ],
    );
  });

  it('compares the last two tests up to the end of the month', () => {
    const [december, november] = buildFromRows([
      ['VITAMIN_D', 12, '2027-01-01'],
      ['VITAMIN_D', 35, '2026-12-31'],
      ['FERRITIN', 160, '2026-12-01'],
      ['VITAMIN_D', 18, '2026-11-30'],
      ['VITAMIN_D', 40, '2026-11-01'],
      ['FERRITIN', 20, '2026-06-01'],
    ]);
    assert.deepEqual([december.improved, december.changed], [['VITAMIN_D'], ['FERRITIN']]);
    assert.deepEqual([november.improved, november.changed], [[], ['VITAMIN_D']]);
  });

  it('does not treat a report that was uploaded twice as a retest', () => {
    const latestRow = ['VITAMIN_D', 35, '2026-12-10'];
    const [december] = buildFromRows([latestRow, latestRow, ['VITAMIN_D', 18, '2026-09-10']]);
    assert.deepEqual(december.improved, ['VITAMIN_D']);
  });

  it('orders the focus by urgency and leaves out an in-range TSH', () => {
    const values = { TSH: 3.5, VITAMIN_D: 25, VITAMIN_B12: 500, HS_CRP: 4, HBA1C: 7 };
    const [december] = buildFromRows(Object.entries(values).map((row) => [...row, '2026-12-10']));
    assert.deepEqual(december.focus, ['HBA1C', 'HS_CRP', 'VITAMIN_D']);
  });
});

describe('getLastEndedMonth', () => {
  it("follows the member's time zone", () => {
    const now = new Date('2026-12-31T12:00:00Z');
    assert.equal(getLastEndedMonth(now, 'Pacific/Auckland'), '2026-12');
    assert.equal(getLastEndedMonth(now, 'Europe/London'), '2026-11');
  });
});
