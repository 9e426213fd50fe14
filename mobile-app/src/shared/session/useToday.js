import { getToday } from '@seedleaf/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { useUser } from './hooks';

const MINUTE_MS = 60_000;

/** Midnight falls on a whole minute in every time zone. Timers stop in the background. */
function subscribeToMinutes(listener) {
  let timer;
  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Today's calendar date in the member's time zone. Changes at midnight and on resume. */
export function useToday() {
  const { clock, localization } = useServices();
  const timeZone = useUser()?.timeZone ?? localization.getTimeZone();
  return useSyncExternalStore(subscribeToMinutes, () => getToday(clock.now(), timeZone));
}
