import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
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

  test('Complete completes only the selected tasks', async () => {
    await selectTasks('Stamps', 'Tea');
    await pressControl('Complete selected tasks');

    expect(await listStoredValues(services, 'status')).toEqual(['done', 'done', 'open']);
  });

  test('one Undo restores every deleted task', async () => {
    await selectTasks('Stamps', 'Tea');
    await pressControl('Delete selected tasks');
    expect(listRowTitles()).toEqual(['Vet']);

    await pressControl('Undo');

    expect(listRowTitles()).toEqual(TITLES);
  });
});

test('Unfinished drops the selected tasks', async () => {
  const services = await openTasks({ date: '2027-01-11' });
  await pressControl('3 unfinished from earlier');
  await selectTasks('Stamps', 'Tea');
  await pressControl('Drop selected tasks');

  expect(await listStoredValues(services, 'status')).toEqual(['dropped', 'dropped', 'open']);
});
