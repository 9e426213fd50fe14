import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Notice, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { NextStepsCard } from '../../protocol';
import { DraftTasks } from './DraftTasks';
import { MemberCard } from './MemberCard';
import { ResultTrends } from './ResultTrends';
import { SafetyWarnings } from './SafetyWarnings';

function describeChanges(t, { approvedVersion, tasks, droppedTasks }) {
  if (approvedVersion === null) return t('review.draft.firstPlan');
  const countTasks = (change) => tasks.filter((task) => task.change === change).length;
  return t('review.draft.changes', {
    version: approvedVersion,
    addedCount: countTasks('added'),
    changedCount: countTasks('changed'),
    droppedCount: droppedTasks.length,
  });
}

export function DraftDetails({ data: draft }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return (
    <>
      <Stack gap="xs">
        <Text variant="h3" isHeading>
          {t('review.draft.title', { version: draft.version })}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('review.draft.summary', {
            time: formatRelativeTime(draft.queuedAt),
            changes: describeChanges(t, draft),
          })}
        </Text>
      </Stack>
      {draft.reviewNote && (
        <Notice
          tone="warning"
          icon={MessageSquareText}
          title={
            draft.status === 'draft' ? t('review.draft.rejected') : t('review.draft.earlierNote')
          }
          message={draft.reviewNote}
        />
      )}
      <SafetyWarnings warnings={draft.warnings.filter(({ taskKeys }) => taskKeys.length === 0)} />
      <MemberCard basis={draft.basis} />
      <ResultTrends results={draft.results} healthProfile={draft.basis.healthProfile} />
      <NextStepsCard nextSteps={draft.nextSteps} />
      <DraftTasks draft={draft} />
    </>
  );
}
