import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { countDaysBetween, getToday } from '@seedleaf/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { ReferralNotices } from '../../markers';
import { useCheckTask, useSeenPlanVersion } from '../queries';
import { isTimeSensitive, NextStepsCard } from './NextStepsCard';
import { PillarCards } from './PillarCards';
import { ProgressCard } from './ProgressCard';
import { RowCard } from './RowCard';
import { TaskRow } from './TaskRow';

/** How long after approval time-sensitive next steps stay above the tasks. */
const LEADING_STEP_DAY_COUNT = 7;

function PendingUpdateNotices({ suspendedTasks, scrollRef }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const isFocused = useIsFocused();
  // The member may be far down the list, where the health profile's link is, when a task is paused.
  useEffect(() => {
    if (isFocused && suspendedTasks.length > 0)
      scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, suspendedTasks.length, isFocused]);
  return (
    <>
      {suspendedTasks.map(({ id, title, suspensionReason }) => (
        <Notice
          key={id}
          tone="warning"
          icon={CirclePause}
          title={t('protocol.suspended.title', { title })}
          message={t('protocol.suspended.message', { reason: isMasked ? '' : suspensionReason })}
        />
      ))}
      <ReferralNotices isPersistent />
      <Notice icon={Hourglass} message={t('protocol.updateInReview')} />
    </>
  );
}

export function ActivePlan({ protocol, scrollRef }) {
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

  const renderTask = useCallback(
    (task) => <TaskRow key={task.key} task={task} onCheck={checkTask} />,
    [checkTask],
  );

  const nextStepsCard = <NextStepsCard nextSteps={nextSteps} hasMarkerLinks />;
  const approvedOn = getToday(new Date(approvedAt), timeZone);
  // During a review, the referral notices lead instead: they follow the newest results.
  const hasLeadingSteps =
    nextSteps.some(isTimeSensitive) &&
    !protocol.isUpdateInReview &&
    countDaysBetween(approvedOn, date) < LEADING_STEP_DAY_COUNT;
  return (
    <>
      {protocol.isUpdateInReview && (
        <PendingUpdateNotices suspendedTasks={protocol.suspendedTasks} scrollRef={scrollRef} />
      )}
      {hasLeadingSteps && nextStepsCard}
      <ProgressCard protocol={protocol} />
      <PillarCards tasks={tasks} renderTask={renderTask} />
      <RowCard title={t('protocol.completedThisWeek')} icon={CalendarCheck} tone="success">
        {protocol.completedWeeklyTasks.map(renderTask)}
      </RowCard>
      {!hasLeadingSteps && nextStepsCard}
      <Text variant="caption" color="textMuted" align="center">
        {t('protocol.approval', { version, date: formatDate(approvedOn) })}
      </Text>
    </>
  );
}
