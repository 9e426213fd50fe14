import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

const shouldRetry = (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT;

// The fixed age ignores a query's own staleTime. Otherwise one request that always fails and one
// that always succeeds would report disconnection and reconnection in an endless loop.
const shouldRefetchOnReconnect = (query) =>
  (query.state.status === 'error' || query.isStaleByTime(STALE_TIME_MS)) && 'always';

/** With `networkMode: 'always'`, an offline call fails at once and never runs unexpectedly later. */
export function createQueryClient(queryOptions) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // The client is cleared with its account, and restored data must outlive unvisited tabs.
        gcTime: Infinity,
        retry: shouldRetry,
        refetchOnReconnect: shouldRefetchOnReconnect,
        ...queryOptions,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
