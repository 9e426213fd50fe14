import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  ListRow,
  useSheetRequest,
  useToast,
} from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { PillarCards, RowCard } from '../../protocol';
import { useDraftAction } from '../queries';
import { DraftTaskRow } from './DraftTaskRow';
import { TaskEditorSheet } from './TaskEditorSheet';

const BLANK_TASK = {
  pillar: 'lifestyle',
  title: '',
  why: '',
  frequency: 'daily',
  linkedMarkerCodes: [],
};

function OmittedTasks({ draft }) {
  const { t } = useTranslation();
  const toast = useToast();
  const draftAction = useDraftAction(draft);
  const restoreTask = (taskKey) =>
    draftAction.mutate(
      { actionName: 'restore-task', taskKey },
      {
        onSuccess: () => toast.showSuccess(t('review.task.restored')),
        onError: (error) => toast.showError(error),
      },
    );
  return (
    <>
      <RowCard
        title={t('review.draft.droppedTasks', { version: draft.approvedVersion })}
        icon={CircleMinus}
        tone="neutral"
      >
        {draft.droppedTasks.map(({ key, title, suspensionReason: reason }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={reason && t('review.draft.suspended', { reason })}
          />
        ))}
      </RowCard>
      <RowCard title={t('review.draft.removedTasks')} icon={Trash2} tone="neutral">
        {draft.removedTasks.map(({ key, title }) => (
          <ListRow
            key={key}
            title={title}
            right={
              <Button
                variant="text"
                isCompact
                title={t('review.task.restore')}
                label={t('review.task.restoreLabel', { title })}
                isDisabled={draftAction.isPending}
                onPress={() => restoreTask(key)}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}

export function DraftTasks({ draft }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const toast = useToast();
  const draftAction = useDraftAction(draft);
  const editor = useSheetRequest();
  const removal = useSheetRequest();

  async function removeTask() {
    await draftAction.mutateAsync({ actionName: 'remove-task', taskKey: removal.subject.key });
    toast.showSuccess(t('review.task.removed'));
    removal.close();
  }

  return (
    <>
      <PillarCards
        tasks={draft.tasks}
        renderTask={(task) => (
          <DraftTaskRow
            key={task.key}
            task={task}
            warnings={draft.warnings}
            onEdit={() => editor.open(task)}
            onRemove={() => removal.open(task)}
          />
        )}
      />
      <Button
        variant="outline"
        icon={Plus}
        title={t('review.editor.addTitle')}
        onPress={() => editor.open({ ...BLANK_TASK, key: createId() })}
      />
      <OmittedTasks draft={draft} />
      {editor.subject && (
        <TaskEditorSheet
          key={editor.key}
          draft={draft}
          task={editor.subject}
          isVisible={editor.isVisible}
          onClose={editor.close}
        />
      )}
      <ConfirmationSheet
        isVisible={removal.isVisible}
        onClose={removal.close}
        onConfirm={removeTask}
        icon={Trash2}
        title={t('review.task.removeTitle')}
        message={t('review.task.removeMessage', { title: removal.subject?.title ?? '' })}
        confirmLabel={t('common.remove')}
      />
    </>
  );
}
