import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../preferences';
import { Notice } from './Notice';

/** In privacy mode, replaces `children`, if any, with a notice that offers to turn it off. */
export function PrivacyGate({ children }) {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = usePreference('isPrivacyModeEnabled');
  if (!isMasked) return children;
  return (
    <Notice
      tone="primary"
      icon={EyeOff}
      message={t('common.privacyGate.message')}
      action={{ label: t('common.privacyGate.action'), onPress: () => setIsMasked(false) }}
    />
  );
}
