import { MARKER_CATEGORIES } from '@seedleaf/domain';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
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
        hasLabel={isCompact}
      />
    );
  }

  return (
    <ComparisonCard
      couple={couple}
      setting="shareMarkers"
      icon={HeartPulse}
      title={t('partner.rings.title')}
    >
      {MARKER_CATEGORIES.map((category) => (
        <ComparisonRow
          key={category}
          renderCell={(side) => renderRing(couple[side], category)}
          center={
            !isCompact && (
              <View aria-hidden style={styles.category}>
                <Text variant="label" align="center">
                  {getCategoryLabel(category)}
                </Text>
              </View>
            )
          }
        />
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
