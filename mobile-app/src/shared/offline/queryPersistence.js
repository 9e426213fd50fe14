// Raise the version when a persisted response changes shape: older records are then not read.
const RECORD_PREFIX = 'queryCache.v1.';

/**
 * Restores the stored responses into `queryClient`, then stores each new response of a query with
 * `meta.isPersisted`, and passes it to `onPersisted`. Resolves to the function that stops this.
 * Each query has its own record, whose name is random because names are not encrypted.
 */
export async function persistQueries({ queryClient, storage, createId, onPersisted }) {
  const entriesByHash = new Map();
  for (const entry of await storage.readRecords(RECORD_PREFIX)) {
    entriesByHash.set(entry.queryHash, entry);
    queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.dataUpdatedAt });
  }
  await queryClient.invalidateQueries();

  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (type !== 'updated' || action.type !== 'success' || !query.meta?.isPersisted) return;
    const { queryKey, queryHash } = query;
    const { data, dataUpdatedAt } = query.state;
    const storedEntry = entriesByHash.get(queryHash);
    if (storedEntry?.data === data) return;
    const recordName = storedEntry?.recordName ?? RECORD_PREFIX + createId();
    const entry = { recordName, queryKey, queryHash, data, dataUpdatedAt };
    entriesByHash.set(queryHash, entry);
    storage.writeRecord(recordName, entry).then(
      () => onPersisted(data),
      (error) => console.warn(`Storing ${recordName} failed.`, error),
    );
  });
}
