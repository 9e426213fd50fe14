import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { findApiUrlError } from './src/device/apiUrl';
import { createDeviceServices } from './src/device/deviceServices';
import { createConfigurationErrorApp } from './src/runtime/ErrorScreen';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
const apiUrlError = findApiUrlError(apiUrl);

registerRootComponent(
  apiUrlError
    ? createConfigurationErrorApp(apiUrlError)
    : createApp({ services: createDeviceServices({ apiUrl }) }),
);
