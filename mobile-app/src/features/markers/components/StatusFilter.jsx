import { MARKER_STATUSES } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, Row, Text } from '../../../shared/components';
import { radii, spacing, useTheme } from '../../../shared/theme';
import { getStatusStyle } from '../markerStyles';

const STATUSES_BEST_FIRST = [...MARKER_STATUSES].reverse();

/** One tile per status with its count among `results`. Pressing a tile toggles it as the filter. */
export function StatusFilter({ results, selectedStatus, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row align="stretch" isWrapping>
      {STATUSES_BEST_FIRST.map((status) => {
        const { tone, icon } = getStatusStyle(status);
        const count = results.filter((result) => result.status === status).length;
        const isSelected = status === selectedStatus;
        const backgroundColor = colors.tints[tone];
        const borderColor = isSelected ? colors[tone] : backgroundColor;
        return (
          <Pressable
            key={status}
            role="checkbox"
            aria-checked={isSelected}
            label={t('markers.list.filter', { status: t(`markers.statuses.${status}`), count })}
            onPress={() => onChange(isSelected ? null : status)}
            style={[styles.tile, { backgroundColor, borderColor }]}
          >
            <Row gap="xs">
              <Icon icon={icon} size={18} color={tone} />
              <Text variant="h3" isTabular>
                {count}
              </Text>
            </Row>
            <Text variant="caption" color={tone} align="center">
              {t(`markers.statuses.${status}`)}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.ms,
    borderRadius: radii.lg,
    borderWidth: 2,
  },
});
