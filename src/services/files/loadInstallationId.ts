import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { ErrorLog } from '../errorLog/ErrorLog';

/** Stored in the cache directory, which no backup includes. A new id after a purge or a failed write is harmless. */
export function loadInstallationId(reportError: ErrorLog['reportError']): string {
  const newId = randomUUID();
  try {
    const file = new File(Paths.cache, 'installation-id');
    const storedId = file.exists ? file.textSync() : '';
    if (storedId !== '') return storedId;
    file.write(newId);
  } catch (error) {
    reportError(error, 'loadInstallationId');
  }
  return newId;
}
