import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';
import { readReleaseSettings } from '@/services/readReleaseSettings';

// App hides the splash screen once the records and the fonts have loaded.
void preventAutoHideAsync();

const { firebaseSettings, operator } = readReleaseSettings();
const deviceServices = createDeviceServices(
  createFirebaseServices(() => initializeFirebase(firebaseSettings, createDevicePersistence())),
);
const services = { ...deviceServices, operator };

registerRootComponent(() => createElement(App, { services }));
