import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useIsLargeText, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Pressable } from './Pressable';

const VARIANT_COLORS = {
  primary: { background: 'primarySolid', foreground: 'onPrimary' },
  secondary: { background: 'track', foreground: 'text' },
  outline: { border: 'primary', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'error', foreground: 'onTone' },
  dangerText: { foreground: 'error' },
};

export function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled,
  isCompact,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  const isTextOnly = !background && !border;
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      {...pressableProps}
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        border && [styles.outline, { borderColor: colors[border] }],
        isCompact && styles.compact,
        isTextOnly && styles.text,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={isCompact || isTextOnly ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    maxWidth: '100%',
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  outline: { borderWidth: 2 },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
  },
  text: { minHeight: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
});
