import { View } from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Lays a transparent native input over `children`, which show its value. */
function InputPicker({
  type,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onBlur,
  accessibilityLabel,
  style,
  children,
}) {
  return (
    <View style={style}>
      {children}
      <input
        type={type}
        aria-label={accessibilityLabel}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.target.showPicker()}
        onBlur={() => onBlur?.()}
      />
    </View>
  );
}

export function DatePicker(props) {
  return <InputPicker {...props} type="date" />;
}

export function TimePicker(props) {
  return <InputPicker {...props} type="time" />;
}
