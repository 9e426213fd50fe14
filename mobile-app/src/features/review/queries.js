import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useApiMutation, useApiQuery } from '../../shared/api';

const QUEUE_QUERY_KEY = ['review', 'queue'];
const QUEUE_POLL_INTERVAL_MS = 30_000;
const COLLECTIONS = { protocol: 'protocols', extraction: 'extractions' };

const getItemQueryKey = ({ kind, id }) => ['review', COLLECTIONS[kind], id];
export const getItemUrl = (item) => `/${getItemQueryKey(item).join('/')}`;

const mergePages = ({ pages }) => ({
  items: pages.flatMap(({ items }) => items),
  totalCount: pages.at(-1).totalCount,
});

export function useReviewQueue() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: QUEUE_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/review/queue', { params: { cursor }, signal }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

/** Never refetched in the background, which could slip unread edits under an approval. */
export function useReviewItem(item) {
  return useApiQuery({
    queryKey: getItemQueryKey(item),
    url: getItemUrl(item),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: ({ state }) => state.data === undefined,
  });
}

/** A mutation of `{ actionName, ...body }`. A conflict reloads the item. */
export function useReviewAction(item) {
  const queryClient = useQueryClient();
  const queryKey = getItemQueryKey(item);
  return useApiMutation({
    mutationFn: (api, { actionName, ...body }) =>
      api.post(`${getItemUrl(item)}/${actionName}`, { ...body, revision: item.revision }),
    onSuccess(response) {
      if (response.revision) queryClient.setQueryData(queryKey, response);
    },
    async onError({ status }) {
      if (status === 404 || status === 409) await queryClient.invalidateQueries({ queryKey });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY });
    },
  });
}

export function useDraftAction({ id, revision }) {
  return useReviewAction({ kind: 'protocol', id, revision });
}
