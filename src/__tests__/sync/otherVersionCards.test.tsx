import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

import { createRoutineFields } from '../routines/createRoutineFields';

describe('the task sheet', () => {
  let services;

  beforeEach(async () => {
    const fields = { id: 'task', title: 'Report', notes: 'Visible', 'versions.other0.notes': 'Replaced' };
    services = await renderApp({
      link: 'plan?step=brainstorm',
      seed: (context) => seedTask(context, fields),
    });
    await pressControl('Edit Report');
  });

  test.each([
    ['Use this', 'Replaced'],
    ['Keep both', 'Visible\n\nReplaced'],
    ['Discard', 'Visible'],
  ])('shows and stores the result of %s', async (label, expectedNotes) => {
    await pressControl(label);

    expect(screen.queryByText('Other version')).toBeNull();
    expect(screen.getByLabelText('Notes').props.value).toBe(expectedNotes);
    expect((await readStoredRecords(services)).getRecord('task', 'task').notes).toBe(expectedNotes);
  });

  test('removes the mark from the task’s row once the version is discarded', async () => {
    await pressControl('Discard');

    expect(screen.getByLabelText('Edit Report', { includeHiddenElements: true })).not.toHaveTextContent(
      /Other version/,
    );
  });

  test('offers the version again after Undo', async () => {
    await pressControl('Use this');
    await pressControl('Undo');

    expect(screen.getByLabelText('Notes').props.value).toBe('Visible');
    expect(screen.getByText('Replaced')).toBeOnTheScreen();
  });
});

test('a task’s row shows that it has an other version', async () => {
  const fields = { title: 'Report', notes: 'Visible', 'versions.other0.notes': 'Replaced' };
  await renderApp({ link: 'plan?step=brainstorm', seed: (context) => seedTask(context, fields) });

  expect(screen.getByLabelText('Edit Report')).toHaveTextContent(/Other version/);
});

test('a timebox shows that its task has an other version', async () => {
  const fields = { title: 'Report', notes: 'Visible', 'versions.other0.notes': 'Replaced' };
  await renderApp({
    link: 'today',
    seed: (context) => seedTimebox(context, { taskId: seedTask(context, fields), time: '10:00' }),
  });

  expect(screen.getByHintText('Other version')).toHaveAccessibleName(/^Report, 10:00/);
});

describe('Retrospect', () => {
  const DRAFT_MESSAGE = 'Draft, not saved yet';

  beforeEach(async () => {
    const fields = {
      id: TEST_TODAY,
      date: TEST_TODAY,
      retroWell: 'Ran',
      'versions.other0.retroWell': 'Read',
    };
    await renderApp({
      link: `retrospect?date=${TEST_TODAY}`,
      seed: (context) => seedRecord(context, 'dayPlan', fields),
    });
  });

  test('keeps both versions of an answer', async () => {
    await pressControl('Keep both');

    expect(screen.getByLabelText('What went well?').props.value).toBe('Ran\n\nRead');
  });

  test.each(['Keep both', 'Use this'])('does not call the result of %s a draft', async (label) => {
    await pressControl(label);

    expect(screen.queryByText(DRAFT_MESSAGE)).toBeNull();
  });

  test('returns to a typed draft after Undo', async () => {
    await fireEvent.changeText(screen.getByLabelText('What went well?'), 'Ran far');
    await pressControl('Keep both');
    await pressControl('Undo');

    expect(screen.getByLabelText('What went well?').props.value).toBe('Ran far');
    expect(screen.getByText(DRAFT_MESSAGE)).toBeOnTheScreen();
  });
});

test('the routine editor switches to the other title of a step', async () => {
  const routine = createRoutineFields();
  const fields = { ...routine, [`versions.other0.steps.${routine.steps[0].id}.title`]: 'Tea' };
  await renderApp({ link: 'routines', seed: (context) => seedRecord(context, 'routine', fields) });
  await pressControl(`Edit ${routine.name}`);
  await pressControl('Use this');

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});

test('the routine editor shows a replaced step array as text, which cannot be applied', async () => {
  const routine = createRoutineFields();
  const fields = { ...routine, 'versions.other0.steps': 'Tea, 5 min' };
  await renderApp({ link: 'routines', seed: (context) => seedRecord(context, 'routine', fields) });
  await pressControl(`Edit ${routine.name}`);

  expect(screen.getByText('Tea, 5 min')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Use this')).toBeNull();
});
