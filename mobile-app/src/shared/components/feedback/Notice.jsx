import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, withOpacity } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Pressable } from '../controls/Pressable';
import { Row, Stack } from '../layout/Stack';
import { getToneIcon } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

export function Notice({
  tone = 'info',
  title,
  message,
  icon = getToneIcon(tone),
  action,
  onDismiss,
  isAlert,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(isAlert && message);
  const colorStyle = {
    backgroundColor: colors.tints[tone],
    borderColor: withOpacity(colors[tone], 0.2),
  };
  return (
    <Row
      gap="ms"
      align="flex-start"
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, colorStyle]}
    >
      <Icon icon={icon} color={tone} />
      <Stack gap="xs" isFlexible>
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {children}
        {action && (
          <Pressable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size={16} color={tone} />
          </Pressable>
        )}
      </Stack>
      {onDismiss && (
        <IconButton
          isPlain
          icon={X}
          color="textSecondary"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </Row>
  );
}

export function DisclaimerBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row align="flex-start" style={[styles.disclaimer, { backgroundColor: colors.fill }]}>
      <Icon icon={Info} size={16} />
      <Text variant="caption" color="textSecondary" isFlexible>
        {t('common.disclaimerBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md, borderWidth: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -spacing.ms,
  },
  actionLabel: { flexShrink: 1 },
  dismissButton: { margin: -spacing.ms },
  disclaimer: { padding: spacing.ms, borderRadius: radii.md },
});
