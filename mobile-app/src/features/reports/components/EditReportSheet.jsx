import { useTranslation } from 'react-i18next';
import { FormSheet, useToast } from '../../../shared/components';
import { useEditReport } from '../queries';
import { ReportDetailsFields, useReportDetailsForm } from './ReportDetailsFields';

export function EditReportSheet({ report, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const editReport = useEditReport(report.id);
  const form = useReportDetailsForm(report);

  async function submitChanges(changes) {
    await editReport.mutateAsync(changes);
    toast.showSuccess(t('reports.detail.updated'));
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('reports.detail.edit')}
      description={t('reports.detail.editHint')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitChanges}
    >
      <ReportDetailsFields control={form.control} />
    </FormSheet>
  );
}
