import { createConnectivity } from '../shared/api';
import { createPreferences } from '../shared/preferences';
import { createSystemDialogTracker } from '../shared/services';
import { createSession } from '../shared/session';

/** Builds the app's state from the injected `services`. `onWriteError` receives text to show. */
export function createRuntime({ services, onWriteError }) {
  const connectivity = createConnectivity();
  const preferences = createPreferences(services.keyValueStorage);
  const session = createSession({ services, connectivity, preferences, onWriteError });
  return {
    services,
    connectivity,
    preferences,
    session,
    systemDialogs: createSystemDialogTracker(),
    restore: () => Promise.all([preferences.restore(), session.restore()]),
  };
}
