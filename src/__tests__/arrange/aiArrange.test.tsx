import { screen } from '@testing-library/react-native';

import { FunctionError } from '@/services/functions/FunctionsClient';
import { createFakeClock, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  getTodayTime,
  listProposedTimeboxes,
  registerScheduleReply,
  TIMEBOX_STEP_LINK,
} from '@test/support/arrangeSteps';
import { enterText, pressControl } from '@test/support/interactions';
import { listRequests, seedSession } from '@test/support/proSeeds';
import {
  advanceTime,
  readStoredRecords,
  renderApp,
  settleApp,
  TEST_CREDENTIALS,
} from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

const RESPONSE_ROWS = [
  ['Write', '09:00', '09:30'],
  ['Read', '14:00', '14:30'],
];

function renderStep({ account = 'pro', time = '09:00', responseRows = RESPONSE_ROWS, seed } = {}) {
  const services = createFakeServices({ clock: createFakeClock({ now: getTodayTime(time) }) });
  registerScheduleReply(services, responseRows);
  return renderApp({
    services,
    account,
    link: `${TIMEBOX_STEP_LINK}&date=${TEST_TODAY}`,
    seed(context) {
      seedTask(context, { id: 'write', title: 'Write' });
      seedTask(context, { id: 'read', title: 'Read' });
      seed?.(context);
    },
  });
}

async function readTimeboxes(services) {
  return (await readStoredRecords(services)).listAll('timebox');
}

test('accepting stores the proposed timeboxes', async () => {
  const services = await renderStep();
  await pressControl('AI arrange');
  await pressControl('Accept');
  expect(await readTimeboxes(services)).toMatchObject([
    { taskId: 'write', start: getTodayTime('09:00'), end: getTodayTime('09:30'), source: 'ai' },
    { taskId: 'read', start: getTodayTime('14:00'), end: getTodayTime('14:30'), source: 'ai' },
  ]);
});

test('Undo removes the accepted timeboxes', async () => {
  const services = await renderStep();
  await pressControl('AI arrange');
  await pressControl('Accept');
  await pressControl('Undo');
  expect(await readTimeboxes(services)).toEqual([]);
});

test('rejecting stores nothing', async () => {
  const services = await renderStep();
  await pressControl('AI arrange');
  await pressControl('Reject');
  expect(listProposedTimeboxes()).toEqual([]);
  expect(await readTimeboxes(services)).toEqual([]);
});

test('the request has the unplaced open tasks, with their usual durations', async () => {
  const services = await renderStep({
    seed(context) {
      seedTask(context, { title: 'Done', status: 'done' });
      seedTimebox(context, { taskId: seedTask(context, { title: 'Placed' }), time: '16:00' });
      seedSession(context, '2026-12-01T09:00', 75, { taskId: 'earlier', title: 'write a letter' });
    },
  });
  await pressControl('AI arrange');
  expect(listRequests(services, 'aiSchedule')[0].tasks).toEqual([
    { id: 'write', title: 'Write', priority: null, durationMinutes: 75, dueInDays: null },
    { id: 'read', title: 'Read', priority: null, durationMinutes: 30, dueInDays: null },
  ]);
});

test('a task that the response omits is placed locally', async () => {
  await renderStep({ responseRows: RESPONSE_ROWS.slice(1) });
  await pressControl('AI arrange');
  expect(listProposedTimeboxes()).toEqual(['Write, 09:00 – 09:30', 'Read, 14:00 – 14:30']);
});

test('a placement in the past moves to the first free time', async () => {
  await renderStep({ time: '11:05' });
  await pressControl('AI arrange');
  expect(listProposedTimeboxes()).toEqual(['Write, 11:15 – 11:45', 'Read, 14:00 – 14:30']);
});

test('the daily limit is named instead of being called offline', async () => {
  const { backend } = await renderStep();
  const error = new FunctionError('resource-exhausted', 'Limit', { reason: 'dailyLimit' });
  backend.registerFunction('aiSchedule', () => Promise.reject(error));
  await pressControl('AI arrange');
  expect(screen.getByText(/Daily AI limit reached/)).toBeOnTheScreen();
  expect(screen.queryByText('Arranged offline')).toBeNull();
});

describe('a usual duration that differs from the typed length', () => {
  beforeEach(async () => {
    await renderStep({
      responseRows: [...RESPONSE_ROWS, ['Draft thesis', '10:00', '10:45']],
      seed(context) {
        seedTask(context, { title: 'Draft thesis', estimateMin: 180 });
        seedSession(context, '2026-12-01T09:00', 45, { taskId: 'earlier', title: 'Draft a letter' });
      },
    });
    await pressControl('AI arrange');
  });

  test('is explained', () => {
    expect(screen.getByText('45 min, your usual; you said 3h')).toBeOnTheScreen();
  });

  test('is replaced with one tap', async () => {
    await pressControl('Use 3h for Draft thesis');
    expect(listProposedTimeboxes()).toContain('Draft thesis, 10:00 – 13:00');
  });
});

