import { TEST_NOW } from '@test/fakes/createFakeClock';
import { seedRecord } from '@test/support/seeds';

export function seedHabit(context, { checkedDates = [], ...fields }) {
  const createdAt = TEST_NOW + context.records.listAll('habit').length;
  const defaults = { color: 'blue', archived: false, createdDate: '2027-01-01', createdAt };
  const habitId = seedRecord(context, 'habit', { ...defaults, ...fields });
  for (const date of checkedDates) {
    seedRecord(context, 'habitCheck', { id: `${habitId}_${date}`, habitId, date, checked: true });
  }
}
