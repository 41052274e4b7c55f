import { mergeGuestHabits } from '@/repositories/guestHabits';
import { archiveHabit, createHabit, listHabits, setHabitChecked } from '@/repositories/habits';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import {
  createAccountPhones,
  createGuestPhone,
  disposePhones,
  syncPhones,
  TEST_CREDENTIALS,
} from '@test/support/phones';

const YESTERDAY = '2027-01-11';

let clock, accountPhone, guestPhone;

beforeEach(async () => {
  const account = await createAccountPhones(1);
  ({ clock } = account);
  [accountPhone] = account.phones;
  guestPhone = await createGuestPhone({ clock, backend: account.backend });
});
afterEach(disposePhones);

function addHabit(phone, name) {
  clock.setNow(clock.getNow() + 1000);
  createHabit(phone, { name, color: 'teal' });
  return listHabits(phone.records).at(-1);
}

async function signInAndMerge() {
  await accountPhone.syncNow();
  await guestPhone.manager.signIn(TEST_CREDENTIALS);
  await guestPhone.syncNow();
  mergeGuestHabits(guestPhone.records);
  await guestPhone.syncNow();
}

function listCheckedDatesByHabit({ records }) {
  const checks = records.listAll('habitCheck');
  return listHabits(records).map(({ id }) =>
    checks.flatMap((check) => (check.habitId === id ? check.date : [])).sort(),
  );
}

test('a guest’s habit and the account’s become one with both sets of checks', async () => {
  setHabitChecked(accountPhone, addHabit(accountPhone, 'Drink water').id, YESTERDAY, true);
  setHabitChecked(guestPhone, addHabit(guestPhone, 'drink  Water').id, TEST_TODAY, true);
  await signInAndMerge();
  await accountPhone.syncNow();

  expect(listCheckedDatesByHabit(accountPhone)).toEqual([[YESTERDAY, TEST_TODAY]]);
});

test('a check that arrives after another phone merged the habit moves too', async () => {
  addHabit(accountPhone, 'Drink water');
  const guestHabit = addHabit(guestPhone, 'Drink water');
  await guestPhone.manager.signIn(TEST_CREDENTIALS);
  await syncPhones([guestPhone, accountPhone]);
  mergeGuestHabits(accountPhone.records);
  setHabitChecked(guestPhone, guestHabit.id, TEST_TODAY, true);
  await syncPhones([guestPhone, accountPhone]);
  mergeGuestHabits(accountPhone.records);

  expect(listCheckedDatesByHabit(accountPhone)).toEqual([[TEST_TODAY]]);
});

test.each([
  ['the account', () => accountPhone],
  ['the guest', () => guestPhone],
])('two habits of one name that %s already had stay apart', async (_owner, getPhone) => {
  ['Medicine', 'Medicine'].forEach((name) => addHabit(getPhone(), name));
  await signInAndMerge();
  mergeGuestHabits(guestPhone.records);

  expect(listHabits(guestPhone.records)).toHaveLength(2);
});

test('two phones that merge at once keep one habit', async () => {
  const phones = [accountPhone, guestPhone];
  phones.forEach((phone) => addHabit(phone, 'Read'));
  await guestPhone.manager.signIn(TEST_CREDENTIALS);
  await syncPhones(phones);
  phones.forEach(({ records }) => mergeGuestHabits(records));
  await syncPhones(phones);

  expect(phones.map(({ records }) => listHabits(records).length)).toEqual([1, 1]);
});

test('an archived habit and an active one become an active one', async () => {
  archiveHabit(accountPhone, addHabit(accountPhone, 'Read'));
  addHabit(guestPhone, 'Read');
  await signInAndMerge();

  expect(listHabits(guestPhone.records)).toMatchObject([{ archived: false }]);
});

test('habits whose names differ by an accent stay apart', async () => {
  addHabit(accountPhone, 'Año');
  addHabit(guestPhone, 'Ano');
  await signInAndMerge();

  expect(listHabits(guestPhone.records)).toHaveLength(2);
});
