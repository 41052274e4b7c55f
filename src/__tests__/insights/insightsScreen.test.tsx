import { act, screen } from '@testing-library/react-native';

import { FunctionError } from '@/services/functions/FunctionsClient';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl } from '../../../test/support/interactions';
import { listRequests, registerInsightFunction, seedSession } from '../../../test/support/proSeeds';
import { relaunchApp, renderApp, settleApp } from '../../../test/support/renderApp';
import { seedTask } from '../../../test/support/seeds';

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

function failInsights({ backend }, code) {
  backend.registerFunction('generateInsight', () => Promise.reject(new FunctionError(code, 'Failed')));
}

describe('with Pro', () => {
  test('Week opens on the latest week that has a title', async () => {
    await renderInsights();
    expect(screen.getByText('4 – 10 January')).toBeOnTheScreen();
    expect(screen.getByText('Steady Tide')).toBeOnTheScreen();
    expect(screen.getByText(LAST_WEEK_TEXT)).toBeOnTheScreen();
  });

  test('a week shows its figures and their change from the week before', async () => {
    await renderInsights();
    for (const text of [
      '2h 15m',
      '+35 min',
      '50%',
      '3 blocked attempts',
      'Tasks took 30 min longer than you estimated',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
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
    await renderInsights();
    await pressControl('Day');
    await pressControl('Previous day');
    expect(screen.getByText('day 2027-01-11 had 20 minutes')).toBeOnTheScreen();
  });

  test('a day without a session has not enough data and makes no request', async () => {
    const services = await renderInsights();
    await pressControl('Day');
    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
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
    failInsights(services, 'unavailable');
    await pressControl('Previous week');
    registerInsightFunction(services);
    await pressControl('Your insight couldn’t be written. Try again');
    expect(screen.getByText('week 2026-12-28 had 100 minutes')).toBeOnTheScreen();
  });

  test('the daily limit is explained', async () => {
    failInsights(await renderInsights(), 'resource-exhausted');
    await pressControl('Previous week');
    expect(screen.getByText(/daily limit/)).toBeOnTheScreen();
  });

  test('offline, the figures and the chart show, and the insight follows on reconnect', async () => {
    const services = await renderInsights();
    await setOnline(services, false);
    await pressControl('Previous week');
    expect(screen.getByText(/written when you reconnect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Focus by hour: 09:00, 60 minutes; 10:00, 40 minutes')).toBeOnTheScreen();
    await setOnline(services, true);
    expect(screen.getByText('week 2026-12-28 had 100 minutes')).toBeOnTheScreen();
  });

  test('the request holds no task title', async () => {
    const services = await renderInsights();
    const [request] = listRequests(services, 'generateInsight');
    expect(request.figures.actualMin).toBe(90);
    expect(JSON.stringify(request)).not.toContain('essay');
  });

  test('the last known entitlement holds offline', async () => {
    const services = await renderInsights();
    await setOnline(services, false);
    await relaunchApp(services, { afterMs: 29 * DAY_MS, link: 'insights' });
    expect(screen.getByText('Focus by hour')).toBeOnTheScreen();
  });

  test('on expiry the details lock, also offline, and stored insights stay readable', async () => {
    const services = await renderInsights();
    await setOnline(services, false);
    await relaunchApp(services, { afterMs: 31 * DAY_MS, link: 'insights' });
    expect(screen.queryByText('Focus by hour')).toBeNull();
    expect(screen.getByText(LAST_WEEK_TEXT)).toBeOnTheScreen();
  });
});

test.each(['guest', 'free'])('a %s user sees only the totals of the last 7 days', async (account) => {
  const services = await renderInsights({ account });
  expect(screen.getByText('1h 5m')).toBeOnTheScreen();
  expect(screen.queryByText('Focus by hour')).toBeNull();
  expect(listRequests(services, 'generateInsight')).toEqual([]);
});
