import { compareResults, getLatestResults, getMarkerHistory, needsReview } from '@seedleaf/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, Text, useDisclosure } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { MarkerStatusChip, Sparkline, useMarkerFormat } from '../../markers';
import { RowCard } from '../../protocol';

const STATUS_ORDER = ['attention', null, 'in_range', 'optimal'];

function TrendRow({ result, history, healthProfile }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getName, formatValue, formatRange } = useMarkerFormat();
  const { markerCode, referenceRange, cyclePhase } = result;
  const previous = history[1];
  const details = [
    formatDate(result.measuredOn),
    cyclePhase && t(`markers.phases.${cyclePhase}`),
    referenceRange && t('review.results.range', { range: formatRange(markerCode, referenceRange) }),
  ];
  return (
    <Stack gap="xs" style={styles.row}>
      <Row justify="space-between" isWrapping>
        <Text variant="label" isTabular>{`${getName(result)}  ${formatValue(result)}`}</Text>
        <MarkerStatusChip status={result.status} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {previous && (
        <Row>
          <Text variant="caption" color="textSecondary" isFlexible>
            {t('review.results.trend', {
              trend: t(
                `markers.comparison.trends.${compareResults(previous, result, healthProfile).trend}`,
              ),
              value: formatValue(previous),
              date: formatDate(previous.measuredOn),
            })}
          </Text>
          <Sparkline results={history} />
        </Row>
      )}
      {needsReview(result) && (
        <Text variant="caption" color="warning">
          {t('review.results.uncertain')}
        </Text>
      )}
    </Stack>
  );
}

/** The latest result of each marker, worst first, and any unscored one that may be newer. */
export function ResultTrends({ results, healthProfile }) {
  const { t } = useTranslation();
  const optimalRows = useDisclosure();
  const unscoredResults = results.filter(
    (result) =>
      result.status === null &&
      results.find(({ markerCode }) => markerCode === result.markerCode) === result,
  );
  const sortedResults = [...getLatestResults(results), ...unscoredResults].sort(
    (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
  );
  const visibleResults = sortedResults.filter(
    ({ status, referral }) => optimalRows.isVisible || status !== 'optimal' || referral,
  );
  const rows = visibleResults.map((result) => (
    <TrendRow
      key={result.id}
      result={result}
      history={result.status ? getMarkerHistory(results, result.markerCode) : []}
      healthProfile={healthProfile}
    />
  ));
  const hiddenCount = sortedResults.length - visibleResults.length;
  if (hiddenCount > 0) {
    const title = t('review.results.showOptimal', { count: hiddenCount });
    rows.push(<Button key="optimal" variant="text" title={title} onPress={optimalRows.open} />);
  }
  return (
    <RowCard title={t('review.results.title')} icon={FlaskConical} tone="info">
      {rows}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
