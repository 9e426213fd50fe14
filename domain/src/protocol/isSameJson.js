function sortKeys(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Compares JSON values whatever their key order, which jsonb does not keep. */
export function isSameJson(first, second) {
  return JSON.stringify(first, sortKeys) === JSON.stringify(second, sortKeys);
}
