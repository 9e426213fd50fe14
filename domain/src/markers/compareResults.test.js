import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createTestResult } from '../../testing/results.js';
import { compareResults, MARKER_STATUSES } from './index.js';

/** `before` and `after` are values, or row fields. */
function describeChange(markerCode, before, after, healthProfile) {
  const [previous, latest] = [before, after].map((row) =>
    createTestResult({ markerCode, ...(typeof row === 'object' ? row : { value: row }) }),
  );
  return Object.values(compareResults(previous, latest, healthProfile));
}

const createPhaseRow = (value, statedCyclePhase) => ({ value, statedCyclePhase });

describe('compareResults', () => {
  for (const [markerCode, before, after, ...expected] of [
    ['FERRITIN', 12, 14, 'improved', 'up', 'toward_optimal'],
    ['FERRITIN', 20, 149, 'improved', 'up', 'toward_optimal'],
    ['FERRITIN', 20, 160, 'changed', 'up', 'overshoot'],
    ['FERRITIN', 60, 100, 'changed', 'up', 'stayed_optimal'],
    ['FERRITIN', 60, 40, 'changed', 'down', 'away_from_optimal'],
    ['VITAMIN_D', 30, { value: 75, unit: 'nmol/L' }, 'unchanged', null, null],
    ['VITAMIN_D', 22, { value: 25, labRefLow: 30 }, 'improved', 'up', 'toward_optimal'],
    ['VITAMIN_D', 25, { value: 25, labRefLow: 30 }, 'changed', null, 'different_range'],
    ['FOLATE', 5, '>20', 'improved', 'up', 'toward_optimal'],
    ['VITAMIN_D', '<4', 18, 'improved', 'up', 'toward_optimal'],
    ['VITAMIN_D', '<4', 4, 'changed', 'up', 'censored'],
    ['FOLATE', 22, '>20', 'changed', null, 'censored'],
    ['HS_CRP', '<5', 0.5, 'changed', null, 'censored'],
    ['FSH', 14, 7, 'changed', 'down', 'unknown_phase'],
  ]) {
    it(`calls ${markerCode} ${before} to ${JSON.stringify(after)} ${expected[0]}`, () => {
      assert.deepEqual(describeChange(markerCode, before, after), expected);
    });
  }

  it("does not call a value improved that was optimal on its own laboratory's range", () => {
    const previous = { value: 18, unit: 'pmol/L', labRefLow: 12, labRefHigh: 22 };
    for (const value of [15, 12]) {
      const latest = { value, unit: 'pmol/L', labRefLow: 7.9, labRefHigh: 14.4 };
      assert.deepEqual(describeChange('FREE_T4', previous, latest), [
        'changed',
        'down',
        'different_range',
      ]);
    }
  });

  it('calls a hormone improved only within one cycle phase', () => {
    const latest = createPhaseRow(12, 'mid_luteal');
    const getReason = (previous) => describeChange('PROGESTERONE', previous, latest)[2];
    assert.equal(getReason(createPhaseRow(0.4, 'early_follicular')), 'different_phase');
    assert.equal(getReason(createPhaseRow(4, 'mid_luteal')), 'toward_optimal');
  });

  it('pauses hormone trends, and no others, under a health-profile caveat', () => {
    for (const profile of [
      { conceptionStage: 'pregnant' },
      { isBreastfeeding: true },
      { medicines: ['hormonal'] },
    ]) {
      assert.deepEqual(describeChange('TSH', 4, 2, profile), ['changed', 'down', 'paused']);
      assert.equal(describeChange('FERRITIN', 20, 60, profile)[0], 'improved');
    }
  });

  it('never calls a worse status, or both directions, an improvement on one range', () => {
    const results = fc
      .record({ value: fc.nat(120), comparator: fc.constantFrom(null, null, '<', '>') })
      .map((row) => createTestResult({ markerCode: 'VITAMIN_D', ...row }));
    const property = fc.property(results, results, (previous, latest) => {
      fc.pre(compareResults(previous, latest).trend === 'improved');
      assert.ok(MARKER_STATUSES.indexOf(latest.status) >= MARKER_STATUSES.indexOf(previous.status));
      assert.equal(compareResults(latest, previous).trend, 'changed');
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
