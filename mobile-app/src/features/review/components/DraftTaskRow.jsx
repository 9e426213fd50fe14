import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Collapsible, IconButton, Row, Stack, StatusChip, Text } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { Rationale } from '../../protocol';
import { SafetyWarnings } from './SafetyWarnings';

const CHANGE_TONES = { added: 'success', changed: 'warning' };

export function DraftTaskRow({ task, warnings, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { title, change, origin, approvedContent } = task;
  return (
    <Stack gap="sm" style={styles.row}>
      <Row gap="none" style={styles.heading}>
        <Text variant="bodyStrong" isFlexible>
          {title}
        </Text>
        <IconButton
          isPlain
          icon={Pencil}
          label={t('review.task.edit', { title })}
          onPress={onEdit}
        />
        <IconButton
          isPlain
          icon={Trash2}
          label={t('review.task.remove', { title })}
          onPress={onRemove}
        />
      </Row>
      <Row isWrapping>
        <StatusChip label={t(`review.task.frequencies.${task.frequency}`)} />
        {change && (
          <StatusChip tone={CHANGE_TONES[change]} label={t(`review.task.changes.${change}`)} />
        )}
        {origin !== 'rule' && (
          <StatusChip tone="primary" label={t(`review.task.origins.${origin}`)} />
        )}
      </Row>
      <SafetyWarnings warnings={warnings.filter(({ taskKeys }) => taskKeys.includes(task.key))} />
      <Rationale item={task} />
      {approvedContent && (
        <Collapsible
          isPlain
          title={t('review.task.approvedWording')}
          label={t('review.task.approvedWordingLabel', { title })}
        >
          <Text variant="small">
            {`${approvedContent.title} · ${t(`review.task.frequencies.${approvedContent.frequency}`)}`}
          </Text>
          <Text variant="small" color="textSecondary">
            {approvedContent.why}
          </Text>
        </Collapsible>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingTop: spacing.sm },
  heading: { marginRight: -spacing.sm, marginBottom: -spacing.xs },
});
