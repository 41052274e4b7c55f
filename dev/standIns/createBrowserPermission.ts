import type { Permission, PermissionStatus } from '@/services/permissions/Permission';

/** Grants the first request. To preview a refusal, set `permission.<name>` to `denied` in localStorage. */
export function createBrowserPermission(name: 'notifications' | 'calendar'): Permission {
  const storageKey = `permission.${name}`;
  const getPermissionStatus = async (): Promise<PermissionStatus> =>
    (localStorage.getItem(storageKey) as PermissionStatus | null) ?? 'undetermined';
  return {
    getPermissionStatus,
    async requestPermission() {
      if ((await getPermissionStatus()) === 'undetermined') localStorage.setItem(storageKey, 'granted');
      return getPermissionStatus();
    },
  };
}
