import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Field } from '../forms/Field';
import { Row } from '../layout/Stack';
import { Pressable } from './Pressable';
import { useChoices } from './useChoices';

// Paper's Chip truncates to one line and has no checked state, so it cannot serve here.
export function ChoiceChips({ options, value, onChange, isMultiple, chipStyle, ...fieldProps }) {
  const { colors } = useTheme();
  const choices = useChoices({ options, value, onChange, isMultiple });
  const selectedStyle = { backgroundColor: colors.tints.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.fill, borderColor: colors.border };
  return (
    <Field {...fieldProps}>
      <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={fieldProps.label}>
        {choices.map(({ key, label, isSelected, pressableProps }) => (
          <Pressable
            key={key}
            {...pressableProps}
            style={[styles.chip, isSelected ? selectedStyle : unselectedStyle, chipStyle]}
          >
            {isSelected && <Icon icon={Check} size={16} color="primary" strokeWidth={2.5} />}
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              style={styles.label}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
