import { DAY_MS } from '@/domain/dates/calendarDates';
import { advanceTrustedTime } from '@/repositories/trustedTime';
import { TEST_NOW } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';

afterEach(disposePhones);

test.each([
  ['follows daily readings', [0, 1, 2, 3, 4], 4],
  ['ignores a jump for 3 days', [0, 3, 400, 401, 402], 3],
  ['accepts a jump after 3 days', [0, 3, 400, 403], 403],
  ['follows a clock that was corrected', [0, 3, 400, 4], 4],
  ['does not count a corrected jump towards the next', [0, 3, 400, 10, 405], 13],
  ['follows weekly readings a few days behind', [0, 7, 14], 10],
])('the trusted time %s', async (_, readingDays, expectedDay) => {
  const phone = await createGuestPhone();
  const trustedTimes = readingDays.map((day) => {
    phone.clock.setNow(TEST_NOW + day * DAY_MS);
    return advanceTrustedTime(phone);
  });
  expect(trustedTimes.at(-1)).toBe(TEST_NOW + expectedDay * DAY_MS);
});
