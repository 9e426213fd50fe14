import Animated from 'react-native-reanimated';
import { useMotionDuration } from './useMotionDuration';

const STAGGER_MS = 60;
const MAX_DELAY_MS = 400;
const KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: 16 }, { scale: 0.97 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] },
};

/** The entry animation of a card; `index` staggers siblings. */
export function FadeIn({ index = 0, style, children }) {
  const animationDuration = useMotionDuration(320);
  const animation = animationDuration > 0 && {
    animationName: KEYFRAMES,
    animationDuration,
    animationDelay: Math.min(index * STAGGER_MS, MAX_DELAY_MS),
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  };
  return <Animated.View style={[animation, style]}>{children}</Animated.View>;
}
