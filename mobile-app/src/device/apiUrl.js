/** Returns why `apiUrl` cannot be a release's API address, or null if it is an HTTPS address. */
export function findApiUrlError(apiUrl) {
  if (!apiUrl) {
    return 'EXPO_PUBLIC_API_URL is not set. Set it to the HTTPS address of the Seedleaf API and build again.';
  }
  if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/i.test(apiUrl)) {
    return `EXPO_PUBLIC_API_URL is "${apiUrl}". It must be an https:// address, because health data never travels over plain HTTP.`;
  }
  return null;
}
