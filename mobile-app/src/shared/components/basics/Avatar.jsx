import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { IconTile } from './Icon';
import { Text } from './Text';

export function Avatar({ name, size = 36, tone = 'primary' }) {
  const { colors } = useTheme();
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial] = name?.trim() ?? '';
  if (!initial) return <IconTile icon={UserRound} tone={tone} size={size} isRound />;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.tints[tone] }]}
    >
      <Text
        variant="h2"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
