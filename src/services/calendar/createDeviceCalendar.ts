import type { Calendar } from './Calendar';

export function createDeviceCalendar(): Calendar {
  return {};
}
