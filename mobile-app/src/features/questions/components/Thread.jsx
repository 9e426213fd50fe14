import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, PrivacyGate, PrivateText, Row, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { radii, spacing, useTheme } from '../../../shared/theme';
import { QuestionStatusChip } from './QuestionStatusChip';
import { SnapshotList } from './SnapshotList';

function MessageBubble({ message, author, icon, isOwn }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatters();
  const sideStyle = isOwn
    ? [styles.ownBubble, { backgroundColor: colors.primarySolid }]
    : [styles.otherBubble, { backgroundColor: colors.surface, borderColor: colors.border }];
  return (
    <Row align="flex-start" justify={isOwn ? 'flex-end' : 'flex-start'}>
      {!isOwn && <IconTile icon={icon} size={28} isRound />}
      <Stack gap="xs" style={[styles.bubble, sideStyle]}>
        <Text variant="label" color={isOwn ? 'onPrimary' : 'primary'}>
          {isOwn ? t('questions.thread.you') : author}
        </Text>
        <PrivateText color={isOwn ? 'onPrimary' : 'text'} selectable>
          {message.body}
        </PrivateText>
        <Text variant="caption" color={isOwn ? 'onPrimary' : 'textSecondary'}>
          {formatTimestamp(message.createdAt)}
        </Text>
      </Stack>
    </Row>
  );
}

/** A question with its snapshots and answers. `isOwn` is true for the member who asked it. */
export function Thread({ question, isOwn }) {
  const { t } = useTranslation();
  const specialistName = isOwn ? t('questions.thread.specialist') : t('questions.thread.colleague');
  return (
    <>
      <PrivacyGate />
      <Row justify="center">
        <QuestionStatusChip status={question.status} />
      </Row>
      <MessageBubble
        message={question}
        author={t('questions.thread.member')}
        icon={UserRound}
        isOwn={isOwn}
      />
      <SnapshotList title={t('questions.snapshot.title')} snapshots={question.markerSnapshots} />
      {question.answers.map((answer) => (
        <MessageBubble
          key={answer.id}
          message={answer}
          author={specialistName}
          icon={Stethoscope}
          isOwn={answer.isOwn}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, maxWidth: '85%', padding: spacing.md, borderRadius: radii.lg },
  ownBubble: { borderTopRightRadius: radii.sm },
  otherBubble: { borderTopLeftRadius: radii.sm, borderWidth: 1 },
});
