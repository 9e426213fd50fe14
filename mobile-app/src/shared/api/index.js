export { createApiClient } from './apiClient';
export { ApiError } from './apiError';
export { createConnectivity, useIsOffline } from './connectivity';
export { useApi, useApiMutation, useApiQuery } from './hooks';
export { createQueryClient } from './queryClient';
