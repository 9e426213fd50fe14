import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { OwnCycle } from '../components/OwnCycle';
import { useCycle } from '../queries';
import { PartnerCycleScreen } from './PartnerCycleScreen';

function OwnCycleScreen() {
  const { t } = useTranslation();
  const { query, cycle } = useCycle();
  return (
    <Screen title={t('cycle.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{() => <OwnCycle cycle={cycle} />}</QueryState>
    </Screen>
  );
}

export function CycleScreen() {
  return useUser().sexAtBirth === 'female' ? <OwnCycleScreen /> : <PartnerCycleScreen />;
}
