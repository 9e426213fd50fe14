import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../../shared/components';

export function ResendCodeButton({ mutation, variables }) {
  const { t } = useTranslation();
  const toast = useToast();
  const callbacks = {
    onSuccess: () => toast.showInfo(t('auth.code.resent')),
    onError: toast.showError,
  };
  return (
    <Button
      variant="text"
      title={t('auth.code.resend')}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate(variables, callbacks)}
    />
  );
}
