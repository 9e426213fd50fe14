import { useTranslation } from 'react-i18next';
import { FormFooter, useFormSubmit } from '../../../shared/components';
import { useSessionActions } from '../../../shared/session';
import { NewPasswordField } from './credentialFields';
import { DisclaimerConsent } from './Disclaimer';

export function SignUpFields({ form }) {
  const { t } = useTranslation();
  const { signUp, updateProfile } = useSessionActions();
  const submit = useFormSubmit(form, async ({ disclaimerAccepted, ...credentials }) => {
    await signUp(credentials);
    // If this call fails, the last onboarding step asks for consent again.
    await updateProfile({ disclaimerAccepted });
  });
  return (
    <>
      <NewPasswordField control={form.control} name="password" label={t('auth.password')} />
      <DisclaimerConsent control={form.control} />
      <FormFooter control={form.control} title={t('auth.signUp.submit')} onSubmit={submit} />
    </>
  );
}
