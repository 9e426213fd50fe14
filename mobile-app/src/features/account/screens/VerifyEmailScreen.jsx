import { emailVerificationSchema } from '@seedleaf/domain';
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
import { useUser } from '../../../shared/session';
import { EmailCodeField, ResendCodeButton } from '../../auth';
import { useRequestVerificationCode, useVerifyEmail } from '../queries';

export function VerifyEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const toast = useToast();
  const verifyEmail = useVerifyEmail();
  const requestCode = useRequestVerificationCode();
  const form = useSchemaForm(emailVerificationSchema, { code: '' });
  const submit = useFormSubmit(form, async (values) => {
    await verifyEmail.mutateAsync(values);
    toast.showSuccess(t('account.verification.done'));
    navigation.goBack();
  });
  return (
    <Screen
      footer={
        <FormFooter
          control={form.control}
          title={t('account.verification.submit')}
          onSubmit={submit}
        />
      }
    >
      <Intro
        icon={MailCheck}
        title={t('account.verification.title')}
        message={t('account.verification.message', { email })}
      />
      <EmailCodeField control={form.control} onSubmitEditing={submit} />
      <ResendCodeButton mutation={requestCode} />
    </Screen>
  );
}
