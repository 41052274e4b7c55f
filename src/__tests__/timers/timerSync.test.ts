import { pauseTimer } from '@/domain/timers/transitions';
import { findRemoteSession, setBlockedAttempts } from '@/repositories/focusSessions';
import { recordTimerProgress, startFocusSession, timerValue, updateTimer } from '@/repositories/timers';
import {
  createAccountPhones,
  createGuestPhone,
  TEST_CREDENTIALS,
  disposePhones,
  syncPhones,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

const SESSION = { plan: { mode: 'single', minutes: 25 }, title: 'Essay', blockEnabled: true };

afterEach(disposePhones);

test('a session syncs from its start', async () => {
  const { clock, phones } = await createAccountPhones(2);
  startFocusSession(phones[0], { ...SESSION, taskId: seedTask(phones[0], { title: 'Essay' }) });
  await syncPhones(phones);
  expect(findRemoteSession(phones[1].records, clock.getNow(), undefined)).toMatchObject({ title: 'Essay' });
});

test('a timer stays on the device that started it', async () => {
  const { phones } = await createAccountPhones(2);
  startFocusSession(phones[0], SESSION);
  await syncPhones(phones);
  expect(phones[1].localValues.getValue(timerValue)).toBeNull();
});

test('a guest’s session keeps running after sign-in', async () => {
  const phone = await createGuestPhone();
  phone.backend.createUser(TEST_CREDENTIALS);
  startFocusSession(phone, SESSION);
  await phone.manager.signIn(TEST_CREDENTIALS);
  expect(phone.localValues.getValue(timerValue)).toMatchObject({ title: 'Essay', endedAt: null });
});

test('recording progress within a phase leaves nothing to sync', async () => {
  const { clock, phones } = await createAccountPhones(1);
  const [phone] = phones;
  startFocusSession(phone, SESSION);
  await phone.syncNow();
  clock.setNow(clock.getNow() + 60_000);
  recordTimerProgress(phone);
  expect(phone.records.isDirty('focusSession', phone.localValues.getValue(timerValue).id)).toBe(false);
});

test('a transition keeps the blocked attempts', async () => {
  const phone = await createGuestPhone();
  startFocusSession(phone, SESSION);
  const { id } = phone.localValues.getValue(timerValue);
  setBlockedAttempts(phone, id, 3);
  updateTimer(phone, pauseTimer);
  expect(phone.records.getRecord('focusSession', id)).toMatchObject({ state: 'paused', blockedAttempts: 3 });
});
