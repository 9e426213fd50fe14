import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '../../../shared/components';
import { radii, spacing, useIsLargeText, useTheme } from '../../../shared/theme';
import { SHARED_PARTS } from '../sharedParts';

export const SIDE_TONES = { self: 'primary', partner: 'info' };

/**
 * Two equal columns filled by `renderCell('self' | 'partner')`, with an optional `center` between.
 * With large text the cells are stacked, each below its member's name.
 */
export function ComparisonRow({ couple, renderCell, center }) {
  if (useIsLargeText()) {
    return Object.entries(SIDE_TONES).map(([side, tone]) => {
      const cell = renderCell(side);
      return (
        cell && (
          <Stack key={side} gap="xs">
            <Text variant="label" color={tone} align="center" numberOfLines={1}>
              {couple[side].name}
            </Text>
            {cell}
          </Stack>
        )
      );
    });
  }

  return (
    <Row align="stretch">
      <View style={styles.column}>{renderCell('self')}</View>
      {center}
      <View style={styles.column}>{renderCell('partner')}</View>
    </Row>
  );
}

/** Stands in for data that is missing or, with `isHidden`, not shared. */
export function EmptyCell({ isHidden, message, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack gap="xs" style={[styles.emptyCell, { borderColor: colors.inputBorder }, style]}>
      {isHidden && <Icon icon={Lock} size={16} />}
      <Text variant="caption" color="textSecondary" align="center">
        {isHidden ? t('partner.notShared') : message}
      </Text>
    </Stack>
  );
}

function ColumnHeader({ side, name, note }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.header, styles[side], { backgroundColor: colors.tints[SIDE_TONES[side]] }]}
    >
      <Text variant="label" color={SIDE_TONES[side]} align="center" numberOfLines={1}>
        {name}
      </Text>
      {note && (
        <Text variant="caption" color="textSecondary" align="center">
          {note}
        </Text>
      )}
    </View>
  );
}

/** A card with a column for each member, for the data that the share `setting` governs. */
export function ComparisonCard({ couple, setting, children, ...cardProps }) {
  const { t } = useTranslation();
  const hasOwnData = setting !== 'shareCycle' || couple.self.cycle !== null;
  const isPrivate = hasOwnData && !couple.self.shareSettings[setting];

  const isLargeText = useIsLargeText();
  return (
    <Card {...SHARED_PARTS[setting]} padding="md" {...cardProps}>
      {isLargeText ? (
        isPrivate && (
          <Text variant="caption" color="textSecondary">
            {t('partner.ownSideNotShared')}
          </Text>
        )
      ) : (
        <ComparisonRow
          renderCell={(side) => (
            <ColumnHeader
              side={side}
              name={couple[side].name}
              note={side === 'self' && isPrivate && t('partner.onlyYou')}
            />
          )}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm, borderRadius: spacing.xs },
  // Mirrored corners make the two headers a pair of leaves, like the logo.
  self: { borderTopRightRadius: radii.lg, borderBottomLeftRadius: radii.lg },
  partner: { borderTopLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  emptyCell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.ms,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.md,
  },
});
