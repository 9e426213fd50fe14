import { randomUUID } from 'node:crypto';
import { addDays } from '@seedleaf/domain';
import { expectSuccess } from '../../backend/testing/apiClient.js';

// Cycles of 29 to 32 days. Today is cycle day 10.
const PERIODS = [
  { startDaysAgo: 221, periodLength: 5 },
  { startDaysAgo: 191, periodLength: 5 },
  { startDaysAgo: 159, periodLength: 6 },
  { startDaysAgo: 129, periodLength: 5 },
  { startDaysAgo: 99, periodLength: 4 },
  { startDaysAgo: 69, periodLength: 5 },
  { startDaysAgo: 38, periodLength: 5 },
  { startDaysAgo: 9, periodLength: 5 },
];
const POSITIVE_TEST_DAYS_AGO = [52, 23];

export async function seedCycle({ woman, today }) {
  for (const { startDaysAgo, periodLength } of PERIODS) {
    const periodStart = addDays(today, -startDaysAgo);
    const periodEnd = addDays(periodStart, periodLength - 1);
    await expectSuccess(woman.post('/cycle', { id: randomUUID(), periodStart, periodEnd }));
  }
  for (const daysAgo of POSITIVE_TEST_DAYS_AGO) {
    const test = { id: randomUUID(), testedOn: addDays(today, -daysAgo) };
    await expectSuccess(woman.post('/cycle/ovulation-tests', test));
  }
}
