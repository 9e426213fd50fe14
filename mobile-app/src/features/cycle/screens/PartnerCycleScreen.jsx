import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../../shared/components';
import { buildCycleMarks } from '../calendarMarks';
import { CycleCalendar } from '../components/CycleCalendar';
import { Estimates } from '../components/Estimates';
import { usePartnerSummary } from '../queries';

// Shows no cycle day, countdown or lateness, because any of them could announce a pregnancy.
function SharedCycle({ cycle, name }) {
  const { t } = useTranslation();
  if (!cycle) {
    return (
      <EmptyState
        icon={Lock}
        title={t('cycle.shared.hiddenTitle')}
        message={t('cycle.shared.hiddenMessage')}
      />
    );
  }
  if (!cycle.prediction) {
    return (
      <EmptyState
        icon={CalendarHeart}
        tone="rose"
        title={t('cycle.shared.emptyTitle')}
        message={t('cycle.shared.emptyMessage', { name })}
      />
    );
  }
  return (
    <>
      <Estimates prediction={cycle.prediction} basis={t('cycle.shared.basis', { name })} />
      <CycleCalendar marks={buildCycleMarks(cycle)} />
    </>
  );
}

export function PartnerCycleScreen() {
  const { t } = useTranslation();
  const query = usePartnerSummary();
  const name = query.data?.partner?.displayName ?? t('partner.title');
  return (
    <Screen title={t('cycle.shared.title', { name })} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ partner }) => <SharedCycle cycle={partner?.cycle} name={name} />}
      </QueryState>
    </Screen>
  );
}
