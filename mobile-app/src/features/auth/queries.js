import { useApiMutation } from '../../shared/api';

export function useRequestResetCode() {
  return useApiMutation({ mutationFn: (api, body) => api.post('/auth/reset-code', body) });
}
