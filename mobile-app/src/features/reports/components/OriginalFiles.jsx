import { REPORT_FILE_EXTENSIONS } from '@seedleaf/domain';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../shared/api';
import { Icon, ListGroup, ListRow, useToast } from '../../../shared/components';
import { useFileSizeFormat } from '../useFileSizeFormat';

function OriginalFileRow({ report, fileIndex }) {
  const { t } = useTranslation();
  const toast = useToast();
  const formatFileSize = useFileSizeFormat();
  const { mimeType, byteCount } = report.files[fileIndex];
  const extension = REPORT_FILE_EXTENSIONS[mimeType];
  const number = fileIndex + 1;
  const shareFile = useApiMutation({
    mutationFn: (api) =>
      api.downloadAndShare(`/reports/${report.id}/files/${fileIndex}`, {
        fileName: `lab-report-${report.collectedOn}-${number}.${extension}`,
        mimeType,
      }),
    onError: (error) => toast.showError(error),
  });
  return (
    <ListRow
      icon={extension === 'pdf' ? FileText : ImageIcon}
      title={t('reports.detail.file', { count: report.files.length, number })}
      subtitle={
        shareFile.isPending
          ? t('reports.detail.downloading')
          : `${extension.toUpperCase()} · ${formatFileSize(byteCount)}`
      }
      right={<Icon icon={Share} />}
      hasChevron={false}
      isDisabled={shareFile.isPending}
      onPress={() => shareFile.mutate()}
    />
  );
}

export function OriginalFiles({ report }) {
  const { t } = useTranslation();
  if (report.files.length === 0) return null;
  return (
    <ListGroup title={t('reports.detail.original')}>
      {report.files.map((_, fileIndex) => (
        <OriginalFileRow key={fileIndex} report={report} fileIndex={fileIndex} />
      ))}
    </ListGroup>
  );
}
