import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../shared/api';
import { useToday } from '../../shared/session';

const EXPORT_KEY = ['export'];
const POLL_INTERVAL_MS = 1000;

const getPollInterval = ({ state }) =>
  state.data?.exportJob?.status === 'pending' && POLL_INTERVAL_MS;

/** Always stale, because an export expires and another device can replace it. */
export function useCurrentExport() {
  return useApiQuery({
    queryKey: EXPORT_KEY,
    url: '/export',
    staleTime: 0,
    refetchInterval: getPollInterval,
  });
}

export function useStartExport() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (api) => api.post('/export', {}),
    async onSuccess(exportJob) {
      await queryClient.cancelQueries({ queryKey: EXPORT_KEY });
      queryClient.setQueryData(EXPORT_KEY, { exportJob });
    },
  });
}

export function useShareExport() {
  const queryClient = useQueryClient();
  const fileName = `seedleaf-export-${useToday()}.zip`;
  return useApiMutation({
    mutationFn: (api, exportId) =>
      api.downloadAndShare(`/export/${exportId}/file`, { fileName, mimeType: 'application/zip' }),
    onError() {
      queryClient.invalidateQueries({ queryKey: EXPORT_KEY });
    },
  });
}
