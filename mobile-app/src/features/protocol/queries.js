import { applyTaskCheck, getTodayProgress, rebuildTodayProtocol } from '@seedleaf/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApiMutation } from '../../shared/api';
import { useEnqueueWrite, useQueuedQuery } from '../../shared/offline';
import { useServices } from '../../shared/services';
import { useAccountValue, useSessionActions, useToday } from '../../shared/session';

const TODAY_QUERY_KEY = ['protocol', 'today'];
const REVIEW_POLL_INTERVAL_MS = 15_000;

const applyWrite = (data, { body, meta }) => applyTaskCheck(data, { ...body, ...meta });

function getPollInterval({ state: { data } }) {
  const isAwaitingReview = data?.protocolState === 'in_review' || data?.isUpdateInReview;
  return isAwaitingReview ? REVIEW_POLL_INTERVAL_MS : false;
}

/** `data` is the protocol for the member's current day, however old the cached response is. */
export function useTodayProtocol() {
  const today = useToday();
  const query = useQueuedQuery({
    queryKey: TODAY_QUERY_KEY,
    url: '/protocol/today',
    applyWrite,
    refetchInterval: getPollInterval,
  });
  const data = useMemo(() => {
    if (!query.data) return undefined;
    const todayProtocol = rebuildTodayProtocol(query.data, today);
    const suspendedTasks = todayProtocol.inactiveTasks.filter((task) => task.suspensionReason);
    return { ...todayProtocol, ...getTodayProgress(todayProtocol), suspendedTasks };
  }, [query.data, today]);
  // Spreading `query` would subscribe every caller to each change of its fetch status.
  return { data, error: query.error, refetch: query.refetch };
}

export function useRefreshProtocol() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.refetchQueries({ queryKey: TODAY_QUERY_KEY }, { cancelRefetch: false }),
    [queryClient],
  );
}

/** Returns `checkTask(task, done)`. A finished weekly task is unchecked on the day it was done. */
export function useCheckTask(today) {
  const { clock, createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  return useCallback(
    (task, done) =>
      enqueueWrite({
        queryKey: TODAY_QUERY_KEY,
        method: 'PUT',
        url: '/task-checks',
        body: {
          id: createId(),
          taskId: task.id,
          date: task.doneOn ?? today,
          done,
          checkedAt: clock.now().toISOString(),
        },
        // The key, unlike the id, still names the task after a new version arrives.
        meta: { taskKey: task.key },
        invalidatedKeys: [['partner', 'summary']],
      }),
    [clock, createId, today, enqueueWrite],
  );
}

/** The last plan version that the member opened on this device, and its setter. */
export function useSeenPlanVersion() {
  return useAccountValue('seenPlanVersion', 0);
}

export function useSaveHealthProfile() {
  const { setUser } = useSessionActions();
  return useApiMutation({
    mutationFn: (api, healthProfile) => api.put('/me/health-profile', healthProfile),
    onSuccess: (user) => setUser(user),
    invalidatedKeys: 'all',
  });
}
