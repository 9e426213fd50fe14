import {
  applyCycleWrite,
  arePredictionsPaused,
  buildCycleResponse,
  findCycleWriteError,
  getCycleStatistics,
  getCycleStatus,
} from '@seedleaf/domain';
import { useMemo } from 'react';
import { useApiQuery } from '../../shared/api';
import { useEnqueueWrite, useQueuedQuery } from '../../shared/offline';
import { useServices } from '../../shared/services';
import { useToday, useUser } from '../../shared/session';

const CYCLE_KEY = ['cycle'];
export const PARTNER_SUMMARY_KEY = ['partner', 'summary'];
// Cycle phases decide how hormones are scored, and with that everything derived from a score.
const DEPENDENT_KEYS = [
  ['results'],
  ['insights'],
  ['protocol'],
  ['test-plan'],
  PARTNER_SUMMARY_KEY,
];

const PERIODS_URL = '/cycle';
const TESTS_URL = '/cycle/ovulation-tests';

/** A write that newer server data has made invalid is skipped here and refused when it is sent. */
function applyQueuedWrite(cycleLog, { body, meta: { type, id, today } }) {
  const write = { type, body: body ?? { id } };
  return findCycleWriteError(cycleLog, write, today)
    ? cycleLog
    : applyCycleWrite(cycleLog, write, today);
}

function useCycleLog() {
  const enabled = useUser().sexAtBirth === 'female';
  return useQueuedQuery({
    queryKey: CYCLE_KEY,
    url: PERIODS_URL,
    applyWrite: applyQueuedWrite,
    enabled,
  });
}

/** The member's own `cycle`, predicted on the device so that it reflects unsent writes. */
export function useCycle() {
  const user = useUser();
  const today = useToday();
  const query = useCycleLog();
  const cycle = useMemo(() => {
    if (!query.data || user.sexAtBirth !== 'female') return null;
    const { entries, ovulationTests, prediction } = buildCycleResponse(query.data, user);
    return {
      entries,
      ovulationTests,
      prediction,
      status: getCycleStatus({ entries, prediction, isPaused: arePredictionsPaused(user), today }),
      statistics: getCycleStatistics({ entries, typicalCycleLength: user.typicalCycleLength }),
    };
  }, [query.data, user, today]);
  return { query, cycle };
}

/** Each function queues one write, or throws the DomainError that the server would answer. */
export function useCycleWrites() {
  const { data: cycleLog } = useCycleLog();
  const { clock, createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const today = useToday();

  function enqueueRequest(type, id, request) {
    const meta = { type, id, today };
    enqueueWrite({ ...request, meta, queryKey: CYCLE_KEY, invalidatedKeys: DEPENDENT_KEYS });
  }

  function saveRecord(type, url, { id = createId(), ...fields }) {
    const body = { id, ...fields, writeId: createId(), writtenAt: clock.now().toISOString() };
    const error = findCycleWriteError(cycleLog, { type, body }, today);
    if (error) throw error;
    enqueueRequest(type, id, { method: 'POST', url, body });
  }

  function deleteRecord(type, url, id) {
    enqueueRequest(type, id, { method: 'DELETE', url: `${url}/${id}` });
  }

  return {
    savePeriod: (entry) => saveRecord('savePeriod', PERIODS_URL, entry),
    deletePeriod: (id) => deleteRecord('deletePeriod', PERIODS_URL, id),
    saveOvulationTest: (test) => saveRecord('saveOvulationTest', TESTS_URL, test),
    deleteOvulationTest: (id) => deleteRecord('deleteOvulationTest', TESTS_URL, id),
  };
}

/** Never persisted and always stale, so that withdrawn access shows on the next focus. */
export function usePartnerSummary(options) {
  return useApiQuery({
    queryKey: PARTNER_SUMMARY_KEY,
    url: '/partner/summary',
    staleTime: 0,
    ...options,
  });
}

export function useIsCycleTabVisible() {
  const isFemale = useUser().sexAtBirth === 'female';
  const { data: isCycleShared } = usePartnerSummary({
    enabled: !isFemale,
    select: (summary) => Boolean(summary.partner?.cycle),
  });
  return isFemale || Boolean(isCycleShared);
}
