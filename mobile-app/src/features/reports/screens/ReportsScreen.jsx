import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryState, Screen } from '../../../shared/components';
import { UploadPrompt } from '../../markers';
import { PendingReportsCard } from '../components/PendingReportsCard';
import { ReportGroup } from '../components/ReportGroup';
import { useReports } from '../queries';

const getYear = ({ collectedOn }) => collectedOn.slice(0, 4);

function SavedReports({ reports }) {
  const savedReports = reports.filter(({ status }) => status === 'confirmed');
  return [...new Set(savedReports.map(getYear))].map((year) => (
    <ReportGroup
      key={year}
      title={year}
      reports={savedReports.filter((report) => getYear(report) === year)}
    />
  ));
}

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useReports();
  const uploadAction = {
    label: t('reports.list.upload'),
    icon: Plus,
    onPress: () => navigation.navigate('UploadReport'),
  };
  const emptyState = (
    <UploadPrompt
      icon={FileText}
      title={t('reports.list.emptyTitle')}
      message={t('reports.list.emptyMessage')}
    />
  );
  return (
    <Screen
      title={t('reports.list.title')}
      headerRight={query.data?.length > 0 && <IconButton {...uploadAction} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} isEmpty={(reports) => reports.length === 0} empty={emptyState}>
        {(reports) => (
          <>
            <PendingReportsCard />
            <SavedReports reports={reports} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
