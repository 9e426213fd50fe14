import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { UploadPrompt } from '../../markers';
import { useReports } from '../../reports';

const PENDING_STATUSES = ['uploaded', 'reading', 'needs_confirm'];

/** Renders nothing while a first report is already on its way. */
export function FirstReportCard() {
  const { t } = useTranslation();
  const { data: reports } = useReports();
  if (reports?.some(({ status }) => PENDING_STATUSES.includes(status))) return null;
  return (
    <Card padding="none" style={styles.card}>
      <UploadPrompt
        icon={Sprout}
        title={t('home.firstReport.title')}
        message={t('home.firstReport.message')}
        uploadLabel={t('home.firstReport.upload')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.card },
});
