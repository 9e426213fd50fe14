import { compareWithPreviousTests } from '@seedleaf/domain';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Divider,
  IconTile,
  PrivateText,
  Row,
  Stack,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { useMarkerFormat } from '../useMarkerFormat';
import { TREND_STYLES } from './ComparisonGroups';
import { MarkerStatusChip } from './MarkerStatusChip';

const MOVEMENT_ICONS = { up: ArrowUpRight, down: ArrowDownRight };

function ChangeSummary({ comparison }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatChange, formatValue } = useMarkerFormat();
  const { previous, trend, movement, reason } = comparison;
  const change = formatChange(comparison);
  const headlineKey = trend === 'unchanged' ? trend : (movement ?? 'unknown');
  const { icon, tone } = TREND_STYLES[trend];
  return (
    <Row gap="ms">
      <IconTile icon={MOVEMENT_ICONS[movement] ?? icon} tone={tone} size={36} isRound />
      <Stack gap="none" isFlexible>
        <Text variant="label">
          {t(`markers.comparison.headlines.${headlineKey}`, {
            context: change ? undefined : 'inexact',
            change,
            value: formatValue(previous),
            date: formatDate(previous.measuredOn),
          })}
        </Text>
        {reason && (
          <Text variant="small" color="textSecondary">
            {t(`markers.comparison.reasons.${reason}`)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export function LatestResultCard({ result, results }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const { formatValue, formatPrintedValue } = useMarkerFormat();
  const [comparison] = compareWithPreviousTests([result], results, useUser().healthProfile);
  const { status, direction, measuredOn } = result;
  const [value, printedValue] = [formatValue(result), formatPrintedValue(result)];
  return (
    <Card>
      <View>
        <Text variant="small" color="textSecondary">
          {t('markers.detail.latest', { date: formatDate(measuredOn, 'long') })}
        </Text>
        <Row justify="space-between" isWrapping>
          <PrivateText variant="h1" isTabular>
            {value}
          </PrivateText>
          <MarkerStatusChip status={status} />
        </Row>
        {printedValue !== value && (
          <Text variant="small" color="textSecondary">
            {t('markers.detail.printedAs', { value: printedValue })}
          </Text>
        )}
      </View>
      {status && !isMasked && (
        <Text variant="small">
          {t(`markers.detail.positions.${status}`, { context: direction })}
        </Text>
      )}
      {comparison && !isMasked && (
        <>
          <Divider />
          <ChangeSummary comparison={comparison} />
        </>
      )}
    </Card>
  );
}
