import { act, screen } from '@testing-library/react-native';

import { FunctionError } from '@/services/functions/FunctionsClient';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { listRequests, registerInsightFunction, seedSession } from '@test/support/proSeeds';
import { relaunchApp, renderApp, settleApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

const DAY_MS = 86_400_000;
const LAST_WEEK_TEXT = 'week 2027-01-04 had 135 minutes';

function seedHistory(context) {
  const taskId = seedTask(context, {
    title: 'Write essay',
    date: '2027-01-05',
    status: 'done',
    estimateMin: 60,
  });
  seedTask(context, { title: 'Call the bank', date: '2027-01-06' });
  seedSession(context, '2026-12-29T09:00', 100);
  seedSession(context, '2027-01-05T09:30', 90, { taskId, title: 'Write essay', blockedAttempts: 3 });
  seedSession(context, '2027-01-10T23:00', 45);
}

function seedHistoryWithThisWeek(context) {
  seedHistory(context);
  seedSession(context, '2027-01-11T14:00', 20);
}

function renderInsights({ account = 'pro', seed = seedHistory } = {}) {
  const services = createFakeServices();
  registerInsightFunction(services);
  return renderApp({ services, account, seed, link: 'insights' });
}

async function setOnline(services, isOnline) {
  act(() => services.connectivity.setOnline(isOnline));
  await settleApp();
}

async function relaunchOffline(services, afterMs) {
  await setOnline(services, false);
  await relaunchApp(services, { afterMs, link: 'insights' });
}

function registerFailingInsightFunction({ backend }, code, details) {
  backend.registerFunction('generateInsight', () =>
    Promise.reject(new FunctionError(code, 'Failed', details)),
  );
}

describe('with Pro', () => {
  test('Week opens on this week once it has a session', async () => {
    await renderInsights({ seed: seedHistoryWithThisWeek });
    expect(screen.getByText('week 2027-01-11 had 20 minutes')).toBeOnTheScreen();
  });

  test('a chart names its best day', async () => {
    await renderInsights();
    expect(screen.getByText('Best day: Tuesday, 1h 30m')).toBeOnTheScreen();
  });

  test('equal days have no best day', async () => {
    await renderInsights({
      seed(context) {
        seedSession(context, '2027-01-05T09:00', 25);
        seedSession(context, '2027-01-06T09:00', 25);
      },
    });
    expect(screen.getByText('2 days reached 25 min')).toBeOnTheScreen();
  });

  test('Week opens on last week while this week has no session', async () => {
    await renderInsights();
    expect(screen.getByText('4 – 10 January')).toBeOnTheScreen();
    expect(screen.getByText('Steady Tide')).toBeOnTheScreen();
    expect(screen.getByText(LAST_WEEK_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['focus time', '2h 15m'],
    ['change from the week before', '+35 min'],
    ['completion rate', '50%'],
    ['blocked attempts', '3 blocked attempts'],
    ['estimate error', 'Tasks took 30 min longer than you estimated'],
  ])('a week shows its %s', async (_name, expectedText) => {
    await renderInsights();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Week does not open on a titled week that has not begun in this time zone', async () => {
    const services = await renderInsights();
    const { fields } = services.backend.listRecords('uid1').find(({ type }) => type === 'insight');
    const nextWeekFields = { ...fields, periodStart: '2027-01-18' };
    services.backend.writeServerRecord('uid1', 'insight', 'week_2027-01-18', nextWeekFields);
    await relaunchApp(services, { link: 'insights' });
    expect(screen.getByText('4 – 10 January')).toBeOnTheScreen();
  });

  test('a week has a chart by day', async () => {
    await renderInsights();
    expect(screen.getByLabelText('Focus by day: Tuesday, 90 minutes; Sunday, 45 minutes')).toBeOnTheScreen();
  });

  test('the chart label reads one minute in the singular', async () => {
    await renderInsights({ seed: (context) => seedSession(context, '2027-01-05T09:59', 25) });
    expect(screen.getByLabelText('Focus by hour: 09:00, 1 minute; 10:00, 24 minutes')).toBeOnTheScreen();
  });

  test('a change of one percentage point is in the singular', async () => {
    function seedTasks(context, date, openCount) {
      seedTask(context, { title: 'Done', date, status: 'done' });
      for (let index = 0; index < openCount; index++) seedTask(context, { title: 'Open', date });
    }
    await renderInsights({
      seed(context) {
        seedTasks(context, '2027-01-04', 9);
        seedTasks(context, '2027-01-11', 8);
      },
    });
    expect(screen.getByText('+1 pt')).toBeOnTheScreen();
  });

  test('the chart has a label that reads its values', async () => {
    await renderInsights();
    expect(
      screen.getByLabelText('Focus by hour: 09:00, 30 minutes; 10:00, 60 minutes; 23:00, 45 minutes'),
    ).toBeOnTheScreen();
  });

  test('the chart can be shown as a list', async () => {
    await renderInsights();
    await pressControl('Show focus by hour as a list');
    expect(screen.getByText('23:00')).toBeOnTheScreen();
  });

  test('opening an earlier day generates its missing insight', async () => {
    await renderInsights({ seed: seedHistoryWithThisWeek });
    await pressControl('Day');
    await pressControl('Previous day');
    expect(screen.getByText('day 2027-01-11 had 20 minutes')).toBeOnTheScreen();
  });

  test('a day without a session has not enough data', async () => {
    await renderInsights();
    await pressControl('Day');
    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  test('a day without a session makes no request', async () => {
    const services = await renderInsights();
    await pressControl('Day');
    expect(listRequests(services, 'generateInsight').map(({ period }) => period)).toEqual(['week']);
  });

  test('the future cannot be opened', async () => {
    await renderInsights();
    await pressControl('Next week');
    expect(screen.getByLabelText('Next week')).toBeDisabled();
  });

  test('a stored insight that is current is not generated again', async () => {
    const services = await renderInsights();
    await relaunchApp(services, { link: 'insights' });
    expect(screen.getByText(LAST_WEEK_TEXT)).toBeOnTheScreen();
    expect(listRequests(services, 'generateInsight')).toHaveLength(1);
  });

  test('an insight is generated again when a session from another phone outdates it', async () => {
    const services = await renderInsights();
    const { fields } = services.backend.listRecords('uid1').find((record) => record.fields.actualMin === 45);
    services.backend.writeServerRecord('uid1', 'focusSession', 'remote', fields);
    await relaunchApp(services, { link: 'insights' });
    expect(screen.getByText('week 2027-01-04 had 180 minutes')).toBeOnTheScreen();
  });

  test('a failure offers a retry, which writes the insight', async () => {
    const services = await renderInsights();
    registerFailingInsightFunction(services, 'unavailable');
    await pressControl('Previous week');
    registerInsightFunction(services);
    await pressControl('Your insight couldn’t be written. Try again');
    expect(screen.getByText('week 2026-12-28 had 100 minutes')).toBeOnTheScreen();
  });

  test('the daily limit is explained', async () => {
    registerFailingInsightFunction(await renderInsights(), 'resource-exhausted', { reason: 'dailyLimit' });
    await pressControl('Previous week');
    expect(screen.getByText(/daily limit/)).toBeOnTheScreen();
  });

  test('a busy server offers a retry', async () => {
    registerFailingInsightFunction(await renderInsights(), 'resource-exhausted');
    await pressControl('Previous week');
    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });

  test('offline, the chart is shown', async () => {
    await setOnline(await renderInsights(), false);
    await pressControl('Previous week');
    expect(screen.getByLabelText('Focus by hour: 09:00, 60 minutes; 10:00, 40 minutes')).toBeOnTheScreen();
  });

  test('offline, the insight is generated on reconnect', async () => {
    const services = await renderInsights();
    await setOnline(services, false);
    await pressControl('Previous week');
    expect(screen.getByText(/written when you reconnect/)).toBeOnTheScreen();
    await setOnline(services, true);
    expect(screen.getByText('week 2026-12-28 had 100 minutes')).toBeOnTheScreen();
  });

  test('the request holds no task title', async () => {
    const services = await renderInsights();
    const [request] = listRequests(services, 'generateInsight');
    expect(request.figures.actualMin).toBe(90);
    expect(JSON.stringify(request)).not.toContain('essay');
  });

  test('the last known entitlement applies offline', async () => {
    await relaunchOffline(await renderInsights(), 29 * DAY_MS);
    expect(screen.getByText('Focus by hour')).toBeOnTheScreen();
  });
});

describe('after Pro expires', () => {
  test('the details lock, also offline', async () => {
    await relaunchOffline(await renderInsights(), 31 * DAY_MS);
    expect(screen.queryByText('Focus by hour')).toBeNull();
  });

  test('the latest stored insight stays readable', async () => {
    await relaunchOffline(await renderInsights(), 31 * DAY_MS);
    expect(screen.getByText(LAST_WEEK_TEXT)).toBeOnTheScreen();
  });

  test('an earlier stored insight can be opened', async () => {
    const services = await renderInsights();
    await pressControl('Previous week');
    await relaunchOffline(services, 31 * DAY_MS);
    await pressControl('Previous insight');
    expect(screen.getByText('week 2026-12-28 had 100 minutes')).toBeOnTheScreen();
  });
});

describe.each(['guest', 'free'])('a %s user', (account) => {
  test('sees the totals of the last 7 days', async () => {
    await renderInsights({ account, seed: seedHistoryWithThisWeek });
    expect(screen.getByText('1h 5m')).toBeOnTheScreen();
  });

  test('sees the total of each of those days, and of no earlier day', async () => {
    await renderInsights({ account, seed: seedHistoryWithThisWeek });
    expect(screen.getByText('2 of 7 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday, 45 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday, 0 minutes')).toBeOnTheScreen();
  });

  test('sees no chart by hour', async () => {
    await renderInsights({ account });
    expect(screen.queryByText('Focus by hour')).toBeNull();
  });

  test('makes no insight request', async () => {
    expect(listRequests(await renderInsights({ account }), 'generateInsight')).toEqual([]);
  });
});
