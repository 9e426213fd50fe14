import { listRowFlags } from '@seedleaf/domain';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, Row, Text } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { spacing } from '../../../shared/theme';
import { useMarkerFormat } from '../../markers';
import { FlagReasonList } from '../components/FlagReasonList';
import { RowCrop } from '../components/RowCrop';
import { getCropUrl } from '../queries';
import { isDraftEdited } from './rowDrafts';
import { RowReading } from './RowReading';

function RemovedRow({ name, onRestore }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.removedRow}>
      <Text variant="small" color="textSecondary" isFlexible>
        {t('reports.row.removed', { name })}
      </Text>
      <Button
        variant="text"
        isCompact
        icon={Undo2}
        title={t('reports.row.undo')}
        label={t('reports.row.undoLabel', { name })}
        onPress={onRestore}
      />
    </Row>
  );
}

export const RowCard = memo(function RowCard({ draft, isDuplicate, reportId, dispatch, onEdit }) {
  const { t } = useTranslation();
  const { sexAtBirth } = useUser();
  const { getName } = useMarkerFormat();
  const { key, row, originalRow } = draft;
  const name = getName(row);
  if (draft.isRemoved) {
    return <RemovedRow name={name} onRestore={() => dispatch({ type: 'restore', key })} />;
  }

  const flags = listRowFlags(row, { sexAtBirth, isDuplicate, isEdited: isDraftEdited(draft) });
  const isFlagged = flags.length > 0;
  // A report can hold hundreds of "other" rows, whose crops load only in the row's sheet.
  const showsCrop = originalRow?.hasCrop && (isFlagged || row.markerCode !== null);
  return (
    <Card padding="md" tone="warning" isTinted={isFlagged} role="group" aria-label={name}>
      <Row gap="none" style={styles.header}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{name}</Text>
          {row.printedName.toLowerCase() !== name.toLowerCase() && (
            <Text variant="caption" color="textSecondary">
              {t('reports.row.printedAs', { text: row.printedName })}
            </Text>
          )}
        </View>
        <IconButton
          isPlain
          icon={Pencil}
          color="primary"
          label={t('reports.row.edit', { name })}
          onPress={() => onEdit(draft)}
        />
        <IconButton
          isPlain
          icon={Trash2}
          color="textSecondary"
          label={t('reports.remove', { name })}
          onPress={() => dispatch({ type: 'remove', key })}
        />
      </Row>
      <RowReading draft={draft} />
      {showsCrop && <RowCrop url={getCropUrl(reportId, originalRow)} name={name} />}
      <FlagReasonList reasons={flags} />
      {isDuplicate && (
        <Button
          variant="outline"
          isCompact
          icon={Check}
          title={t('reports.row.keep')}
          onPress={() => dispatch({ type: 'removeDuplicates', key })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The icon buttons' touch targets extend into the card's padding.
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  names: { flex: 1, paddingVertical: spacing.xs },
  removedRow: { paddingLeft: spacing.md },
});
