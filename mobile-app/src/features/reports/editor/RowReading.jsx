import { LOW_CONFIDENCE_THRESHOLD } from '@seedleaf/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { PrivateText, Row, Stack, StatusChip, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useMarkerFormat } from '../../markers';
import { isDraftEdited } from './rowDrafts';

function ConfidenceChip({ draft }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (!draft.originalRow) return null;
  if (isDraftEdited(draft)) {
    return <StatusChip tone="primary" icon={Pencil} label={t('reports.row.edited')} />;
  }
  const { confidence } = draft.originalRow;
  const isLow = confidence < LOW_CONFIDENCE_THRESHOLD;
  // Green would read as a healthy result, so a confident reading is neutral.
  return (
    <StatusChip
      tone={isLow ? 'warning' : 'neutral'}
      icon={isLow ? TriangleAlert : ScanText}
      label={t('reports.row.confidence', { percent: formatPercent(Math.round(confidence * 100)) })}
    />
  );
}

function describeAges(t, { ageMin, ageMax }) {
  if (ageMin === null) return ageMax !== null && t('reports.row.agesUpTo', { ageMax });
  return ageMax === null
    ? t('reports.row.agesFrom', { ageMin })
    : t('reports.row.ages', { ageMin, ageMax });
}

function useRangeLines({ labRefLow, labRefHigh, labRefUnit, printedRanges }) {
  const { t } = useTranslation();
  const { formatPrintedRange } = useMarkerFormat();
  const singleRange = formatPrintedRange({ low: labRefLow, high: labRefHigh }, labRefUnit);
  if (singleRange) return [t('reports.row.range', { range: singleRange })];
  if (printedRanges.length === 0) return [t('reports.row.noRange')];

  const describeRange = (range) =>
    [
      formatPrintedRange(range, labRefUnit),
      range.sex && t(`common.${range.sex}`),
      range.cyclePhase &&
        t([`markers.phases.${range.cyclePhase}`, `reports.rangeLabels.${range.cyclePhase}`]),
      describeAges(t, range),
      range.tier && t(`reports.rangeLabels.${range.tier}`),
    ]
      .filter(Boolean)
      .join(' · ');
  return [t('reports.row.ranges'), ...printedRanges.map(describeRange)];
}

/** A row's value, confidence and laboratory ranges, all as printed. */
export function RowReading({ draft }) {
  const { formatPrintedValue } = useMarkerFormat();
  const rangeLines = useRangeLines(draft.row);
  return (
    <Stack gap="xs">
      <Row justify="space-between" isWrapping>
        <PrivateText variant="h3" isTabular>
          {formatPrintedValue(draft.row)}
        </PrivateText>
        <ConfidenceChip draft={draft} />
      </Row>
      <Text variant="small" color="textSecondary">
        {rangeLines.join('\n')}
      </Text>
    </Stack>
  );
}
