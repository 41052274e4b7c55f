import { usePermission, type PermissionState } from './usePermission';

export function useNotificationPermission(): PermissionState {
  return usePermission('notifier');
}
