/** In display order, Monday first. `day` uses 0 for Sunday. */
export const WEEKDAYS = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
] as const;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Each key is a set's `day` values, joined in the order of WEEKDAYS. */
const DAY_SET_NAMES: Record<string, string> = {
  '': 'Whenever you like',
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

/** "Weekdays" or "Mon, Wed, Sun". */
export function formatDays(days: readonly number[]): string {
  const weekdays = WEEKDAYS.filter(({ day }) => days.includes(day));
  const setName = DAY_SET_NAMES[weekdays.map(({ day }) => day).join('')];
  return setName ?? weekdays.map(({ name }) => name.slice(0, 3)).join(', ');
}

/** The result is sorted, so that toggling a day twice restores an equal array. */
export function toggleDay(days: readonly number[], toggledDay: number): number[] {
  return EVERY_DAY.filter((day) => (day === toggledDay ? !days.includes(day) : days.includes(day)));
}
