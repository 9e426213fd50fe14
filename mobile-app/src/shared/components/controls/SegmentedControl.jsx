import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';
import { Pressable } from './Pressable';
import { useChoices } from './useChoices';

const TRACK_PADDING = 3;

export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const choices = useChoices({ options, value, onChange });
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.primary };
  // Segments are about equally wide, yet a long label can still take more room or wrap the row.
  const minWidth = `${Math.floor(96 / options.length)}%`;
  return (
    <Row
      gap="none"
      align="stretch"
      isWrapping
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {choices.map((choice) => (
        <Pressable
          key={choice.key}
          {...choice.pressableProps}
          style={[
            styles.segment,
            { minWidth },
            choice.isSelected ? selectedStyle : { borderColor: colors.fill },
          ]}
        >
          <Text
            variant="label"
            color={choice.isSelected ? 'primary' : 'textSecondary'}
            align="center"
          >
            {choice.label}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: radii.md },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.ms,
    borderRadius: radii.md - TRACK_PADDING,
    borderWidth: 1,
  },
});
