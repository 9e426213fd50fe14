import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, usePrivacyMask } from '../../../shared/components';
import { useSelectionMutation } from '../queries';
import { useVisitFormat } from '../useVisitFormat';

function DismissedRow({ item }) {
  const { t } = useTranslation();
  const { maskText, maskLabel } = usePrivacyMask();
  const names = useVisitFormat().formatNames(item.markerCodes);
  const restoreMutation = useSelectionMutation('restore', t('planner.restoredToast'));
  return (
    <ListRow
      title={maskText(names)}
      right={
        <Button
          isCompact
          variant="secondary"
          title={t('planner.restore')}
          label={t('planner.restoreLabel', { names: maskLabel(names) })}
          isBusy={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate(item)}
        />
      }
    />
  );
}

export function DismissedGroup({ items }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <ListGroup title={t('planner.dismissedTitle')} footer={t('planner.dismissedFooter')}>
      {items.map((item) => (
        <DismissedRow key={item.markerCodes[0]} item={item} />
      ))}
    </ListGroup>
  );
}
