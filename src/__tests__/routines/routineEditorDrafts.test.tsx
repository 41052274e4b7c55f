import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { enterText, pressControl } from '@test/support/interactions';
import { relaunchApp, suspendApp } from '@test/support/renderApp';

import { createRoutineFields } from './createRoutineFields';
import {
  listStoredRoutines,
  listTitles,
  mockScrollableNode,
  openEditor,
  saveRoutine,
} from './routineEditorActions';

beforeEach(mockScrollableNode);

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
