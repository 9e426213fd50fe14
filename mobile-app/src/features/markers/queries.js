import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../shared/api';

const RESULTS_KEY = ['results'];

export function useResults() {
  return useApiQuery({ queryKey: RESULTS_KEY, url: '/results', isPersisted: true });
}

/** Shows the change in the cached list at once; the refetch then brings what derives from it. */
function useResultMutation(mutationFn, updateResults) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidatedKeys: 'all',
    onSuccess: (response, { id }) =>
      queryClient.setQueryData(
        RESULTS_KEY,
        (data) => data && { ...data, results: updateResults(data.results, id, response) },
      ),
  });
}

export function useEditResult() {
  return useResultMutation(
    (api, { id, changes }) => api.patch(`/results/${id}`, changes),
    (results, id, savedResult) =>
      results.map((result) => (result.id === id ? savedResult : result)),
  );
}

export function useDeleteResult() {
  return useResultMutation(
    (api, { id }) => api.delete(`/results/${id}`),
    (results, id) => results.filter((result) => result.id !== id),
  );
}
