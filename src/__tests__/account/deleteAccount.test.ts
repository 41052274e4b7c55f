import { AuthError } from '@/services/auth/Auth';
import {
  createAccountPhones,
  disposePhones,
  isTextStored,
  listTaskTitles,
  TEST_CREDENTIALS,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

let backend, uid, phone, outcomes;

const deleteAccount = () => phone.manager.deleteAccount(TEST_CREDENTIALS.password);
const recordOutcomes = () => phone.manager.subscribeToAccountDeletion((outcome) => outcomes.push(outcome));

function failDeletionRequest({ isApplied, isOnlineAfterwards }) {
  backend.interceptNextAuthRequest('deleteUser', (runRequest) => {
    if (isApplied) runRequest();
    phone.connectivity.setOnline(isOnlineAfterwards);
    throw new AuthError('network');
  });
}

async function reconnect() {
  phone.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
}

function expectAllGone() {
  expect(outcomes).toEqual(['deleted']);
  expect(backend.hasUser(uid)).toBe(false);
  expect(backend.listRecords(uid)).toEqual([]);
  expect(phone.manager.state.getState()).toEqual({ status: 'signedOut' });
  expect(isTextStored(phone, 'Private')).toBe(false);
}

function expectAllThere() {
  expect(backend.hasUser(uid)).toBe(true);
  expect(backend.listRecords(uid)).toHaveLength(1);
  expect(listTaskTitles(phone)).toEqual(['Private']);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({
    backend,
    uid,
    phones: [phone],
  } = await createAccountPhones());
  seedTask(phone, { title: 'Private' });
  await phone.syncNow();
  outcomes = [];
  recordOutcomes();
});
afterEach(disposePhones);

test('deletes the user, the records and the phone’s copy', async () => {
  await deleteAccount();

  expectAllGone();
});

test('deletes nothing with a wrong password', async () => {
  await expect(phone.manager.deleteAccount('wrong')).rejects.toMatchObject({ code: 'invalidCredentials' });

  expectAllThere();
});

test('deletes nothing without a receipt', async () => {
  backend.failFunction('getDeletionReceipt');

  await expect(deleteAccount()).rejects.toMatchObject({ code: 'serverUnreachable' });
  expectAllThere();
});

test('deletes nothing when the disk is full', async () => {
  phone.storage.setWritesFailing(true);

  await expect(deleteAccount()).rejects.toMatchObject({ code: 'storageFailed' });
  expectAllThere();
});

test.each([
  ['request', false],
  ['response', true],
])('succeeds when one %s is lost', async (_message, isApplied) => {
  failDeletionRequest({ isApplied, isOnlineAfterwards: true });
  await deleteAccount();

  expectAllGone();
});

describe('when the connection drops before the request arrives', () => {
  beforeEach(async () => {
    failDeletionRequest({ isApplied: false, isOnlineAfterwards: false });
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'unconfirmed' });
    await reconnect();
  });

  test('reports on reconnect that nothing was deleted', () => {
    expect(outcomes).toEqual(['notDeleted']);
    expectAllThere();
  });

  test('a later revoked sign-in erases nothing', async () => {
    backend.revokeUser(uid);
    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(1000);

    expectAllThere();
  });
});

describe('when the request never arrived and the sign-in is revoked meanwhile', () => {
  beforeEach(async () => {
    failDeletionRequest({ isApplied: false, isOnlineAfterwards: false });
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'unconfirmed' });
    backend.revokeUser(uid);
  });

  test('reports that nothing was deleted', async () => {
    await reconnect();

    expect(outcomes).toEqual(['notDeleted']);
    expectAllThere();
  });

  test('reports nothing while the account’s status is unknown', async () => {
    backend.failFunction('getAccountStatus');
    await reconnect();

    expect(outcomes).toEqual([]);
    expectAllThere();
  });
});

describe('when the connection drops before the response arrives', () => {
  beforeEach(async () => {
    failDeletionRequest({ isApplied: true, isOnlineAfterwards: false });
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'unconfirmed' });
  });

  test('finishes on reconnect', async () => {
    await reconnect();

    expectAllGone();
  });

  test('finishes after a failed request for the account’s status', async () => {
    backend.dropNextResponse('getAccountStatus');
    await reconnect();
    await jest.advanceTimersByTimeAsync(3000);

    expectAllGone();
  });

  test('finishes after a relaunch', async () => {
    await phone.launch();
    recordOutcomes();
    await reconnect();

    expectAllGone();
  });
});

test('a copy that could not be erased is erased at the next launch', async () => {
  backend.interceptNextAuthRequest('deleteUser', (runRequest) => {
    phone.storage.setWritesFailing(true);
    return runRequest();
  });
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'copyNotErased' });
  await jest.advanceTimersByTimeAsync(1000);
  phone.storage.setWritesFailing(false);
  await phone.launch();
  recordOutcomes();
  await jest.advanceTimersByTimeAsync(1000);

  expectAllGone();
});
