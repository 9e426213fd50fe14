import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import { getCalendars, getLocales } from 'expo-localization';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Platform, Share } from 'react-native';
import { DatePicker, TimePicker } from './DateTimePickers';
import { filePicker } from './filePicker';
import { clearTemporaryFiles, fileSharing } from './files';
import { createPortableServices } from './portableServices';
import { reminders } from './reminders';

const MONDAY = 2;

// Keeps the token and the encryption keys out of backups and transfers to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const localization = {
  getLocale: () => getLocales()[0].languageTag,
  /** An ISO 3166-1 alpha-2 code, or null. */
  getRegion: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone,
  /** 1 is Sunday and 7 is Saturday. */
  getFirstWeekday: () => getCalendars()[0].firstWeekday ?? MONDAY,
};

const haptics = {
  playSelection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

const biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  authenticate: async (options) => (await LocalAuthentication.authenticateAsync(options)).success,
};

async function shareText(message) {
  const { action } = await Share.share({ message });
  return action === Share.sharedAction ? 'shared' : 'cancelled';
}

/** Android captures the app switcher's preview before the app can cover its screen. */
async function setScreenCaptureBlocked(isBlocked) {
  if (Platform.OS !== 'android') return;
  await (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}

/** A phone's services. The launch screen stays up until the app calls `hideSplashScreen`. */
export function createDeviceServices({ apiUrl }) {
  SplashScreen.preventAutoHideAsync();
  return {
    ...createPortableServices({ apiUrl }),
    biometrics,
    clearTemporaryFiles,
    filePicker,
    fileSharing,
    haptics,
    hideSplashScreen: SplashScreen.hide,
    localization,
    openSettings,
    reminders,
    secureStorage,
    setScreenCaptureBlocked,
    shareText,
    DatePicker,
    TimePicker,
  };
}
