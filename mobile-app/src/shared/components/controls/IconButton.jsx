import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Pressable } from './Pressable';

export function IconButton({ icon, color = 'text', isPlain, style, ...pressableProps }) {
  const { colors } = useTheme();
  const borderedStyle = {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <Pressable {...pressableProps} style={[styles.button, !isPlain && borderedStyle, style]}>
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
