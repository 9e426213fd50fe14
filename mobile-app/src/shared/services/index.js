export { RuntimeContext, useRuntime, useServices } from './runtimeContext';
export { createSystemDialogTracker } from './systemDialogs';
export { useAppStateChange } from './useAppStateChange';
