import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';
import { readFirebaseSettings } from '@/services/firebase/readFirebaseSettings';

const firebaseSettings = readFirebaseSettings();
const services = createDeviceServices(
  createFirebaseServices(() => initializeFirebase(firebaseSettings, createDevicePersistence())),
);

registerRootComponent(() => createElement(App, { services }));
