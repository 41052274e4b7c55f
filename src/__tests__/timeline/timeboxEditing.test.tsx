import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { enterText, pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTimebox } from '@test/support/seeds';
import { dragTimebox, listTimeboxLabels, resizeTimebox, seedTaskWithTimebox } from '@test/support/timeline';

const renderStep = (seed) => renderApp({ link: 'plan?step=timebox', seed });
const seedReport = (context) => seedTaskWithTimebox(context, 'Report', '10:00', { durationMinutes: 60 });

describe('a timebox', () => {
  test('moves by a drag', async () => {
    await renderStep(seedReport);
    await dragTimebox('Report', 95);
    expect(listTimeboxLabels()).toEqual(['Report, 11:30 – 12:30, planned']);
  });

  test('moves back on Undo', async () => {
    await renderStep(seedReport);
    await dragTimebox('Report', 95);
    await pressControl('Undo');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });

  test('stays where it was when the system cancels the drag', async () => {
    await renderStep(seedReport);
    await dragTimebox('Report', 95, { finalState: State.CANCELLED });
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });

  test('grows by a drag of its bottom edge', async () => {
    await renderStep(seedReport);
    await resizeTimebox('Report', { fromMinutes: 60, toMinutes: 92 });
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:30, planned']);
  });

  test('resizes by a tap in its sheet', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Decrease timebox length');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 10:45, planned']);
  });

  test('cannot be shortened below 15 minutes in its sheet', async () => {
    await renderStep((context) => seedTaskWithTimebox(context, 'Report', '10:00', { durationMinutes: 15 }));
    await pressControl(/^Report, 10:00/);
    expect(screen.getByLabelText('Decrease timebox length')).toBeDisabled();
  });

  test('moves by taps in its sheet', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Move, 10:00 – 11:00');
    await pressControl('Hour 13');
    await pressControl('Move to 13:00');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 13:00 – 14:00, planned']);
  });

  test('returns its task to the tray when it is removed', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Remove from timeline');
    expect(listTimeboxLabels()).toEqual([]);
    expect(screen.getByLabelText('Place Report, 1h')).toBeOnTheScreen();
  });

  test('gives its task a second timebox', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Add another timebox');
    await pressControl('Hour 15');
    await pressControl('Place at 15:00');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned', 'Report, 15:00 – 16:00, planned']);
  });

  test('can be switched to a fixed time', async () => {
    const services = await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Fixed time');
    expect((await readStoredRecords(services)).getRecord('timebox', 'Report').isFixed).toBe(true);
  });

  test('with no task can be renamed', async () => {
    await renderStep((context) => seedTimebox(context, { title: 'Lunch', time: '12:00' }));
    await pressControl(/^Lunch, 12:00/);
    await pressControl('Rename');
    await enterText('Name', 'Team lunch');
    await pressControl('Finish renaming');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Team lunch, 12:00 – 12:30, planned']);
  });

  test('gets its name back on Undo', async () => {
    await renderStep((context) => seedTimebox(context, { title: 'Lunch', time: '12:00' }));
    await pressControl(/^Lunch, 12:00/);
    await pressControl('Rename');
    await enterText('Name', 'Team lunch');
    await pressControl('Finish renaming');
    await pressControl('Undo');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Lunch, 12:00 – 12:30, planned']);
  });

  test('gets its length back on Undo of a step', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Decrease timebox length');
    await pressControl('Undo');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });
});
