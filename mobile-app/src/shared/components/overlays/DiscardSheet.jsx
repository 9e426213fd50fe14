import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

export function DiscardSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...sheetProps}
    />
  );
}
