export { createPreferences, usePreference } from './preferences';
