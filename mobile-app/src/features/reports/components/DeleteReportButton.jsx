import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, IconButton, useDisclosure, useToast } from '../../../shared/components';
import { useDeleteReport } from '../queries';

/** Asks, deletes `report`, calls `onDeleted` and leaves the screen. */
export function DeleteReportButton({ report, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const sheet = useDisclosure();
  const deleteReport = useDeleteReport(report.id);

  async function handleConfirm() {
    await deleteReport.mutateAsync();
    toast.showSuccess(t('reports.deletion.done'));
    sheet.close();
    onDeleted?.();
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Trash2} label={t('reports.deletion.action')} onPress={sheet.open} />
      <ConfirmationSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onConfirm={handleConfirm}
        title={t('reports.deletion.title')}
        message={
          report.status === 'confirmed'
            ? t('reports.deletion.savedMessage')
            : t('reports.deletion.unsavedMessage')
        }
        confirmLabel={t('common.delete')}
      />
    </>
  );
}
