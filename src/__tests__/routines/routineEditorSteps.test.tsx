import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { createRoutineFields } from './createRoutineFields';
import {
  listStoredRoutines,
  listTitles,
  mockScrollableNode,
  openEditor,
  saveRoutine,
} from './routineEditorActions';

beforeEach(mockScrollableNode);

describe('steps', () => {
  test('move with a tap', async () => {
    const services = await openEditor();
    await pressControl(/^Step 3 options/);
    await pressControl('Move up');
    await pressControl('Done');
    expect(listTitles(await saveRoutine(services))).toEqual(['Water', 'Dress', 'Stretch']);
  });

  test('are saved without pasted line breaks', async () => {
    const services = await openEditor();
    await enterText('Step 1', 'Wash \r\nand dress\n');
    expect(listTitles(await saveRoutine(services))[0]).toBe('Wash and dress');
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
