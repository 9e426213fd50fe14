import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, ConfirmationSheet, Text, useToast } from '../../../shared/components';
import { useDraftAction } from '../queries';

export function ApprovalSheet({ draft, isVisible, onClose, onApproved }) {
  const { t } = useTranslation();
  const toast = useToast();
  const draftAction = useDraftAction(draft);
  const [acknowledgements, setAcknowledgements] = useState({});
  const { warnings, tasks } = draft;
  const acknowledgedWarningKeys = warnings
    .map(({ key }) => key)
    .filter((key) => acknowledgements[key]);
  const appearance =
    warnings.length > 0
      ? { tone: 'warning', icon: ShieldAlert, message: t('review.approval.warnings') }
      : {
          tone: 'success',
          icon: CircleCheck,
          message: t('review.approval.message', { count: tasks.length }),
        };

  async function approveDraft() {
    try {
      await draftAction.mutateAsync({ actionName: 'approve', acknowledgedWarningKeys });
    } catch (error) {
      if (error.status !== 409) throw error;
      // The sheet closes so that a second tap cannot approve the reloaded draft unread.
      toast.showError(error);
      onClose();
      return;
    }
    toast.showSuccess(t('review.approval.approved'));
    onClose();
    onApproved();
  }

  return (
    <ConfirmationSheet
      {...appearance}
      isVisible={isVisible}
      onClose={onClose}
      onConfirm={approveDraft}
      title={t('review.approval.title')}
      confirmLabel={t('review.approval.confirm')}
      isConfirmDisabled={acknowledgedWarningKeys.length < warnings.length}
    >
      {warnings.map(({ key, message, taskKeys }) => (
        <Checkbox
          key={key}
          label={message}
          isChecked={acknowledgements[key]}
          onChange={(isChecked) => setAcknowledgements({ ...acknowledgements, [key]: isChecked })}
        >
          {tasks
            .filter((task) => taskKeys.includes(task.key))
            .map((task) => (
              <Text key={task.key} variant="label">
                {task.title}
              </Text>
            ))}
          <Text variant="small">{message}</Text>
        </Checkbox>
      ))}
    </ConfirmationSheet>
  );
}
