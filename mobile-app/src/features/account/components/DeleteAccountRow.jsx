import { accountDeletionSchema, DELETION_CONFIRMATION_TEXT } from '@seedleaf/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, ListRow, TextField, useDisclosure } from '../../../shared/components';
import { useSessionActions } from '../../../shared/session';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { deleteAccount } = useSessionActions();
  const sheet = useDisclosure();
  const [confirmationText, setConfirmationText] = useState('');
  const { data, error } = accountDeletionSchema.safeParse({ confirmationText });
  const isFullyTyped = confirmationText.trim().length >= DELETION_CONFIRMATION_TEXT.length;

  function openSheet() {
    setConfirmationText('');
    sheet.open();
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash2}
        title={t('account.deletion.action')}
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onConfirm={() => deleteAccount(data)}
        isConfirmDisabled={Boolean(error)}
        icon={Trash2}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
      >
        <TextField
          label={t('account.deletion.field', { confirmationText: DELETION_CONFIRMATION_TEXT })}
          value={confirmationText}
          onChangeText={setConfirmationText}
          error={isFullyTyped ? error?.issues[0].message : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </ConfirmationSheet>
    </>
  );
}
