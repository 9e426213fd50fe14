import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCycleHistory, listPeriodStarts } from '../../testing/cycles.js';
import { countDaysBetween } from '../dates/index.js';
import { getCycleStatistics, predictCycle } from './index.js';

function predictLengths(cycleLengths, typicalCycleLength = 33) {
  const periodStarts = listPeriodStarts('2026-01-01', cycleLengths);
  const prediction = predictCycle({ periodStarts, typicalCycleLength });
  return {
    cycleLength: countDaysBetween(periodStarts.at(-1), prediction.nextPeriodStart),
    marginDays: countDaysBetween(prediction.nextPeriodStart, prediction.nextPeriodStartMax),
  };
}

describe('predictCycle', () => {
  it('has no prediction without a period', () => {
    assert.equal(predictCycle({ periodStarts: [], typicalCycleLength: 28 }), null);
  });

  // The cycles span the daylight saving changes of both hemispheres.
  for (const timeZone of [
    'UTC',
    'America/Los_Angeles',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ]) {
    it(`predicts 30 days after cycles of 30, 31 and 29 in ${timeZone}`, () => {
      process.env.TZ = timeZone;
      const periodStarts = ['2026-03-03', '2026-01-01', '2026-04-01', '2026-01-31', '2026-01-31'];
      assert.deepEqual(predictCycle({ periodStarts, typicalCycleLength: 26 }), {
        nextPeriodStart: '2026-05-01',
        nextPeriodStartMin: '2026-04-29',
        nextPeriodStartMax: '2026-05-03',
        ovulationDate: '2026-04-17',
        fertileWindowStart: '2026-04-12',
        fertileWindowEnd: '2026-04-18',
      });
    });
  }

  for (const [title, cycleLengths, expected] of [
    ['uses the typical length with no cycle', [], { cycleLength: 33, marginDays: 4 }],
    ['uses the typical length with one valid cycle', [26, 60], { cycleLength: 33, marginDays: 3 }],
    [
      'uses the typical length when all are outliers',
      [50, 52, 48],
      { cycleLength: 33, marginDays: 4 },
    ],
    ['rounds half up', [28, 29], { cycleLength: 29, marginDays: 3 }],
    [
      'keeps 21 and 45 but not 20 and 46',
      [20, 21, 45, 45, 46],
      { cycleLength: 37, marginDays: 11 },
    ],
    [
      'drops outliers before taking the last six',
      [45, 34, 28, 28, 90, 28, 28, 10, 28],
      { cycleLength: 29, marginDays: 3 },
    ],
  ]) {
    it(title, () => assert.deepEqual(predictLengths(cycleLengths), expected));
  }

  it('assumes 28 days when no typical length was given', () => {
    assert.equal(predictLengths([], null).cycleLength, 28);
  });

  it('does not roll a late period forward', () => {
    const input = { periodStarts: ['2026-01-01'], typicalCycleLength: 28, today: '2026-06-01' };
    assert.equal(predictCycle(input).nextPeriodStart, '2026-01-29');
  });

  it('follows an ovulation date, with 14 luteal days when there is no history', () => {
    const prediction = predictCycle({
      periodStarts: ['2026-01-01'],
      ovulationDates: ['2026-01-20'],
    });
    assert.equal(prediction.nextPeriodStart, '2026-02-03');
    assert.equal(prediction.fertileWindowStart, '2026-01-15');
    assert.equal(prediction.fertileWindowEnd, '2026-01-21');
  });

  it('uses her own luteal mean, without an interval that spans a gap in the log', () => {
    const prediction = predictCycle({
      periodStarts: ['2025-06-01', '2026-01-01', '2026-01-29', '2026-02-26'],
      ovulationDates: ['2025-06-15', '2026-01-10', '2026-01-18', '2026-02-14', '2026-03-15'],
    });
    assert.equal(prediction.ovulationDate, '2026-03-15');
    assert.equal(prediction.nextPeriodStart, '2026-03-27');
  });

  it("does not apply an earlier cycle's ovulation date to the current cycle", () => {
    const periodStarts = ['2026-01-01', '2026-01-29'];
    assert.deepEqual(
      predictCycle({ periodStarts, ovulationDates: ['2026-01-19'] }),
      predictCycle({ periodStarts }),
    );
  });
});

describe('getCycleStatistics', () => {
  for (const [cycleLengths, expectedConcern] of [
    [[50], null],
    [[26, 35, 30], null],
    [[50, 52, 48], 'all_outliers'],
    [[25, 35, 30], 'irregular'],
    [[44, 50, 52], 'irregular'],
    [[23, 24, 24], 'short'],
  ]) {
    it(`reports the concern ${expectedConcern} for cycles of ${cycleLengths}`, () => {
      const history = createCycleHistory('2026-01-01', cycleLengths);
      assert.equal(getCycleStatistics(history).concern, expectedConcern);
    });
  }

  it('averages only the periods that have an end', () => {
    const history = createCycleHistory('2026-01-01', [28, 28]);
    history.entries[0].periodEnd = '2026-01-05';
    assert.equal(getCycleStatistics(history).meanPeriodLength, 5);
  });
});
