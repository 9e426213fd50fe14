import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { AppLock } from './components/AppLock';
export { EmailCodeField, NewPasswordField } from './components/credentialFields';
export {
  DisclaimerConsent,
  disclaimerConsentShape,
  DisclaimerPoints,
} from './components/Disclaimer';
export { ResendCodeButton } from './components/ResendCodeButton';
export { useBiometricPrompt } from './useBiometricPrompt';

export const authScreens = {
  Welcome: WelcomeScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
