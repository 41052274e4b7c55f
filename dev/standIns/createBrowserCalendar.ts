import type { Calendar } from '@/services/calendar/Calendar';

export function createBrowserCalendar(): Calendar {
  return {};
}
