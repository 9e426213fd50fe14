import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useTheme } from '../../theme';

// Large type is already legible and would break mid-word at the full font scale.
const MAX_FONT_SCALES = { display: 1.3, h1: 1.4, h2: 1.6, h3: 1.8 };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isHeading,
  isFlexible,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...(isHeading && { role: 'heading', 'aria-level': 2 })}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
