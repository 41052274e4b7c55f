import { browserLocalPersistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import { App } from '@/App';

import { createBrowserServices } from '../createBrowserServices';
import { createDevServices } from '../createDevServices';
import { applyInitialState } from './applyInitialState';

export async function createBrowserApp(): Promise<ComponentType> {
  const services = createDevServices(createBrowserServices, location.hostname, () => browserLocalPersistence);
  await applyInitialState(services);
  return function BrowserApp() {
    return <App services={services} />;
  };
}
