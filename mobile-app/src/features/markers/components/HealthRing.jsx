import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressRing, Stack, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';
import { CATEGORY_COLORS } from '../markerStyles';

const MIN_SIZE_FOR_LARGE_FIGURE = 80;
const MAX_SCALE = 1.75;

export function HealthRing({ category, ring, size, ownerName, hasLabel = true }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const { isMasked, maskText, maskLabel } = usePrivacyMask();
  const { fillPercent, scoredCount, markerCount } = ring;
  const name = t(`markers.categories.${category}`);
  const percent = fillPercent === null ? null : formatPercent(fillPercent);
  const coverage = t('markers.rings.coverage', { scoredCount, markerCount });
  const summary = percent
    ? t('markers.rings.summary', { percent: maskLabel(percent) })
    : t('markers.rings.noData');
  const scaledSize = size * Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const figureVariant = size >= MIN_SIZE_FOR_LARGE_FIGURE ? 'h3' : 'label';

  return (
    <Stack
      accessible
      role="img"
      aria-label={[ownerName, name, summary, coverage].filter(Boolean).join(', ')}
      gap="xs"
      style={styles.ring}
    >
      <ProgressRing
        percent={isMasked ? null : fillPercent}
        size={scaledSize}
        strokeWidth={Math.round(scaledSize / 10)}
        color={colors.rings[CATEGORY_COLORS[category]]}
      >
        <Text
          variant={percent ? figureVariant : 'caption'}
          color={percent ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_SCALE}
          isTabular
        >
          {percent ? maskText(percent) : summary}
        </Text>
      </ProgressRing>
      <View>
        {hasLabel && (
          <Text variant="label" align="center">
            {name}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {coverage}
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center' } });
