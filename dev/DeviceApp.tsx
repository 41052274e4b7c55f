import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';

import { createDevServices } from './createDevServices';

void preventAutoHideAsync();

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const services = createDevServices(createDeviceServices, hostname, createDevicePersistence);

export function DeviceApp(): ReactElement {
  return <App services={services} />;
}
