import { healthProfileSchema, rescoreResult } from '../src/index.js';
import { createTestResult } from './results.js';

/** The input of `buildTestPlan` and `buildVisitSummary`, with `rows` scored as a server would. */
export function createPlannerInput({
  rows = [],
  cycleHistory = { entries: [], ovulationTests: [], typicalCycleLength: null },
  healthProfile = {},
  today = '2027-01-15',
  partner = null,
  ...profile
} = {}) {
  const user = {
    displayName: 'Test Member',
    sexAtBirth: 'female',
    birthDate: '1994-06-01',
    disclaimerAcceptedAt: '2026-01-01T00:00:00Z',
    ...profile,
    healthProfile: healthProfileSchema.parse(healthProfile),
  };
  const results = rows
    .map(({ labName = null, ...row }) => ({ ...createTestResult(row, user), labName }))
    .map((result) => rescoreResult(result, user, cycleHistory))
    .sort((a, b) => b.measuredOn.localeCompare(a.measuredOn));
  return { user, results, cycleHistory, dismissals: [], partner, today };
}
