import { useFocusEffect } from '@react-navigation/native';
import { getToday } from '@seedleaf/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { ReferralNotices } from '../../markers';
import { useCheckTask, useSeenPlanVersion } from '../queries';
import { isTimeSensitive, NextStepsCard } from './NextStepsCard';
import { PillarCards } from './PillarCards';
import { ProgressCard } from './ProgressCard';
import { RowCard } from './RowCard';
import { TaskRow } from './TaskRow';

function PendingUpdateNotices({ inactiveTasks }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  return (
    <>
      {inactiveTasks
        .filter(({ suspensionReason }) => suspensionReason)
        .map(({ id, title, suspensionReason }) => (
          <Notice
            key={id}
            tone="warning"
            icon={CirclePause}
            title={t('protocol.suspended.title', { title })}
            message={t('protocol.suspended.message', { reason: isMasked ? '' : suspensionReason })}
          />
        ))}
      <ReferralNotices />
      <Notice icon={Hourglass} message={t('protocol.updateInReview')} />
    </>
  );
}

export function ActivePlan({ protocol }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useUser();
  const { date, version, approvedAt, tasks, nextSteps } = protocol;
  const checkTask = useCheckTask(date);
  const [, setSeenVersion] = useSeenPlanVersion();
  useFocusEffect(
    useCallback(() => {
      setSeenVersion(version);
    }, [setSeenVersion, version]),
  );

  const nextStepsCard = <NextStepsCard nextSteps={nextSteps} hasMarkerLinks />;
  const hasTimeSensitiveStep = nextSteps.some(isTimeSensitive);
  const approvedOn = formatDate(getToday(new Date(approvedAt), timeZone));
  return (
    <>
      {protocol.isUpdateInReview && <PendingUpdateNotices inactiveTasks={protocol.inactiveTasks} />}
      {hasTimeSensitiveStep && nextStepsCard}
      <ProgressCard protocol={protocol} />
      <PillarCards
        tasks={tasks}
        renderTask={(task) => <TaskRow key={task.key} task={task} onCheck={checkTask} />}
      />
      <RowCard title={t('protocol.completedThisWeek')} icon={CalendarCheck} tone="success">
        {protocol.completedWeeklyTasks.map(({ key, title }) => (
          <ListRow key={key} title={title} />
        ))}
      </RowCard>
      {!hasTimeSensitiveStep && nextStepsCard}
      <Text variant="caption" color="textMuted" align="center">
        {t('protocol.approval', { version, date: approvedOn })}
      </Text>
    </>
  );
}
