import { MARKER_CATEGORIES } from '@seedleaf/domain';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '../../../shared/components';
import { useIsCompactLayout } from '../../../shared/theme';
import { HealthRing, useMarkerFormat } from '../../markers';
import { ComparisonCard, ComparisonRow, EmptyCell } from './ComparisonCard';

const RING_SIZE = 72;

export function RingsComparison({ couple }) {
  const { t } = useTranslation();
  const { getCategoryLabel } = useMarkerFormat();
  const isCompact = useIsCompactLayout();

  function renderRing({ name, rings }, category) {
    if (!rings) return <EmptyCell isHidden />;
    return (
      <HealthRing
        category={category}
        ring={rings[category]}
        size={RING_SIZE}
        ownerName={name}
        hasLabel={false}
      />
    );
  }

  const renderLabel = (category, style) => (
    <View aria-hidden style={style}>
      <Text variant="label" align="center">
        {getCategoryLabel(category)}
      </Text>
    </View>
  );

  return (
    <ComparisonCard
      couple={couple}
      setting="shareMarkers"
      icon={HeartPulse}
      title={t('partner.rings.title')}
    >
      {MARKER_CATEGORIES.map((category) => (
        <Stack key={category} gap="sm">
          {isCompact && renderLabel(category)}
          <ComparisonRow
            couple={couple}
            renderCell={(side) => renderRing(couple[side], category)}
            center={!isCompact && renderLabel(category, styles.category)}
          />
        </Stack>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('partner.rings.explanation')}
      </Text>
    </ComparisonCard>
  );
}

const styles = StyleSheet.create({
  category: { flex: 1, height: RING_SIZE, justifyContent: 'center' },
});
