import { blockingSwitchValue, blockRulesValue } from '@/repositories/blockList';
import {
  createAccountPhones,
  disposePhones,
  isTextStored,
  OTHER_CREDENTIALS,
  TEST_CREDENTIALS,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

const VIDEO_RULE = { packageName: 'com.example.video', label: 'Video' };
const CHAT_RULE = { packageName: 'com.example.chat', label: 'Chat' };

let phone;

const listKeptCopies = () => phone.manager.keptCopies.getState();

beforeEach(async () => {
  jest.useFakeTimers();
  [phone] = (await createAccountPhones()).phones;
  seedTask(phone, { title: 'Synced' });
  await phone.syncNow();
});
afterEach(disposePhones);

test('a sign-out with nothing to keep lists no copy', async () => {
  await phone.manager.signOut();

  expect(listKeptCopies()).toEqual([]);
});

describe('a copy with a pending change', () => {
  beforeEach(async () => {
    seedTask(phone, { title: 'Pending' });
    await phone.manager.signOut();
    await phone.launch();
  });

  test('is listed with its email and change count', () => {
    expect(listKeptCopies()).toMatchObject([{ details: { email: TEST_CREDENTIALS.email, changeCount: 1 } }]);
  });

  test('can be erased without a sign-in', async () => {
    await phone.manager.eraseKeptCopy(listKeptCopies()[0].ownerKey);

    expect(listKeptCopies()).toEqual([]);
    expect(['Pending', 'Synced', TEST_CREDENTIALS.email].filter((text) => isTextStored(phone, text))).toEqual(
      [],
    );
  });

  test('is no longer listed once its account signs in', async () => {
    await phone.manager.signIn(TEST_CREDENTIALS);

    expect(listKeptCopies()).toEqual([]);
  });

  test('is listed without details after the registry was rebuilt', async () => {
    await phone.storage.setItem('tidebox-registry', 'not JSON');
    await phone.launch();

    expect(listKeptCopies()).toMatchObject([{ details: null }]);
  });
});

describe('the block list of a synced account that signs out', () => {
  beforeEach(async () => {
    phone.localValues.setValue(blockRulesValue, [VIDEO_RULE]);
    phone.localValues.setValue(blockingSwitchValue, true);
    await phone.manager.signOut();
    await phone.launch();
  });

  test('is kept without the records', () => {
    expect(listKeptCopies()).toMatchObject([{ details: { changeCount: 0 } }]);
    expect(isTextStored(phone, 'Synced')).toBe(false);
  });

  test('returns at its next sign-in', async () => {
    await phone.manager.signIn(TEST_CREDENTIALS);

    expect(phone.localValues.getValue(blockRulesValue)).toEqual([VIDEO_RULE]);
    expect(phone.localValues.getValue(blockingSwitchValue)).toBe(true);
  });

  test('is hidden from another account', async () => {
    await phone.manager.signUp(OTHER_CREDENTIALS);

    expect(phone.localValues.getValue(blockRulesValue)).toEqual([]);
  });

  test('is merged with that of a guest who signs in', async () => {
    await phone.manager.continueAsGuest();
    phone.localValues.setValue(blockRulesValue, [CHAT_RULE, VIDEO_RULE]);
    await phone.manager.signIn(TEST_CREDENTIALS);

    expect(phone.localValues.getValue(blockRulesValue)).toEqual([VIDEO_RULE, CHAT_RULE]);
  });
});
