import { createApp } from '@seedleaf/mobile-app/src/createApp';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Unlike the production entry, this accepts a plain-HTTP or relative address.
const options = { apiUrl: process.env.EXPO_PUBLIC_API_URL };

// `require` evaluates only the chosen module: some native modules cannot load in a browser.
const services =
  Platform.OS === 'web'
    ? require('./browser/browserServices').createBrowserServices(options)
    : require('@seedleaf/mobile-app/src/device/deviceServices').createDeviceServices(options);

registerRootComponent(createApp({ services }));
