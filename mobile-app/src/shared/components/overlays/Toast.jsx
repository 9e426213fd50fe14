import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, withOpacity } from '../../theme';
import { FadeIn } from '../basics/FadeIn';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Pressable } from '../controls/Pressable';
import { getToneIcon } from '../feedback/toneIcons';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { dismissToast, useToastStore } from './toastStore';

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;
const HEADER_BUTTON_INSET = spacing.card + MIN_TOUCH_SIZE + spacing.xs;
// The window width that each character needs for a message to fit between the header's buttons.
const WINDOW_WIDTH_PER_CHARACTER = 10;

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
  const { width, fontScale } = useWindowDimensions();
  if (!toast) return null;

  const fitsHeader = toast.message.length * fontScale * WINDOW_WIDTH_PER_CHARACTER <= width;
  const positionStyle = {
    top: insets.top + spacing.sm,
    paddingHorizontal: fitsHeader ? HEADER_BUTTON_INSET : spacing.md,
  };
  const colorStyle = {
    backgroundColor: colors.tints[toast.tone],
    borderColor: withOpacity(colors[toast.tone], 0.4),
  };
  return (
    <View role="alert" style={[styles.container, positionStyle]}>
      <FadeIn key={toast.message} style={styles.frame}>
        <Pressable
          label={toast.message}
          accessibilityHint={t('common.dismiss')}
          onPress={dismissToast}
          style={[styles.toast, colorStyle, shadows.toast]}
        >
          <Icon icon={getToneIcon(toast.tone)} color={toast.tone} />
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
        </Pressable>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: 480 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
});
