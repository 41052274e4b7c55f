import { createSyncRecord } from '@/contracts/syncRecord';
import { TEST_NOW } from '@test/fakes/createFakeClock';
import { createAccountPhones, createPhone, disposePhones, TEST_CREDENTIALS } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';
import { exportText } from '@test/support/transfer';

let clock, backend, uid, phones;

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  seedTask(phones[0], { title: 'Book dentist' });
  await phones[0].syncNow();
});
afterEach(disposePhones);

test('the sync before an export fetches another phone’s task', async () => {
  expect(await phones[1].manager.syncBeforeExport()).toBeNull();
  expect(await exportText(phones[1].manager)).toContain('Book dentist');
});

test('a new phone whose first pull failed reports that it never synced', async () => {
  backend.failFunction('pullChanges');
  const newPhone = createPhone({ clock, backend });
  await newPhone.launch();
  await newPhone.manager.signIn(TEST_CREDENTIALS);

  expect(await newPhone.manager.syncBeforeExport()).toMatchObject({
    syncFailure: 'offline',
    lastSyncedAt: null,
  });
});

test('a refused sign-in reports the time of the last sync', async () => {
  backend.revokeUser(uid);

  expect(await phones[1].manager.syncBeforeExport()).toMatchObject({
    syncFailure: 'signInRequired',
    lastSyncedAt: TEST_NOW,
  });
});

test('a record of a newer version is counted as left out', async () => {
  backend.storeRecords(uid, [createSyncRecord('goal', 'goal1', { deleted: false }, TEST_NOW)]);

  expect(await phones[1].manager.syncBeforeExport()).toMatchObject({
    syncFailure: null,
    unreadableRecordCount: 1,
  });
});
