import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';

/** The box of a checkbox or, with `isRound`, the circle of a radio button. */
export function SelectionMark({ isSelected, isRound }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.inputBorder };
  return (
    <View style={[styles.mark, isRound && styles.round, colorStyle]}>
      {Boolean(isSelected) && <Icon icon={Check} size={16} color="onTone" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
  round: { borderRadius: radii.pill },
});
