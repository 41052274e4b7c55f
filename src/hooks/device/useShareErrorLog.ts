import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { ErrorLogEntry } from '@/services/errorLog/ErrorLog';

function serializeErrorLog(entries: ErrorLogEntry[]): string {
  const errors = entries.map((entry) => ({ ...entry, occurredAt: new Date(entry.occurredAt).toISOString() }));
  const system = `${Platform.OS} ${Platform.Version}`;
  return JSON.stringify({ appVersion: Constants.expoConfig?.version, system, errors }, null, 2);
}

export function useShareErrorLog(): () => void {
  const { files, readErrorLog } = useServices();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationKey: ['shareErrorLog'],
    async mutationFn() {
      const entries = await readErrorLog();
      if (entries.length === 0) {
        showToast({ message: 'No errors so far, so there’s nothing to share.' });
        return;
      }
      const file = files.createJsonFile('tidebox-error-log.json');
      file.appendText(serializeErrorLog(entries));
      await file.share();
    },
    onError: () => showToast({ message: 'Couldn’t share the error log. Please try again.' }),
  });
  return () => mutate();
}
