import { useTranslation } from 'react-i18next';
import { useReports } from '../queries';
import { ReportGroup } from './ReportGroup';

/** The reports that are being read, await confirmation or have failed. */
export function PendingReportsCard() {
  const { t } = useTranslation();
  const { data: reports = [] } = useReports();
  const pendingReports = reports.filter(({ status }) => status !== 'confirmed');
  return (
    <ReportGroup
      title={t('reports.list.pending', { count: pendingReports.length })}
      reports={pendingReports}
    />
  );
}
