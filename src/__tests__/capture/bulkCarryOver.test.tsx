import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { advanceTime, readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { BRAINSTORM_LINK } from './captureActions';

const YESTERDAY = '2027-01-11';
const TODAY = '2027-01-12';
const TOMORROW = '2027-01-13';

/** Seeds "Stamps" without a time, and "Dentist" with a timebox that has `timeboxFields`. */
function openDay(link, timeboxFields) {
  const { date } = timeboxFields;
  return renderApp({
    link,
    seed(context) {
      seedTask(context, { title: 'Stamps', date });
      const taskId = seedTask(context, { title: 'Dentist', date });
      seedTimebox(context, { taskId, isFixed: true, ...timeboxFields });
    },
  });
}

async function listTitles(services, date) {
  const tasks = (await readStoredRecords(services)).listByDate('task', date);
  return tasks.map(({ title }) => title).sort();
}

describe('in Unfinished, with a passed appointment', () => {
  let services;
  beforeEach(async () => {
    services = await openDay(BRAINSTORM_LINK, { date: YESTERDAY, time: '15:00' });
    await pressControl(/unfinished from earlier/);
  });

  test('Move all leaves it on its day', async () => {
    await pressControl('Move all to Today');
    await pressControl('Move 1 task to Today');

    expect(await listTitles(services, YESTERDAY)).toEqual(['Dentist']);
  });

  test('Move all includes it once it is ticked', async () => {
    await pressControl('Move all to Today');
    await pressControl('Also move Dentist');
    await pressControl('Move 2 tasks to Today');

    expect(await listTitles(services, TODAY)).toEqual(['Dentist', 'Stamps']);
  });

  test('Select all does not tick it for a move', async () => {
    for (const label of ['List options', 'Select all tasks', 'Move selected tasks', 'Today']) {
      await pressControl(label);
    }

    expect(screen.getByLabelText('Also move Dentist')).not.toBeChecked();
  });

  test('it moves without a prompt if the user selected it', async () => {
    fireEvent(screen.getByLabelText('Edit Dentist'), 'longPress');
    for (const label of ['Select Stamps', 'Move selected tasks', 'Today']) await pressControl(label);

    expect(await listTitles(services, TODAY)).toEqual(['Dentist', 'Stamps']);
  });
});

describe('in Retrospect', () => {
  test('ending the day leaves a passed appointment on its day', async () => {
    const services = await openDay('retrospect', { date: TODAY, time: '06:00' });
    await pressControl('Move 1 to tomorrow and end the day');

    expect(await listTitles(services, TODAY)).toEqual(['Dentist']);
  });

  test('an appointment that passes while the screen is open is no longer counted', async () => {
    const services = await openDay('retrospect', { date: TODAY, time: '09:15' });
    await advanceTime(services, HOUR_MS);

    expect(screen.getByLabelText('Move 1 to tomorrow and end the day')).toBeOnTheScreen();
  });

  test.each([
    ['an upcoming appointment', { time: '20:00' }],
    ['a passed timebox that is not fixed', { time: '06:00', isFixed: false }],
  ])('ending the day moves %s', async (_name, timeboxFields) => {
    const services = await openDay('retrospect', { date: TODAY, ...timeboxFields });
    await pressControl('Move 2 to tomorrow and end the day');

    expect(await listTitles(services, TOMORROW)).toEqual(['Dentist', 'Stamps']);
  });

  test('a move from the task sheet is a carry', async () => {
    await openDay('retrospect', { date: TODAY, time: '20:00' });
    for (const label of ['Edit Stamps', 'Day, Today', 'Later', 'Close']) await pressControl(label);

    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
  });
});
