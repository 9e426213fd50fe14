import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { radii, spacing, useTheme, withOpacity } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Pressable } from '../controls/Pressable';
import { Row, Stack } from './Stack';

/** With `onPress` the card is one button, announced as `label`. */
export function Card({
  title,
  icon,
  tone = 'primary',
  isTinted,
  headerRight,
  onPress,
  label = title,
  padding = 'card',
  style,
  children,
  ...viewProps
}) {
  const { colors, shadows } = useTheme();
  const surfaceStyle = isTinted
    ? { backgroundColor: colors.tints[tone], borderColor: withOpacity(colors[tone], 0.2) }
    : { backgroundColor: colors.surface, borderColor: colors.border, ...shadows.card };
  const cardStyle = [styles.card, surfaceStyle, style];

  const content = (
    <Stack gap={padding === 'none' ? 'none' : 'ms'} style={{ padding: spacing[padding] }}>
      {Boolean(title) && (
        <Row>
          {icon && <Icon icon={icon} size={18} color={tone} />}
          <Text variant="bodyStrong" isHeading={!onPress} isFlexible>
            {title}
          </Text>
          {headerRight}
          {onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />}
        </Row>
      )}
      {children}
    </Stack>
  );

  return onPress ? (
    <Pressable {...viewProps} label={label} onPress={onPress} style={cardStyle}>
      {content}
    </Pressable>
  ) : (
    <PaperCard {...viewProps} mode="contained" style={cardStyle}>
      {content}
    </PaperCard>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.lg, borderWidth: 1 } });
