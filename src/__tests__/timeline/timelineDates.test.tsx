import { screen } from '@testing-library/react-native';

import { createFakeClock } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { advanceTime, readStoredRecords, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';
import {
  dragTaskFromTray,
  getTimeY,
  getTop,
  listTimeboxLabels,
  seedTaskWithTimebox,
  showWholeDay,
} from '@test/support/timeline';

import { toInstant } from './fixtures';

const FOUR_MINUTES_MS = 4 * 60_000;

const createServices = (clockOptions) => createFakeServices({ clock: createFakeClock(clockOptions) });

function renderBeforeMidnight(link) {
  return renderApp({
    services: createServices({ now: toInstant('23:58') }),
    link,
    seed: (context) => {
      seedTaskWithTimebox(context, 'Report', '10:00');
      seedTaskWithTimebox(context, 'Gym', '07:00', { date: '2027-01-13' });
    },
  });
}

test.each([
  ['stays open', advanceTime, undefined],
  ['resumes', suspendApp, undefined],
  ['was opened by a link to today and resumes', suspendApp, 'today?date=2027-01-12'],
])('Today shows the new date when the app %s across midnight', async (_name, advanceClock, link) => {
  const services = await renderBeforeMidnight(link);
  await advanceClock(services, FOUR_MINUTES_MS);
  expect(screen.getByText('Wed 13 Jan')).toBeOnTheScreen();
  expect(listTimeboxLabels()).toEqual(['Gym, 07:00 – 07:30, planned']);
  expect(screen.getByLabelText('Now, 00:02')).toBeOnTheScreen();
});

test.each([
  ['2027-03-14', '19:00'],
  ['2027-11-07', '20:00'],
])('in New York on %s a dropped timebox and the now line sit on the 15:00 label', async (date, utcTime) => {
  const now = toInstant(utcTime, date);
  const services = await renderApp({
    services: createServices({ now, timeZone: 'America/New_York' }),
    link: 'plan?step=timebox',
    seed: (context) => seedTask(context, { id: 'call', title: 'Call', date }),
  });
  await dragTaskFromTray('call', '15:00');
  expect(getTop(screen.getByLabelText('Now, 15:00'))).toBe(getTimeY('15:00'));
  // A box is inset by two points.
  expect(getTop(screen.getByLabelText('Call, 15:00 – 15:30, planned'))).toBe(getTimeY('15:00') + 2);
  expect((await readStoredRecords(services)).listAll('timebox')).toMatchObject([{ start: now }]);
});

test('working hours that cross midnight take a timebox after midnight', async () => {
  const services = await renderApp({
    services: createServices({ now: toInstant('20:00') }),
    link: 'plan?step=timebox',
    seed: (context) => {
      seedRecord(context, 'settings', { id: 'settings', workingHours: { start: '21:00', end: '02:00' } });
      seedTask(context, { title: 'Essay', estimateMin: 60 });
    },
  });
  await pressControl('Place Essay, 1h');
  await pressControl('Hour 01');
  await pressControl('Place at Wed 01:00');
  expect(screen.getByText('1h planned · 4h free')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).listAll('timebox')).toMatchObject([
    { start: toInstant('01:00', '2027-01-13') },
  ]);
});

test('a timebox that crosses midnight is drawn from 00:00 on the next day', async () => {
  await renderApp({
    link: 'plan?step=timebox&date=2027-01-13',
    seed: (context) => seedTaskWithTimebox(context, 'Essay', '23:30', { durationMinutes: 90 }),
  });
  expect(getTop(screen.getByLabelText('Essay, 23:30 – 01:00, planned'))).toBe(getTimeY('00:00') + 2);
});

test('times follow a 12-hour clock', async () => {
  await renderApp({
    services: createServices({ is24HourClock: false }),
    link: 'plan?step=timebox',
    seed: (context) => seedTaskWithTimebox(context, 'Lunch', '11:30', { durationMinutes: 60 }),
  });
  expect(listTimeboxLabels()).toEqual(['Lunch, 11:30 AM – 12:30 PM, planned']);
  showWholeDay();
  expect(screen.getByText('3 PM')).toBeOnTheScreen();
});

test.each([
  ['crosses midnight', { start: '08:00', end: '22:00' }, { time: '23:30', durationMinutes: 90 }],
  ['is in overnight working hours', { start: '21:00', end: '02:00' }, { date: '2027-01-13', time: '00:15' }],
])('after midnight, checking a timebox that %s completes its task', async (_name, workingHours, timebox) => {
  const services = await renderApp({
    services: createServices({ now: toInstant('00:30', '2027-01-13') }),
    seed(context) {
      seedRecord(context, 'settings', { id: 'settings', workingHours });
      seedTask(context, { id: 'essay', title: 'Essay', date: '2027-01-12' });
      seedTimebox(context, { taskId: 'essay', ...timebox });
    },
  });
  await pressControl('Done: Essay');
  expect((await readStoredRecords(services)).getRecord('task', 'essay').status).toBe('done');
});
