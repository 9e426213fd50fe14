import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radii, spacing, useTheme } from '../../theme';
import { Glass } from '../basics/Glass';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 400;

function useDragToDismiss(onDismiss) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss();
      // The owner may refuse the dismissal, so the offset always returns to 0.
      offset.set(withTiming(0, { duration: 400 }));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}

export function SheetPanel({ title, isTitleHidden, onClose, footer, isMenu, children }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToDismiss(onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        styles.corners,
        shadows.modal,
        { paddingBottom: insets.bottom },
        !isMenu && { backgroundColor: colors.surface },
        dragStyle,
      ]}
    >
      {isMenu && <Glass style={styles.corners} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
          {!isTitleHidden && (
            <Row>
              <Text variant="h3" maxFontSizeMultiplier={1.5} isHeading isFlexible>
                {title}
              </Text>
              <IconButton
                isPlain
                icon={X}
                color="textSecondary"
                label={t('common.close')}
                onPress={onClose}
                style={styles.closeButton}
              />
            </Row>
          )}
        </View>
      </GestureDetector>

      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <View style={[styles.content, styles.footer, { borderColor: colors.border }]}>
          {footer}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  corners: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  header: {
    paddingHorizontal: spacing.card,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radii.pill, opacity: 0.5 },
  closeButton: { marginRight: -spacing.ms },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingTop: spacing.xs,
    paddingBottom: spacing.card,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.ms,
    paddingBottom: spacing.ms,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
