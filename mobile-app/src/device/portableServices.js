import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { cipher } from './cipher';

const network = {
  /** Calls `listener(isConnected)` with the current state, then on each change. */
  subscribe(listener) {
    let wasConnected;
    // Android also sends an event for each change of signal strength.
    function reportChange({ isConnected }) {
      if (isConnected !== wasConnected) listener(isConnected);
      wasConnected = isConnected;
    }
    getNetworkStateAsync().then(reportChange);
    const subscription = addNetworkStateListener(reportChange);
    return () => subscription.remove();
  },
};

/** The services whose Expo modules work on every platform. */
export function createPortableServices({ apiUrl }) {
  return {
    httpOptions: { baseURL: apiUrl },
    clock: { now: () => new Date() },
    createId: () => randomUUID(),
    cipher,
    keyValueStorage: AsyncStorage,
    network,
  };
}
