import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../services';

/** The signed-in user, or null. */
export function useUser() {
  return useStore(useRuntime().session.store, (state) => state.user);
}

/** 'expired' or 'deleted' when that ended the last session; otherwise null. */
export function useSignOutReason() {
  return useStore(useRuntime().session.store, (state) => state.signOutReason);
}

export function useSessionActions() {
  return useRuntime().session.actions;
}

/** Like `useState`, for a small JSON value kept encrypted on this device until sign-out. */
export function useAccountValue(name, defaultValue) {
  const { valueStore } = useRuntime().account;
  const setValue = useCallback(
    (value) => valueStore.setState({ [name]: value }),
    [name, valueStore],
  );
  return [useStore(valueStore, (values) => values[name]) ?? defaultValue, setValue];
}
