import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../shared/i18n';
import { useCycle } from './queries';

/** Translated, unmasked text for a Home tile. Null for a male member and before the first load. */
export function useCycleSummary() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { cycle } = useCycle();
  if (!cycle) return null;
  const { state, cycleDay, dayCount } = cycle.status;
  return {
    state,
    cycleDay,
    tileValue: cycleDay ? formatNumber(cycleDay) : '–',
    tileLabel: t('cycle.cycleDay'),
    headline: t(`cycle.headline.${state}`, { count: dayCount ?? 0 }),
  };
}
