import { act, screen, within } from '@testing-library/react-native';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl, TRANSITION_DURATION_MS } from '@test/support/interactions';
import { advanceTime, openLink, renderApp, settleApp, suspendApp } from '@test/support/renderApp';
import { seedRecord, seedTask } from '@test/support/seeds';
import { dragTimebox, listTimeboxLabels, seedTaskWithTimebox } from '@test/support/timeline';

import { toInterval } from './fixtures';

const MINUTE_MS = 60_000;

const seedReport = (context) => seedTaskWithTimebox(context, 'Report', '09:00', { durationMinutes: 60 });

function createServicesWithCalendar() {
  const services = createFakeServices();
  services.calendar.setPermissionStatus('granted');
  return services;
}

describe('an empty day', () => {
  test('leads to Plan', async () => {
    await renderApp();
    await pressControl('Plan your day');
    expect(screen.getByLabelText('Add a task')).toBeOnTheScreen();
  });

  test('in the past does not offer planning', async () => {
    await renderApp({ link: 'today?date=2027-01-11' });
    expect(screen.getByText('Nothing was planned')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Plan your day')).toBeNull();
  });
});

describe('a day with only a calendar event', () => {
  const SEMINAR_LABEL = 'Seminar, 11:00 – 12:00, calendar event';

  beforeEach(async () => {
    const services = createServicesWithCalendar();
    services.calendar.addTimedEvent({ title: 'Seminar', ...toInterval('11:00-12:00') });
    await renderApp({ services });
  });

  test('shows the event', () => {
    expect(screen.getByLabelText(SEMINAR_LABEL)).toBeOnTheScreen();
  });

  test('offers "Plan your day"', () => {
    expect(screen.getByLabelText('Plan your day')).toBeOnTheScreen();
  });

  test('explains on a tap that the event is read-only', async () => {
    await pressControl(SEMINAR_LABEL);
    expect(screen.getByText(/To change it, use your calendar app/)).toBeOnTheScreen();
  });
});

describe('the top card', () => {
  test('shows the current timebox and what follows it', async () => {
    await renderApp({
      seed: (context) => {
        seedReport(context);
        seedTaskWithTimebox(context, 'Call', '11:00');
      },
    });
    expect(screen.getByLabelText('Report, Now · 1h left')).toBeOnTheScreen();
    expect(screen.getByText('Next at 11:00: Call')).toBeOnTheScreen();
  });

  test('shows the next timebox when none is current', async () => {
    await renderApp({ seed: (context) => seedTaskWithTimebox(context, 'Call', '11:00') });
    expect(screen.getByLabelText('Call, Next at 11:00')).toBeOnTheScreen();
  });

  test('offers focus when no timebox is left', async () => {
    await renderApp();
    expect(screen.getByLabelText('Start focus')).toBeOnTheScreen();
  });
});

describe('a timebox', () => {
  test('becomes missed when it ends', async () => {
    const services = await renderApp({ seed: seedReport });
    await suspendApp(services, 60 * MINUTE_MS);
    expect(listTimeboxLabels()).toEqual(['Report, 09:00 – 10:00, missed']);
  });

  test('becomes active when its session starts', async () => {
    await renderApp({ seed: seedReport });
    await pressControl('Report, 09:00 – 10:00, planned');
    await pressControl(/^Start/);
    await openLink('today');
    await settleApp(TRANSITION_DURATION_MS);
    expect(listTimeboxLabels()).toEqual(['Report, 09:00 – 10:00, active']);
  });

  test('is checked off with its task', async () => {
    await renderApp({ seed: seedReport });
    await pressControl('Done: Report');
    expect(listTimeboxLabels()).toEqual(['Report, 09:00 – 10:00, done']);
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  test('shows the minutes of an abandoned session, and stays planned', async () => {
    const { start, end } = toInterval('08:00-08:12');
    await renderApp({
      seed: (context) =>
        seedRecord(context, 'focusSession', {
          taskId: seedTaskWithTimebox(context, 'Email', '08:00'),
          timeboxId: 'Email',
          plannedMin: 30,
          actualMin: 12,
          mode: 'single',
          blockEnabled: false,
          blockedAttempts: 0,
          startedAt: start,
          focusIntervals: [{ start, end }],
          state: 'abandoned',
        }),
    });
    expect(listTimeboxLabels()).toEqual(['Email, 08:00 – 08:30, planned']);
    expect(within(screen.getByTestId('timeline')).getByText('12 min focused')).toBeOnTheScreen();
  });

  test('moves by a drag', async () => {
    await renderApp({ seed: seedReport });
    await dragTimebox('Report', 120);
    expect(listTimeboxLabels()).toEqual(['Report, 11:00 – 12:00, planned']);
  });

  test('opens focus set-up with its actions on a tap', async () => {
    await renderApp({ seed: seedReport });
    await pressControl('Report, 09:00 – 10:00, planned');
    await pressControl('Edit this timebox');
    expect(screen.getByLabelText('Move, 09:00 – 10:00')).toBeOnTheScreen();
  });

  test('opens from a link at launch', async () => {
    await renderApp({ seed: seedReport, link: 'today?timeboxId=Report' });
    await pressControl('Edit this timebox');
    expect(screen.getByLabelText('Move, 09:00 – 10:00')).toBeOnTheScreen();
  });

  test('that a link names but that is gone is reported', async () => {
    await renderApp({ seed: seedReport });
    await openLink('today?timeboxId=removed');
    await settleApp();
    expect(screen.getByText('That timebox is no longer on your timeline')).toBeOnTheScreen();
  });
});

describe('an all-day event', () => {
  beforeEach(async () => {
    const services = createServicesWithCalendar();
    services.calendar.addAllDayEvent({ title: 'Bin day', firstDate: TEST_TODAY });
    await renderApp({ services, seed: seedReport });
  });

  test('is shown', () => {
    expect(screen.getByText('Bin day')).toBeOnTheScreen();
  });

  test('takes no free time', () => {
    expect(screen.getByLabelText('Add at 10:00, 12h free')).toBeOnTheScreen();
  });
});

test('a routine starts with a tap', async () => {
  const steps = [{ id: 'step', title: 'Drink water', minutes: 30 }];
  const routine = { name: 'Reset', startTime: '11:00', isReminderOn: false, days: [2], steps, createdAt: 0 };
  await renderApp({ seed: (context) => seedRecord(context, 'routine', routine) });
  await pressControl('Reset, 11:00 – 11:30, routine');
  expect(screen.getByText('Drink water')).toBeOnTheScreen();
});

test('the now line follows the clock', async () => {
  const services = await renderApp({ seed: seedReport });
  await advanceTime(services, 2 * MINUTE_MS);
  expect(screen.getByLabelText('Now, 09:02')).toBeOnTheScreen();
});

describe('another day', () => {
  beforeEach(async () => {
    await renderApp({
      seed: (context) => seedTaskWithTimebox(context, 'Gym', '17:00', { date: '2027-01-13' }),
    });
    await pressControl('Choose a day');
    await pressControl('Tomorrow');
  });

  test('shows its own timeboxes', () => {
    expect(listTimeboxLabels()).toEqual(['Gym, 17:00 – 17:30, planned']);
  });

  test('leads to a day of the week strip', async () => {
    await pressControl('Show Thursday, 14 January');
    expect(screen.getByText('14 Jan')).toBeOnTheScreen();
  });

  test('leads back to today', async () => {
    await pressControl('Back to today');
    expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen();
  });
});

test('a finished day speaks only of today’s list, because earlier tasks can be open', async () => {
  await renderApp({
    seed(context) {
      seedTask(context, { title: 'Bank', date: '2027-01-11' });
      seedTask(context, { title: 'Bake', status: 'done' });
    },
  });
  expect(screen.getByLabelText('Close the day')).toHaveTextContent(/Today’s list is clear/);
});

test('the evening offers the reflection', async () => {
  const services = await renderApp({ seed: seedReport });
  await suspendApp(services, 12 * 60 * MINUTE_MS);
  await pressControl('Close the day');
  expect(screen.getByRole('heading', { name: 'Retrospect' })).toBeOnTheScreen();
});

test('the menu reaches Retrospect at any hour', async () => {
  await renderApp({ seed: seedReport });
  await pressControl('More');
  await pressControl('Retrospect');
  expect(screen.getByRole('heading', { name: 'Retrospect' })).toBeOnTheScreen();
});

test('the menu reaches focus without a task during a timebox', async () => {
  await renderApp({ seed: seedReport });
  await pressControl('More');
  await pressControl('Focus without a task');
  expect(screen.getByLabelText(/^Start/)).toBeOnTheScreen();
  expect(screen.queryByText('Report')).toBeNull();
});

test('the + button opens quick capture', async () => {
  await renderApp();
  await pressControl('Quick capture');
  expect(screen.getByLabelText('Add a task')).toBeOnTheScreen();
});

test('pulling down syncs', async () => {
  const { backend } = await renderApp({ account: 'free', seed: seedReport });
  const callCount = backend.calls.length;
  await act(async () => screen.getByTestId('timeline').props.refreshControl.props.onRefresh());
  await settleApp();
  expect(backend.calls.slice(callCount)).toMatchObject([{ name: 'pullChanges' }]);
});
