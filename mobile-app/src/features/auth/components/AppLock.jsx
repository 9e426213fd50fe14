import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Coverable } from '../../../shared/components';
import { usePreference } from '../../../shared/preferences';
import { useAppStateChange, useServices } from '../../../shared/services';
import { useUser } from '../../../shared/session';
import { LockScreen } from '../screens/LockScreen';
import { useBiometricPrompt } from '../useBiometricPrompt';
import { BrandLayout } from './BrandLayout';

/**
 * With the biometric lock enabled, locks `children` at launch and whenever the app enters the
 * background, and covers them while the app is inactive, as it is in the iOS app switcher.
 */
export function AppLock({ children }) {
  const user = useUser();
  const { setScreenCaptureBlocked } = useServices();
  const [isPreferenceEnabled] = usePreference('isBiometricLockEnabled');
  const isEnabled = isPreferenceEnabled && user !== null;
  const showPrompt = useBiometricPrompt();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const isPromptOpenRef = useRef(false);
  const isPromptDueRef = useRef(isEnabled);

  async function unlockWithBiometrics() {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    try {
      if (await showPrompt()) setIsLocked(false);
    } finally {
      isPromptOpenRef.current = false;
    }
  }

  function showDuePrompt() {
    if (!isPromptDueRef.current) return;
    isPromptDueRef.current = false;
    unlockWithBiometrics();
  }

  const handleLaunch = useEffectEvent(showDuePrompt);
  useEffect(() => handleLaunch(), []);

  // Android captures its app switcher image before a cover can be drawn.
  useEffect(() => {
    if (!isEnabled) return undefined;
    setScreenCaptureBlocked(true);
    return () => void setScreenCaptureBlocked(false);
  }, [isEnabled, setScreenCaptureBlocked]);

  useAppStateChange((appState) => {
    setIsActive(appState === 'active');
    if (appState === 'active') showDuePrompt();
    if (appState === 'background' && isEnabled) {
      Keyboard.dismiss();
      setIsLocked(true);
      // On Android the prompt itself can background the app, and must not trigger another.
      isPromptDueRef.current = !isPromptOpenRef.current;
    }
  });

  let cover = null;
  if (isEnabled && isLocked) {
    cover = (
      <LockScreen onRequestBiometrics={unlockWithBiometrics} onUnlock={() => setIsLocked(false)} />
    );
  } else if (isEnabled && !isActive) {
    cover = <BrandLayout />;
  }
  return <Coverable cover={cover}>{children}</Coverable>;
}
