import { getMarker } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text, usePrivacyMask } from '../../../shared/components';
import { radii, spacing, useTheme } from '../../../shared/theme';
import { MarkerStatusChip, useMarkerFormat } from '../../markers';
import { buildMarkerRows } from '../markerRows';
import { ComparisonCard, ComparisonRow, EmptyCell } from './ComparisonCard';

function MarkerCell({ marker, ownerName }) {
  const { colors } = useTheme();
  const { maskLabel } = usePrivacyMask();
  const { getName, getStatusLabel } = useMarkerFormat();
  return (
    <Stack
      accessible
      role="group"
      aria-label={[ownerName, getName(marker), maskLabel(getStatusLabel(marker.status))].join(', ')}
      gap="xs"
      style={[styles.cell, { borderColor: colors.border }]}
    >
      <Text variant="label">{getName(marker)}</Text>
      <MarkerStatusChip status={marker.status} />
    </Stack>
  );
}

export function MarkersComparison({ couple }) {
  const { t } = useTranslation();
  const { getCategoryLabel } = useMarkerFormat();
  const { self, partner } = couple;
  const isEmpty = ({ markers }) => !markers?.length;
  const hasPhaseFreeStatuses =
    partner.sexAtBirth === 'female' &&
    !partner.cycle &&
    partner.markers?.some(({ markerCode }) => getMarker(markerCode).isPhaseDependent);

  return (
    <ComparisonCard couple={couple} setting="shareMarkers" title={t('partner.markers.title')}>
      {[self, partner].some(isEmpty) && (
        <ComparisonRow
          renderCell={(side) =>
            isEmpty(couple[side]) && (
              <EmptyCell isHidden={!couple[side].markers} message={t('partner.markers.empty')} />
            )
          }
        />
      )}
      {buildMarkerRows(self.markers, partner.markers ?? []).map(({ category, rows }) => (
        <Stack key={category} gap="sm">
          <Text variant="overline" color="textSecondary" align="center" style={styles.category}>
            {getCategoryLabel(category)}
          </Text>
          {rows.map((row, index) => (
            <ComparisonRow
              key={index}
              renderCell={(side) =>
                row[side] && <MarkerCell marker={row[side]} ownerName={couple[side].name} />
              }
            />
          ))}
        </Stack>
      ))}
      {hasPhaseFreeStatuses && (
        <Text variant="caption" color="textSecondary">
          {t('partner.markers.phaseNote', { name: partner.name })}
        </Text>
      )}
    </ComparisonCard>
  );
}

const styles = StyleSheet.create({
  category: { paddingTop: spacing.xs },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
