import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useReports } from '../../reports';

const PENDING_STATUSES = ['uploaded', 'reading', 'needs_confirm'];

/** Renders nothing while a first report is already on its way. */
export function FirstReportCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: reports } = useReports();
  if (reports?.some(({ status }) => PENDING_STATUSES.includes(status))) return null;
  return (
    <Card padding="none" style={styles.card}>
      <EmptyState
        icon={Sprout}
        title={t('home.firstReport.title')}
        message={t('home.firstReport.message')}
        action={{
          label: t('home.firstReport.upload'),
          icon: FileUp,
          onPress: () => navigation.navigate('UploadReport'),
        }}
      >
        <Button
          variant="text"
          title={t('home.firstReport.manualEntry')}
          onPress={() => navigation.navigate('ManualEntry')}
          style={styles.manualEntryButton}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.card },
  manualEntryButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
