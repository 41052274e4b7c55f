import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createAccountManager } from '@/account/createAccountManager';
import type { AppServices } from '@/services/AppServices';

import { INITIAL_STATE_KEY, type InitialState } from './InitialState';

/** Stores the state that a Playwright script asked for, once, as an earlier launch would have left it. */
export async function applyInitialState(services: AppServices): Promise<void> {
  const json = localStorage.getItem(INITIAL_STATE_KEY);
  if (json === null) return;
  localStorage.removeItem(INITIAL_STATE_KEY);
  const { credentials, changes, localValues } = JSON.parse(json) as InitialState;

  const accountManager = createAccountManager(services, new QueryClient());
  await accountManager.launch();
  await (credentials ? accountManager.signIn(credentials) : accountManager.continueAsGuest());
  const account = accountManager.state.getState();
  if (account.status !== 'ready') throw new Error(`Expected account status "ready", got "${account.status}"`);

  const { workspace } = account;
  for (const [key, value] of Object.entries(localValues)) {
    workspace.localValues.setValue({ key, schema: z.unknown(), defaultValue: null }, value);
  }
  workspace.records.write(changes);
  await workspace.records.flush();
  if (credentials) await accountManager.syncNow();
  accountManager.dispose();
}
