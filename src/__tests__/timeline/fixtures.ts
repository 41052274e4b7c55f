import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { createTimeAxis } from '@/domain/timeline/timeAxis';
import { TEST_TODAY } from '@test/fakes/createFakeClock';

export const axis = createTimeAxis(TEST_TODAY, DEFAULT_SETTINGS.workingHours, 'Europe/London');

export function toInstant(time, date = TEST_TODAY) {
  return Date.parse(`${date}T${time}:00Z`);
}

/** `times` is "09:00-10:00", in UTC. */
export function toInterval(times) {
  const [start, end] = times.split('-').map((time) => toInstant(time));
  return { start, end };
}

export function formatInterval({ start, end }) {
  return [start, end].map((instant) => new Date(instant).toISOString().slice(11, 16)).join('-');
}

export function createEvent(title, times, fields = {}) {
  return { kind: 'event', id: title, title, ...toInterval(times), isBusy: true, ...fields };
}

/** The timebox belongs to an open task whose id is `title`. */
export function createTimeboxEntry(
  title,
  times,
  { status = 'planned', isFixed = false, sessions = [], ...fields } = {},
) {
  const interval = toInterval(times);
  return {
    kind: 'timebox',
    id: `${title} ${times}`,
    title,
    ...interval,
    status,
    sessions,
    isBusy: status !== 'done',
    isOnTaskDay: true,
    task: { id: title, status: 'open' },
    timebox: { ...interval, isFixed, status: status === 'done' ? 'done' : 'planned' },
    ...fields,
  };
}

export function createSession(times, fields = {}) {
  const { start, end } = toInterval(times);
  const minutes = (end - start) / 60_000;
  return {
    mode: 'single',
    state: 'abandoned',
    startedAt: start,
    plannedMin: minutes,
    actualMin: minutes,
    ...fields,
  };
}
