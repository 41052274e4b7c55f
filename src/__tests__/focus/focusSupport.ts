import { startFocusSession } from '@/repositories/timers';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { SINGLE } from '../timers/timerFixtures';

/** Opens the session screen, at the start of 25 minutes on the task "Essay" in its 09:00 timebox. */
export function renderSession({ session, task, seed, ...appOptions } = {}) {
  return renderApp({
    link: 'focus',
    seed: (context) => {
      seedTask(context, { id: 'essay', title: 'Essay', ...task });
      seedTimebox(context, { id: 'box', taskId: 'essay', time: '09:00' });
      seed?.(context);
      startFocusSession(context, {
        plan: SINGLE,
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
