import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { FadeIn } from '../basics/FadeIn';
import { IconTile } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { getToneIcon } from '../feedback/toneIcons';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row } from '../layout/Stack';
import { dismissToast, useToastStore } from './toastStore';

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;

/** Announces and expires toasts. Mounted once, whereas Toast moves to the topmost layer. */
export function ToastController() {
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      dismissToast,
      toast.tone === 'error' ? ERROR_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => dismissToast, []);

  return null;
}

export function Toast() {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const colorStyle = { backgroundColor: colors.surface, borderColor: colors[toast.tone] };
  return (
    <View role="alert" style={[styles.container, { top: insets.top + spacing.sm }]}>
      <FadeIn key={toast.message} style={[styles.toast, colorStyle, shadows.toast]}>
        <Row gap="ms" style={styles.content}>
          <IconTile icon={getToneIcon(toast.tone)} tone={toast.tone} size={32} />
          <Text variant="label" isFlexible>
            {toast.message}
          </Text>
        </Row>
        <IconButton
          isPlain
          icon={X}
          color="textSecondary"
          label={t('common.dismiss')}
          onPress={dismissToast}
        />
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    // Covers the header's title, but neither the back button nor a notice that the action raised.
    left: spacing.card + MIN_TOUCH_SIZE + spacing.sm,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderLeftWidth: 4,
  },
  content: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.ms },
});
