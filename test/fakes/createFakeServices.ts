import { randomUUID } from 'node:crypto';

import { createErrorLog } from '@/services/errorLog/createErrorLog';

import { createFakeBackend } from './createFakeBackend';
import { createFakeBilling } from './createFakeBilling';
import { createFakeBlocker } from './createFakeBlocker';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeFiles } from './createFakeFiles';
import { createFakeIncomingShares } from './createFakeIncomingShares';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeSharing } from './createFakeSharing';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWidgets } from './createFakeWidgets';

/** The services of one phone. Pass the same `backend` to a second call for a second phone. */
export function createFakeServices({
  clock = createFakeClock(),
  backend = createFakeBackend({ clock }),
} = {}) {
  const connectivity = createFakeConnectivity();
  const { auth, functions } = backend.createClient({ connectivity });
  // Its own storage keeps the log out of the reads and writes that tests count.
  const errorLog = createErrorLog(createFakeStorage(), clock);
  return {
    backend,
    storage: createFakeStorage(),
    clock,
    createId: randomUUID,
    installationId: randomUUID(),
    connectivity,
    auth,
    functions,
    notifier: createFakeNotifier(),
    billing: createFakeBilling({ backend, functions, clock }),
    calendar: createFakeCalendar(),
    blocker: createFakeBlocker({ clock }),
    widgets: createFakeWidgets(),
    sharing: createFakeSharing(),
    incomingShares: createFakeIncomingShares(),
    files: createFakeFiles(),
    reportError: jest.fn(errorLog.reportError),
    readErrorLog: errorLog.readErrorLog,
    operator: { name: 'Test operator', contactEmail: 'contact@example.com', modelProvider: 'Test provider' },
    openSystemSettings: jest.fn(async () => {}),
  };
}
