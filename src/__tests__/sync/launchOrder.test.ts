import { createAccountPhones, disposePhones, waitForHistory } from '@test/support/phones';
import { seedTasks } from '@test/support/seedTasks';

let phone, subscribeToAuth;

beforeEach(async () => {
  jest.useFakeTimers();
  [phone] = (await createAccountPhones()).phones;
  seedTasks(phone, 600, { date: '2026-06-01' });
  await phone.records.flush();
  subscribeToAuth = jest.spyOn(phone.auth, 'subscribe');
  await phone.launch();
});

afterEach(disposePhones);

test('an account opens its first screen without the sign-in SDK', () => {
  expect(phone.records.isHistoryLoaded()).toBe(false);
  expect(subscribeToAuth).not.toHaveBeenCalled();
});

test('the sign-in is watched once the history has loaded', async () => {
  await waitForHistory(phone);
  await phone.syncNow();
  expect(subscribeToAuth).toHaveBeenCalledTimes(1);
});
