import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { formatProgress } from '@/domain/tasks/progress';
import { closeDay, saveReflectionDraft } from '@/repositories/reflections';
import { updateSettings } from '@/repositories/settings';
import { getDayCounts } from '@/repositories/taskCounts';
import { deleteTask, findOpenTaskByTitle } from '@/repositories/tasks';
import { addTask } from '@test/support/addTask';
import { createServicesAt } from '@test/support/createServicesAt';
import { enterText, pressControl } from '@test/support/interactions';
import { createPhone, disposePhones, TEST_CREDENTIALS, updateTask } from '@test/support/phones';
import { openLink, relaunchApp, renderApp, settleApp, suspendApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];
const TEST_TIMEOUT_MS = 180_000;

/** The rendered app, and a second phone of the account that has no screens. */
let services, otherPhone, restorePushChanges;

afterEach(disposePhones);

const getMsUntil = (dateTime) => Date.parse(`${dateTime}Z`) - services.clock.getNow();
const suspendUntil = (dateTime) => suspendApp(services, getMsUntil(dateTime));
const getOtherPhoneTaskId = (title) => findOpenTaskByTitle(otherPhone.records, title).id;

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

async function syncBothPhones() {
  for (let round = 0; round < 2; round += 1) {
    await suspendApp(services, 1000);
    await settleApp(2000);
    await Promise.all([otherPhone.syncNow(), settleApp(2000)]);
  }
}

async function planTuesdayEvening() {
  services = await renderApp({
    services: createServicesAt(`${TUESDAY}T22:00`),
    account: 'free',
    link: 'plan?step=brainstorm',
    seed: (context) => updateSettings(context, { workingHours: { start: '16:00', end: '03:00' } }),
  });
  for (const text of ['Essay 11:45pm 30m', 'Laundry', 'Call bank', 'Stamps']) await addTask(text);
  otherPhone = createPhone({ clock: services.clock, backend: services.backend });
  await Promise.all([
    otherPhone.launch().then(() => otherPhone.manager.signIn(TEST_CREDENTIALS)),
    settleApp(),
  ]);
  await syncBothPhones();
}

async function editOnOfflinePhone() {
  await act(async () => otherPhone.connectivity.setOnline(false));
  updateTask(otherPhone, getOtherPhoneTaskId('Call bank'), { notes: 'Ask about the fee' });
  seedTask(otherPhone, { title: 'Buy milk', status: 'done' });
  saveReflectionDraft(otherPhone, TUESDAY, { retroWell: 'Got the milk' });
  await Promise.all([closeDay(otherPhone, TUESDAY), settleApp()]);
}

async function typeAcrossMidnightAndRestart() {
  const pushChanges = services.backend.failFunction('pushChanges');
  restorePushChanges = () => services.backend.registerFunction('pushChanges', pushChanges);
  await suspendUntil(`${TUESDAY}T23:55`);
  await openLink('today');
  await pressControl('Open Call bank');
  await enterText('Notes', 'Card ends in 42');
  await suspendUntil(`${WEDNESDAY}T00:03`);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Card ends in 42');
  await relaunchApp(services, { afterMs: 2 * MINUTE_MS });
  expectTexts('Tue 12 Jan', /0 of 4 done/);
}

async function focusAfterMidnight() {
  await pressControl(/^Start.*Essay/);
  await suspendApp(services, 8 * MINUTE_MS);
  await pressControl(/^Done/);
  await relaunchApp(services, { link: 'retrospect' });
  expectTexts('Tuesday, 12 January', '1 of 4 done', '8 min focused');
}

async function endTuesday() {
  await enterText('What went well?', 'The essay');
  await relaunchApp(services, { afterMs: MINUTE_MS, link: 'retrospect' });
  expect(screen.getByLabelText('What went well?')).toHaveDisplayValue('The essay');
  await pressControl('Move 3 to tomorrow and end the day');
  await relaunchApp(services, { link: 'settings' });
  expectTexts(/changes waiting · trying again/);
}

async function reconnectOnWednesday() {
  await relaunchApp(services, { afterMs: getMsUntil(`${WEDNESDAY}T17:00`) });
  restorePushChanges();
  await act(async () => otherPhone.connectivity.setOnline(true));
  await syncBothPhones();
  expectTexts('Wed 13 Jan', /0 of 3 done/);
  await pressControl('Open Call bank');
  expectTexts('Ask about the fee');
  await pressControl('Keep both');
  await pressControl('Close');
  await pressControl('Check off Call bank');
  await openLink(`retrospect?date=${TUESDAY}`);
  await settleApp(1000);
  expectTexts('2 of 5 done', '8 min focused', 'Got the milk');
  expect(screen.getByLabelText('What went well?')).toHaveDisplayValue('The essay');
}

async function restoreDeletedTaskOnThursday() {
  await relaunchApp(services, { afterMs: getMsUntil(`${THURSDAY}T02:00`) });
  await act(async () => otherPhone.connectivity.setOnline(false));
  deleteTask(otherPhone, getOtherPhoneTaskId('Stamps'));
  await pressControl('Open Stamps');
  await enterText('Notes', 'First class');
  await suspendUntil(`${THURSDAY}T18:00`);
  await act(async () => otherPhone.connectivity.setOnline(true));
  await syncBothPhones();
  await pressControl(/Restore$/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('First class');
}

async function finishOnThursdayNight() {
  await relaunchApp(services, {
    afterMs: getMsUntil(`${FRIDAY}T01:00`),
    link: `retrospect?date=${WEDNESDAY}`,
  });
  expectTexts('1 of 3 done');
  await pressControl('Move 2 to today and end the day');
  await relaunchApp(services);
  await pressControl('Check off Laundry');
  expectTexts('Thu 14 Jan', /1 of 2 done/);
  await syncBothPhones();
  await relaunchApp(services, { link: 'insights' });
  expectTexts('4 of 5 done', '8 min');
}

test(
  'three days of night work on two phones keep every figure true and every text',
  async () => {
    await planTuesdayEvening();
    await editOnOfflinePhone();
    await typeAcrossMidnightAndRestart();
    await focusAfterMidnight();
    await endTuesday();
    await reconnectOnWednesday();
    await restoreDeletedTaskOnThursday();
    await finishOnThursdayNight();

    const { records } = otherPhone;
    expect([TUESDAY, WEDNESDAY, THURSDAY].map((date) => formatProgress(getDayCounts(records, date)))).toEqual(
      ['2 of 5 done', '1 of 3 done', '1 of 2 done'],
    );
    const notesByTitle = Object.fromEntries(
      records.listAll('task').map(({ title, notes }) => [title, notes]),
    );
    expect(notesByTitle).toMatchObject({
      'Call bank': 'Card ends in 42\n\nAsk about the fee',
      Stamps: 'First class',
    });
  },
  TEST_TIMEOUT_MS,
);
