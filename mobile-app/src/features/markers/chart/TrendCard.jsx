import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, PrivacyGate, Row, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';
import { useMarkerFormat } from '../useMarkerFormat';
import { ChartPlot, getBandColors } from './ChartPlot';

const INITIAL_WIDTH = 280;
const MAX_SPOKEN_RESULT_COUNT = 6;

function Chart({ results }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getName, getStatusLabel, formatSpokenValue } = useMarkerFormat();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const readings = results
    .slice(0, MAX_SPOKEN_RESULT_COUNT)
    .reverse()
    .map((result) =>
      t('markers.chart.reading', {
        value: formatSpokenValue(result),
        date: formatDate(result.measuredOn, 'long'),
        status: getStatusLabel(result.status),
      }),
    )
    .join(' ');
  const name = getName(results[0]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('markers.chart.summary', { name, count: results.length, readings })}
      // A screen that is covered by another reports a width of 0 in a browser.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ChartPlot results={results} width={width} />
    </View>
  );
}

function RangeLegend({ result }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRange } = useMarkerFormat();
  const bands = Object.entries(getBandColors(colors)).filter(([name]) => result[name]);
  return (
    <Stack gap="xs">
      {bands.map(([name, backgroundColor]) => (
        <Row key={name} isWrapping>
          <View style={[styles.swatch, { backgroundColor, borderColor: colors.inputBorder }]} />
          <Text variant="small" color="textSecondary" style={styles.bandName}>
            {t(`markers.chart.${name}`)}
          </Text>
          <Text variant="label" isTabular>
            {formatRange(result.markerCode, result[name])}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

/** `results` are one marker's scored results, newest first. */
export function TrendCard({ results }) {
  const { t } = useTranslation();
  const [latest] = results;
  const distinctRanges = new Set(
    results.map(({ referenceRange, optimalRange }) =>
      [referenceRange.low, referenceRange.high, optimalRange?.low, optimalRange?.high].join(),
    ),
  );
  const captions = [
    t(`markers.chart.rangeSources.${latest.rangeSource}`),
    distinctRanges.size > 1 && t('markers.chart.rangesDiffer'),
    results.length === 1 && t('markers.chart.singleResult'),
  ];
  return (
    <Card title={t('markers.chart.title')} icon={ChartLine}>
      <PrivacyGate>
        <Chart results={results} />

        <RangeLegend result={latest} />
        <Text variant="caption" color="textSecondary">
          {captions.filter(Boolean).join(' ')}
        </Text>
      </PrivacyGate>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: StyleSheet.hairlineWidth },
  bandName: { flexGrow: 1 },
});
