import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText, useTheme } from '../../theme';

export function Stack({ gap = 'md', isFlexible, style, ...viewProps }) {
  return (
    <View {...viewProps} style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} />
  );
}

export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...viewProps }) {
  const rowStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View {...viewProps} style={[styles.row, rowStyle, isWrapping && styles.wrapping, style]} />
  );
}

/** Children of equal width, stacked when the text is large. */
export function Columns({ children }) {
  if (useIsLargeText()) return <Stack gap="sm">{children}</Stack>;
  return (
    <Row gap="ms" align="flex-start">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.flexible}>
          {child}
        </View>
      ))}
    </Row>
  );
}

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: StyleSheet.hairlineWidth },
});
