import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Coverable } from '../../../shared/components';
import { usePreference } from '../../../shared/preferences';
import { useAppStateChange, useRuntime, useServices } from '../../../shared/services';
import { useUser } from '../../../shared/session';
import { LockScreen } from '../screens/LockScreen';
import { useBiometricPrompt } from '../useBiometricPrompt';
import { BrandLayout } from './BrandLayout';

// How long a picker that the app opened may stay in front on Android before the app locks.
const SYSTEM_DIALOG_TIMEOUT_MS = 120_000;

/**
 * With the biometric lock enabled, locks `children` at launch and whenever the app enters the
 * background, and covers them while the app is inactive, as it is in the iOS app switcher.
 */
export function AppLock({ children }) {
  const user = useUser();
  const { clock, setScreenCaptureBlocked } = useServices();
  const { systemDialogs } = useRuntime();
  const [isPreferenceEnabled] = usePreference('isBiometricLockEnabled');
  const isEnabled = isPreferenceEnabled && user !== null;
  const showPrompt = useBiometricPrompt();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const isPromptOpenRef = useRef(false);
  const isPromptDueRef = useRef(isEnabled);
  const dialogOpenedAtRef = useRef(null);

  function lockApp() {
    Keyboard.dismiss();
    setIsLocked(true);
    // On Android the prompt itself can background the app, and must not trigger another.
    isPromptDueRef.current = !isPromptOpenRef.current;
  }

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

  function handleBackground() {
    if (Platform.OS === 'android' && systemDialogs.hasOpenDialog()) {
      dialogOpenedAtRef.current ??= clock.now();
    } else {
      lockApp();
    }
  }

  function handleResume() {
    const elapsedMs = dialogOpenedAtRef.current ? clock.now() - dialogOpenedAtRef.current : 0;
    dialogOpenedAtRef.current = null;
    if (elapsedMs < 0 || elapsedMs > SYSTEM_DIALOG_TIMEOUT_MS) lockApp();
    showDuePrompt();
  }

  useAppStateChange((appState) => {
    setIsActive(appState === 'active');
    if (appState === 'active') handleResume();
    if (appState === 'background' && isEnabled) handleBackground();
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
