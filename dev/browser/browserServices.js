import { createPortableServices } from '@seedleaf/mobile-app/src/device/portableServices';
import { clearTemporaryFiles, filePicker, fileSharing } from './browserFiles';
import { DatePicker, TimePicker } from './InputPickers';

const SECURE_KEY_PREFIX = 'secureStorage.';

const doNothing = async () => {};

/** A browser has no keychain, so these values are not protected. */
const secureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const localization = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getRegion: () => new Intl.Locale(localization.getLocale()).maximize().region ?? null,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getFirstWeekday() {
    // Intl numbers the days from Monday, and the service from Sunday.
    const firstDay = new Intl.Locale(localization.getLocale()).getWeekInfo?.().firstDay ?? 1;
    return (firstDay % 7) + 1;
  },
};

/** A closed page cannot notify, so the reminder is only logged. */
const reminders = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  schedule: async (reminder) => console.info('A phone would schedule this reminder:', reminder),
  cancel: doNothing,
};

/** A confirmation dialog stands in for the fingerprint or face check. */
const biometrics = {
  isAvailable: async () => true,
  authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
};

async function shareText(message) {
  await navigator.clipboard.writeText(message);
  return 'copied';
}

/** Stand-ins for the services of `createDeviceServices` that a browser lacks. */
export function createBrowserServices({ apiUrl }) {
  return {
    ...createPortableServices({ apiUrl }),
    biometrics,
    clearTemporaryFiles,
    filePicker,
    fileSharing,
    haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
    hideSplashScreen: doNothing,
    localization,
    openSettings: async () =>
      window.alert("Change this permission in the browser's site settings."),
    reminders,
    secureStorage,
    setScreenCaptureBlocked: doNothing,
    shareText,
    DatePicker,
    TimePicker,
  };
}
