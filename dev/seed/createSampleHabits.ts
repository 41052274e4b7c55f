import { getLocalDate } from '@/domain/dates/wallClock';

import { hashToFraction } from './hashToFraction';
import type { SampleContext } from './SampleContext';
import type { SampleRecord } from './SampleRecord';

const HABITS = [
  { id: 'sample_water', name: 'Drink water', color: 'blue', checkRate: 0.95, isCheckedToday: true },
  { id: 'sample_read', name: 'Read 10 pages', color: 'violet', checkRate: 0.7, isCheckedToday: false },
  { id: 'sample_stretch', name: 'Stretch', color: 'teal', checkRate: 0.8, isCheckedToday: true },
  { id: 'sample_phone', name: 'No phone in bed', color: 'coral', checkRate: 0.55, isCheckedToday: false },
];

export function createSampleHabits({ dates, today, startedAt, timeZone }: SampleContext): SampleRecord[] {
  const createdDate = getLocalDate(startedAt, timeZone);
  const habitRecords = HABITS.flatMap(
    ({ id, name, color, checkRate, isCheckedToday }, index): SampleRecord[] => [
      {
        type: 'habit',
        id,
        fields: { name, color, archived: false, createdDate, createdAt: startedAt + index },
      },
      ...dates
        .filter((date) => (date === today ? isCheckedToday : hashToFraction(`${id} ${date}`) < checkRate))
        .map((date): SampleRecord => ({
          type: 'habitCheck',
          id: `${id}_${date}`,
          fields: { habitId: id, date, checked: true },
        })),
    ],
  );
  const archivedHabit: SampleRecord = {
    type: 'habit',
    id: 'sample_shower',
    fields: {
      name: 'Cold shower',
      color: 'slate',
      archived: true,
      archivedPeriods: [{ startDate: createdDate, endDate: null }],
      createdDate,
      createdAt: startedAt,
    },
  };
  return [...habitRecords, archivedHabit];
}
