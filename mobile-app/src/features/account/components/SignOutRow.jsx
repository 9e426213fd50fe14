import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, ListRow, useDisclosure } from '../../../shared/components';
import { useUnsentWriteCount } from '../../../shared/offline';
import { useSessionActions } from '../../../shared/session';

/** Asks first when signing out would discard unsent writes. */
export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const unsentWriteCount = useUnsentWriteCount();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('auth.signOut.action')}
        hasChevron={false}
        onPress={unsentWriteCount > 0 ? sheet.open : signOut}
      />
      <ConfirmationSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onConfirm={signOut}
        icon={CloudOff}
        title={t('auth.signOut.unsentTitle')}
        message={t('auth.signOut.unsentMessage', { count: unsentWriteCount })}
        confirmLabel={t('auth.signOut.confirm')}
        cancelLabel={t('auth.signOut.cancel')}
      />
    </>
  );
}
