import { NavigationContext } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../services';

export function useApi() {
  return useRuntime().account.api;
}

/** Screens stay mounted behind other screens, so react-query's refetch on mount does not run. */
function useRefetchOnScreenFocus(queryKey) {
  const navigation = useContext(NavigationContext);
  const queryClient = useQueryClient();
  const refetchIfStale = useEffectEvent(() =>
    queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', stale: true },
      { cancelRefetch: false },
    ),
  );
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation]);
}

/** `useQuery` for `GET url`. With `isPersisted`, the response is kept encrypted for offline use. */
export function useApiQuery({ queryKey, url, params, isPersisted = false, ...options }) {
  const api = useApi();
  useRefetchOnScreenFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get(url, { params, signal }),
    meta: { isPersisted },
    ...options,
  });
}

/** `useMutation` with `mutationFn(api, variables)`. `invalidatedKeys` is a list of keys or 'all'. */
export function useApiMutation({ mutationFn, invalidatedKeys = [], onSuccess, ...options }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: (variables) => mutationFn(api, variables),
    async onSuccess(...successArguments) {
      await onSuccess?.(...successArguments);
      if (invalidatedKeys === 'all') queryClient.invalidateQueries();
      else invalidatedKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });
}
