import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker, TimePicker } from './DateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns `onChange` and the options that the platform's native picker received. */
function openPicker(Picker, props) {
  const onChange = jest.fn();
  render(<Picker accessibilityLabel="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'When' }));
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return { onChange, options: nativePicker.mock.lastCall[0] };
}

test("converts between calendar dates and the device's local days", () => {
  const { onChange, options } = openPicker(DatePicker, { value: '2027-01-05' });
  expect(options).toMatchObject({ mode: 'date', value: new Date(2027, 0, 5, 12) });
  options.onValueChange({}, new Date(2027, 0, 31, 23, 59));
  options.onValueChange({}, new Date(2027, 1, 1, 0, 0));
  expect(onChange.mock.calls).toEqual([['2027-01-31'], ['2027-02-01']]);
});

test('opens an empty picker within its bounds', () => {
  const { onChange, options } = openPicker(DatePicker, { value: null, maximumDate: '2009-01-15' });
  expect(options).toMatchObject({
    value: new Date(2009, 0, 15, 12),
    maximumDate: new Date(2009, 0, 15, 23, 59),
  });
  expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['2009-01-15']] : []);
});

test('converts times of day', () => {
  const { onChange, options } = openPicker(TimePicker, { value: '08:30' });
  expect([options.mode, options.value.getHours(), options.value.getMinutes()]).toEqual([
    'time',
    8,
    30,
  ]);
  options.onValueChange({}, new Date(2027, 0, 5, 21, 5));
  expect(onChange).toHaveBeenCalledWith('21:05');
});
