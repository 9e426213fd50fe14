import { OnboardingNavigator } from './onboarding/OnboardingNavigator';
import { AccessLogScreen } from './screens/AccessLogScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DisclaimerScreen } from './screens/DisclaimerScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StaffSettingsScreen } from './screens/StaffSettingsScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';

export { VerifyEmailNotice } from './components/VerifyEmailNotice';

export const onboardingScreens = { Onboarding: OnboardingNavigator };

export const accountScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  VerifyEmail: VerifyEmailScreen,
  ChangePassword: ChangePasswordScreen,
  AccessLog: AccessLogScreen,
  Privacy: PrivacyScreen,
  Disclaimer: DisclaimerScreen,
};

export const staffAccountScreens = {
  Settings: StaffSettingsScreen,
  ChangePassword: ChangePasswordScreen,
};
