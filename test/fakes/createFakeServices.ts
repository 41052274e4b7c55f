import { randomUUID } from 'node:crypto';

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
  return {
    backend,
    storage: createFakeStorage(),
    clock,
    createId: randomUUID,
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
    openSystemSettings: jest.fn(async () => {}),
  };
}
