import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/services';

/** Returns a function that shows the system prompt and resolves to whether it succeeded. */
export function useBiometricPrompt() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  return () =>
    biometrics.authenticate({
      promptMessage: t('auth.lock.prompt'),
      cancelLabel: t('common.cancel'),
    });
}
