import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { createFakeClock, TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { seedSession } from '@test/support/proSeeds';
import { advanceTime, readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord, seedTask } from '@test/support/seeds';

const END_DAY_LABEL = 'Move 2 to tomorrow and end the day';

function seedDay(context) {
  seedTask(context, { title: 'Write intro', status: 'done' });
  seedTask(context, { title: 'Book dentist' });
  seedTask(context, { title: 'Read chapter 4' });
}

function seedClosedDay(context) {
  const date = '2027-01-05';
  seedRecord(context, 'dayPlan', {
    id: date,
    date,
    retroWell: 'Started early',
    closedAt: TEST_NOW - 156 * HOUR_MS,
  });
}

async function readDayPlan(services, date = TEST_TODAY) {
  return (await readStoredRecords(services)).getRecord('dayPlan', date);
}

test('shows planned against done', async () => {
  await renderApp({ link: 'retrospect', seed: seedDay });
  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

test('shows the focus minutes of its day only', async () => {
  await renderApp({
    link: 'retrospect',
    seed: (context) => {
      seedSession(context, '2027-01-11T15:00', 50);
      seedSession(context, '2027-01-12T08:00', 25);
    },
  });
  expect(screen.getByText('25 min focused')).toBeOnTheScreen();
});

test.each([
  ['What went well?', 'retroWell'],
  ['What could go better?', 'retroImprove'],
  ['A note for yourself', 'retroNote'],
])('stores the answer to "%s" in %s', async (label, fieldName) => {
  const services = await renderApp({ link: 'retrospect' });
  await enterText(label, 'An answer');
  await pressControl('Save and end the day');
  expect(await readDayPlan(services)).toHaveProperty(fieldName, 'An answer');
});

test('reports a failed save and keeps the answer', async () => {
  const services = await renderApp({ link: 'retrospect' });
  await enterText('What went well?', 'The intro');
  services.storage.setWritesFailing(true);
  await pressControl('Save and end the day');
  expect(
    screen.getByText('Couldn’t save on this phone. Free up some space and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('What went well?')).toHaveDisplayValue('The intro');
});

test('links to yesterday while it is open and has tasks', async () => {
  await renderApp({
    link: 'retrospect',
    seed: (context) => seedTask(context, { title: 'Library', date: '2027-01-11' }),
  });
  await pressControl(/Yesterday is still open/);
  expect(screen.getByText('Monday, 11 January')).toBeOnTheScreen();
});

test('ends the day with the answers', async () => {
  const services = await renderApp({ link: 'retrospect', seed: seedDay });
  await enterText('What went well?', ' The intro ');
  await pressControl(END_DAY_LABEL);
  expect(await readDayPlan(services)).toMatchObject({
    retroWell: 'The intro',
    closedAt: TEST_NOW,
  });
});

test('omits an untouched answer, which would erase another device’s', async () => {
  const services = await renderApp({ link: 'retrospect' });
  await pressControl('Save and end the day');
  expect(await readDayPlan(services)).not.toHaveProperty('retroNote');
});

test('keeps a draft through process death', async () => {
  const services = await renderApp({ link: 'retrospect' });
  await enterText('A note for yourself', 'Half a thought');
  await relaunchApp(services, { link: 'retrospect' });
  expect(screen.getByLabelText('A note for yourself')).toHaveDisplayValue('Half a thought');
});

test('refuses an answer that is too long and keeps its text', async () => {
  const services = await renderApp({ link: 'retrospect' });
  await enterText('What went well?', 'a'.repeat(1501));
  await pressControl('Save and end the day');
  expect(screen.getByText('Keep this within 1,500 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What went well?')).toHaveDisplayValue('a'.repeat(1501));
  expect(await readDayPlan(services)).toBeUndefined();
});

test('still counts tasks as planned after they move to tomorrow', async () => {
  const services = await renderApp({ link: 'retrospect', seed: seedDay });
  await pressControl(END_DAY_LABEL);
  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).listByDate('task', '2027-01-13')).toHaveLength(2);
});

test('returns to Today after the sunset, with an Undo for the move', async () => {
  const services = await renderApp({ link: 'retrospect', seed: seedDay });
  await pressControl(END_DAY_LABEL);
  await advanceTime(services, 1000);
  await pressControl('Undo');
  expect(screen.queryByLabelText('What went well?')).toBeNull();
  expect((await readStoredRecords(services)).listByDate('task', TEST_TODAY)).toHaveLength(3);
});

test('moves one task to a chosen day', async () => {
  const services = await renderApp({ link: 'retrospect', seed: seedDay });
  await pressControl('Day for Book dentist: Tomorrow');
  await pressControl(/^Friday, 15 January/);
  const tasks = (await readStoredRecords(services)).listByDate('task', '2027-01-15');
  expect(tasks).toMatchObject([{ title: 'Book dentist' }]);
});

test('closes Tuesday, not Wednesday, at 00:40 on Wednesday', async () => {
  const services = createFakeServices({
    clock: createFakeClock({ now: Date.parse('2027-01-13T00:40:00Z') }),
  });
  await renderApp({ services, link: 'retrospect', seed: seedDay });
  await pressControl('Move 2 to today and end the day');
  expect(await readDayPlan(services, '2027-01-12')).toHaveProperty('closedAt');
  expect(await readDayPlan(services, '2027-01-13')).toBeUndefined();
});

test('keeps its day when midnight passes', async () => {
  const services = await renderApp({ link: 'retrospect' });
  await suspendApp(services, 22 * HOUR_MS);
  expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
});

test('edits an earlier reflection', async () => {
  const services = await renderApp({ link: 'retrospect', seed: seedClosedDay });
  await pressControl('Earlier reflections');
  await pressControl('Reflection for Tuesday, 5 Jan');
  await enterText('What could go better?', 'Fewer tabs');
  await pressControl('Save reflection');
  expect(await readDayPlan(services, '2027-01-05')).toMatchObject({
    retroWell: 'Started early',
    retroImprove: 'Fewer tabs',
  });
});
