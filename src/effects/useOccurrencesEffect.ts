import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useTimeZone, useToday } from '@/context/TimeContext';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { createOccurrenceGenerator } from '@/repositories/createOccurrenceGenerator';

/** Generates the occurrences of repeating tasks. It needs the history, which tells which of them exist. */
export function useOccurrencesEffect(): void {
  const context = useWriteContext();
  const { reportError } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();

  useEffect(() => {
    const controller = new AbortController();
    const generateOccurrences = createOccurrenceGenerator(context, controller.signal);
    let isRunning = false;

    async function runGeneration(): Promise<void> {
      // A running generation reads the records again before each slice.
      if (isRunning) return;
      isRunning = true;
      try {
        // Lets the caller finish an edit that consists of several writes.
        await Promise.resolve();
        await generateOccurrences();
      } catch (error) {
        reportError(error, 'generateOccurrences');
      }
      isRunning = false;
    }

    void runGeneration();
    const unsubscribe = context.records.subscribe(() => void runGeneration());
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [context, reportError, today, timeZone]);
}
