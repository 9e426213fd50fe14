import { resultChangesSchema } from '@seedleaf/domain';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  ConfirmationSheet,
  FormSheet,
  useDisclosure,
  useSchemaForm,
  useSheetRequest,
  useToast,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { getResultFormValues, ResultFields } from '../../markers';
import { useReviewAction } from '../queries';
import { ReadingCrop } from './ReadingDetails';

function CorrectionSheet({ reading, isVisible, onClose, onSave }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const form = useSchemaForm(
    resultChangesSchema,
    getResultFormValues(reading.result, decimalSeparator),
  );
  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('review.reading.correctionTitle')}
      description={t('review.reading.correctionMessage')}
      form={form}
      submitLabel={t('review.reading.save')}
      onSubmit={onSave}
    >
      <ReadingCrop {...reading} />
      <ResultFields control={form.control} markerCode={reading.result.markerCode} />
    </FormSheet>
  );
}

export function ReadingDecision({ data: reading, isDisabled, onDecided }) {
  const { t } = useTranslation();
  const toast = useToast();
  const correction = useSheetRequest();
  const verification = useDisclosure();
  const reviewAction = useReviewAction({ kind: 'extraction', id: reading.result.id });

  async function resolveReading(changes) {
    const { correctedFrom } = await reviewAction.mutateAsync({ actionName: 'resolve', ...changes });
    toast.showSuccess(correctedFrom ? t('review.reading.corrected') : t('review.reading.verified'));
    correction.close();
    verification.close();
    onDecided();
  }

  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          title={t('review.reading.correct')}
          isDisabled={isDisabled}
          onPress={() => correction.open()}
        />
        <Button
          title={t('review.reading.verify')}
          isDisabled={isDisabled}
          onPress={verification.open}
        />
      </Columns>
      <ConfirmationSheet
        isVisible={verification.isVisible}
        onClose={verification.close}
        onConfirm={() => resolveReading({})}
        tone="success"
        icon={ScanText}
        title={t('review.reading.verificationTitle')}
        message={t('review.reading.verificationMessage')}
      />
      <CorrectionSheet
        key={correction.key}
        reading={reading}
        isVisible={correction.isVisible}
        onClose={correction.close}
        onSave={resolveReading}
      />
    </>
  );
}
