import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCycleStatus, predictCycle } from './index.js';

describe('getCycleStatus', () => {
  const entries = [{ periodStart: '2026-03-01', periodEnd: '2026-03-04' }];
  const prediction = predictCycle({ periodStarts: ['2026-03-01'], typicalCycleLength: 28 });

  for (const [today, state, cycleDay, dayCount] of [
    ['2026-02-28', 'period', 1, 28],
    ['2026-03-04', 'period', 4, 25],
    ['2026-03-05', 'before_window', 5, 5],
    ['2026-03-10', 'fertile', 10, 19],
    ['2026-03-16', 'fertile', 16, 13],
    ['2026-03-17', 'after_window', 17, 12],
    ['2026-03-29', 'due', 29, 0],
    ['2026-04-01', 'late', 32, 3],
    ['2026-07-01', 'outdated', null, null],
  ]) {
    it(`is ${state} on ${today}`, () => {
      assert.deepEqual(getCycleStatus({ entries, prediction, today }), {
        state,
        cycleDay,
        dayCount,
      });
    });
  }

  it('does not ask a paused member for her first period', () => {
    const input = { entries: [], prediction: null, today: '2026-03-01' };
    assert.equal(getCycleStatus(input).state, 'empty');
    assert.equal(getCycleStatus({ ...input, isPaused: true }).state, 'paused');
  });
});
