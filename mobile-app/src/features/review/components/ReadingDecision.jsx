import { resultChangesSchema } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  FormFooter,
  Sheet,
  Text,
  useFormSubmit,
  useSchemaForm,
  useSheetRequest,
  useToast,
} from '../../../shared/components';
import { getResultFormValues, ResultFields } from '../../markers';
import { useReviewAction } from '../queries';
import { ReadingCrop } from './ReadingDetails';

function CorrectionSheet({ reading, isVisible, onClose, onSave }) {
  const { t } = useTranslation();
  const form = useSchemaForm(resultChangesSchema, getResultFormValues(reading.result));
  const submitCorrection = useFormSubmit(form, onSave);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('review.reading.correctionTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <FormFooter
          control={form.control}
          title={t('review.reading.save')}
          onSubmit={submitCorrection}
        />
      }
    >
      <Text variant="small" color="textSecondary">
        {t('review.reading.correctionMessage')}
      </Text>
      <ReadingCrop {...reading} />
      <ResultFields control={form.control} markerCode={reading.result.markerCode} />
    </Sheet>
  );
}

export function ReadingDecision({ data: reading, isDisabled, onDecided }) {
  const { t } = useTranslation();
  const toast = useToast();
  const sheet = useSheetRequest();
  const reviewAction = useReviewAction({ kind: 'extraction', id: reading.result.id });

  async function resolveReading(changes) {
    const { correctedFrom } = await reviewAction.mutateAsync({ actionName: 'resolve', ...changes });
    toast.showSuccess(correctedFrom ? t('review.reading.corrected') : t('review.reading.verified'));
    sheet.close();
    onDecided();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('review.reading.correct')}
          isDisabled={isDisabled}
          onPress={() => sheet.open()}
        />
        <Button
          title={t('review.reading.verify')}
          isDisabled={isDisabled}
          isBusy={reviewAction.isPending}
          onPress={() => resolveReading({}).catch(toast.showError)}
        />
      </ButtonRow>
      <CorrectionSheet
        key={sheet.key}
        reading={reading}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onSave={resolveReading}
      />
    </>
  );
}
