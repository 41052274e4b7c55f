import type { LocalDate } from '@/contracts/records';

import { isOverlapping, type Interval } from '../dates/intervals';
import { getDayInterval } from '../dates/wallClock';

interface EventBase {
  /** Unique for each occurrence of a recurring event. */
  id: string;
  calendarId: string;
  title: string;
}

export interface TimedEvent extends EventBase, Interval {
  isAllDay: false;
  /** False for an event that its calendar shows as free. */
  isBusy: boolean;
}

/** It has dates instead of instants, and never takes free time. */
export interface AllDayEvent extends EventBase {
  isAllDay: true;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export type CalendarEvent = TimedEvent | AllDayEvent;

export interface DayEvents {
  /** In order of start. An event that crosses midnight is on both days, with its whole interval. */
  timedEvents: readonly TimedEvent[];
  allDayEvents: readonly AllDayEvent[];
}

function getEventKey(event: CalendarEvent): string {
  const time = event.isAllDay ? `${event.firstDate} ${event.lastDate}` : `${event.start} ${event.end}`;
  return `${time} ${event.title.trim().toLowerCase()}`;
}

/** Keeps one of the events that have the same title and time, such as an invitation in two calendars. */
export function removeDuplicateEvents(events: readonly CalendarEvent[]): CalendarEvent[] {
  const eventsByKey = new Map<string, CalendarEvent>();
  for (const event of events) {
    const key = getEventKey(event);
    // The time is taken if any copy says so.
    if (!eventsByKey.has(key) || (!event.isAllDay && event.isBusy)) eventsByKey.set(key, event);
  }
  return [...eventsByKey.values()];
}

export function getDayEvents(events: readonly CalendarEvent[], date: LocalDate, timeZone: string): DayEvents {
  const day = getDayInterval(date, timeZone);
  return {
    timedEvents: events
      .filter((event) => !event.isAllDay)
      .filter((event) => isOverlapping(event, day))
      .sort((first, second) => first.start - second.start),
    allDayEvents: events
      .filter((event) => event.isAllDay)
      .filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate),
  };
}
