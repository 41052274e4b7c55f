import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeServices } from '../fakes/createFakeServices';

/** Fake services whose clock reads the UTC `dateTime`, such as '2027-01-13T00:20'. */
export function createServicesAt(dateTime, timeZone) {
  return createFakeServices({ clock: createFakeClock({ now: Date.parse(`${dateTime}Z`), timeZone }) });
}
