import { EMAIL_CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@seedleaf/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { FormCodeField, FormPasswordField, FormTextField } from '../../../shared/components';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormPasswordField
      isNew
      name="newPassword"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      {...fieldProps}
    />
  );
}

export function EmailCodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormCodeField
      isNumeric
      name="code"
      label={t('auth.code.label')}
      length={EMAIL_CODE_LENGTH}
      {...fieldProps}
    />
  );
}
