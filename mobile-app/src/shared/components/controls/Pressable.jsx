import { useState } from 'react';
import { Pressable as NativePressable, StyleSheet } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';
import { useMotionDuration } from '../basics/useMotionDuration';

const AnimatedPressable = createAnimatedComponent(NativePressable);

/** The base of every control: press feedback and a mandatory accessibility `label`. */
export function Pressable({ label, role = 'button', isDisabled, style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const transitionDuration = useMotionDuration(isPressed ? 100 : 200);
  if (!label) console.error(`Pressable with role "${role}" requires a non-empty "label" prop.`);

  const scaleStyle = transitionDuration > 0 && {
    transform: [{ scale: isPressed ? 0.97 : 1 }],
    transitionProperty: 'transform',
    transitionDuration,
  };
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={Boolean(isDisabled)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
      style={[style, scaleStyle, isPressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.55 },
});
