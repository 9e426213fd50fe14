import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  useSheetRequest,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { DeleteReportButton } from '../components/DeleteReportButton';
import { EditReportSheet } from '../components/EditReportSheet';
import { OriginalFiles } from '../components/OriginalFiles';
import { ReportResults } from '../components/ReportResults';
import { useReport, useReports } from '../queries';

function ReportSummary({ report, onCompare }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const editSheet = useSheetRequest();
  const { data: reports = [] } = useReports();
  const canCompare = reports.some(({ id, status }) => id !== report.id && status === 'confirmed');
  const date = formatDate(report.collectedOn, 'long');
  const labName = report.labName ?? t('reports.detail.noLabName');
  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={date}
          titleVariant="h3"
          subtitle={labName}
          label={[date, labName, t('reports.detail.edit')].join(', ')}
          right={<Icon icon={Pencil} size={18} color="primary" />}
          hasChevron={false}
          onPress={() => editSheet.open(report)}
        />
        {canCompare && (
          <ListRow icon={ArrowLeftRight} title={t('reports.detail.compare')} onPress={onCompare} />
        )}
      </ListGroup>
      <EditReportSheet
        key={editSheet.key}
        report={report}
        isVisible={editSheet.isVisible}
        onClose={editSheet.close}
      />
    </>
  );
}

export function ReportDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = useReport(reportId);
  return (
    <Screen
      title={t('reports.detail.title')}
      headerRight={query.data && <DeleteReportButton report={query.data} />}
    >
      <QueryState query={query}>
        {(report) => (
          <>
            <ReportSummary
              report={report}
              onCompare={() => navigation.navigate('CompareReports', { reportId })}
            />
            <OriginalFiles report={report} />
            <ReportResults reportId={reportId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
