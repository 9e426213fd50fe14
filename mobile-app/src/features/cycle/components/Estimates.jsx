import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, ListGroup, PrivateText, Row, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { MARK_KINDS } from '../calendarMarks';

function EstimateRow({ kind, title, value, detail }) {
  return (
    <Row gap="ms" style={styles.row}>
      <IconTile icon={MARK_KINDS[kind].icon} tone={MARK_KINDS[kind].tone} />
      <Stack gap="none" isFlexible>
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
        <PrivateText variant="bodyStrong">{value}</PrivateText>
        <PrivateText variant="small" color="textSecondary">
          {detail}
        </PrivateText>
      </Stack>
    </Row>
  );
}

/** `basis` is a sentence that says what the estimates rest on. */
export function Estimates({ prediction, basis }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  return (
    <ListGroup
      title={t('cycle.estimates.title')}
      footer={[basis, t('cycle.estimates.notContraception')].filter(Boolean).join(' ')}
    >
      <EstimateRow
        kind="fertile"
        title={t('cycle.marks.fertile')}
        value={formatDateRange(prediction.fertileWindowStart, prediction.fertileWindowEnd)}
        detail={t('cycle.estimates.ovulation', {
          date: formatDate(prediction.ovulationDate, 'weekday'),
        })}
      />
      <EstimateRow
        kind="expectedPeriod"
        title={t('cycle.estimates.nextPeriod')}
        value={formatDate(prediction.nextPeriodStart, 'weekday')}
        detail={t('cycle.estimates.range', {
          range: formatDateRange(prediction.nextPeriodStartMin, prediction.nextPeriodStartMax),
        })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md } });
