import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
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
    await pressControl('Shift the rest of my day. Preview');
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
    await pressControl('Shift the rest of my day. Preview');
    expect(screen.getByText('No room for “Thesis”: back to your unplaced tasks')).toBeOnTheScreen();
    await pressControl('Shift');
    expect(screen.getByText('1 task needs a time')).toBeOnTheScreen();
  });
});
