import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { renderApp, settleApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';
import { listTimeboxLabels, seedTaskWithTimebox } from '@test/support/timeline';

describe('"Shift the rest of my day"', () => {
  async function previewShift() {
    await renderApp({
      seed: (context) => {
        seedTaskWithTimebox(context, 'Email', '08:00');
        seedTaskWithTimebox(context, 'Report', '09:15');
      },
    });
    await pressControl('Shift my day');
  }
  const initialLabels = ['Email, 08:00 – 08:30, missed', 'Report, 09:15 – 09:45, planned'];

  test('previews the result as outlines', async () => {
    await previewShift();
    expect(screen.getAllByLabelText(/, proposed$/).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Email, 09:00 – 09:30, proposed',
      'Report, 09:30 – 10:00, proposed',
    ]);
  });

  test('changes nothing when it is declined', async () => {
    await previewShift();
    await pressControl('Not now');
    expect(listTimeboxLabels()).toEqual(initialLabels);
  });

  test('moves the timeboxes', async () => {
    await previewShift();
    await pressControl('Shift');
    expect(listTimeboxLabels()).toEqual(['Email, 09:00 – 09:30, planned', 'Report, 09:30 – 10:00, planned']);
  });

  test('moves the timeboxes back on Undo', async () => {
    await previewShift();
    await pressControl('Shift');
    await pressControl('Undo');
    expect(listTimeboxLabels()).toEqual(initialLabels);
  });

  test('says so when no timebox is overdue', async () => {
    await renderApp({
      seed: (context) => seedTaskWithTimebox(context, 'Report', '09:00', { durationMinutes: 60 }),
    });
    await pressControl('More');
    await pressControl('Shift the rest of my day');
    expect(screen.getByText('Nothing to move')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Shift')).toBeNull();
  });

  test('returns what no longer fits to the unplaced tasks', async () => {
    await renderApp({
      seed: (context) => {
        seedTaskWithTimebox(context, 'Email', '08:00');
        seedTaskWithTimebox(context, 'Thesis', '09:00', { durationMinutes: 60 });
        seedRecord(context, 'settings', { id: 'settings', workingHours: { start: '08:00', end: '10:15' } });
      },
    });
    await pressControl('Shift my day');
    expect(screen.getByText('Off the timeline, still on your list: “Thesis”')).toBeOnTheScreen();
    await pressControl('Shift');
    expect(screen.getByText('Anytime · 1')).toBeOnTheScreen();
  });
});

test('names a missed timebox that fits nowhere, and offers no Shift', async () => {
  await renderApp({
    seed: (context) => {
      seedTaskWithTimebox(context, 'Email', '08:00');
      seedRecord(context, 'settings', { id: 'settings', workingHours: { start: '08:00', end: '09:15' } });
    },
  });
  await pressControl('More');
  await pressControl('Shift the rest of my day');
  expect(screen.getByText('No room today, so not moved: “Email”')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Shift')).toBeNull();
});

describe('without the calendar’s events', () => {
  const READ_TIMEOUT_MS = 8000;
  const rejectRead = () => Promise.reject(new Error('Injected read failure'));
  const stallRead = () => new Promise(() => {});

  async function renderToday(listEvents) {
    const services = createFakeServices();
    services.calendar.setPermissionStatus('granted');
    services.calendar.listEvents.mockImplementation(listEvents);
    await renderApp({ services, seed: (context) => seedTaskWithTimebox(context, 'Email', '08:00') });
    return services;
  }

  test.each([
    ['fails', rejectRead],
    ['stalls', stallRead],
  ])('Today warns and labels no time as free when the read %s', async (_name, listEvents) => {
    await renderToday(listEvents);
    await settleApp(READ_TIMEOUT_MS);
    await settleApp();
    expect(screen.getByLabelText('Your calendar couldn’t be read. Retry')).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('Shift waits for a pending read', async () => {
    await renderToday(stallRead);
    await pressControl('More');
    await pressControl('Shift the rest of my day');
    expect(screen.getByText('Reading your calendar…')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Shift')).toBeNull();
  });

  test('Shift plans around the events after a retry', async () => {
    const { calendar } = await renderToday(rejectRead);
    await pressControl('More');
    await pressControl('Shift the rest of my day');
    const [start, end] = [Date.parse('2027-01-12T09:00Z'), Date.parse('2027-01-12T10:00Z')];
    calendar.listEvents.mockResolvedValue([
      { id: 'call', title: 'Call', start, end, isAllDay: false, isBusy: true },
    ]);
    await pressControl('Retry');
    expect(screen.getByLabelText('Email, 10:00 – 10:30, proposed')).toBeOnTheScreen();
  });
});
