import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Pressable, Row, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing, useIsCompactLayout, useIsLargeText } from '../../../shared/theme';
import { useMarkerFormat } from '../useMarkerFormat';
import { MarkerStatusChip } from './MarkerStatusChip';

/**
 * A list row for one result: its name and date beside its value and status, above optional `notes`.
 * The other props replace those defaults. Pressing it opens Marker Detail unless `onPress` is given.
 */
export function ResultRow({ result, notes = [], graphic, accessory, ...overrides }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const { formatDate } = useFormatters();
  const { getName, getStatusLabel, formatValue, formatSpokenValue } = useMarkerFormat();
  const { markerCode, measuredOn, status } = result;
  const {
    title = getName(result),
    subtitle = formatDate(measuredOn),
    value = formatValue(result),
    spokenTitle = title,
    spokenValue = formatSpokenValue(result),
    hasStatus = true,
    onPress = () => navigation.navigate('MarkerDetail', { markerCode }),
  } = overrides;
  const visibleNotes = notes.filter(Boolean);
  const spokenParts = [spokenTitle, spokenValue, hasStatus && getStatusLabel(status), subtitle];

  return (
    <Pressable
      label={[...spokenParts, ...visibleNotes].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Stack gap="xs" isFlexible>
        <Row justify="flex-end" isWrapping>
          <Row style={styles.summary}>
            <View style={styles.titles}>
              <Text variant="bodyStrong">{title}</Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {!isCompact && graphic}
          </Row>
          <Stack
            gap="xs"
            style={[
              isLargeText ? styles.fullWidthReading : styles.reading,
              !isCompact && styles.alignedReading,
            ]}
          >
            <Text variant="label" isTabular align="right">
              {value}
            </Text>
            {hasStatus && <MarkerStatusChip status={status} />}
          </Stack>
        </Row>
        {visibleNotes.map((note) => (
          <Text key={note} variant="small" color="textSecondary">
            {note}
          </Text>
        ))}
      </Stack>
      {!isCompact && accessory}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  titles: { flex: 1, gap: 2 },
  reading: { alignItems: 'flex-end', maxWidth: '100%' },
  fullWidthReading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
  },
  // As wide as the widest status chip, so that the graphics of adjacent rows line up.
  alignedReading: { minWidth: 128 },
});
