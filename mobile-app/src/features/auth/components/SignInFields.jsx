import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormFooter,
  FormPasswordField,
  Stack,
  useFormSubmit,
} from '../../../shared/components';
import { useSessionActions } from '../../../shared/session';

export function SignInFields({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useSessionActions();
  const submit = useFormSubmit(form, signIn);
  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Stack gap="xs">
        <FormFooter control={form.control} title={t('auth.signIn.submit')} onSubmit={submit} />
        <Button
          variant="text"
          title={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </Stack>
    </>
  );
}
