export function createFakeCalendar() {
  return {};
}
