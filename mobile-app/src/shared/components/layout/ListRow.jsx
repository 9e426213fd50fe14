import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsCompactLayout, useIsLargeText, useTheme } from '../../theme';
import { Icon, IconTile } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Pressable } from '../controls/Pressable';

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon,
  isDestructive,
  tone = isDestructive ? 'error' : 'primary',
  iconSize = 36,
  left,
  right,
  onPress,
  label = [title, value, subtitle].filter(Boolean).join(', '),
  isDisabled,
  hasChevron = Boolean(onPress),
  style,
  ...viewProps
}) {
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const valueText = Boolean(value) && (
    <Text variant="small" color="textSecondary" style={!isCompact && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {left}
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={iconSize} />}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {isCompact && valueText}
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!isCompact && valueText}
      {Boolean(right) && <View style={styles.right}>{right}</View>}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  return onPress ? (
    <Pressable
      {...viewProps}
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.row, style]}
    >
      {content}
    </Pressable>
  ) : (
    <View {...viewProps} style={[styles.row, style]}>
      {content}
    </View>
  );
}

/** A free-standing row of a menu. */
export function ActionRow(rowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      titleVariant="bodyStrong"
      iconSize={44}
      style={[styles.action, { backgroundColor: colors.surface, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  right: { maxWidth: '55%' },
  action: { borderRadius: radii.lg, borderWidth: 1 },
});
