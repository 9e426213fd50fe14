import { deleteClosedAccounts, DELETION_JOB_NAME } from './deletionService.js';

// The schedule repeats a deletion that has used up its retries, until it succeeds.
export const jobs = [
  { name: DELETION_JOB_NAME, schedule: '*/5 * * * *', handle: deleteClosedAccounts },
];
