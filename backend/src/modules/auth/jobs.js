import { MAIL_JOB_NAME, sendMail } from './emailCodeService.js';
import { deleteExpiredCredentials } from './repository.js';

export const jobs = [
  { name: MAIL_JOB_NAME, handle: sendMail, concurrency: 2, retryDelay: 15 },
  {
    name: 'delete-expired-credentials',
    schedule: '23 * * * *',
    handle: ({ database, clock }) => deleteExpiredCredentials(database, clock.now()),
  },
];
