import { getMarker, submittedRowSchema } from '@seedleaf/domain';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  FormSheet,
  FormTextField,
  PrivacyGate,
  useDisclosure,
  useSchemaForm,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { getResultFormValues, ResultFields } from '../../markers';
import { RowCrop } from '../components/RowCrop';
import { getCropUrl } from '../queries';
import { TestPickerSheet } from './TestPickerSheet';

/** Edits `draft.row`, and calls `onSave` with the parsed row. A new draft has no `key`. */
export function RowSheet({
  draft: { key, row, originalRow },
  reportId,
  isVisible,
  onClose,
  onSave,
}) {
  const { t } = useTranslation();
  const testPicker = useDisclosure();
  const { decimalSeparator } = useFormatters();
  const form = useSchemaForm(submittedRowSchema, {
    printedName: '',
    sourceRowIndex: null,
    ...row,
    ...getResultFormValues(row, decimalSeparator),
  });
  const { control } = form;
  const markerCode = useWatch({ control, name: 'markerCode' });
  const isNew = key === undefined;
  const fields = <ResultFields control={control} markerCode={markerCode} />;

  function selectMarker(selectedCode) {
    form.setValue('markerCode', selectedCode, { shouldDirty: true });
    // An added row has no printed name of its own, so it takes the new marker's.
    if (!originalRow && selectedCode !== markerCode) form.setValue('printedName', '');
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={isNew ? t('reports.editor.add') : t('reports.editor.edit')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={onSave}
    >
      {originalRow?.hasCrop && (
        <RowCrop url={getCropUrl(reportId, originalRow)} name={originalRow.printedName} />
      )}
      <ActionRow
        icon={TestTube}
        title={getMarker(markerCode)?.name ?? t('reports.editor.otherTest')}
        subtitle={markerCode ? t('reports.editor.changeMarker') : t('reports.editor.assignMarker')}
        onPress={testPicker.open}
      />
      {markerCode === null && (
        <FormTextField control={control} name="printedName" label={t('reports.editor.testName')} />
      )}
      {isNew ? fields : <PrivacyGate>{fields}</PrivacyGate>}
      <TestPickerSheet
        disclosure={testPicker}
        selectedCodes={[markerCode]}
        onSelect={selectMarker}
      />
    </FormSheet>
  );
}
