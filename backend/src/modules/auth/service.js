export { createStaffAccount, disableStaffAccount } from './registrationService.js';
export { createAuthenticator, revokeSessions } from './sessionService.js';
