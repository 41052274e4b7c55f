import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './Permission';

/**
 * Android 13 reports notifications as `denied` before the first request, and as `granted: true` with the status
 * `denied` when the user has switched them off, so no single field is enough.
 */
export function toPermissionStatus({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}
