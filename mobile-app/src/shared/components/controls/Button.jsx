import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useIsCompactLayout, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row, Stack } from '../layout/Stack';
import { Pressable } from './Pressable';

const VARIANT_COLORS = {
  primary: { background: 'primarySolid', foreground: 'onPrimary' },
  secondary: { background: 'track', foreground: 'text' },
  outline: { border: 'primary', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'error', foreground: 'onTone' },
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
        variant === 'text' && styles.text,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={isCompact || variant === 'text' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Pressable>
  );
}

/** Buttons of equal width, stacked in a compact layout. */
export function ButtonRow({ children }) {
  if (useIsCompactLayout()) return <Stack gap="sm">{children}</Stack>;
  return (
    <Row gap="ms">
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.column}>
          {button}
        </View>
      ))}
    </Row>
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  outline: { borderWidth: 2 },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignSelf: 'flex-start' },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  title: { flexShrink: 1 },
  column: { flex: 1 },
});
