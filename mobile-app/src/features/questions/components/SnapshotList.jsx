import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup, PrivateText, Row, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { MarkerStatusChip, useMarkerFormat } from '../../markers';

function SnapshotRow({ snapshot }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getName, formatValue, formatPrintedValue, formatRange } = useMarkerFormat();
  const { markerCode, referenceRange, measuredOn } = snapshot;
  const value = formatValue(snapshot);
  const printedValue = formatPrintedValue(snapshot);
  // Member and specialist may use different units, so both are also shown the printed value.
  const details = [
    referenceRange &&
      t('questions.snapshot.range', { range: formatRange(markerCode, referenceRange) }),
    printedValue !== value && t('questions.snapshot.printed', { value: printedValue }),
  ];
  return (
    <Stack gap="xs" style={styles.row}>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{getName(snapshot)}</Text>
        <MarkerStatusChip status={snapshot.status} />
      </Row>
      <Row justify="space-between" isWrapping>
        <PrivateText isTabular>{value}</PrivateText>
        <Text variant="caption" color="textSecondary">
          {formatDate(measuredOn)}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

export function SnapshotList({ snapshots, ...groupProps }) {
  if (snapshots.length === 0) return null;
  return (
    <ListGroup {...groupProps}>
      {snapshots.map((snapshot) => (
        <SnapshotRow key={snapshot.markerCode} snapshot={snapshot} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md } });
