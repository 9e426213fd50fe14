import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../shared/components';
import { radii, useTheme, withOpacity } from '../../../shared/theme';
import { MARK_KINDS } from '../calendarMarks';

const MAX_ICON_COUNT = 2;
const ICON_SIZE = 12;

/** A calendar cell in the style of `kinds`. Without `text` it is a legend swatch. */
export function MarkedCell({ kinds, text, style }) {
  const { colors } = useTheme();
  const appearances = kinds.map((kind) => MARK_KINDS[kind]);
  const { tone, fill, borderStyle } =
    appearances.find((item) => item.fill || item.borderStyle) ?? {};
  const isSolid = fill === 'solid';
  const iconKinds = kinds.filter((kind) => MARK_KINDS[kind].icon).slice(-MAX_ICON_COUNT);
  const cellStyle = {
    backgroundColor: fill && (isSolid ? colors[tone] : colors.tints[tone]),
    ...(borderStyle && {
      borderStyle,
      borderWidth: fill ? 1.5 : 1,
      borderColor: withOpacity(colors[tone], fill ? 1 : 0.7),
    }),
  };

  return (
    <View style={[styles.cell, cellStyle, style]}>
      {text && (
        <Text
          variant={tone ? 'label' : 'small'}
          color={isSolid ? 'onTone' : (tone ?? 'text')}
          maxFontSizeMultiplier={1.5}
          isTabular
          style={styles.text}
        >
          {text}
        </Text>
      )}
      <Row gap="none" style={styles.icons}>
        {iconKinds.map((kind) => (
          <Icon
            key={kind}
            icon={MARK_KINDS[kind].icon}
            size={ICON_SIZE}
            strokeWidth={2.4}
            color={isSolid ? 'onTone' : MARK_KINDS[kind].tone}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  text: { lineHeight: 20 },
  icons: { height: ICON_SIZE },
});
