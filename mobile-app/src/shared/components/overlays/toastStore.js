import { useMemo } from 'react';
import { create } from 'zustand';
import { useServices } from '../../services';
import { getErrorMessage } from '../feedback/getErrorMessage';

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the visible toast, if any. */
export function showToast({ tone, message }) {
  useToastStore.setState({ toast: { tone, message } });
}

export function dismissToast() {
  useToastStore.setState({ toast: null });
}

export function useToast() {
  const { haptics } = useServices();
  return useMemo(
    () => ({
      showSuccess(message) {
        haptics.playSuccess();
        showToast({ tone: 'success', message });
      },
      showError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
      showInfo: (message) => showToast({ tone: 'info', message }),
    }),
    [haptics],
  );
}
