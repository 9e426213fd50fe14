import { draftRejectionSchema, MAX_REVIEW_NOTE_LENGTH } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField, useSchemaForm, useToast } from '../../../shared/components';
import { useDraftAction } from '../queries';

export function RejectionSheet({ draft, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const draftAction = useDraftAction(draft);
  // A new note replaces the last one, so it starts from that text.
  const form = useSchemaForm(draftRejectionSchema, { note: draft.reviewNote ?? '' });

  async function submitRejection({ note }) {
    await draftAction.mutateAsync({ actionName: 'reject', note });
    toast.showSuccess(t('review.rejection.rejected'));
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('review.rejection.title')}
      description={t('review.rejection.message')}
      form={form}
      submitLabel={t('review.rejection.confirm')}
      onSubmit={submitRejection}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t('review.rejection.note')}
        isMultiline
        counterLimit={MAX_REVIEW_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