test('a placement whose start passes moves to the next quarter hour', async () => {
  const services = await renderStep();
  await pressControl('AI arrange');
  await advanceTime(services, 65_000);
  expect(listProposedTimeboxes()).toEqual(['Write, 09:15 – 09:45', 'Read, 14:00 – 14:30']);
});

test('a moved placement delays the ones that follow it directly', async () => {
  const services = await renderStep({ responseRows: [RESPONSE_ROWS[0], ['Read', '09:30', '10:00']] });
  await pressControl('AI arrange');
  await advanceTime(services, 65_000);
  expect(listProposedTimeboxes()).toEqual(['Write, 09:15 – 09:45', 'Read, 09:45 – 10:15']);
});

test('a placement that no later time holds leaves the proposal', async () => {
  const services = await renderStep({ time: '21:30', responseRows: [['Write', '21:30', '22:00']] });
  await pressControl('AI arrange');
  await advanceTime(services, 65_000);
  expect(listProposedTimeboxes()).toEqual([]);
});

test('a placement that a synced timebox takes moves after it', async () => {
  const services = await renderStep({ time: '08:00' });
  await pressControl('AI arrange');
  services.backend.writeServerRecord('uid1', 'timebox', 'remote', {
    title: 'Dentist',
    start: getTodayTime('14:15'),
    end: getTodayTime('15:00'),
    source: 'manual',
    status: 'planned',
    isFixed: true,
  });
  await advanceTime(services, 65_000);
  expect(listProposedTimeboxes()).toEqual(['Write, 09:00 – 09:30', 'Read, 15:00 – 15:30']);
});

test('a proposal whose tasks are completed on another phone does not claim a lack of room', async () => {
  const services = await renderStep();
  await pressControl('AI arrange');
  for (const id of ['write', 'read'])
    services.backend.writeServerRecord('uid1', 'task', id, { status: 'done' });
  await advanceTime(services, 65_000);
  expect(screen.getByText('Nothing left to arrange')).toBeOnTheScreen();
  expect(screen.queryByText(/^Shorten a task/)).toBeNull();
});

test('the local fill follows the clock while it is shown', async () => {
  const services = await renderStep();
  services.backend.registerFunction('aiSchedule', () => Promise.reject(new Error('Model failure')));
  await pressControl('AI arrange');
  await advanceTime(services, 65_000);
  expect(listProposedTimeboxes()).toEqual(['Write, 09:15 – 09:45', 'Read, 09:45 – 10:15']);
});

describe('with working hours of 21:00-02:00, at 20:00', () => {
  function renderOvernightStep() {
    const workingHours = { start: '21:00', end: '02:00' };
    return renderStep({
      time: '20:00',
      seed: (context) => seedRecord(context, 'settings', { id: 'settings', workingHours }),
    });
  }

  test('the request has the whole working hours as one free window', async () => {
    const services = await renderOvernightStep();
    await pressControl('AI arrange');
    const workingInterval = { start: getTodayTime('21:00'), end: Date.parse('2027-01-13T02:00Z') };
    expect(listRequests(services, 'aiSchedule')).toMatchObject([
      { freeWindows: [workingInterval], workingHours: workingInterval },
    ]);
  });

  test('the local fill starts at 21:00', async () => {
    const services = await renderOvernightStep();
    services.backend.registerFunction('aiSchedule', () => Promise.reject(new Error('Model failure')));
    await pressControl('AI arrange');
    expect(listProposedTimeboxes()).toEqual(['Write, 21:00 – 21:30', 'Read, 21:30 – 22:00']);
  });
});

test('a proposal with no placement cannot be accepted', async () => {
  await renderStep({ time: '21:45', responseRows: [] });
  await pressControl('AI arrange');
  expect(screen.getByText('No room found')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

test('with every task placed it is not offered', async () => {
  await renderStep({
    seed(context) {
      seedTimebox(context, { taskId: 'write', time: '10:00' });
      seedTimebox(context, { taskId: 'read', time: '11:00' });
    },
  });
  expect(screen.getByText('Everything has a time')).toBeOnTheScreen();
  expect(screen.queryByLabelText('AI arrange')).toBeNull();
});

test('after the working hours it explains and makes no request', async () => {
  const services = await renderStep({ time: '22:30' });
  await pressControl('AI arrange');
  expect(screen.getByText('No free time left in your working hours')).toBeOnTheScreen();
  expect(listRequests(services, 'aiSchedule')).toEqual([]);
});

test('a guest signs in, subscribes and gets the proposal', async () => {
  const { backend } = await renderStep({ account: 'guest' });
  backend.createUser(TEST_CREDENTIALS);
  await pressControl('AI arrange, Pro');
  await pressControl('Sign in to subscribe');
  await enterText('Email', TEST_CREDENTIALS.email);
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Sign in');
  await settleApp(1500);
  await pressControl(/^Subscribe for/);
  await settleApp();
  expect(listProposedTimeboxes()).toHaveLength(2);
});

test('closing the Paywall without Pro arranges nothing', async () => {
  const services = await renderStep({ account: 'free' });
  await pressControl('AI arrange, Pro');
  await pressControl('Close');
  expect(listRequests(services, 'aiSchedule')).toEqual([]);
  expect(listProposedTimeboxes()).toEqual([]);
});
