import { getMarker } from '@seedleaf/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { QuestionStatusChip } from './QuestionStatusChip';

/** A question in a list, headed by its status unless `heading` is given. */
export function QuestionCard({ question, heading, onPress }) {
  const { t } = useTranslation();
  const { formatList, formatRelativeTime } = useFormatters();
  const { maskText, maskLabel } = usePrivacyMask();
  const status = question.hasUnreadAnswer ? 'unread' : question.status;
  const time = formatRelativeTime(question.createdAt);
  const markerNames = question.attachedMarkerCodes.map((code) => getMarker(code).name);
  const label = [heading ?? t(`questions.statuses.${status}`), time, maskLabel(question.body)];
  return (
    <Card label={label.join(', ')} onPress={onPress}>
      <Row justify="space-between" isWrapping>
        {heading ? (
          <Text variant="bodyStrong">{heading}</Text>
        ) : (
          <QuestionStatusChip status={status} />
        )}
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Row>
      <Text numberOfLines={3}>{maskText(question.body)}</Text>
      {markerNames.length > 0 && (
        <Row gap="xs">
          <Icon icon={Paperclip} size={14} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} isFlexible>
            {formatList(markerNames)}
          </Text>
        </Row>
      )}
    </Card>
  );
}
