import { passwordResetSchema } from '@seedleaf/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import {
  FormFooter,
  Intro,
  Screen,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useSessionActions } from '../../../shared/session';
import { EmailCodeField, NewPasswordField } from '../components/credentialFields';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useRequestResetCode } from '../queries';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { resetPassword } = useSessionActions();
  const requestResetCode = useRequestResetCode();
  const form = useSchemaForm(passwordResetSchema, { email, code: '', newPassword: '' });
  const submit = useFormSubmit(form, async (values) => {
    await resetPassword(values);
    toast.showSuccess(t('auth.reset.done'));
  });
  return (
    <Screen
      footer={
        <FormFooter control={form.control} title={t('auth.reset.submit')} onSubmit={submit} />
      }
    >
      <Intro
        icon={MailCheck}
        title={t('auth.reset.title')}
        message={t('auth.reset.message', { email })}
      />
      <EmailCodeField control={form.control} />
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      <ResendCodeButton mutation={requestResetCode} variables={{ email }} />
    </Screen>
  );
}
