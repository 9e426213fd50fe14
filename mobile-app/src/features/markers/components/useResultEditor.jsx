import { resultChangesSchema } from '@seedleaf/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  FormSheet,
  PrivacyGate,
  useDisclosure,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useDeleteResult, useEditResult } from '../queries';
import { useMarkerFormat } from '../useMarkerFormat';
import { getResultFormValues, ResultFields } from './ResultFields';

function EditResultSheet({ result, form, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getName } = useMarkerFormat();
  const toast = useToast();
  const editResult = useEditResult();
  const deleteResult = useDeleteResult();
  const deletionSheet = useDisclosure();
  const { isSubmitting } = form.formState;
  const description = { name: getName(result), date: formatDate(result.measuredOn, 'long') };

  async function submitChanges(changes) {
    await editResult.mutateAsync({ id: result.id, changes });
    toast.showSuccess(t('markers.edit.saved'));
    onClose();
  }

  async function handleDelete() {
    await deleteResult.mutateAsync({ id: result.id });
    toast.showSuccess(t('markers.edit.deleted'));
    deletionSheet.close();
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('markers.edit.title', description)}
      description={t('markers.edit.introduction', description)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitChanges}
    >
      <PrivacyGate>
        <ResultFields control={form.control} markerCode={result.markerCode} />
      </PrivacyGate>
      <Button
        variant="dangerText"
        icon={Trash2}
        title={t('markers.edit.delete')}
        isDisabled={isSubmitting}
        onPress={deletionSheet.open}
      />
      <ConfirmationSheet
        isVisible={deletionSheet.isVisible}
        onClose={deletionSheet.close}
        onConfirm={handleDelete}
        title={t('markers.edit.deleteTitle')}
        message={t('markers.edit.deleteMessage', description)}
        confirmLabel={t('markers.edit.deleteConfirm')}
      />
    </FormSheet>
  );
}

/** Returns the `editorSheet` to render and `openEditor(result)`, which edits or deletes a result. */
export function useResultEditor() {
  const [result, setResult] = useState(null);
  const { isVisible, open, close } = useDisclosure();
  const { decimalSeparator } = useFormatters();
  const form = useSchemaForm(resultChangesSchema, getResultFormValues({}));

  function openEditor(selectedResult) {
    form.reset(getResultFormValues(selectedResult, decimalSeparator));
    setResult(selectedResult);
    open();
  }

  const editorSheet = result && (
    <EditResultSheet result={result} form={form} isVisible={isVisible} onClose={close} />
  );
  return { editorSheet, openEditor };
}
