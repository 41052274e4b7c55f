import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { enterText, pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

const LINK = `retrospect?date=${TEST_TODAY}`;
const PROMPT = 'What went well?';

let services;
beforeEach(async () => {
  const plan = { id: TEST_TODAY, date: TEST_TODAY, retroWell: 'Started early', closedAt: TEST_NOW };
  services = await renderApp({ link: LINK, seed: (context) => seedRecord(context, 'dayPlan', plan) });
});

async function saveReflection() {
  await pressControl('Save reflection');
  return (await readStoredRecords(services)).getRecord('dayPlan', TEST_TODAY);
}

test('an emptied answer stays empty through process death', async () => {
  await enterText(PROMPT, '');
  await relaunchApp(services, { link: LINK });
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('');
});

test('an emptied answer is a draft that can be discarded', async () => {
  await enterText(PROMPT, '');
  await relaunchApp(services, { link: LINK });
  await pressControl('Draft, not saved yet. Discard');
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('Started early');
});

test('an answer that was typed and emptied again is no draft', async () => {
  await enterText('A note for yourself', 'Sleep');
  await enterText('A note for yourself', '');
  expect(screen.queryByLabelText('Draft, not saved yet. Discard')).toBeNull();
});

test('an answer that is emptied and saved is removed', async () => {
  await enterText(PROMPT, '');
  expect(await saveReflection()).toMatchObject({ retroWell: null });
});

test('discarding an abandoned edit shows the saved answer', async () => {
  await enterText(PROMPT, 'Sta');
  await relaunchApp(services, { link: LINK });
  await pressControl('Draft, not saved yet. Discard');
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('Started early');
});

test('Undo returns a discarded draft', async () => {
  await enterText(PROMPT, 'Ran far');
  await pressControl('Draft, not saved yet. Discard');
  await pressControl('Undo');
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('Ran far');
});

test('a draft is saved to its own day after midnight', async () => {
  await enterText(PROMPT, 'Ran far');
  await suspendApp(services, 20 * HOUR_MS);
  expect(await saveReflection()).toMatchObject({ retroWell: 'Ran far' });
});

test('a draft can be reached days later', async () => {
  await enterText(PROMPT, 'Ran far');
  await relaunchApp(services, { link: 'retrospect', afterMs: 72 * HOUR_MS });
  await pressControl('You have a draft for Tuesday, 12 January. Open');
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('Ran far');
});
