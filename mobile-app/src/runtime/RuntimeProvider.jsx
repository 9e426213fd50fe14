import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { RuntimeContext } from '../shared/services';

/** Provides `runtime`, its current account and that account's query client. */
export function RuntimeProvider({ runtime, children }) {
  const account = useStore(runtime.session.store, (state) => state.account);
  const value = useMemo(() => ({ ...runtime, account }), [runtime, account]);
  return (
    <RuntimeContext value={value}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
