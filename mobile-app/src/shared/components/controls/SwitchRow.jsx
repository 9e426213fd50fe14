import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useServices } from '../../services';
import { radii, useTheme } from '../../theme';
import { useMotionDuration } from '../basics/useMotionDuration';
import { ListRow } from '../layout/ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 3;

/** The whole row is the switch, so its indicator is drawn rather than a second, nested control. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const trackStyle = value
    ? { backgroundColor: colors.primarySolid, borderColor: colors.primarySolid }
    : { backgroundColor: colors.fill, borderColor: colors.inputBorder };
  const thumbStyle = {
    backgroundColor: value ? colors.onPrimary : colors.inputBorder,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }, { scale: value ? 1 : 0.7 }],
    transitionProperty: 'transform',
    transitionDuration: useMotionDuration(160),
  };

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <ListRow
      label={title}
      {...rowProps}
      title={title}
      subtitle={subtitle}
      accessibilityHint={subtitle}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={handlePress}
      hasChevron={false}
      right={
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET - 1,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
