import { getMarker } from '@seedleaf/domain';
import { expectSuccess } from './apiClient.js';

/**
 * Saves a typed report and returns its results by marker code. `readings` maps a marker code to a
 * value in its canonical unit, or to the fields of a row.
 */
export async function saveResults(member, collectedOn, readings, labName) {
  const rows = Object.entries(readings).map(([markerCode, reading]) => ({
    markerCode,
    unit: getMarker(markerCode)?.canonicalUnit,
    ...(typeof reading === 'object' ? reading : { value: reading }),
  }));
  const report = await expectSuccess(
    member.post('/reports/manual', { collectedOn, labName, rows }),
  );
  const { results } = await expectSuccess(member.get('/results'));
  return Object.fromEntries(
    results
      .filter(({ reportId }) => reportId === report.id)
      .map((result) => [result.markerCode, result]),
  );
}
