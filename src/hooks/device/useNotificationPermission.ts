import { z } from 'zod';

import { useDeviceValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import { usePermission, type PermissionState } from './usePermission';

const wasRefusedValue: LocalValue<boolean> = {
  key: 'wasNotificationPermissionRefused',
  schema: z.boolean(),
  defaultValue: false,
};

/** Android reports `undetermined` again after a first refusal. This reports `denied`, so nothing asks unprompted. */
export function useNotificationPermission(): PermissionState {
  const permission = usePermission('notifier');
  const [wasRefused, setWasRefused] = useDeviceValue(wasRefusedValue);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await permission.requestPermission();
    setWasRefused(!isGranted);
    return isGranted;
  }

  const status = wasRefused && permission.status === 'undetermined' ? 'denied' : permission.status;
  return { ...permission, status, requestPermission };
}
