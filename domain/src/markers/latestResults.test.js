import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestResult } from '../../testing/results.js';
import { buildRings, listReferrals } from './index.js';

const createResult = (markerCode, value, fields) =>
  createTestResult({ markerCode, value, ...fields });

describe('buildRings', () => {
  it('counts the latest scored result of each marker by collection date', () => {
    const results = [
      createResult('FERRITIN', 8, { measuredOn: '2026-01-01' }),
      createResult('FERRITIN', 30),
      createResult('VITAMIN_B12', 500),
      createResult('FOLATE', 2),
      createResult('VITAMIN_D', 40, { unit: 'xyz' }),
      createResult(null, 13, { printedName: 'Haemoglobin' }),
    ];
    const rings = buildRings(results, 'female');
    assert.deepEqual(rings.vitamin, { fillPercent: 67, scoredCount: 3, markerCount: 4 });
    assert.deepEqual(rings.hormone, { fillPercent: null, scoredCount: 0, markerCount: 6 });
  });

  it("counts only the markers for the member's sex", () => {
    assert.equal(buildRings([], 'female').reproductive.markerCount, 4);
    assert.equal(buildRings([], 'male').reproductive.markerCount, 7);
  });
});

describe('listReferrals', () => {
  it('orders by urgency and drops a referral that a retest resolved', () => {
    const referrals = listReferrals([
      createResult('TSH', 2),
      createResult('TSH', 45, { measuredOn: '2026-01-01' }),
      createResult('FERRITIN', 20),
      createResult('HBA1C', 11),
    ]);
    assert.deepEqual(
      referrals.map(({ markerCode }) => markerCode),
      ['HBA1C', 'FERRITIN'],
    );
  });
});
