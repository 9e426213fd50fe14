import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  applyTaskCheck,
  buildTodayProtocol,
  calculateCompletionRate,
  listWeekProgress,
  rebuildTodayProtocol,
} from '../index.js';

const createTask = (key, frequency, startsOn, endsOn = null) => ({
  key,
  frequency,
  startsOn,
  endsOn,
});

// Version 1 ran on Monday and Tuesday, and version 2 from Wednesday 13 January.
const schedule = {
  version: 2,
  approvedAt: '2027-01-13T09:00:00.000Z',
  hasOpenDraft: false,
  tasks: [
    createTask('sleep', 'daily', '2027-01-11', '2027-01-13'),
    createTask('iron', 'daily', '2027-01-11', '2027-01-13'),
    createTask('fish', 'weekly', '2027-01-11', '2027-01-13'),
    createTask('sleep', 'daily', '2027-01-13'),
    createTask('fish', 'weekly', '2027-01-13'),
  ],
  checks: [
    { taskKey: 'iron', date: '2027-01-11' },
    { taskKey: 'fish', date: '2027-01-12' },
    { taskKey: 'sleep', date: '2027-01-13' },
  ],
};
const thursdayProtocol = buildTodayProtocol(schedule, '2027-01-14');

describe('protocol progress', () => {
  it('counts each day by the version then in use', () => {
    const days = listWeekProgress(thursdayProtocol).map(
      (day) => `${day.doneCount}/${day.taskCount}`,
    );
    assert.deepEqual(days, ['0/0', '0/0', '0/0', '1/2', '1/3', '1/1', '0/1']);
    assert.equal(calculateCompletionRate(thursdayProtocol), 0.43);
  });

  it('rebuilds a cached response into what the server would answer on a later day', () => {
    for (const date of ['2027-01-14', '2027-01-17', '2027-01-18']) {
      assert.deepEqual(
        rebuildTodayProtocol(thursdayProtocol, date),
        buildTodayProtocol(schedule, date),
      );
    }
  });

  it('applies a check idempotently', () => {
    const check = { taskKey: 'sleep', date: '2027-01-14', done: true };
    const checkedProtocol = applyTaskCheck(thursdayProtocol, check);
    assert.equal(checkedProtocol.checks.length, 4);
    assert.deepEqual(applyTaskCheck(checkedProtocol, check), checkedProtocol);
  });
});
