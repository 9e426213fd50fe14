import { buildResult, getMarker, rescoreResult, resultRowSchema } from '../src/index.js';

const TEST_MEMBER = { sexAtBirth: 'female', birthDate: '1994-06-01' };

let idCount = 0;

function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Builds a scored result. `unit` defaults to the marker's canonical unit. */
export function createTestResult({ measuredOn = '2026-12-14', reportId, ...fields }, member = {}) {
  const unit = getMarker(fields.markerCode)?.canonicalUnit;
  const row = resultRowSchema.parse({ unit, ...fields });
  const report = { id: reportId ?? createTestId(), collectedOn: measuredOn };
  const result = buildResult(createTestId(), row, report);
  return rescoreResult(result, { ...TEST_MEMBER, ...member }, null);
}
