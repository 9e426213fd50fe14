import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, useToast } from '../../../shared/components';
import { useEndLink } from '../queries';

/** Confirms ending the link (`mode` "unlink") or withdrawing the invite (`mode` "cancel"). */
export function EndLinkSheet({ mode, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: endLink } = useEndLink();

  async function handleConfirm() {
    await endLink();
    toast.showInfo(t(`partner.${mode}.success`));
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      onConfirm={handleConfirm}
      icon={Unlink}
      title={t(`partner.${mode}.title`)}
      message={t(`partner.${mode}.message`)}
      confirmLabel={t(`partner.${mode}.action`)}
      cancelLabel={t(`partner.${mode}.keep`)}
    />
  );
}
