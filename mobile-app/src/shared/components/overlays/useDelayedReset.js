import { useEffect, useState } from 'react';

/** True while `isSet` and for `delayMs` after it turns false. */
export function useDelayedReset(isSet, delayMs) {
  const [value, setValue] = useState(isSet);
  if (value !== isSet && (isSet || delayMs === 0)) setValue(isSet);
  const isResetPending = value && !isSet;

  useEffect(() => {
    if (!isResetPending) return undefined;
    const timer = setTimeout(() => setValue(false), delayMs);
    return () => clearTimeout(timer);
  }, [isResetPending, delayMs]);

  return value;
}
