import { startFocusSession } from '@/repositories/timers';

import { readStoredRecords, renderApp } from '../../../test/support/renderApp';
import { seedTask, seedTimebox } from '../../../test/support/seeds';

export const MINUTE_MS = 60_000;
export const POMODORO = { mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 4 } };

/** Opens the session screen, at the start of 25 minutes on the task "Essay" in its 09:00 timebox. */
export function renderSession({ session, ...appOptions } = {}) {
  return renderApp({
    link: 'focus',
    seed: (context) => {
      seedTask(context, { id: 'essay', title: 'Essay' });
      seedTimebox(context, { id: 'box', taskId: 'essay', time: '09:00' });
      startFocusSession(context, {
        plan: { mode: 'single', minutes: 25 },
        taskId: 'essay',
        timeboxId: 'box',
        title: 'Essay',
        blockEnabled: false,
        ...session,
      });
    },
    ...appOptions,
  });
}

export async function listStoredSessions(services) {
  return (await readStoredRecords(services)).listAll('focusSession');
}

/** The UTC times of the pending notifications. */
export function listAlertTimes({ notifier }) {
  return notifier.getPendingNotifications().map(({ fireAt }) => new Date(fireAt).toISOString().slice(11, 16));
}
