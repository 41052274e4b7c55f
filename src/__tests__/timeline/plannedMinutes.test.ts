import { sumPlannedMinutes } from '@/domain/scheduling/scheduleEntries';
import { createTimeAxis } from '@/domain/timeline/timeAxis';
import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { createTimebox } from '@/repositories/timeboxEdits';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedTimebox } from '@test/support/seeds';

import { toInstant } from './fixtures';
import { listEntries, TOMORROW } from './timeboxSupport';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

function listPlannedMinutes() {
  return [TEST_TODAY, TOMORROW].map((date) => {
    const axis = createTimeAxis(date, DEFAULT_SETTINGS.workingHours, phone.clock.getTimeZone());
    return sumPlannedMinutes(listEntries(phone, date), axis);
  });
}

test('a timebox that crosses midnight counts wholly on its date', () => {
  createTimebox(
    phone,
    { title: 'Bar shift' },
    { start: toInstant('21:00'), end: toInstant('01:00', TOMORROW) },
  );
  expect(listPlannedMinutes()).toEqual([240, 0]);
});

test('a timebox without a stored date counts wholly on the date of its start', () => {
  seedTimebox(phone, { title: 'Bar shift', time: '21:00', durationMinutes: 240 });
  expect(listPlannedMinutes()).toEqual([240, 0]);
});
