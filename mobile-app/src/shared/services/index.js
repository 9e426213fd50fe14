export { RuntimeContext, useRuntime, useServices } from './runtimeContext';
export { useAppStateChange } from './useAppStateChange';
