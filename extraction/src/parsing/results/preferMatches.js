/** Keeps the `items` that satisfy `predicate`, unless none does. */
export function preferMatches(items, predicate) {
  const matches = items.filter(predicate);
  return matches.length > 0 ? matches : items;
}
