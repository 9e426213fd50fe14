import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import { useRuntime } from '../services';

const STORAGE_KEY = 'preferences';
const PERSONAL_DEFAULTS = { isPrivacyModeEnabled: false, isBiometricLockEnabled: false };

/** Settings of this device. They hold no member data, so they are stored unencrypted. */
export function createPreferences(keyValueStorage) {
  const store = createStore(() => ({ themeMode: 'system', ...PERSONAL_DEFAULTS }));

  function update(changes) {
    store.setState(changes);
    return keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  return {
    store,
    update,
    resetPersonalValues: () => update(PERSONAL_DEFAULTS),
    async restore() {
      const storedText = await keyValueStorage.getItem(STORAGE_KEY);
      if (storedText) store.setState(JSON.parse(storedText));
    },
  };
}

export function usePreference(name) {
  const { store, update } = useRuntime().preferences;
  const setValue = useCallback((value) => update({ [name]: value }), [name, update]);
  return [useStore(store, (state) => state[name]), setValue];
}
