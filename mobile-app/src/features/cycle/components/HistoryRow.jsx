import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Pressable, Row, Stack, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { radii, spacing, useTheme, withOpacity } from '../../../shared/theme';

/** `barLength` is the cycle's length so far, and `scaleLength` the length of a full-width bar. */
export function HistoryRow({ cycle, barLength, scaleLength, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { isMasked, maskText, maskLabel } = usePrivacyMask();
  const { periodStart, periodLength, cycleLength, isOutlier } = cycle;

  const title = formatDate(periodStart);
  const length = cycleLength
    ? t('cycle.history.cycleLength', { count: cycleLength })
    : t('cycle.history.latest');
  const details = [
    periodLength
      ? t('cycle.history.periodLength', { count: periodLength })
      : t('cycle.history.noEnd'),
    ...(isOutlier ? [t('cycle.history.outlier')] : []),
  ];
  const getBarStyle = (dayCount, backgroundColor) => [
    styles.bar,
    { width: `${Math.min((100 * dayCount) / scaleLength, 100)}%`, backgroundColor },
  ];

  return (
    <Pressable
      label={t('cycle.history.edit', {
        summary: maskLabel([title, length, ...details].join(', ')),
      })}
      onPress={onPress}
      style={styles.row}
    >
      <Stack gap="xs" isFlexible>
        <Row justify="space-between" isWrapping>
          <Text variant="label">{maskText(title)}</Text>
          <Text variant="label" isTabular>
            {maskText(length)}
          </Text>
        </Row>
        {!isMasked && (
          <>
            <View style={styles.track}>
              <View style={getBarStyle(barLength, withOpacity(colors.primary, 0.25))} />
              <View style={getBarStyle(periodLength ?? 1, colors.rose)} />
            </View>
            <Text variant="caption" color="textSecondary">
              {details.join(' · ')}
            </Text>
          </>
        )}
      </Stack>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.md },
  track: { height: 8, marginVertical: 2 },
  bar: { position: 'absolute', height: 8, minWidth: 8, borderRadius: radii.pill },
});
