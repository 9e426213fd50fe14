import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export function StatusChip({ label, tone = 'neutral', icon }) {
  const { colors } = useTheme();
  return (
    // The outer row sizes the chip to its text without overriding the parent's alignment.
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors.tints[tone] }]}>
        {icon ? (
          <Icon icon={icon} size={14} color={tone} strokeWidth={2.4} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
        )}
        <Text variant="caption" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1, fontWeight: '600' },
});
