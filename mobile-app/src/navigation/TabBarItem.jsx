import { StyleSheet } from 'react-native';
import { Icon, Pressable, Text } from '../shared/components';
import { radii, useTheme } from '../shared/theme';

export function TabBarItem({ icon, label, isActive, ...pressableProps }) {
  const { colors } = useTheme();
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Pressable
      {...pressableProps}
      label={label}
      style={[styles.item, isActive && { backgroundColor: colors.tints.primary }]}
    >
      <Icon icon={icon} size={22} color={color} strokeWidth={isActive ? 2.5 : 2} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.2 },
});
