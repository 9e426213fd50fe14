import { useNavigation } from '@react-navigation/native';
import { listUnits } from '@seedleaf/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  EmptyState,
  FormError,
  navigateToTab,
  Screen,
  Text,
  useDiscardGuard,
  useDisclosure,
  useFormSubmit,
  useSheetRequest,
  useToast,
} from '../../../shared/components';
import { useMarkerFormat } from '../../markers';
import { DeleteReportButton } from '../components/DeleteReportButton';
import { ReportDetailsFields, useReportDetailsForm } from '../components/ReportDetailsFields';
import { DraftList } from './DraftList';
import { ReportNotices } from './ReportNotices';
import { createDrafts, hasDraftChanges, listKeptRows, reduceDrafts } from './rowDrafts';
import { RowSheet } from './RowSheet';
import { TestPickerSheet } from './TestPickerSheet';

/** A unit is prefilled only when the marker has no other, because a wrong one would go unnoticed. */
function createBlankDraft(markerCode) {
  const units = markerCode ? listUnits(markerCode) : [];
  return { row: { markerCode, unit: units.length === 1 ? units[0] : null } };
}

/**
 * The screen on which the rows of `report`, or typed rows without one, are checked and saved.
 * `onSave` receives `{ collectedOn, labName, rows }` and resolves to the confirmed report.
 */
export function ResultsEditor({ title, report, initialDetails = report, onSave }) {
  const { t } = useTranslation();
  const { getName } = useMarkerFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const listRef = useRef(null);
  const testPicker = useDisclosure();
  const rowSheet = useSheetRequest();
  const [drafts, dispatch] = useReducer(reduceDrafts, report?.rows ?? [], createDrafts);
  const form = useReportDetailsForm(initialDetails);
  const { isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty || hasDraftChanges(drafts));
  const rows = listKeptRows(drafts);

  // A refusal describes the rows as they were submitted.
  const { clearErrors } = form;
  useEffect(() => clearErrors('root.server'), [clearErrors, drafts]);

  const submitForm = useFormSubmit(form, async (details) => {
    const { id } = await onSave({ ...details, rows });
    toast.showSuccess(t('reports.editor.saved', { count: rows.length }));
    allowLeaving();
    navigateToTab(navigation, 'Markers', { confirmedReportId: id });
  });

  async function handleSubmit() {
    await submitForm();
    // Whatever can be refused, the details or a duplicated marker, is at the top of the list.
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function saveRow(row) {
    // A second tap can land while the sheet is closing.
    if (!rowSheet.isVisible) return;
    const { key } = rowSheet.subject;
    const type = key === undefined ? 'add' : 'edit';
    dispatch({ type, key, row });
    rowSheet.close();
    toast.showInfo(t(`reports.editor.feedback.${type}`, { name: getName(row) }));
  }

  const footer = drafts.length > 0 && (
    <>
      <FormError control={form.control} />
      <Columns>
        <Button
          variant="secondary"
          title={t('reports.editor.add')}
          isDisabled={isSubmitting}
          onPress={testPicker.open}
        />
        <Button title={t('reports.editor.save')} isBusy={isSubmitting} onPress={handleSubmit} />
      </Columns>
    </>
  );

  return (
    <Screen
      title={title}
      headerRight={report && <DeleteReportButton report={report} onDeleted={allowLeaving} />}
      isScrollable={false}
      footer={footer}
    >
      <DraftList
        ref={listRef}
        drafts={drafts}
        reportId={report?.id}
        dispatch={dispatch}
        onEdit={rowSheet.open}
        emptyState={
          <EmptyState
            icon={Keyboard}
            title={t('reports.editor.emptyTitle')}
            message={t('reports.editor.emptyMessage')}
            action={{ label: t('reports.editor.add'), icon: Plus, onPress: testPicker.open }}
          />
        }
      >
        {report?.rowCount > 0 && (
          <Text color="textSecondary">{t('reports.editor.introduction')}</Text>
        )}
        <ReportNotices report={report} form={form} />
        <ReportDetailsFields control={form.control} isNewReport={!report} />
      </DraftList>
      <TestPickerSheet
        disclosure={testPicker}
        selectedCodes={rows.map(({ markerCode }) => markerCode)}
        onSelect={(markerCode) => rowSheet.open(createBlankDraft(markerCode))}
      />
      {rowSheet.subject && (
        <RowSheet
          key={rowSheet.key}
          draft={rowSheet.subject}
          reportId={report?.id}
          isVisible={rowSheet.isVisible}
          onClose={rowSheet.close}
          onSave={saveRow}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
