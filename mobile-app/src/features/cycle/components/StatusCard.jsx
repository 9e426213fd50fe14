import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  PrivateText,
  Stack,
  usePrivacyMask,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useToday } from '../../../shared/session';
import { MARK_KINDS } from '../calendarMarks';
import { findNearbyEntries } from '../nearbyEntries';
import { CycleDial } from './CycleDial';

/** The field of the prediction whose date each state's second line names. */
const DETAIL_DATE_FIELDS = {
  period: 'fertileWindowStart',
  before_window: 'fertileWindowStart',
  fertile: 'ovulationDate',
  after_window: 'nextPeriodStart',
  due: 'nextPeriodStartMax',
  late: 'nextPeriodStart',
};

function PausedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CirclePause}
      title={t('cycle.headline.paused')}
      message={t('cycle.detail.paused')}
      action={{
        label: t('cycle.openHealthProfile'),
        onPress: () => navigation.navigate('HealthProfile'),
      }}
    />
  );
}

function CurrentCycle({ cycle: { entries, prediction, status }, onEditPeriod, onLogTest }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const today = useToday();
  const { state, cycleDay, dayCount } = status;
  const { entryToEnd } = findNearbyEntries(entries, today);
  const isPeriodOpen = !isMasked && entryToEnd?.periodEnd === null;

  return (
    <>
      <CycleDial entry={entries.at(-1)} prediction={prediction} cycleDay={cycleDay} />
      <Stack gap="xs">
        <PrivateText variant="h2" align="center">
          {t(`cycle.headline.${state}`, { count: dayCount })}
        </PrivateText>
        <PrivateText variant="small" color="textSecondary" align="center">
          {t(`cycle.detail.${state}`, {
            date: formatDate(prediction[DETAIL_DATE_FIELDS[state]], 'weekday'),
          })}
        </PrivateText>
      </Stack>
      <Stack gap="xs">
        <Button
          icon={MARK_KINDS.period.icon}
          title={isPeriodOpen ? t('cycle.logPeriodEnd') : t('cycle.logPeriod')}
          onPress={() => onEditPeriod(isPeriodOpen ? { ...entryToEnd, periodEnd: today } : {})}
        />
        <Button
          variant="text"
          icon={MARK_KINDS.ovulationTest.icon}
          title={t('cycle.test.log')}
          onPress={() => onLogTest(today)}
        />
      </Stack>
    </>
  );
}

export function StatusCard(props) {
  const { t } = useTranslation();
  const { state, cycleDay } = props.cycle.status;
  return (
    <Card>
      {cycleDay !== null && <CurrentCycle {...props} />}
      {state === 'paused' && <PausedState />}
      {(state === 'empty' || state === 'outdated') && (
        <EmptyState
          icon={CalendarHeart}
          tone="rose"
          title={t(`cycle.headline.${state}`)}
          message={t(`cycle.detail.${state}`)}
          action={{
            label: t('cycle.logPeriod'),
            icon: MARK_KINDS.period.icon,
            onPress: () => props.onEditPeriod({}),
          }}
        />
      )}
    </Card>
  );
}
