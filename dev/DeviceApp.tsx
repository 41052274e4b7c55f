import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';

import { createDevServices } from './createDevServices';

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const services = createDevServices(createDeviceServices, hostname, createDevicePersistence);

export function DeviceApp(): ReactElement {
  return <App services={services} />;
}
