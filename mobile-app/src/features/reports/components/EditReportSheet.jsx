import { useTranslation } from 'react-i18next';
import { FormFooter, Sheet, Text, useFormSubmit, useToast } from '../../../shared/components';
import { useEditReport } from '../queries';
import { ReportDetailsFields, useReportDetailsForm } from './ReportDetailsFields';

export function EditReportSheet({ report, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const editReport = useEditReport(report.id);
  const form = useReportDetailsForm(report);

  const submitChanges = useFormSubmit(form, async (changes) => {
    await editReport.mutateAsync(changes);
    toast.showSuccess(t('reports.detail.updated'));
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('reports.detail.edit')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <FormFooter control={form.control} title={t('common.save')} onSubmit={submitChanges} />
      }
    >
      <ReportDetailsFields control={form.control} />
      <Text variant="small" color="textSecondary">
        {t('reports.detail.editHint')}
      </Text>
    </Sheet>
  );
}
