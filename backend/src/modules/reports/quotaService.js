import { DomainError } from '@seedleaf/domain';
import { getReportUsage } from './repository.js';

/** Per member, far above honest use. Bounds their disk space and the cost of rescoring. */
export const REPORT_QUOTAS = { reportCount: 1000, resultCount: 10_000, byteCount: 2 ** 31 };

/** Call it after the insert, in the same member transaction, which its error rolls back. */
export async function assertWithinQuotas({ database }, userId) {
  const usage = await getReportUsage(database, userId);
  if (Object.entries(REPORT_QUOTAS).every(([name, quota]) => usage[name] <= quota)) return;
  const message = 'Your account has no room for this report. Delete some older reports first.';
  throw new DomainError('quota_exceeded', message, { status: 409 });
}
