import type { Persistence } from 'firebase/auth';
import type { AppServices } from '@/services/AppServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { DEV_PROJECT } from './emulators/emulatorProjects';
import { initializeEmulatorClients } from './emulators/initializeEmulatorClients';
import { createDevBilling } from './standIns/createDevBilling';

/** Connects a platform's services to the emulators and the billing stand-in at `host`. */
export function createDevServices(
  createPlatformServices: (
    firebase: Pick<AppServices, 'auth' | 'functions'>,
  ) => Omit<AppServices, 'billing' | 'operator'>,
  host: string,
  getPersistence: () => Persistence,
): AppServices {
  const services = createPlatformServices(
    createFirebaseServices(() =>
      initializeEmulatorClients(DEV_PROJECT, { host, persistence: getPersistence() }),
    ),
  );
  return {
    ...services,
    billing: createDevBilling(services, host),
    operator: {
      name: '[operator name]',
      contactEmail: '[contact address]',
      modelProvider: '[model provider]',
    },
    reportError(error, source) {
      // The log omits the message, which a developer needs.
      console.warn(source ?? 'reportError', error);
      services.reportError(error, source);
    },
  };
}
