import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useUser } from '../../../shared/session';

export function VerifyEmailNotice({ onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useUser().isEmailVerified) return null;
  return (
    <Notice
      icon={Mail}
      title={t('account.verification.title')}
      message={t('account.verification.notice')}
      action={{
        label: t('account.verification.action'),
        onPress: () => navigation.navigate('VerifyEmail'),
      }}
      onDismiss={onDismiss}
    />
  );
}
