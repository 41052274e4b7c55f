import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

import { createRoutineFields } from './createRoutineFields';
import { listStoredRoutines, mockScrollableNode, openEditor, saveRoutine } from './routineEditorActions';

beforeEach(mockScrollableNode);

describe('a new routine', () => {
  test('is saved and listed with its total and days', async () => {
    await renderApp({ link: 'routines' });
    await pressControl('New routine');
    await enterText('Name', ' Lunch reset ');
    await enterText('Step 1', 'Walk');
    await pressControl('Add a step');
    await enterText('Step 2', 'Tea');
    await pressControl('Saturday');
    await pressControl('Sunday');
    await pressControl('Save routine');
    for (const text of ['Lunch reset', '10 min · 2 steps', 'Weekdays', 'Not run yet']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opens filled in from a starter', async () => {
    const services = await renderApp({ link: 'routines' });
    await pressControl('Evening wind-down');
    expect(await saveRoutine(services)).toMatchObject({ name: 'Evening wind-down', startTime: '21:30' });
  });

  test('shows each error and saves nothing', async () => {
    const services = await renderApp({ link: 'routines' });
    await pressControl('New routine');
    expect(await saveRoutine(services)).toBeUndefined();
    expect(screen.getByText('Give the routine a name.')).toBeOnTheScreen();
    expect(screen.getByText('Name this step.')).toBeOnTheScreen();
  });

  test('clears a step’s error as it is corrected', async () => {
    await renderApp({ link: 'routines' });
    await pressControl('New routine');
    await pressControl('Save routine');
    await enterText('Step 1', 'Walk');
    expect(screen.queryByText('Name this step.')).toBeNull();
  });
});

describe('schedule', () => {
  test('a start time needs a day', async () => {
    await openEditor({ days: [], startTime: '08:00' });
    await pressControl('Save routine');
    expect(screen.getByText('Pick at least one day for the start time.')).toBeOnTheScreen();
  });

  test('the start time can be cleared', async () => {
    const services = await openEditor({ startTime: '08:00' });
    await pressControl('Set a start time');
    expect((await saveRoutine(services)).startTime).toBeNull();
  });

  test('the reminder is scheduled for the start time', async () => {
    const services = await openEditor({ startTime: '18:00' });
    await pressControl('Remind me to start');
    await pressControl('Save routine');
    expect(services.notifier.getPendingNotifications()[0].fireAt).toBe(Date.parse('2027-01-12T18:00:00Z'));
  });

  test('the reminder stays off when the permission is denied', async () => {
    const services = createFakeServices();
    services.notifier.setPermissionAnswer('denied');
    await openEditor({ startTime: '18:00' }, services);
    await pressControl('Remind me to start');
    expect((await saveRoutine(services)).isReminderOn).toBe(false);
  });
});

describe('deleting', () => {
  test('removes the routine', async () => {
    const services = await openEditor();
    await pressControl('Delete routine');
    expect(await listStoredRoutines(services)).toEqual([]);
  });

  test('is reverted by Undo', async () => {
    const services = await openEditor();
    await pressControl('Delete routine');
    await pressControl('Undo');
    expect(await listStoredRoutines(services)).toEqual([createRoutineFields()]);
  });
});
