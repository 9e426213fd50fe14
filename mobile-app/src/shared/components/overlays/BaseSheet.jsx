import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { useMotionDuration } from '../basics/useMotionDuration';
import { useModalQueue } from './OverlayLayer';
import { NestedSheetPortal, SheetModal, useIsInSheet } from './SheetModal';
import { SheetPanel } from './SheetPanel';
import { useDelayedReset } from './useDelayedReset';

const CLOSED_POSITION = { transform: [{ translateY: '100%' }] };
const OPEN_POSITION = { transform: [{ translateY: '0%' }] };
const OPENING = {
  durationMs: 280,
  easing: cubicBezier(0.22, 1, 0.36, 1),
  scrimKeyframes: { from: { opacity: 0 }, to: { opacity: 1 } },
  panelKeyframes: { from: CLOSED_POSITION, to: OPEN_POSITION },
};
const CLOSING = {
  durationMs: 200,
  easing: 'ease-in',
  scrimKeyframes: { from: { opacity: 1 }, to: { opacity: 0 } },
  panelKeyframes: { from: OPEN_POSITION, to: CLOSED_POSITION },
};

/** The modal, scrim and transition of every sheet. */
export function BaseSheet({ isVisible, ...panelProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const transition = isVisible ? OPENING : CLOSING;
  const animationDuration = useMotionDuration(transition.durationMs);
  const isMounted = useDelayedReset(Boolean(isVisible), animationDuration);
  const isNested = useIsInSheet();
  const isModalPresented = useModalQueue(isMounted && !isNested);
  if (isNested ? !isMounted : !isModalPresented) return null;

  const Container = isNested ? NestedSheetPortal : SheetModal;
  const closeSheet = () => panelProps.onClose();
  const createAnimation = (animationName) =>
    animationDuration > 0 && {
      animationName,
      animationDuration,
      animationTimingFunction: transition.easing,
      animationFillMode: 'both',
    };

  return (
    <Container title={panelProps.title} onClose={closeSheet}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim },
          createAnimation(transition.scrimKeyframes),
        ]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View
          style={[
            styles.frame,
            { paddingTop: insets.top + spacing.xl },
            !isVisible && styles.closing,
            createAnimation(transition.panelKeyframes),
          ]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={closeSheet}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <SheetPanel {...panelProps} onClose={closeSheet} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Container>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { outlineWidth: 0 },
  frame: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
});
