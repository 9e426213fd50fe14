import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCycleHistory } from '../../testing/cycles.js';
import { createTestResult } from '../../testing/results.js';
import { DEFAULT_SHARE_SETTINGS, selectSharedData } from './index.js';

const MEMBER_DATA = {
  email: 'ada@example.com',
  displayName: 'Ada',
  sexAtBirth: 'female',
  birthDate: '1994-05-20',
  healthProfile: { conceptionStage: 'pregnant' },
  results: [createTestResult({ markerCode: 'FERRITIN', value: 30 })],
  cycleHistory: createCycleHistory('2026-03-01'),
  completionRate: 0.5,
};

const selectData = (settings, overrides) =>
  selectSharedData({ ...MEMBER_DATA, ...overrides }, { ...DEFAULT_SHARE_SETTINGS, ...settings });

describe('selectSharedData', () => {
  for (const [settings, expectedFields] of [
    [{}, []],
    [{ shareMarkers: true }, ['birthDate', 'results']],
    [{ shareCycle: true }, ['cycleHistory']],
    [{ shareProtocol: true }, ['completionRate']],
  ]) {
    it(`passes only name, sex and [${expectedFields}] for ${JSON.stringify(settings)}`, () => {
      const sharedData = selectData(settings);
      const fields = Object.keys(sharedData).filter((field) => sharedData[field] !== null);
      assert.deepEqual(fields, ['displayName', 'sexAtBirth', ...expectedFields]);
    });
  }

  it('gives the same results in every cycle phase while the cycle is hidden', () => {
    const selectResults = (statedCyclePhase, shareCycle) => {
      const result = createTestResult({ markerCode: 'PROGESTERONE', value: 12, statedCyclePhase });
      const results = [{ ...result, id: 'result', reportId: 'report' }];
      return selectData({ shareMarkers: true, shareCycle }, { results }).results;
    };
    assert.notEqual(
      selectResults('follicular', true)[0].status,
      selectResults('mid_luteal', true)[0].status,
    );
    assert.deepEqual(selectResults('follicular', false), selectResults('mid_luteal', false));
  });

  it('never passes an "other" row such as hCG', () => {
    const results = [{ markerCode: null, printedName: 'Beta hCG', value: 4200, unit: 'IU/L' }];
    assert.deepEqual(selectData({ shareMarkers: true, shareCycle: true }, { results }).results, []);
  });

  it('passes no cycle for a male member', () => {
    assert.equal(selectData({ shareCycle: true }, { sexAtBirth: 'male' }).cycleHistory, null);
  });
});
