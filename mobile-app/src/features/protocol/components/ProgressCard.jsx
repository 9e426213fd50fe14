import { calculateCompletionRate, listWeekProgress } from '@seedleaf/domain';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  Icon,
  ProgressBar,
  ProgressRing,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';

const getPercent = (doneCount, taskCount) => (taskCount > 0 ? (100 * doneCount) / taskCount : 0);

const DayRing = memo(function DayRing({ date, doneCount, taskCount, isToday }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const percent = getPercent(doneCount, taskCount);
  const counts = { date: formatDate(date, 'weekday'), doneCount, taskCount };
  return (
    <Stack gap="xs" style={styles.day}>
      <ProgressRing
        size={32}
        strokeWidth={4}
        percent={percent}
        color={percent === 100 ? colors.rings.green : colors.rings.violet}
        label={
          taskCount > 0
            ? t('protocol.progress.day', counts)
            : t('protocol.progress.dayWithoutPlan', counts)
        }
      >
        {percent === 100 && <Icon icon={Check} size={14} color="success" strokeWidth={3} />}
      </ProgressRing>
      <Text
        aria-hidden
        variant={isToday ? 'label' : 'caption'}
        color={isToday ? 'primary' : 'textSecondary'}
      >
        {formatDate(date, 'weekdayNarrow')}
      </Text>
    </Stack>
  );
});

function describeRemainder(t, { tasks }) {
  const openTasks = tasks.filter(({ done }) => !done);
  const count = openTasks.filter(({ frequency }) => frequency === 'weekly').length;
  if (openTasks.length === 0) return t('protocol.progress.allDone');
  if (count === openTasks.length) return t('protocol.progress.dailyDone', { count });
  return count > 0
    ? t('protocol.progress.weeklyOpen', { count })
    : t('protocol.progress.keepGoing');
}

export const ProgressCard = memo(function ProgressCard({ protocol }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { date, doneCount, taskCount } = protocol;
  const percent = getPercent(doneCount, taskCount);
  const weekPercent = formatPercent(100 * (calculateCompletionRate(protocol) ?? 0));
  return (
    <Card>
      <Row justify="space-between" align="baseline" isWrapping>
        <Text variant="h2" isTabular>
          {t('protocol.progress.count', { doneCount, taskCount })}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatDate(date, 'weekday')}
        </Text>
      </Row>
      <ProgressBar
        percent={percent}
        label={t('protocol.progress.today')}
        tone={percent === 100 ? 'success' : 'primary'}
      />
      <Text variant="small" color="textSecondary">
        {describeRemainder(t, protocol)}
      </Text>
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text variant="label">{t('protocol.progress.week')}</Text>
        <Text variant="small" color="textSecondary" isTabular>
          {t('protocol.progress.weekRate', { percent: weekPercent })}
        </Text>
      </Row>
      <Row gap="none" justify="space-between" align="flex-start">
        {listWeekProgress(protocol).map((day) => (
          <DayRing key={day.date} {...day} isToday={day.date === date} />
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ day: { alignItems: 'center' } });
