import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../shared/api';
import { useToast } from '../../shared/components';
import { useToday } from '../../shared/session';

export const TEST_PLAN_KEY = ['test-plan'];

/** Never persisted, because it holds the partner's items. */
export function useTestPlan(options) {
  return useApiQuery({ queryKey: TEST_PLAN_KEY, url: '/test-plan', ...options });
}

export const selectItems = (plan, owner) =>
  plan?.items.filter((item) => item.owner === owner) ?? [];

/** `action` is 'dismiss' or 'restore'. The mutation takes `{ markerCodes }`. */
export function useSelectionMutation(action, successMessage) {
  const queryClient = useQueryClient();
  const toast = useToast();
  return useApiMutation({
    mutationFn: (api, { markerCodes }) => api.post(`/test-plan/${action}`, { markerCodes }),
    // One at a time, so that the last plan to arrive is the newest.
    scope: { id: 'test-plan' },
    async onSuccess(plan) {
      await queryClient.cancelQueries({ queryKey: TEST_PLAN_KEY });
      queryClient.setQueryData(TEST_PLAN_KEY, plan);
      toast.showSuccess(successMessage);
    },
    onError: (error) => toast.showError(error),
  });
}

export function useShareVisitSummary() {
  const fileName = `seedleaf-visit-summary-${useToday()}.pdf`;
  return useApiMutation({
    mutationFn: (api, { paperSize, includePartner }) =>
      api.downloadAndShare(
        `/visit-summary?paperSize=${paperSize}&includePartner=${includePartner}`,
        {
          fileName,
          mimeType: 'application/pdf',
        },
      ),
  });
}
