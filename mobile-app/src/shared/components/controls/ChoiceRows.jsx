import { StyleSheet } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Field } from '../forms/Field';
import { ListRow } from '../layout/ListRow';
import { Stack } from '../layout/Stack';
import { SelectionMark } from './SelectionMark';
import { useChoices } from './useChoices';

export function ChoiceRows({ options, value, onChange, ...fieldProps }) {
  const { colors } = useTheme();
  const choices = useChoices({ options, value, onChange });
  return (
    <Field {...fieldProps}>
      <Stack gap="sm" role="radiogroup" aria-label={fieldProps.label}>
        {choices.map(({ key, label, description, icon, isSelected, pressableProps }) => (
          <ListRow
            key={key}
            {...pressableProps}
            title={label}
            titleVariant="bodyStrong"
            subtitle={description}
            icon={icon}
            hasChevron={false}
            right={<SelectionMark isSelected={isSelected} isRound />}
            style={[
              styles.row,
              {
                backgroundColor: colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          />
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: radii.lg, borderWidth: 2 } });
