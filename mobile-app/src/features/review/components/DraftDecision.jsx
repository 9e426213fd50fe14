import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  ConfirmationSheet,
  useSheetRequest,
  useToast,
} from '../../../shared/components';
import { useDraftAction } from '../queries';
import { ApprovalSheet } from './ApprovalSheet';
import { RejectionSheet } from './RejectionSheet';

function RegenerationSheet({ draft, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const draftAction = useDraftAction(draft);

  async function regenerateDraft() {
    await draftAction.mutateAsync({ actionName: 'regenerate' });
    toast.showSuccess(t('review.regeneration.regenerated'));
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      onConfirm={regenerateDraft}
      tone="primary"
      icon={RefreshCw}
      title={t('review.regeneration.title')}
      message={t('review.regeneration.message')}
      confirmLabel={t('review.regeneration.regenerate')}
    />
  );
}

export function DraftDecision({ data: draft, isDisabled, onDecided }) {
  const { t } = useTranslation();
  const { key, subject: DecisionSheet, isVisible, open, close } = useSheetRequest();
  return (
    <>
      {draft.status === 'draft' ? (
        <Button
          icon={RefreshCw}
          title={t('review.regeneration.regenerate')}
          isDisabled={isDisabled}
          onPress={() => open(RegenerationSheet)}
        />
      ) : (
        <Columns>
          <Button
            variant="secondary"
            title={t('review.rejection.reject')}
            isDisabled={isDisabled}
            onPress={() => open(RejectionSheet)}
          />
          <Button
            icon={Check}
            title={t('review.approval.approve')}
            isDisabled={isDisabled}
            onPress={() => open(ApprovalSheet)}
          />
        </Columns>
      )}
      {DecisionSheet && (
        <DecisionSheet
          key={key}
          draft={draft}
          isVisible={isVisible}
          onClose={close}
          onApproved={onDecided}
        />
      )}
    </>
  );
}
