import { getHabitStreak } from '@/repositories/habitHistory';
import { createHabit, isHabitChecked, listActiveHabits, setHabitChecked } from '@/repositories/habits';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, createGuestPhone, disposePhones, syncPhones } from '@test/support/phones';

function addHabit(phone) {
  createHabit(phone, { name: 'Read', color: 'blue' });
  return listActiveHabits(phone.records)[0].id;
}

afterEach(disposePhones);

test.each(['2027-01-04', '2027-01-13'])('a check on %s is not written on 12 January', async (date) => {
  const phone = await createGuestPhone();
  setHabitChecked(phone, addHabit(phone), date, true);
  expect(phone.records.listAll('habitCheck')).toEqual([]);
});

test('unchecking shortens the streak', async () => {
  const phone = await createGuestPhone();
  const habitId = addHabit(phone);
  ['2027-01-10', '2027-01-11', TEST_TODAY].forEach((date) => setHabitChecked(phone, habitId, date, true));
  expect(getHabitStreak(phone.records, habitId, TEST_TODAY)).toBe(3);
  setHabitChecked(phone, habitId, '2027-01-11', false);
  expect(getHabitStreak(phone.records, habitId, TEST_TODAY)).toBe(1);
});

describe('on two phones', () => {
  async function checkOnBothPhones() {
    const { phones, clock } = await createAccountPhones(2);
    const habitId = addHabit(phones[0]);
    await syncPhones(phones);
    phones.forEach((phone) => setHabitChecked(phone, habitId, TEST_TODAY, true));
    await syncPhones(phones);
    return { phones, clock, habitId };
  }

  test('checks of the same day merge into one record', async () => {
    const { phones } = await checkOnBothPhones();
    expect(phones.map(({ records }) => records.listAll('habitCheck').length)).toEqual([1, 1]);
  });

  test('a later uncheck reaches the other phone', async () => {
    const { phones, clock, habitId } = await checkOnBothPhones();
    clock.setNow(TEST_NOW + 1000);
    setHabitChecked(phones[1], habitId, TEST_TODAY, false);
    await syncPhones(phones);
    expect(isHabitChecked(phones[0].records, habitId, TEST_TODAY)).toBe(false);
  });
});
