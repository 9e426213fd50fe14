export { createStaffAccount, disableStaffAccount } from './registrationService.js';
export { authenticateToken, revokeSessions } from './sessionService.js';
