import { act } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { createFakeClock } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { listRequests, registerInsightFunction, seedSession } from '@test/support/proSeeds';
import { advanceTime, readStoredRecords, relaunchApp, renderApp, settleApp } from '@test/support/renderApp';

function renderAppAt(time, { account = 'pro', link, sessionStart = '2027-01-10T10:00' } = {}) {
  const services = createFakeServices({ clock: createFakeClock({ now: Date.parse(`${time}Z`) }) });
  registerInsightFunction(services);
  return renderApp({ services, account, link, seed: (context) => seedSession(context, sessionStart, 25) });
}

function listRequestedPeriods(services) {
  return listRequests(services, 'generateInsight').map(
    ({ period, periodStart }) => `${period} ${periodStart}`,
  );
}

test('a day that is not closed gets no insight', async () => {
  const services = await renderAppAt('2027-01-10T21:00', { link: 'retrospect' });
  expect(listRequestedPeriods(services)).toEqual([]);
});

test('saving Retrospect generates and stores the insight of that day', async () => {
  const services = await renderAppAt('2027-01-10T21:00', { link: 'retrospect' });
  await pressControl('Save and end the day');
  const records = await readStoredRecords(services);
  expect(records.getRecord('insight', 'day_2027-01-10').text).toBe('day 2027-01-10 had 25 minutes');
});

test('a day that is closed after its midnight gets its insight', async () => {
  const services = await renderAppAt('2027-01-10T00:40', {
    link: 'retrospect?date=2027-01-09',
    sessionStart: '2027-01-09T10:00',
  });
  await pressControl(/^Save/);
  expect(listRequestedPeriods(services)).toEqual(['day 2027-01-09']);
});

test('a day that is closed offline gets its insight on reconnect', async () => {
  const services = await renderAppAt('2027-01-10T21:00', { link: 'retrospect' });
  act(() => services.connectivity.setOnline(false));
  await pressControl('Save and end the day');
  act(() => services.connectivity.setOnline(true));
  await settleApp();
  expect(listRequestedPeriods(services)).toEqual(['day 2027-01-10']);
});

test('closing a day without a session makes no request', async () => {
  const services = await renderAppAt('2027-01-10T21:00', {
    link: 'retrospect',
    sessionStart: '2027-01-09T10:00',
  });
  await pressControl('Save and end the day');
  expect(listRequestedPeriods(services)).toEqual([]);
});

test('closing a day without Pro makes no request', async () => {
  const services = await renderAppAt('2027-01-10T21:00', { link: 'retrospect', account: 'free' });
  await pressControl('Save and end the day');
  expect(listRequestedPeriods(services)).toEqual([]);
});

test.each([
  ['Monday', 12],
  ['Wednesday', 60],
])('a first launch on %s generates the insight of last week', async (_weekday, elapsedHours) => {
  const services = await renderAppAt('2027-01-10T21:00');
  await relaunchApp(services, { afterMs: elapsedHours * HOUR_MS });
  expect(listRequestedPeriods(services)).toEqual(['week 2027-01-04']);
});

test('a later launch does not generate the insight of last week again', async () => {
  const services = await renderAppAt('2027-01-10T21:00');
  await relaunchApp(services, { afterMs: 60 * HOUR_MS });
  await relaunchApp(services, { afterMs: HOUR_MS });
  expect(listRequestedPeriods(services)).toEqual(['week 2027-01-04']);
});

test('a failed generation is not repeated by later syncs', async () => {
  const services = await renderAppAt('2027-01-10T21:00');
  services.backend.registerFunction('generateInsight', () => Promise.reject(new Error('Model failure')));
  await relaunchApp(services, { afterMs: 12 * HOUR_MS });
  await advanceTime(services, 150_000);
  expect(listRequestedPeriods(services)).toEqual(['week 2027-01-04']);
});
