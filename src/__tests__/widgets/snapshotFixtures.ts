import { buildWidgetSnapshot } from '@/domain/widgets/buildWidgetSnapshot';

/** `dayAndTime` is a UTC time in January 2027, such as '12T09:30'. */
export function toInstant(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}:00Z`);
}

export function createTimebox(title, start, end, status = 'planned') {
  return { id: title.toLowerCase(), title, start: toInstant(start), end: toInstant(end), status };
}

export function createSnapshot(overrides) {
  return buildWidgetSnapshot({
    today: '2027-01-12',
    timeZone: 'Europe/London',
    workingHours: { start: '08:00', end: '22:00' },
    is24HourClock: true,
    entitlement: { pro: true, productId: 'pro_monthly', expiresAt: null },
    timeboxes: [
      createTimebox('Write', '12T09:30', '12T10:45'),
      createTimebox('Walk', '12T13:00', '12T13:30'),
    ],
    topTasks: [],
    habits: [
      { id: 'water', name: 'Drink water', color: 'blue' },
      { id: 'read', name: 'Read', color: 'violet' },
    ],
    checkedHabitIds: ['water'],
    ...overrides,
  });
}
