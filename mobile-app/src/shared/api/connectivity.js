import { createStore, useStore } from 'zustand';
import { useRuntime } from '../services';

/** Holds the latest evidence of a connection: a device network event or a request's outcome. */
export function createConnectivity() {
  const store = createStore(() => ({ isOffline: false }));
  return {
    store,
    setOffline(isOffline) {
      if (isOffline !== store.getState().isOffline) store.setState({ isOffline });
    },
  };
}

export function useIsOffline() {
  return useStore(useRuntime().connectivity.store, (state) => state.isOffline);
}
