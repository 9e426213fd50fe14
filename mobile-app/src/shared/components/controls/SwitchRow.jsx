import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useServices } from '../../services';
import { radii, useTheme } from '../../theme';
import { useMotionDuration } from '../basics/useMotionDuration';
import { ListRow } from '../layout/ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The whole row is the switch, so its indicator is drawn rather than a second, nested control. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const thumbStyle = {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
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
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.primarySolid : colors.inputBorder },
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
