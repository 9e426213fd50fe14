import { Fragment, useEffect, useState } from 'react';
import { useRuntime } from '../shared/services';
import { useUser } from '../shared/session';
import { useAccountSync } from './useAccountSync';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useDailyReminder } from './useDailyReminder';
import { useHideSplashScreen } from './useHideSplashScreen';

function DeviceEffects() {
  useHideSplashScreen();
  useConnectivityMonitor();
  useDailyReminder();
  return null;
}

function AccountEffects() {
  useAccountSync();
  return null;
}

/**
 * Renders `children` once the stored session is restored, and remounts them when the user changes,
 * so that no component state passes from one user to the next. Throws if restoring fails.
 */
export function SessionScope({ children }) {
  const { restore } = useRuntime();
  const userId = useUser()?.id;
  const [restoration, setRestoration] = useState(null);

  useEffect(() => {
    restore().then(
      () => setRestoration({ error: null }),
      (error) => setRestoration({ error }),
    );
  }, [restore]);

  if (!restoration) return null;
  if (restoration.error) throw restoration.error;
  return (
    <>
      <DeviceEffects />
      <Fragment key={userId}>
        {userId && <AccountEffects />}
        {children}
      </Fragment>
    </>
  );
}
