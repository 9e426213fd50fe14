import { useServices } from '../../services';

/** Adds `isSelected` and the `pressableProps` of a radio button or checkbox to each option. */
export function useChoices({ options, value, onChange, isMultiple }) {
  const { haptics } = useServices();
  return options.map((option) => {
    const isSelected = isMultiple ? value.includes(option.value) : value === option.value;

    function handlePress() {
      haptics.playSelection();
      if (!isMultiple) onChange(option.value);
      else if (isSelected) onChange(value.filter((item) => item !== option.value));
      else onChange([...value, option.value]);
    }

    const pressableProps = {
      role: isMultiple ? 'checkbox' : 'radio',
      label: option.label,
      accessibilityHint: option.description,
      'aria-checked': isSelected,
      isDisabled: option.isDisabled,
      onPress: handlePress,
    };
    return { ...option, key: String(option.value), isSelected, pressableProps };
  });
}
