/** Tuesday, 12 January 2027 at 09:00 in Europe/London, where local time equals UTC. */
export const TEST_NOW = Date.parse('2027-01-12T09:00:00Z');
export const TEST_TODAY = '2027-01-12';

/** Advances only through `setNow`. */
export function createFakeClock({ now = TEST_NOW, timeZone = 'Europe/London', is24HourClock = true } = {}) {
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    is24HourClock: () => is24HourClock,
    getDateOrder: () => 'dayFirst' as const,
    setNow(nextNow) {
      now = nextNow;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
