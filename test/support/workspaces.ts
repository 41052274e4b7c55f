import { QueryClient } from '@tanstack/react-query';

import { createAccountManager } from '@/account/createAccountManager';

import { createFakeServices } from '../fakes/createFakeServices';
import { TEST_CREDENTIALS } from './phones';
import { settleApp } from './time';

/** Awaits work that yields through timers while the timers are fake. */
async function runWithFakeTimers(work) {
  let isSettled = false;
  const result = work().finally(() => {
    isSettled = true;
  });
  result.catch(() => {});
  while (!isSettled) await settleApp(1);
  return result;
}

async function runWithAccountManager(services, work) {
  const queryClient = new QueryClient();
  const accountManager = createAccountManager(services, queryClient);
  try {
    await accountManager.launch();
    return await work(accountManager);
  } finally {
    accountManager.dispose();
    queryClient.clear();
  }
}

async function getLoadedWorkspace(accountManager) {
  const { workspace } = accountManager.state.getState();
  while (!workspace.records.isHistoryLoaded()) await new Promise((resolve) => setTimeout(resolve));
  return workspace;
}

/** Leaves in storage what an earlier launch would have: the account and the records that `seed` writes. */
export function prepareWorkspace(services, account, seed) {
  return runWithFakeTimers(() =>
    runWithAccountManager(services, async (accountManager) => {
      if (account === 'guest') {
        await accountManager.continueAsGuest();
      } else {
        const { uid } = services.backend.createUser(TEST_CREDENTIALS);
        if (account === 'pro') {
          const expiresAt = services.clock.getNow() + 30 * 24 * 3_600_000;
          services.backend.setEntitlement(uid, { pro: true, productId: 'pro_monthly', expiresAt });
        }
        await accountManager.signIn(TEST_CREDENTIALS);
      }
      const { records, localValues } = await getLoadedWorkspace(accountManager);
      await seed?.({ records, localValues, clock: services.clock, createId: services.createId });
      await records.flush();
    }),
  );
}

/** Opens a copy of the phone's storage, so the result holds only what a relaunch would find. */
export async function readStoredRecords({ storage, clock }) {
  await settleApp();
  const copy = createFakeServices({ clock });
  copy.connectivity.setOnline(false);
  await copy.storage.multiSet(await storage.multiGet(await storage.getAllKeys()));
  const { records } = await runWithFakeTimers(() => runWithAccountManager(copy, getLoadedWorkspace));
  return records;
}
