import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';
import { settleApp } from '@test/support/renderApp';

import { listRowTitles, listStoredTasks, openBrainstormWithTasks } from './captureActions';

const TITLES = ['Stamps', 'Tea', 'Vet'];

async function selectTasks(firstTitle, ...otherTitles) {
  fireEvent(screen.getByLabelText(`Edit ${firstTitle}`), 'longPress');
  await settleApp();
  for (const title of otherTitles) await pressControl(`Select ${title}`);
}

async function listStoredValues(services, field) {
  const tasks = await listStoredTasks(services);
  return TITLES.map((title) => tasks.find((task) => task.title === title)?.[field]);
}

function openTasks(fields = {}) {
  return openBrainstormWithTasks(TITLES.map((title) => ({ title, ...fields })));
}

describe('in Brainstorm', () => {
  let services;
  beforeEach(async () => {
    services = await openTasks();
  });

  test('a second tap deselects a task', async () => {
    await selectTasks('Stamps', 'Tea', 'Stamps');

    expect(screen.getByText('1 selected')).toBeVisible();
    expect(screen.getByLabelText('Select Tea')).toBeChecked();
  });

  test('the menu starts an empty selection, whose actions are disabled', async () => {
    await pressControl('List options');
    await pressControl('Select tasks');

    expect(screen.getByLabelText('Delete selected tasks')).toBeDisabled();
  });

  test('Move moves only the selected tasks', async () => {
    await selectTasks('Stamps', 'Vet');
    await pressControl('Move selected tasks');
    await pressControl('Tomorrow');

    expect(await listStoredValues(services, 'date')).toEqual(['2027-01-13', '2027-01-12', '2027-01-13']);
  });

  test('Move after Select all leaves a done task on its day', async () => {
    await pressControl('Complete Tea');
    await pressControl('List options');
    await pressControl('Select all tasks');
    await pressControl('Move selected tasks');
    await pressControl('Tomorrow');

    expect(await listStoredValues(services, 'date')).toEqual(['2027-01-13', '2027-01-12', '2027-01-13']);
  });

  test('Complete completes only the selected tasks', async () => {
    await selectTasks('Stamps', 'Tea');
    await pressControl('Complete selected tasks');

    expect(await listStoredValues(services, 'status')).toEqual(['done', 'done', 'open']);
  });

  test('Label sets one label on the selected tasks', async () => {
    await selectTasks('Stamps', 'Tea');
    await pressControl('Label selected tasks');
    await enterText('Label name', ' #home ');
    await pressControl('Apply label');

    expect(await listStoredValues(services, 'label')).toEqual(['home', 'home', undefined]);
  });

  test('Label refuses a label over the limit', async () => {
    await selectTasks('Stamps');
    await pressControl('Label selected tasks');
    await enterText('Label name', 'a'.repeat(31));

    expect(screen.getByText('A label holds 30 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Apply label')).toBeDisabled();
  });

  test('one Undo restores every deleted task', async () => {
    await selectTasks('Stamps', 'Tea');
    await pressControl('Delete selected tasks');
    expect(listRowTitles()).toEqual(['Vet']);

    await pressControl('Undo');

    expect(listRowTitles()).toEqual(TITLES);
  });
});

test('Select all in Later covers only the tasks that match the query', async () => {
  const services = await openTasks({ date: null });
  await pressControl('Later, 3 tasks');
  await enterText('Search Later', 'tea');
  for (const label of ['List options', 'Select all tasks', 'Complete selected tasks'])
    await pressControl(label);

  expect(await listStoredValues(services, 'status')).toEqual(['open', 'done', 'open']);
});

test('Search reopens a selection of done tasks', async () => {
  const services = await openTasks({ date: '2027-01-05', status: 'done', notes: 'errand' });
  await pressControl('Search tasks');
  await enterText('Search all tasks', 'errand');
  await selectTasks('Stamps', 'Vet');
  await pressControl('Reopen selected tasks');

  expect(await listStoredValues(services, 'status')).toEqual(['open', 'done', 'open']);
});

test('Unfinished drops the selected tasks', async () => {
  const services = await openTasks({ date: '2027-01-11' });
  await pressControl('3 unfinished from earlier');
  await selectTasks('Stamps', 'Tea');
  await pressControl('Drop selected tasks');

  expect(await listStoredValues(services, 'status')).toEqual(['dropped', 'dropped', 'open']);
});
