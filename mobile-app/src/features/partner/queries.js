import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../shared/api';
import { useAccountValue } from '../../shared/session';
import { PARTNER_SUMMARY_KEY } from '../cycle';

const SHARE_SETTINGS_KEY = ['me', 'share-settings'];
const SHARE_SETTINGS_URL = '/me/share-settings';

/** Always stale, because the partner resets these settings by unlinking. */
export function useShareSettings() {
  return useApiQuery({ queryKey: SHARE_SETTINGS_KEY, url: SHARE_SETTINGS_URL, staleTime: 0 });
}

export function useUpdateShareSettings() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (api, changes) => api.put(SHARE_SETTINGS_URL, changes),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SHARE_SETTINGS_KEY });
      queryClient.setQueryData(SHARE_SETTINGS_KEY, settings);
    },
    invalidatedKeys: [PARTNER_SUMMARY_KEY],
  });
}

/** `getSummaryChanges(response)` is applied at once, in case the refetch is slow or fails. */
function useLinkMutation(mutationFn, getSummaryChanges) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onSuccess: (response) =>
      queryClient.setQueryData(PARTNER_SUMMARY_KEY, (summary) => ({
        ...summary,
        ...getSummaryChanges(response),
      })),
    invalidatedKeys: [PARTNER_SUMMARY_KEY, SHARE_SETTINGS_KEY, ['test-plan']],
  });
}

export function useCreateInvite() {
  return useLinkMutation(
    (api, body) => api.post('/partner/invite', body),
    (invite) => ({ invite }),
  );
}

export function useJoinPartner() {
  return useLinkMutation(
    (api, body) => api.post('/partner/join', body),
    (summary) => summary,
  );
}

/** Ends the link or cancels the invite. */
export function useEndLink() {
  return useLinkMutation(
    (api) => api.delete('/partner'),
    () => ({ partner: null, linkedAt: null, invite: null }),
  );
}

/** The `linkedAt` of the last link that the member saw on this device, and its setter. */
export function useSeenLinkTime() {
  return useAccountValue('seenLinkTime', null);
}
