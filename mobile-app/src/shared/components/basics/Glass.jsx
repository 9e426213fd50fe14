import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** A blurred surface that fills its parent. `style` sets the corner radii. */
export function Glass({ style }) {
  const { colors, isDark } = useTheme();
  // Android can blur only by redrawing a target view on every frame, so it gets an opaque surface.
  const hasBlur = Platform.OS !== 'android';
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, style]}>
      {hasBlur && (
        <BlurView intensity={70} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: hasBlur ? colors.glass : colors.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
