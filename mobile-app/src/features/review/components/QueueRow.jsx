import { getMarker } from '@seedleaf/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Stack, StatusChip, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { UrgencyChip } from '../../protocol';
import { describeMember } from '../../questions';

export function QueueRow({ item, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const isDraft = item.kind === 'protocol';
  const title = isDraft
    ? t('review.draft.title', { version: item.version })
    : t('review.reading.title', { name: getMarker(item.markerCode).name });
  const waitingTime = t('review.waiting', { duration: formatElapsedTime(item.queuedAt) });
  const subtitle = `${describeMember(t, item)} · ${waitingTime}`;
  const rejectionLabel = item.status === 'draft' && t('review.draft.rejected');
  const urgencyLabel = item.urgency && t(`protocol.urgencies.${item.urgency}`);
  return (
    <Card
      padding="md"
      isTinted={isSelected}
      aria-current={isSelected}
      label={[title, urgencyLabel, rejectionLabel, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row gap="ms">
        <IconTile icon={isDraft ? ListChecks : ScanText} tone={isDraft ? 'primary' : 'info'} />
        <Stack gap="xs" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
          <UrgencyChip urgency={item.urgency} />
          {rejectionLabel && <StatusChip label={rejectionLabel} />}
        </Stack>
      </Row>
    </Card>
  );
}
