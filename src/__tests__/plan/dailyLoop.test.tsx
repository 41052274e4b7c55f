import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/dates/wallClock';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { enterText, pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp, settleApp, suspendApp } from '@test/support/renderApp';

const MAX_TAP_COUNT = 14;
const TITLES = ['Write intro', 'Book dentist', 'Read chapter 4', 'Pay rent', 'Buy stamps'];

/** The Return key is part of typing. */
async function typeLine(text) {
  await enterText('Add a task', text);
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing');
  await settleApp();
}

test(`a free user captures, plans, works and closes the day in at most ${MAX_TAP_COUNT} taps`, async () => {
  const services = await renderApp({ account: 'free' });
  const tap = jest.fn(pressControl);

  await tap('Quick capture');
  for (const title of TITLES) await typeLine(title);
  await tap('Close');

  for (const title of TITLES) await tap(new RegExp(`^Schedule ${title} at`));

  await tap('Start Write intro');
  await suspendApp(services, 20 * MINUTE_MS);
  await tap('Done');
  await tap('Start “Book dentist”');
  await suspendApp(services, 20 * MINUTE_MS);
  await tap('Done');
  await tap('Close');

  await suspendApp(services, 12 * HOUR_MS);
  await tap('Close the day');
  await tap('Move 3 to tomorrow and end the day');

  const records = await readStoredRecords(services);
  expect(records.listByDate('task', TEST_TODAY)).toMatchObject([{ status: 'done' }, { status: 'done' }]);
  expect(records.getRecord('dayPlan', TEST_TODAY)).toHaveProperty('closedAt');
  expect(tap.mock.calls.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
