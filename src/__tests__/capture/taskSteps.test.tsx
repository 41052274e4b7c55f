import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { listStoredTasks, openBrainstormWithTasks } from './captureActions';

async function openSteps(titles) {
  const steps = titles.map((title, index) => ({ id: `step-${index}`, title }));
  const services = await openBrainstormWithTasks([{ title: 'Essay', steps }]);
  await pressControl('Edit Essay');
  return services;
}

const readSteps = async (services) => (await listStoredTasks(services))[0].steps ?? [];
const readTitles = async (services) => (await readSteps(services)).map(({ title }) => title);

async function submitStep(text) {
  await enterText('Add a step', text);
  await fireEvent(screen.getByLabelText('Add a step'), 'submitEditing');
}

test('Return adds a step at the end', async () => {
  const services = await openSteps(['Read']);
  await submitStep('Write');
  expect(await readTitles(services)).toEqual(['Read', 'Write']);
});

test('closing the sheet adds the step that was being typed', async () => {
  const services = await openSteps([]);
  await enterText('Add a step', 'Write');
  await pressControl('Close');
  expect(await readTitles(services)).toEqual(['Write']);
});

test('a pasted list adds steps up to the limit and keeps the rest in the input', async () => {
  const services = await openSteps(Array.from({ length: 29 }, (_, index) => `Part ${index}`));
  await submitStep('- Write\n- Proofread');
  expect((await readTitles(services)).slice(29)).toEqual(['Write']);
  expect(screen.getByLabelText('Add a step')).toHaveDisplayValue('Proofread');
  expect(screen.getByText('A task holds up to 30 steps. Remove one to add another.')).toBeOnTheScreen();
});

test('a check is saved', async () => {
  const services = await openSteps(['Read']);
  await pressControl('Check Read');
  expect(await readSteps(services)).toMatchObject([{ isDone: true }]);
});

test('a rename is saved as it is typed', async () => {
  const services = await openSteps(['Read']);
  await enterText('Step 1', 'Read twice');
  expect(await readTitles(services)).toEqual(['Read twice']);
});

test('Undo reverts a rename', async () => {
  const services = await openSteps(['Read']);
  await enterText('Step 1', 'Read twice');
  await fireEvent(screen.getByLabelText('Step 1'), 'blur');
  await pressControl('Undo');
  expect(await readTitles(services)).toEqual(['Read']);
});

test('the menu moves a step', async () => {
  const services = await openSteps(['Read', 'Write']);
  await pressControl('Move or remove Write');
  await pressControl('Move up');
  expect(await readTitles(services)).toEqual(['Write', 'Read']);
});

test('Undo puts a removed step back at its index', async () => {
  const services = await openSteps(['Read', 'Write']);
  await pressControl('Move or remove Read');
  await pressControl('Remove step');
  expect(await readTitles(services)).toEqual(['Write']);
  await pressControl('Undo');
  expect(await readTitles(services)).toEqual(['Read', 'Write']);
});
