import { z } from 'zod';

import { createSerialQueue } from '@/utils/createSerialQueue';
import { parseJson } from '@/utils/parseJson';

import type { Clock } from '../clock/Clock';
import type { KeyValueStorage } from '../keyValueStorage/KeyValueStorage';
import { describeError } from './describeError';
import { errorLogEntrySchema, type ErrorLog, type ErrorLogEntry } from './ErrorLog';
import { isExpectedError } from './isExpectedError';

const STORAGE_KEY = 'tidebox-error-log';
const MAX_ENTRY_COUNT = 50;

function getSignature({ source, name, code, stackFrames }: ErrorLogEntry): string {
  return JSON.stringify([source, name, code, stackFrames]);
}

/** A repeat only counts, so that a retry loop cannot displace the other entries. */
function appendEntry(entries: ErrorLogEntry[], entry: ErrorLogEntry): ErrorLogEntry[] {
  const isRepeat = (other: ErrorLogEntry): boolean => getSignature(other) === getSignature(entry);
  const occurrenceCount = entry.occurrenceCount + (entries.find(isRepeat)?.occurrenceCount ?? 0);
  const otherEntries = entries.filter((other) => !isRepeat(other));
  return [...otherEntries, { ...entry, occurrenceCount }].slice(-MAX_ENTRY_COUNT);
}

export function createErrorLog(storage: KeyValueStorage, clock: Clock): ErrorLog {
  const { enqueue } = createSerialQueue();
  let unsavedEntries: ErrorLogEntry[] = [];

  async function readStoredEntries(): Promise<ErrorLogEntry[]> {
    return parseJson(await storage.getItem(STORAGE_KEY), z.array(errorLogEntrySchema)) ?? [];
  }

  async function saveEntry(entry: ErrorLogEntry): Promise<void> {
    unsavedEntries = appendEntry(unsavedEntries, entry);
    const entries = unsavedEntries.reduce(appendEntry, await readStoredEntries());
    await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
    unsavedEntries = [];
  }

  // The log has nowhere to report its own storage failures. It serves `unsavedEntries` from memory instead.
  return {
    reportError(error, source) {
      if (isExpectedError(error)) return;
      const entry = { occurredAt: clock.getNow(), source, ...describeError(error), occurrenceCount: 1 };
      enqueue(() => saveEntry(entry)).catch(() => {});
    },
    readErrorLog: () =>
      enqueue(async () => {
        const storedEntries = await readStoredEntries().catch(() => []);
        return unsavedEntries.reduce(appendEntry, storedEntries);
      }),
  };
}
