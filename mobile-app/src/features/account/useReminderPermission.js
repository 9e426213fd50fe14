import { useEffect, useState } from 'react';
import { useAppStateChange, useRuntime, useServices } from '../../shared/services';

/** While `isNeeded`, tracks the notification permission, which can change in system settings. */
export function useReminderPermission(isNeeded) {
  const { reminders } = useServices();
  const { trackDialog } = useRuntime().systemDialogs;
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    if (isNeeded) reminders.hasPermission().then(setIsGranted);
  }, [isNeeded, reminders]);
  useAppStateChange((appState) => {
    if (isNeeded && appState === 'active') reminders.hasPermission().then(setIsGranted);
  });

  return {
    isDenied: isNeeded && !isGranted,
    requestPermission: () => trackDialog(reminders.requestPermission).then(setIsGranted),
  };
}
