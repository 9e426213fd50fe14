import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useIsOffline } from '../shared/api';
import { useAppStateChange, useRuntime } from '../shared/services';

const PROBE_INTERVAL_MS = 5_000;

/** Reports network and foreground changes to react-query, which refetches on both. */
export function useConnectivityMonitor() {
  const { connectivity, services } = useRuntime();
  const api = useApi();
  const isOffline = useIsOffline();

  useEffect(
    () => services.network.subscribe((isConnected) => connectivity.setOffline(!isConnected)),
    [connectivity, services],
  );
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useAppStateChange((state) => focusManager.setFocused(state === 'active'));

  // The device sends no event when an unreachable server returns. Any response ends the probing.
  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) api.get('/health').catch(() => {});
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOffline]);
}
