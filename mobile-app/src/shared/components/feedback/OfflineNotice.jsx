import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../api';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';

export function OfflineNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" style={[styles.notice, { backgroundColor: colors.tints.neutral }]}>
      <Icon icon={CloudOff} size={14} />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {t('common.offlineNotice')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: '92%',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  message: { flexShrink: 1 },
});
