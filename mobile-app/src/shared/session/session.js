import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createMutex } from '../offline';
import { createAnonymousAccount, openAccount } from './account';

const CREDENTIALS_KEY = 'session';

/** Tracks who is signed in, and opens and closes that user's account on the device. */
export function createSession(environment) {
  const { services, preferences } = environment;
  const { secureStorage } = services;
  const anonymousAccount = createAnonymousAccount(environment);
  const store = createStore(() => ({ user: null, account: anonymousAccount, signOutReason: null }));
  const getAccount = () => store.getState().account;
  // Sign-in and sign-out change the same stored keys, so they never overlap.
  const runExclusive = createMutex();

  async function openExpiringAccount(credentials) {
    const onUnauthorized = () => endSession(account, 'expired');
    const account = await openAccount(environment, { ...credentials, onUnauthorized });
    return account;
  }

  /** The credentials go last, so `restore` finds and completes an interrupted erasure. */
  function eraseAccount(account, { isExpired }) {
    return Promise.all([
      account.close({ keepsUnsentWrites: isExpired }),
      services.clearTemporaryFiles(),
      !isExpired && preferences.resetPersonalValues(),
    ]).finally(() => secureStorage.removeItem(CREDENTIALS_KEY));
  }

  function endSession(account, signOutReason) {
    return runExclusive(async () => {
      // Another request can answer 401, and so close the account, before the deletion answers.
      const isAlreadyClosed = signOutReason === 'deleted' && getAccount() === anonymousAccount;
      if (account !== getAccount() && !isAlreadyClosed) return;
      store.setState({ user: null, account: anonymousAccount, signOutReason });
      await eraseAccount(account, { isExpired: signOutReason === 'expired' });
    });
  }

  async function startSession(url, body) {
    const { token, user } = await anonymousAccount.api.post(url, body);
    await runExclusive(async () => {
      const credentials = { userId: user.id, token };
      const { user: currentUser, account: currentAccount } = store.getState();
      if (currentUser && currentUser.id !== user.id) {
        throw new Error(`POST ${url} returned another user while a session is open.`);
      }
      const account = currentUser ? currentAccount : await openExpiringAccount(credentials);
      await account.cacheUser(user);
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      if (currentUser) {
        account.revokeToken();
        account.setToken(token);
      }
      store.setState({ user, account, signOutReason: null });
    });
  }

  /** Reopens the stored session from the device alone, so a cold start works offline. */
  async function restore() {
    // Picked reports and exports are not encrypted, and a member may never sign out.
    services.clearTemporaryFiles().catch((error) => console.warn('Clearing files failed.', error));
    const credentials = JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
    if (!credentials || store.getState().user) return;
    const account = await openExpiringAccount(credentials);
    // The iOS keychain outlives the app, so a reinstall leaves credentials without a cached user.
    if (account.cachedUser) store.setState({ user: account.cachedUser, account });
    else await eraseAccount(account, { isExpired: true });
  }

  async function setUser(nextUser) {
    const { user, account } = store.getState();
    if (user?.id !== nextUser.id) return;
    const mergedUser = replaceEqualDeep(user, nextUser);
    if (mergedUser === user) return;
    store.setState({ user: mergedUser });
    await account.cacheUser(mergedUser);
  }

  const actions = {
    setUser,
    signIn: (body) => startSession('/auth/signin', body),
    signUp: (body) => startSession('/auth/signup', body),
    resetPassword: (body) => startSession('/auth/reset-password', body),

    async signOut() {
      const account = getAccount();
      if (account === anonymousAccount) return;
      account.revokeToken();
      await endSession(account, null);
    },

    async deleteAccount(body) {
      const account = getAccount();
      await account.api.delete('/me', body);
      await endSession(account, 'deleted');
    },

    async updateProfile(changes) {
      const { api, queryClient } = getAccount();
      const user = await api.put('/me', changes);
      await setUser(user);
      queryClient.invalidateQueries();
      return user;
    },
  };

  return { store, actions, restore: () => runExclusive(restore) };
}
