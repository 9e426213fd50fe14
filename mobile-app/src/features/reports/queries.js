import { isReportInProgress } from '@seedleaf/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useApiMutation, useApiQuery } from '../../shared/api';

const REPORTS_KEY = ['reports'];
const POLL_INTERVAL_MS = 3000;

const getReportKey = (reportId) => [...REPORTS_KEY, reportId];
const selectReports = ({ reports }) => reports;

export function getCropUrl(reportId, { sourceRowIndex }) {
  return `/reports/${reportId}/rows/${sourceRowIndex}/crop`;
}

export function useReports() {
  return useApiQuery({
    queryKey: REPORTS_KEY,
    url: '/reports',
    isPersisted: true,
    select: selectReports,
    refetchInterval: ({ state }) =>
      state.data?.reports.some(isReportInProgress) && POLL_INTERVAL_MS,
  });
}

/** Polls until the report has been read. */
export function useReport(reportId) {
  return useApiQuery({
    queryKey: getReportKey(reportId),
    url: `/reports/${reportId}`,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      state.data && isReportInProgress(state.data) && POLL_INTERVAL_MS,
  });
}

/** The image at `url` as a data URI, held in memory only while it is shown. */
export function useCropUri(url, { enabled }) {
  const api = useApi();
  return useQuery({
    queryKey: ['row-crop', url],
    queryFn: () => api.getDataUri(url),
    staleTime: 'static',
    gcTime: 0,
    enabled,
  });
}

/** For a request that answers with the report. */
function useReportMutation(mutationFn, invalidatedKeys) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidatedKeys,
    onSuccess: (report) => queryClient.setQueryData(getReportKey(report.id), report),
  });
}

export function useUploadReport() {
  return useReportMutation((api, options) => api.upload('/reports', options), [REPORTS_KEY]);
}

export function useRetryReport(reportId) {
  return useReportMutation((api) => api.post(`/reports/${reportId}/retry`), [REPORTS_KEY]);
}

export function useConfirmReport(reportId) {
  return useReportMutation((api, body) => api.post(`/reports/${reportId}/confirm`, body), 'all');
}

export function useCreateManualReport() {
  return useReportMutation((api, body) => api.post('/reports/manual', body), 'all');
}

export function useEditReport(reportId) {
  return useReportMutation((api, changes) => api.patch(`/reports/${reportId}`, changes), 'all');
}

export function useDeleteReport(reportId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (api) =>
      api.delete(`/reports/${reportId}`).catch((error) => {
        // An earlier attempt whose response was lost, or another device, has deleted it.
        if (error.status !== 404) throw error;
      }),
    invalidatedKeys: 'all',
    onSuccess: () =>
      queryClient.setQueryData(
        REPORTS_KEY,
        (data) => data && { reports: data.reports.filter(({ id }) => id !== reportId) },
      ),
  });
}
