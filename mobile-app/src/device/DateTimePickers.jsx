import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';

const DATE_FORMAT = 'yyyy-MM-dd';

// The native pickers work on instants in the device's zone, as parseISO and lightFormat do.
const parseLocalTime = (date, time) => (date ? parseISO(`${date}T${time}`) : undefined);

/** Makes `children` open a picker: a dialog on Android, a spinner below them on iOS. */
function PickerButton({
  pickerOptions,
  valueFormat,
  value,
  onChange,
  onBlur,
  accessibilityLabel,
  accessibilityValueText,
  colorScheme,
  accentColor,
  style,
  children,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectDate = (date) => onChange(lightFormat(date, valueFormat));

  function openDialog() {
    DateTimePickerAndroid.open({
      ...pickerOptions,
      onValueChange(event, date) {
        selectDate(date);
        onBlur?.();
      },
      onDismiss: onBlur,
    });
  }

  function toggleSpinner() {
    if (isExpanded) onBlur?.();
    // The spinner reports only changes, so the date it opens on could not otherwise be chosen.
    else if (!value) selectDate(pickerOptions.value);
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={accessibilityValueText}
        style={({ pressed }) => [style, pressed && styles.pressed]}
        onPress={() => {
          Keyboard.dismiss();
          if (Platform.OS === 'android') openDialog();
          else toggleSpinner();
        }}
      >
        {children}
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          {...pickerOptions}
          display="spinner"
          themeVariant={colorScheme}
          accentColor={accentColor}
          style={styles.spinner}
          onValueChange={(event, date) => selectDate(date)}
        />
      )}
    </>
  );
}

/** `value`, the bounds and `initialDate`, on which an empty picker opens, are YYYY-MM-DD. */
export function DatePicker({ minimumDate, maximumDate, initialDate, ...props }) {
  let shownDate = props.value || initialDate || lightFormat(new Date(), DATE_FORMAT);
  if (shownDate < minimumDate) shownDate = minimumDate;
  if (maximumDate && shownDate > maximumDate) shownDate = maximumDate;
  const pickerOptions = {
    mode: 'date',
    // Noon exists on every day; daylight saving skips midnight in some zones.
    value: parseLocalTime(shownDate, '12:00'),
    minimumDate: parseLocalTime(minimumDate, '00:00'),
    maximumDate: parseLocalTime(maximumDate, '23:59'),
  };
  return <PickerButton {...props} pickerOptions={pickerOptions} valueFormat={DATE_FORMAT} />;
}

/** `value` is HH:mm. */
export function TimePicker(props) {
  // A fixed day without a clock change, so that every time of day can be chosen.
  const pickerOptions = {
    mode: 'time',
    value: parseLocalTime('2024-01-15', props.value || '08:00'),
  };
  return <PickerButton {...props} pickerOptions={pickerOptions} valueFormat="HH:mm" />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  spinner: { alignSelf: 'center' },
});
