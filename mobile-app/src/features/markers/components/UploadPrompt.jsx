import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState } from '../../../shared/components';
import { spacing } from '../../../shared/theme';

/** The empty state of a screen that needs results, with both ways of adding them. */
export function UploadPrompt({ uploadLabel, ...stateProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...stateProps}
      action={{
        label: uploadLabel ?? t('markers.empty.upload'),
        icon: FileUp,
        onPress: () => navigation.navigate('UploadReport'),
      }}
    >
      <Button
        variant="text"
        title={t('reports.upload.typeInstead')}
        onPress={() => navigation.navigate('ManualEntry')}
        style={styles.manualEntryButton}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  manualEntryButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
