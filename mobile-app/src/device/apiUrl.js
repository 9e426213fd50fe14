/** Returns `value` as the API's base URL. Throws unless it is an HTTPS address. */
export function parseApiUrl(value) {
  const url = value?.trim();
  if (!url) {
    throw new Error(
      'EXPO_PUBLIC_API_URL is not set. Set it to the HTTPS address of the Seedleaf API and build again.',
    );
  }
  if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/i.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${url}". It must be an https:// address, because health data never travels over plain HTTP.`,
    );
  }
  return url;
}
