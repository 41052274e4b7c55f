import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { createTimeAxis } from '@/domain/timeline/timeAxis';
import { getDaySchedule } from '@/repositories/daySchedule';
import { TEST_TODAY } from '@test/fakes/createFakeClock';

import { formatInterval } from './fixtures';

export const TOMORROW = '2027-01-13';

export function listEntries({ records, clock }, date = TEST_TODAY) {
  const axis = createTimeAxis(date, DEFAULT_SETTINGS.workingHours, clock.getTimeZone());
  return listTimeboxEntries(getDaySchedule(records, axis, [], clock.getNow()).entries);
}

/** Such as "09:00-09:30 planned". */
export function describeTimeboxes(phone, date) {
  return listEntries(phone, date).map((entry) => `${formatInterval(entry)} ${entry.status}`);
}
