import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';

/** A decorative Lucide icon. `color` is a key of the theme's colours. */
export function Icon({ icon: LucideIcon, size = 20, color = 'textSecondary', strokeWidth = 2 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconTile({ icon, tone = 'primary', size = 44, isRound }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : Math.round(size * 0.36),
    backgroundColor: colors.tints[tone],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon
        icon={icon}
        size={Math.round(size * 0.52)}
        color={tone}
        strokeWidth={size > 56 ? 1.6 : 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
