import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { deleteRoutine, updateRoutine } from '@/repositories/routines';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { writeOnOtherPhone } from '@test/support/otherPhone';
import { disposePhones } from '@test/support/phones';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields } from './createRoutineFields';

// The preset's ScrollView has no native node, which the grid's auto-scroll needs.
beforeEach(() => ScrollView.prototype.getScrollableNode.mockReturnValue(1));

async function openEditor(fields, services) {
  const seed = (context) => seedRecord(context, 'routine', createRoutineFields(fields));
  const appServices = await renderApp({ services, link: 'routines', seed });
  await pressControl('Edit Morning');
  return appServices;
}

async function listStoredRoutines(services) {
  return (await readStoredRecords(services)).listAll('routine');
}

async function saveRoutine(services) {
  await pressControl('Save routine');
  return (await listStoredRoutines(services))[0];
}

const listTitles = ({ steps }) => steps.map(({ title }) => title);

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

describe('steps', () => {
  test('move with a tap', async () => {
    const services = await openEditor();
    await pressControl(/^Step 3 options/);
    await pressControl('Move up');
    await pressControl('Done');
    expect(listTitles(await saveRoutine(services))).toEqual(['Water', 'Dress', 'Stretch']);
  });

  test('take at most 120 minutes', async () => {
    await openEditor();
    await pressControl(/^Step 1 options/);
    await pressControl('120 minutes');
    expect(screen.getByLabelText('Increase Length')).toBeDisabled();
  });

  test('are saved with the chosen length', async () => {
    const services = await openEditor();
    await pressControl(/^Step 1 options/);
    await pressControl('120 minutes');
    await pressControl('Done');
    expect((await saveRoutine(services)).steps[0].minutes).toBe(120);
  });

  test('cannot be added beyond 30', async () => {
    const steps = Array.from({ length: 29 }, (_, index) => ({
      id: `step-${index}`,
      title: 'Walk',
      minutes: 1,
    }));
    await openEditor({ steps });
    await pressControl('Add a step');
    expect(screen.queryByLabelText('Add a step')).toBeNull();
    expect(screen.getByText('A routine holds up to 30 steps.')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const services = await openEditor();
    await pressControl(/^Step 2 options/);
    await pressControl('Remove step');
    expect(listTitles(await saveRoutine(services))).toEqual(['Water', 'Dress']);
  });

  test('return on Undo after Save', async () => {
    const services = await openEditor();
    await pressControl(/^Step 2 options/);
    await pressControl('Remove step');
    await pressControl('Save routine');
    await pressControl('Undo');
    expect(await listStoredRoutines(services)).toEqual([createRoutineFields()]);
  });

  test('offer no Undo after the edit is discarded', async () => {
    await openEditor();
    await pressControl(/^Step 2 options/);
    await pressControl('Remove step');
    await pressControl('Back');
    await pressControl('Discard changes');
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test('return to their index on Undo', async () => {
    const services = await openEditor();
    await pressControl(/^Step 2 options/);
    await pressControl('Remove step');
    await pressControl('Undo');
    expect(listTitles(await saveRoutine(services))).toEqual(['Water', 'Stretch', 'Dress']);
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

describe('leaving', () => {
  test('asks nothing without edits', async () => {
    await openEditor();
    await pressControl('Back');
    expect(screen.queryByText('Edit routine')).toBeNull();
  });

  test('keeps the edits when the user stays', async () => {
    const services = await openEditor();
    await enterText('Step 1', 'Tea');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(listTitles(await saveRoutine(services))).toEqual(['Tea', 'Stretch', 'Dress']);
  });

  test('discards the edits only when the user agrees', async () => {
    const services = await openEditor();
    await enterText('Name', 'Dawn');
    await pressControl('Back');
    await pressControl('Discard changes');
    expect(screen.queryByText('Edit routine')).toBeNull();
    expect(await listStoredRoutines(services)).toMatchObject([{ name: 'Morning' }]);
  });
});

describe('when another device writes while the editor is open', () => {
  afterEach(disposePhones);

  async function editNameDuringRemoteWrite(write) {
    const seed = (context) => seedRecord(context, 'routine', createRoutineFields());
    const services = await renderApp({ account: 'free', link: 'routines', seed });
    await pressControl('Edit Morning');
    await enterText('Name', 'Dawn');
    await writeOnOtherPhone(services, write);
    return services;
  }

  test('its edit of another field survives the save', async () => {
    const services = await editNameDuringRemoteWrite((phone) =>
      updateRoutine(phone, 'morning', { days: [1] }),
    );
    expect(await saveRoutine(services)).toMatchObject({ name: 'Dawn', days: [1] });
  });

  test('the step that it added survives an edit of another step', async () => {
    const steps = [...createRoutineFields().steps, { id: 'tea', title: 'Tea', minutes: 3 }];
    const services = await editNameDuringRemoteWrite((phone) => updateRoutine(phone, 'morning', { steps }));
    await enterText('Step 1', 'Juice');
    expect(listTitles(await saveRoutine(services))).toEqual(['Juice', 'Stretch', 'Dress', 'Tea']);
  });

  test('the name that the save replaces is kept as an other version', async () => {
    const services = await editNameDuringRemoteWrite((phone) =>
      updateRoutine(phone, 'morning', { name: 'Sunrise' }),
    );
    await pressControl('Save routine');
    expect((await readStoredRecords(services)).listOtherVersions('routine', 'morning')).toMatchObject([
      { text: 'Sunrise' },
    ]);
  });

  test('after its delete the edits are saved as a new routine', async () => {
    const services = await editNameDuringRemoteWrite((phone) => deleteRoutine(phone, 'morning'));
    expect(await saveRoutine(services)).toMatchObject({
      name: 'Dawn',
      id: expect.not.stringMatching('morning'),
    });
  });
});

describe('typed text', () => {
  let services;
  beforeEach(async () => {
    services = await openEditor();
    await enterText('Step 1', 'Tea');
  });

  async function relaunchAndOpenEditor() {
    await relaunchApp(services, { link: 'routines' });
    await pressControl('Edit Morning');
  }

  test('stays past midnight', async () => {
    await suspendApp(services, 20 * HOUR_MS);
    expect(listTitles(await saveRoutine(services))).toEqual(['Tea', 'Stretch', 'Dress']);
  });

  test('can be saved after process death', async () => {
    await relaunchAndOpenEditor();
    expect(listTitles(await saveRoutine(services))).toEqual(['Tea', 'Stretch', 'Dress']);
  });

  test('can be discarded after process death', async () => {
    await relaunchAndOpenEditor();
    await pressControl('Draft, not saved yet. Discard');
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Water');
  });

  test('returns after Delete and Undo', async () => {
    await pressControl('Delete routine');
    await pressControl('Undo');
    await pressControl('Edit Morning');
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Tea');
  });

  test.each([[['Save routine']], [['Back', 'Discard changes']]])(
    'leaves no draft after %j',
    async (labels) => {
      for (const label of labels) await pressControl(label);
      await pressControl('Edit Morning');
      expect(screen.queryByText('Draft, not saved yet')).toBeNull();
    },
  );

  test('that is emptied restores the old name and step', async () => {
    await enterText('Name', '');
    await enterText('Step 1', ' ');
    expect(await saveRoutine(services)).toEqual(createRoutineFields());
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
