import { signInSchema } from '@seedleaf/domain';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import {
  Button,
  FormFooter,
  FormPasswordField,
  Stack,
  Text,
  useFormSubmit,
  useSchemaForm,
} from '../../../shared/components';
import { useUnsentWriteCount } from '../../../shared/offline';
import { useSessionActions, useUser } from '../../../shared/session';
import { BrandLayout } from '../components/BrandLayout';

function PasswordForm({ onUnlock }) {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const form = useSchemaForm(signInSchema, { email: useUser().email, password: '' });
  const submit = useFormSubmit(form, async (credentials) => {
    await signIn(credentials);
    onUnlock();
  });
  return (
    <>
      <FormPasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
      <FormFooter control={form.control} title={t('auth.lock.unlock')} onSubmit={submit} />
    </>
  );
}

/** The lock covers every sheet, so the warning about unsent writes is shown inline. */
function SignOutOption() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const count = useUnsentWriteCount();
  return (
    <>
      {count > 0 && (
        <Text variant="small" color="warning" align="center">
          {t('auth.signOut.unsentMessage', { count })}
        </Text>
      )}
      <Button
        variant="text"
        title={count > 0 ? t('auth.signOut.confirm') : t('auth.signOut.action')}
        onPress={signOut}
      />
    </>
  );
}

/** Android's back button would otherwise navigate the screens behind the lock. */
function useExitOnHardwareBack() {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen({ onRequestBiometrics, onUnlock }) {
  const { t } = useTranslation();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  useExitOnHardwareBack();
  return (
    <BrandLayout>
      <Stack gap="xs">
        <Text variant="h2" align="center" isHeading>
          {t('auth.lock.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.lock.message')}
        </Text>
      </Stack>
      {isUsingPassword && <PasswordForm onUnlock={onUnlock} />}
      <Stack gap="xs">
        <Button
          variant={isUsingPassword ? 'text' : 'primary'}
          icon={ScanFace}
          title={t('auth.lock.useBiometrics')}
          onPress={onRequestBiometrics}
        />
        {isUsingPassword ? (
          <SignOutOption />
        ) : (
          <Button
            variant="text"
            title={t('auth.lock.usePassword')}
            onPress={() => setIsUsingPassword(true)}
          />
        )}
      </Stack>
    </BrandLayout>
  );
}
