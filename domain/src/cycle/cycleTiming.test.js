import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCycleHistory } from '../../testing/cycles.js';
import { addDays } from '../dates/index.js';
import { getCycleTiming } from './index.js';

const START = '2026-03-01';

/** Maps each phase to its cycle days among the first `dayCount`. */
function groupDaysByPhase(history, dayCount) {
  const daysByPhase = {};
  for (let index = 0; index < dayCount; index += 1) {
    const { cycleDay, cyclePhase } = getCycleTiming(history, addDays(START, index));
    if (cyclePhase) (daysByPhase[cyclePhase] ??= []).push(cycleDay);
  }
  return daysByPhase;
}

describe('getCycleTiming', () => {
  it('counts back from the predicted period, with no phase around ovulation or when late', () => {
    assert.deepEqual(groupDaysByPhase(createCycleHistory(START), 60), {
      early_follicular: [1, 2, 3, 4, 5],
      follicular: [6, 7, 8, 9, 10, 11],
      luteal: [18, 19, 20, 24, 25, 26],
      mid_luteal: [21, 22, 23],
    });
  });

  it('prefers the logged next period', () => {
    assert.deepEqual(
      groupDaysByPhase(createCycleHistory(START, [35]), 35).mid_luteal,
      [28, 29, 30],
    );
  });

  it('follows a positive ovulation test', () => {
    const history = { ...createCycleHistory(START), ovulationTests: [{ testedOn: '2026-03-20' }] };
    assert.deepEqual(groupDaysByPhase(history, 35).mid_luteal, [27, 28, 29]);
  });

  it('does not call the middle of a gap in the log follicular', () => {
    const { follicular, mid_luteal } = groupDaysByPhase(createCycleHistory(START, [56]), 56);
    assert.deepEqual(follicular, [6, 7, 8, 9, 10, 11]);
    assert.deepEqual(mid_luteal, [49, 50, 51]);
  });

  it('knows nothing before the first period or long after the last', () => {
    for (const date of ['2026-02-28', '2026-09-01']) {
      assert.deepEqual(getCycleTiming(createCycleHistory(START), date), {
        cycleDay: null,
        cyclePhase: null,
      });
    }
  });
});
