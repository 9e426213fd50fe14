import { randomUUID } from 'node:crypto';
import { expectSuccess } from './apiClient.js';

/** Logs a period without an end on each of `periodStarts`, through an API client of either server. */
export async function logPeriods(member, periodStarts) {
  for (const periodStart of periodStarts) {
    await expectSuccess(member.post('/cycle', { id: randomUUID(), periodStart }));
  }
}
