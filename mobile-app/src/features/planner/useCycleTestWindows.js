import { CYCLE_VISIT_KINDS } from '@seedleaf/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnsentWrites } from '../../shared/offline';
import { selectItems, TEST_PLAN_KEY, useTestPlan } from './queries';

/** The member's cycle-timed visits as `{ startDate, endDate, label }`. */
export function useCycleTestWindows() {
  const { t } = useTranslation();
  const { data } = useTestPlan();
  // The server's dates do not yet reflect a period that is waiting in the write queue.
  const plan = useHasUnsentWrites(TEST_PLAN_KEY) ? undefined : data;
  return useMemo(
    () =>
      selectItems(plan, 'self')
        .filter((item) => CYCLE_VISIT_KINDS.includes(item.kind) && item.collectionWindowStart)
        .map((item) => ({
          startDate: item.collectionWindowStart,
          endDate: item.collectionWindowEnd,
          label: t(`planner.calendar.${item.kind}`),
        })),
    [plan, t],
  );
}
