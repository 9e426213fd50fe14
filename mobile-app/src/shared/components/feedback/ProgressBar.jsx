import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radii, useTheme } from '../../theme';
import { useMotionDuration } from '../basics/useMotionDuration';

export function ProgressBar({ percent, label, tone = 'primary' }) {
  const { colors } = useTheme();
  const value = Math.round(Math.min(Math.max(percent || 0, 0), 100));
  const fillStyle = {
    width: `${value}%`,
    backgroundColor: colors[tone],
    transitionProperty: 'width',
    transitionDuration: useMotionDuration(250),
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.bar, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
