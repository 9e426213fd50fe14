import { signIn } from './actions.js';

/** Signs in as `client` on what is in effect a fresh device. */
export async function switchAccount(page, client) {
  // The app is unloaded first, so that it cannot write to the cleared storage.
  await page.goto('/health');
  await page.evaluate('localStorage.clear(); sessionStorage.clear();');
  await page.goto('/');
  await signIn(page, client);
}
