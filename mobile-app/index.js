import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { parseApiUrl } from './src/device/apiUrl';
import { createDeviceServices } from './src/device/deviceServices';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ services: createDeviceServices({ apiUrl }) }));
