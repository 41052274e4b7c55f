import { useStore } from 'zustand';

import type { AccountManager, AccountState, Workspace } from '@/account/AccountManager';
import type { AuthUser } from '@/services/auth/Auth';

import { createRequiredContext } from './createRequiredContext';

export const [AccountContext, useAccountManager] = createRequiredContext<AccountManager>('AccountContext');
export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('WorkspaceContext');

export function useAccountState(): AccountState {
  return useStore(useAccountManager().state);
}

/** Null for the guest. */
export function useUser(): AuthUser | null {
  const state = useAccountState();
  return state.status === 'ready' ? state.user : null;
}
