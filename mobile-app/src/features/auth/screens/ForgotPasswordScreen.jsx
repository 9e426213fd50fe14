import { passwordResetRequestSchema } from '@seedleaf/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  FormFooter,
  Intro,
  Screen,
  useFormSubmit,
  useSchemaForm,
} from '../../../shared/components';
import { EmailField } from '../components/credentialFields';
import { useRequestResetCode } from '../queries';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requestResetCode = useRequestResetCode();
  const form = useSchemaForm(passwordResetRequestSchema, { email: route.params.email });
  const submit = useFormSubmit(form, async ({ email }) => {
    await requestResetCode.mutateAsync({ email });
    navigation.navigate('ResetPassword', { email });
  });
  return (
    <Screen
      footer={
        <FormFooter control={form.control} title={t('auth.reset.sendCode')} onSubmit={submit} />
      }
    >
      <Intro
        icon={KeyRound}
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submit} />
    </Screen>
  );
}
