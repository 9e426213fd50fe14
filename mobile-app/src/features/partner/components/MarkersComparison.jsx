import { getMarker } from '@seedleaf/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../shared/components';
import { radii, spacing, useTheme } from '../../../shared/theme';
import { MarkerStatusChip, useMarkerFormat } from '../../markers';
import { buildMarkerRows } from '../markerRows';
import { ComparisonCard, ComparisonRow, EmptyCell } from './ComparisonCard';

function MarkerCell({ marker, ownerName }) {
  const { colors } = useTheme();
  const { getName, getStatusLabel } = useMarkerFormat();
  return (
    <Stack
      accessible
      role="group"
      aria-label={[ownerName, getName(marker), getStatusLabel(marker.status)].join(', ')}
      gap="xs"
      style={[styles.cell, { borderColor: colors.border }]}
    >
      <Text variant="label">{getName(marker)}</Text>
      <MarkerStatusChip status={marker.status} />
    </Stack>
  );
}

function CategoryGroups({ groups, renderRow }) {
  const { getCategoryLabel } = useMarkerFormat();
  return (
    <Stack>
      {groups.map(({ category, rows }) => (
        <Stack key={category} gap="sm">
          <Text variant="overline" color="textSecondary" align="center">
            {getCategoryLabel(category)}
          </Text>
          {rows.map((row, index) => (
            <Fragment key={index}>{renderRow(row)}</Fragment>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const hasMarkers = ({ markers }) => markers?.length > 0;

export function MarkersComparison({ couple }) {
  const { t } = useTranslation();
  const { self, partner } = couple;
  const groups = buildMarkerRows(self.markers, partner.markers ?? []);
  const hasPhaseFreeStatuses =
    partner.sexAtBirth === 'female' &&
    !partner.cycle &&
    partner.markers?.some(({ markerCode }) => getMarker(markerCode).isPhaseDependent);

  function renderMarker(row, side) {
    return row[side] && <MarkerCell marker={row[side]} ownerName={couple[side].name} />;
  }

  function renderColumn(side) {
    return hasMarkers(couple[side]) ? (
      <CategoryGroups groups={groups} renderRow={(row) => renderMarker(row, side)} />
    ) : (
      <EmptyCell
        isHidden={!couple[side].markers}
        message={t('partner.markers.empty')}
        style={styles.emptyColumn}
      />
    );
  }

  return (
    <ComparisonCard couple={couple} setting="shareMarkers" title={t('partner.markers.title')}>
      {[self, partner].every(hasMarkers) ? (
        <CategoryGroups
          groups={groups}
          renderRow={(row) => (
            <ComparisonRow couple={couple} renderCell={(side) => renderMarker(row, side)} />
          )}
        />
      ) : (
        <ComparisonRow couple={couple} renderCell={renderColumn} />
      )}
      {hasPhaseFreeStatuses && (
        <Text variant="caption" color="textSecondary">
          {t('partner.markers.phaseNote', { name: partner.name })}
        </Text>
      )}
    </ComparisonCard>
  );
}

const styles = StyleSheet.create({
  emptyColumn: { justifyContent: 'flex-start', paddingVertical: spacing.lg },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
