import { passwordChangeSchema } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import {
  FormFooter,
  FormPasswordField,
  Screen,
  Text,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { NewPasswordField } from '../../auth';
import { useChangePassword } from '../queries';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const changePassword = useChangePassword();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const submit = useFormSubmit(form, async (values) => {
    await changePassword.mutateAsync(values);
    toast.showSuccess(t('auth.reset.done'));
    navigation.goBack();
  });
  return (
    <Screen
      title={t('account.password.title')}
      footer={
        <FormFooter control={form.control} title={t('auth.reset.submit')} onSubmit={submit} />
      }
    >
      <Text color="textSecondary">{t('account.password.message')}</Text>
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.password.current')}
      />
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
    </Screen>
  );
}
