import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow, useToast } from '../../../shared/components';
import { usePreference } from '../../../shared/preferences';
import { useServices } from '../../../shared/services';
import { useBiometricPrompt } from '../../auth';
import { LinkRow } from './LinkRow';

function PrivacyModeRow() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = usePreference('isPrivacyModeEnabled');
  return (
    <SwitchRow
      icon={EyeOff}
      title={t('account.privacyMode.title')}
      subtitle={t('account.privacyMode.hint')}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

function BiometricLockRow() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const toast = useToast();
  const showPrompt = useBiometricPrompt();
  const [isEnabled, setIsEnabled] = usePreference('isBiometricLockEnabled');

  async function enableLock() {
    if (!(await biometrics.isAvailable())) toast.showError(t('account.lock.unavailable'));
    else if (await showPrompt()) setIsEnabled(true);
    else toast.showInfo(t('account.lock.failed'));
  }

  return (
    <SwitchRow
      icon={ScanFace}
      title={t('account.lock.title')}
      subtitle={t('account.lock.hint')}
      value={isEnabled}
      onChange={isEnabled ? setIsEnabled : enableLock}
    />
  );
}

export function SecurityGroup() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('account.settings.security')}>
      <PrivacyModeRow />
      <BiometricLockRow />
      <LinkRow routeName="ChangePassword" icon={KeyRound} title={t('account.password.title')} />
    </ListGroup>
  );
}
