import { useReducedMotion } from 'react-native-reanimated';

/** Returns `durationMs`, or 0 when the system asks for reduced motion. */
export function useMotionDuration(durationMs) {
  return useReducedMotion() ? 0 : durationMs;
}
