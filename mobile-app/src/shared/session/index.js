export { useAccountValue, useSessionActions, useSignOutReason, useUser } from './hooks';
export { createSession } from './session';
export { useToday } from './useToday';
