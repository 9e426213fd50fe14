import { useApiMutation, useApiQuery } from '../../shared/api';
import { useToast } from '../../shared/components';
import { useSessionActions, useUser } from '../../shared/session';

export function useAccessLog() {
  return useApiQuery({ queryKey: ['me', 'access-log'], url: '/me/access-log', staleTime: 0 });
}

export function useChangePassword() {
  return useApiMutation({ mutationFn: (api, body) => api.post('/auth/change-password', body) });
}

export function useRequestVerificationCode() {
  return useApiMutation({ mutationFn: (api) => api.post('/auth/verification-code', {}) });
}

export function useVerifyEmail() {
  const { setUser } = useSessionActions();
  return useApiMutation({
    mutationFn: async (api, body) => setUser(await api.post('/auth/verify-email', body)),
  });
}

/** Like `useState` for the user's field `name`. Shows a new value at once and reverts on failure. */
export function useProfileSetting(name) {
  const user = useUser();
  const toast = useToast();
  const { updateProfile } = useSessionActions();
  const { isPending, variables, mutate } = useApiMutation({
    mutationFn: (api, value) => updateProfile({ [name]: value }),
    // Mutations of one scope run serially, so the last choice wins.
    scope: { id: 'profile' },
    onError: toast.showError,
  });
  return [isPending ? variables : user[name], mutate];
}
