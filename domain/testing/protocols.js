import { buildProtocolBasis, healthProfileSchema } from '../src/index.js';
import { createTestResult } from './results.js';

/**
 * Builds the rules' input as of 15 January 2027. `values` maps a marker code to its canonical
 * value, `rows` lists further results in full, and other fields go into the health profile.
 */
export function createTestBasis({
  sexAtBirth = 'female',
  birthDate = '1994-06-01',
  values = {},
  rows = [],
  ...profileFields
} = {}) {
  const member = { sexAtBirth, birthDate, healthProfile: healthProfileSchema.parse(profileFields) };
  const results = Object.entries(values)
    .map(([markerCode, value]) => ({ markerCode, value }))
    .concat(rows)
    .map((row) => createTestResult(row, member));
  return buildProtocolBasis(member, results, '2027-01-15');
}
