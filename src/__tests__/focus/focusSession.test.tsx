import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getSessionFields } from '@/domain/focus/focusTimer';
import { TEST_NOW } from '@test/fakes/createFakeClock';
import { enterText, pressControl } from '@test/support/interactions';
import { advanceTime, readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createTimer, POMODORO, SINGLE } from '../timers/timerFixtures';
import { listStoredSessions, renderSession } from './focusSupport';

describe('time away from the app', () => {
  const RELAUNCH_DELAYS = [
    ['35 minutes', 35 * MINUTE_MS],
    ['a week', 7 * 1440 * MINUTE_MS],
  ];

  test('after 10 suspended minutes the digits show 15:00', async () => {
    const services = await renderSession();
    await suspendApp(services, 10 * MINUTE_MS);
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('a relaunch continues in the right pomodoro round', async () => {
    const services = await renderSession({ session: { plan: POMODORO } });
    await relaunchApp(services, { afterMs: 40 * MINUTE_MS, link: 'focus' });
    expect(screen.getByText('Focus 2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test.each(RELAUNCH_DELAYS)(
    'killed at minute 5 and relaunched %s later, it is one completed session of 25 minutes',
    async (_name, afterMs) => {
      const services = await renderSession();
      await suspendApp(services, 5 * MINUTE_MS);
      await relaunchApp(services, { afterMs });
      expect(await listStoredSessions(services)).toMatchObject([
        { state: 'completed', actualMin: 25, endedAt: TEST_NOW + 25 * MINUTE_MS },
      ]);
    },
  );

  test.each(RELAUNCH_DELAYS)(
    'a relaunch %s later marks the session’s timebox done',
    async (_name, afterMs) => {
      const services = await renderSession();
      await relaunchApp(services, { afterMs });
      expect((await readStoredRecords(services)).getRecord('timebox', 'box').status).toBe('done');
    },
  );

  test('a session left paused for 2 hours is abandoned with its minutes', async () => {
    const services = await renderSession();
    await suspendApp(services, 10 * MINUTE_MS);
    await pressControl('Pause');
    await advanceTime(services, 120 * MINUTE_MS);
    expect(await listStoredSessions(services)).toMatchObject([{ state: 'abandoned', actualMin: 10 }]);
  });
});

describe('controls', () => {
  test('pause holds the countdown until it is resumed', async () => {
    const services = await renderSession();
    await pressControl('Pause');
    await suspendApp(services, 10 * MINUTE_MS);
    await pressControl('Resume');
    await advanceTime(services, 2000);
    expect(screen.getByText('24:58')).toBeOnTheScreen();
  });

  test('adding 5 minutes moves the end', async () => {
    await renderSession();
    await pressControl('Add 5 minutes');
    expect(screen.getByText('of 30 min · ends at 09:30')).toBeOnTheScreen();
  });

  test('skipping a break starts the next round', async () => {
    const services = await renderSession({ session: { plan: POMODORO } });
    await suspendApp(services, 26 * MINUTE_MS);
    await pressControl('Skip break');
    expect(screen.getByText('Focus 2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('of 25 min · break at 09:51')).toBeOnTheScreen();
  });

  test('adding 5 minutes to a break delays the next round', async () => {
    const services = await renderSession({ session: { plan: POMODORO } });
    await suspendApp(services, 26 * MINUTE_MS);
    await pressControl('Add 5 minutes');
    expect(screen.getByText('Back to focus at 09:35')).toBeOnTheScreen();
  });

  test('Undo continues an ended session', async () => {
    const services = await renderSession();
    await suspendApp(services, 10 * MINUTE_MS);
    await pressControl('End');
    await pressControl('Undo');
    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(await listStoredSessions(services)).toMatchObject([{ state: 'running', endedAt: null }]);
  });

  test('checking the shown step shows the next open one', async () => {
    const steps = [
      { id: 'read', title: 'Read', isDone: true },
      { id: 'outline', title: 'Outline' },
      { id: 'draft', title: 'Draft' },
    ];
    await renderSession({ task: { steps } });
    await pressControl('Complete step Outline');
    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  test('a task can be captured while the session keeps running', async () => {
    const services = await renderSession();
    await pressControl('Capture a thought');
    await enterText('Add a task', 'Buy stamps');
    await pressControl('Add task');
    const records = await readStoredRecords(services);
    expect(records.listAll('task').map(({ title }) => title)).toContain('Buy stamps');
    expect(records.listAll('focusSession')).toMatchObject([{ state: 'running' }]);
  });
});

describe('Today’s card', () => {
  test('shows the minimised session and reopens it', async () => {
    await renderSession();
    await pressControl('Minimise');
    await pressControl('Essay, Focusing until 09:25');
    expect(screen.getByText('25:00')).toBeOnTheScreen();
  });

  test('leads to the summary of a session that ended while minimised', async () => {
    const services = await renderSession({ link: 'today' });
    await suspendApp(services, 30 * MINUTE_MS);
    await pressControl('Essay, Session complete');
    expect(screen.getByText('25 min focused')).toBeOnTheScreen();
  });

  test('stops offering the summary 3 hours after the end', async () => {
    const services = await renderSession({ link: 'today' });
    await suspendApp(services, (25 + 180) * MINUTE_MS);
    expect(screen.queryByLabelText('Essay, Session complete')).toBeNull();
  });

  test('stops offering a dismissed summary', async () => {
    const services = await renderSession({ link: 'today' });
    await suspendApp(services, 30 * MINUTE_MS);
    await pressControl('Dismiss');
    expect(screen.queryByLabelText('Essay, Session complete')).toBeNull();
  });

  describe('on a second device', () => {
    function renderSecondDevice() {
      const session = { ...getSessionFields(createTimer(SINGLE), TEST_NOW), blockedAttempts: 0 };
      return renderApp({ seed: (context) => seedRecord(context, 'focusSession', session) });
    }

    test('shows the session without controls', async () => {
      await renderSecondDevice();
      expect(screen.getByText('Running on another device')).toBeOnTheScreen();
      expect(screen.queryByLabelText('Pause')).toBeNull();
    });

    test('stops showing the session at its end', async () => {
      const services = await renderSecondDevice();
      await suspendApp(services, 25 * MINUTE_MS);
      expect(screen.queryByText('Running on another device')).toBeNull();
    });

    test('leaves the session’s end to the first device', async () => {
      const services = await renderSecondDevice();
      await suspendApp(services, 25 * MINUTE_MS);
      expect(await listStoredSessions(services)).toMatchObject([{ state: 'running' }]);
    });
  });
});

describe('the link tidebox://focus on a cold start', () => {
  test('lands on Today when no timer has run', async () => {
    await renderApp({ link: 'focus' });
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('lands on Today when the summary has been read', async () => {
    const services = await renderSession();
    await suspendApp(services, 25 * MINUTE_MS);
    await pressControl('Back to Today');
    await relaunchApp(services, { link: 'focus' });
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
