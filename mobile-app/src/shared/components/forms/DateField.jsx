import { addDays } from '@seedleaf/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { useFormatters } from '../../i18n';
import { useServices } from '../../services';
import { useToday } from '../../session';
import { MIN_TOUCH_SIZE, radii, spacing, typography, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { Field, INPUT_BOX } from './Field';

function PickerInput({
  picker: Picker,
  icon,
  label,
  valueText,
  placeholder,
  error,
  ...pickerProps
}) {
  const { colors, isDark } = useTheme();
  return (
    <Picker
      {...pickerProps}
      accessibilityLabel={label}
      accessibilityValueText={valueText || placeholder}
      colorScheme={isDark ? 'dark' : 'light'}
      accentColor={colors.primary}
      style={[
        styles.input,
        { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.inputBorder },
      ]}
    >
      <Icon icon={icon} size={18} color="primary" />
      <Text color={valueText ? 'text' : 'textMuted'} isFlexible>
        {valueText || placeholder}
      </Text>
    </Picker>
  );
}

function DateShortcuts({ onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const shortcuts = [
    { label: t('common.today'), date: today },
    { label: t('common.yesterday'), date: addDays(today, -1) },
  ];
  return (
    <Row isWrapping>
      {shortcuts.map(({ label, date }) => (
        <Chip
          key={date}
          onPress={() => onSelect(date)}
          style={styles.chip}
          textStyle={styles.chipText}
        >
          {label}
        </Chip>
      ))}
    </Row>
  );
}

/** `hasShortcuts` offers today and yesterday below the picker. */
export function DateField({
  label,
  value,
  onChange,
  onBlur,
  minDate,
  maxDate,
  initialDate,
  hasShortcuts,
  isClearable,
  error,
  hint,
}) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <PickerInput
          picker={DatePicker}
          icon={Calendar}
          label={label}
          error={error}
          value={value || null}
          valueText={value && formatDate(value, 'long')}
          placeholder={t('common.chooseDate')}
          onChange={onChange}
          onBlur={onBlur}
          minimumDate={minDate}
          maximumDate={maxDate}
          initialDate={initialDate}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            isPlain
            icon={X}
            color="textMuted"
            label={t('common.clearDate')}
            onPress={() => onChange(null)}
            style={styles.clearButton}
          />
        )}
      </View>
      {hasShortcuts && <DateShortcuts onSelect={onChange} />}
    </Field>
  );
}

export function TimeField({ label, value, onChange, error, hint }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatTime } = useFormatters();
  return (
    <Field label={label} error={error} hint={hint}>
      <PickerInput
        picker={TimePicker}
        icon={Clock}
        label={label}
        error={error}
        value={value}
        valueText={value && formatTime(value)}
        placeholder={t('common.chooseTime')}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_BOX,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  clearButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  chip: { borderRadius: radii.lg },
  chipText: {
    ...typography.label,
    marginVertical: (MIN_TOUCH_SIZE - typography.label.lineHeight) / 2,
  },
});
