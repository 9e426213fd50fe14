import {
  applyTaskEdit,
  getMarker,
  getTaskContent,
  listSafetyWarnings,
  MAX_TASK_TITLE_LENGTH,
  MAX_TASK_WHY_LENGTH,
  PILLARS,
  TASK_FREQUENCIES,
  taskContentSchema,
} from '@seedleaf/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceChips,
  FormSheet,
  FormTextField,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useDraftAction } from '../queries';
import { SafetyWarnings } from './SafetyWarnings';

/** The warnings that the task would have, or would cause, if it were saved as typed. */
function LiveWarnings({ control, draft, taskKey }) {
  const values = useWatch({ control });
  if (!values.title) return null;
  const warnings = listSafetyWarnings(applyTaskEdit(draft.tasks, taskKey, values), draft.basis);
  const isRelevant = ({ key, taskKeys }) =>
    taskKeys.includes(taskKey) || !draft.warnings.some((warning) => warning.key === key);
  return <SafetyWarnings warnings={warnings.filter(isRelevant)} isAlert />;
}

export function TaskEditorSheet({ draft, task, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const draftAction = useDraftAction(draft);
  const form = useSchemaForm(taskContentSchema, getTaskContent(task));
  const { control } = form;
  const testedCodes = draft.basis.results.map(({ markerCode }) => markerCode);
  const markers = [...new Set([...task.linkedMarkerCodes, ...testedCodes])].map(getMarker);

  async function submitTask(content) {
    await draftAction.mutateAsync({ actionName: 'save-task', taskKey: task.key, ...content });
    toast.showSuccess(t('review.editor.saved'));
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={task.title ? t('review.editor.editTitle') : t('review.editor.addTitle')}
      form={form}
      submitLabel={t('review.editor.save')}
      onSubmit={submitTask}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('review.editor.title')}
        counterLimit={MAX_TASK_TITLE_LENGTH}
      />
      <LiveWarnings control={control} draft={draft} taskKey={task.key} />
      <FormTextField
        control={control}
        name="why"
        label={t('review.editor.why')}
        hint={t('review.editor.whyHint')}
        isMultiline
        counterLimit={MAX_TASK_WHY_LENGTH}
      />
      <FormChoiceChips
        control={control}
        name="pillar"
        label={t('review.editor.pillar')}
        options={PILLARS.map((value) => ({ value, label: t(`protocol.pillars.${value}`) }))}
      />
      <FormChoiceChips
        control={control}
        name="frequency"
        label={t('review.editor.frequency')}
        options={TASK_FREQUENCIES.map((value) => ({
          value,
          label: t(`review.task.frequencies.${value}`),
        }))}
      />
      {markers.length > 0 && (
        <FormChoiceChips
          control={control}
          name="linkedMarkerCodes"
          label={t('review.editor.markers')}
          isMultiple
          options={markers.map(({ code, name }) => ({ value: code, label: name }))}
        />
      )}
    </FormSheet>
  );
}
