import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestResult } from '../../testing/results.js';
import {
  applyMemberChanges,
  applyReviewerChanges,
  removeCycleDetails,
  rescoreResult,
} from './index.js';

const OWNER = { sexAtBirth: 'female', birthDate: '1994-06-01' };

describe('removeCycleDetails', () => {
  it('gives the same result whatever is known about the cycle', () => {
    const result = createTestResult({ markerCode: 'ESTRADIOL', value: 95 });
    const cycleHistory = {
      entries: [{ periodStart: '2026-12-12' }],
      ovulationTests: [],
      typicalCycleLength: 28,
    };
    const variants = [
      rescoreResult(result, OWNER, cycleHistory),
      rescoreResult(
        { ...result, statedCyclePhase: 'luteal', printedName: 'Day 21 E2' },
        OWNER,
        null,
      ),
      rescoreResult({ ...result, labRefLow: 20, labRefHigh: 60 }, OWNER, null),
    ];
    assert.deepEqual(
      variants.map(({ status }) => status),
      ['in_range', 'optimal', 'attention'],
    );
    for (const variant of variants) {
      assert.deepEqual(removeCycleDetails(variant, OWNER), { ...result, cyclePhase: null });
    }
  });
});

describe('applyReviewerChanges', () => {
  const uncertainResult = createTestResult({ markerCode: 'FERRITIN', value: 18, confidence: 0.5 });

  it('records what a correction replaced, and nothing for a verification', () => {
    const { correctedFrom } = applyReviewerChanges(uncertainResult, { value: 78 });
    assert.deepEqual(correctedFrom, { value: 18, comparator: null, unit: 'ng/mL' });
    assert.deepEqual(applyReviewerChanges(uncertainResult, {}), {
      ...uncertainResult,
      isReviewerVerified: true,
    });
  });

  it('refuses a result that the member edited or a reviewer verified', () => {
    for (const result of [
      applyMemberChanges(uncertainResult, { value: 19 }),
      applyMemberChanges(uncertainResult, { labRefLow: 20 }),
      applyReviewerChanges(uncertainResult, {}),
    ]) {
      assert.throws(() => applyReviewerChanges(result, { value: 78 }), { status: 409 });
    }
  });
});
