import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Pressable } from './Pressable';
import { SelectionMark } from './SelectionMark';

export function Checkbox({ isChecked, onChange, style, children, ...pressableProps }) {
  return (
    <Pressable
      {...pressableProps}
      role="checkbox"
      aria-checked={Boolean(isChecked)}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
    >
      <SelectionMark isSelected={isChecked} />
      {children && <View style={styles.content}>{children}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  content: { flex: 1 },
});
