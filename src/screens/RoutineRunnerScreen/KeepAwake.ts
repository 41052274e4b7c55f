import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from locking while it is mounted. */
export function KeepAwake(): null {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
