import { useTranslation } from 'react-i18next';
import { useCycle } from './queries';

/** The unmasked cycle day and headline. Null for a male member and before the first load. */
export function useCycleSummary() {
  const { t } = useTranslation();
  const { cycle } = useCycle();
  if (!cycle) return null;
  const { state, cycleDay, dayCount } = cycle.status;
  return { cycleDay, headline: t(`cycle.headline.${state}`, { count: dayCount ?? 0 }) };
}
