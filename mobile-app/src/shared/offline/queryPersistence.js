// Raise the version when a persisted response changes shape: older records are then not read.
const QUERY_CACHE_RECORD = 'queryCache.v1';

/**
 * Restores the stored responses into `queryClient`, then stores each new response of a query with
 * `meta.isPersisted`, and passes it to `onPersisted`. Resolves to the function that stops this.
 */
export async function persistQueries({ queryClient, storage, onPersisted }) {
  let entriesByHash = (await storage.readRecord(QUERY_CACHE_RECORD)) ?? {};
  for (const { queryKey, data, dataUpdatedAt } of Object.values(entriesByHash)) {
    queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
  }
  await queryClient.invalidateQueries();

  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (type !== 'updated' || action.type !== 'success' || !query.meta?.isPersisted) return;
    const { data, dataUpdatedAt } = query.state;
    if (entriesByHash[query.queryHash]?.data === data) return;
    const entry = { queryKey: query.queryKey, data, dataUpdatedAt };
    entriesByHash = { ...entriesByHash, [query.queryHash]: entry };
    storage.writeRecord(QUERY_CACHE_RECORD, entriesByHash).then(
      () => onPersisted(data),
      (error) => console.warn(`Storing ${QUERY_CACHE_RECORD} failed.`, error),
    );
  });
}
