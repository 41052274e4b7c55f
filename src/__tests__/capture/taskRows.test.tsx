import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';

import { listStoredTasks, openBrainstormWithTasks } from './captureActions';

const getRowHint = (title) => screen.getByLabelText(`Edit ${title}`).props.accessibilityHint;

test('a task with only a title has no details', async () => {
  await openBrainstormWithTasks([{ title: 'Stamps', estimateMin: null }]);

  expect(getRowHint('Stamps')).toBe('');
});

test('a row lists each value that the user set', async () => {
  const steps = [
    { id: 'a', title: 'Sources', isDone: true },
    { id: 'b', title: 'Outline' },
  ];
  await openBrainstormWithTasks([
    { title: 'Essay', priority: 1, dueDate: '2027-01-18', estimateMin: 45, label: 'uni', steps },
  ]);

  expect(getRowHint('Essay')).toBe('Priority, Due in 6 days · 45 min, 1 of 2 steps done, #uni');
  expect(screen.getByText(/1\/2/)).toBeVisible();
});

describe('the icon and colour picker', () => {
  let services;
  beforeEach(async () => {
    services = await openBrainstormWithTasks([{ title: 'Gym' }]);
    await pressControl('Edit Gym');
    await pressControl('Icon and colour');
  });

  test('starts with the icon and colour of the title', () => {
    expect(screen.getByLabelText('Workout icon')).toBeChecked();
    expect(screen.getByLabelText('green')).toBeChecked();
  });

  test('stores only the picked value', async () => {
    await pressControl('Heart icon');

    const [task] = await listStoredTasks(services);
    expect([task.icon, task.color]).toEqual(['heart', undefined]);
  });

  test('Match the title clears both values', async () => {
    await pressControl('Heart icon');
    await pressControl('blue');
    await pressControl('Match the title');

    expect(await listStoredTasks(services)).toMatchObject([{ icon: null, color: null }]);
  });
});
