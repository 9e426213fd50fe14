import { createNotFoundError, DomainError } from '../errors.js';

const EXPORT_LIFETIME_MS = 24 * 3_600_000;
const PENDING_TIMEOUT_MS = 30 * 60_000;

export function createExportJob(now) {
  const expiresAt = new Date(now.getTime() + EXPORT_LIFETIME_MS);
  return { status: 'pending', createdAt: now, expiresAt };
}

/**
 * A stored `exportJob` as its owner sees it at `now`: null when it is missing or has expired, and
 * failed when no worker finished it within PENDING_TIMEOUT_MS.
 */
export function describeExportJob(exportJob, now) {
  if (!exportJob || exportJob.expiresAt <= now) return null;
  const { id, status, createdAt, expiresAt } = exportJob;
  const isTimedOut = status === 'pending' && now - createdAt >= PENDING_TIMEOUT_MS;
  return { id, status: isTimedOut ? 'failed' : status, createdAt, expiresAt };
}

/** `describeExportJob`, which throws unless the member's `exportJob` is the one with `exportId`. */
export function requireExportJob(exportJob, exportId, now) {
  const description = describeExportJob(exportJob, now);
  if (description?.id !== exportId) throw createNotFoundError('export. It may have expired');
  return description;
}

export function assertExportReady(exportJob, exportId, now) {
  const { status } = requireExportJob(exportJob, exportId, now);
  if (status === 'ready') return;
  const message =
    status === 'pending'
      ? 'Your export is still being prepared.'
      : "We couldn't prepare that export. Please start a new one.";
  throw new DomainError('export_not_ready', message, { status: 409 });
}
