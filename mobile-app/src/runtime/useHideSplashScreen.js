import { useEffect } from 'react';
import { useServices } from '../shared/services';

/** Hides the launch screen once the calling component has rendered. */
export function useHideSplashScreen() {
  const { hideSplashScreen } = useServices();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);
}
