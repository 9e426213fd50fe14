import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';

const STATUS_STYLES = {
  uploaded: { icon: ScanText, tone: 'info' },
  reading: { icon: ScanText, tone: 'info' },
  needs_confirm: { icon: ListChecks, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'error' },
  confirmed: { icon: FileText, tone: 'primary' },
};

function ReportRow({ report }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { id, status, collectedOn, labName, rowCount } = report;
  const isConfirmed = status === 'confirmed';
  const summary = isConfirmed
    ? t('reports.resultCount', { count: rowCount })
    : t(`reports.statuses.${status}`);
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={formatDate(collectedOn, 'long')}
      titleVariant="bodyStrong"
      subtitle={[summary, labName].filter(Boolean).join(' · ')}
      onPress={() =>
        navigation.navigate(isConfirmed ? 'ReportDetail' : 'ConfirmResults', { reportId: id })
      }
    />
  );
}

export function ReportGroup({ title, reports }) {
  if (reports.length === 0) return null;
  return (
    <ListGroup title={title}>
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </ListGroup>
  );
}
