import { HOUR_MS } from '@/domain/dates/wallClock';
import {
  createAccountPhones,
  disposePhones,
  listTaskTitles,
  syncPhones,
  updateTask,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

let clock, backend, uid, phones, phone, otherPhone;

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  [phone, otherPhone] = phones;
});
afterEach(disposePhones);

/** Syncs `phone`, and runs `operation` after the server has answered the pull and before the response arrives. */
function syncWithDelayedPull(operation) {
  const pullChanges = backend.registerFunction('pullChanges', async (...args) => {
    backend.registerFunction('pullChanges', pullChanges);
    const response = pullChanges(...args);
    await operation();
    return response;
  });
  return phone.syncNow();
}

test('a pull that started before a purchase does not remove its entitlement', async () => {
  const entitlement = { pro: true, productId: 'pro_monthly', expiresAt: null };
  await syncWithDelayedPull(() => phone.manager.setEntitlement(uid, entitlement));

  expect(phone.manager.entitlement.getState()).toEqual(entitlement);
});

test('a response that arrives after a suspension does not backdate the next edit', async () => {
  const taskId = seedTask(phone, { title: 'Write report' });
  await syncPhones(phones);
  await syncWithDelayedPull(() => clock.setNow(clock.getNow() + HOUR_MS));

  updateTask(otherPhone, taskId, { title: 'Earlier' });
  clock.setNow(clock.getNow() + 1000);
  updateTask(phone, taskId, { title: 'Later' });
  await syncPhones(phones);

  expect(phones.map(listTaskTitles)).toEqual([['Later'], ['Later']]);
});
