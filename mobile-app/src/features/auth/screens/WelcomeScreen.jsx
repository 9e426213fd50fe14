import { useIsFocused } from '@react-navigation/native';
import { signInSchema, signUpSchema } from '@seedleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, Text, useSchemaForm } from '../../../shared/components';
import { useSignOutReason } from '../../../shared/session';
import { spacing } from '../../../shared/theme';
import { BrandLayout } from '../components/BrandLayout';
import { EmailField } from '../components/credentialFields';
import { disclaimerConsentShape } from '../components/Disclaimer';
import { SignInFields } from '../components/SignInFields';
import { SignUpFields } from '../components/SignUpFields';

const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema.extend(disclaimerConsentShape) };

export function WelcomeScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const signOutReason = useSignOutReason();
  const [isSigningUp, setIsSigningUp] = useState(false);
  const mode = isSigningUp ? 'signUp' : 'signIn';
  // Both modes share one form, so switching keeps what was typed.
  const form = useSchemaForm(SCHEMAS[mode], { email: '', password: '', disclaimerAccepted: false });

  function switchMode() {
    form.reset(form.getValues());
    setIsSigningUp(!isSigningUp);
  }

  return (
    <BrandLayout isFocused={isFocused} hasSmallLogo={isSigningUp} tagline={t('auth.tagline')}>
      <Text variant="h2" isHeading>
        {t(`auth.${mode}.title`)}
      </Text>
      {signOutReason && !isSigningUp && (
        <Notice message={t(`auth.signOutReasons.${signOutReason}`)} isAlert />
      )}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {isSigningUp ? <SignUpFields form={form} /> : <SignInFields form={form} />}
      <Row gap="none" justify="center" isWrapping style={styles.modeSwitch}>
        <Text variant="small" color="textSecondary">
          {t(`auth.${mode}.switchPrompt`)}
        </Text>
        <Button variant="text" title={t(`auth.${mode}.switch`)} onPress={switchMode} />
      </Row>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({ modeSwitch: { marginVertical: -spacing.ms } });
