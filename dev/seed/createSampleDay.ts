import type { Instant, LocalDate, RecordFields } from '@/contracts/records';
import { countDaysBetween, getWeekday } from '@/domain/dates/calendarDates';
import { getInstant, MINUTE_MS, toMinuteOfDay } from '@/domain/dates/wallClock';

import { hashToFraction } from './hashToFraction';
import type { SampleContext } from './SampleContext';
import type { SampleRecord } from './SampleRecord';
import { SAMPLE_WEEK, type SampleTask } from './sampleWeek';

const COMPLETION_RATE = 0.78;
const REFLECTION_RATE = 0.7;

const REFLECTIONS = [
  { retroWell: 'Started the hard thing first.', retroImprove: 'Leave the phone in the other room.' },
  { retroWell: 'Two good hours before lunch.', retroImprove: 'Plan less for the afternoon.' },
  { retroWell: 'Stopped on time and went outside.', retroNote: 'Slept well, and it showed.' },
  { retroWell: 'Small steps got me unstuck.', retroImprove: 'Email took longer than I gave it.' },
];

export function toTaskFields(
  { title, estimateMin, priority, notes }: SampleTask,
  fields: Pick<RecordFields<'task'>, 'date' | 'order' | 'status' | 'createdAt'>,
): RecordFields<'task'> {
  return {
    title,
    estimateMin,
    isEstimateTyped: true,
    priority: priority ?? null,
    notes: notes ?? null,
    ...fields,
  };
}

function createSession(
  context: SampleContext,
  taskId: string,
  task: SampleTask,
  start: Instant,
): SampleRecord {
  const actualMin = Math.round(task.estimateMin * (0.75 + 0.25 * hashToFraction(`${taskId} duration`)));
  const end = start + actualMin * MINUTE_MS;
  return {
    type: 'focusSession',
    id: taskId,
    fields: {
      taskId,
      timeboxId: taskId,
      title: task.title,
      plannedMin: task.estimateMin,
      actualMin,
      mode: 'single',
      blockEnabled: context.isPro,
      blockedAttempts: context.isPro ? Math.floor(4 * hashToFraction(`${taskId} attempts`) ** 2) : 0,
      startedAt: start,
      endedAt: end,
      focusIntervals: [{ start, end }],
      state: 'completed',
    },
  };
}

/** The task, its timebox and its focus session. They share an id. */
function createTaskRecords(
  context: SampleContext,
  date: LocalDate,
  task: SampleTask,
  order: number,
): SampleRecord[] {
  const id = `sample_${date}_${order}`;
  const { startTime, estimateMin } = task;
  const start = startTime ? getInstant(date, toMinuteOfDay(startTime), context.timeZone) : null;
  const end = start === null ? null : start + estimateMin * MINUTE_MS;
  const ageInDays = countDaysBetween(date, context.today);
  const isDone = ageInDays === 0 ? end !== null && end <= context.now : hashToFraction(id) < COMPLETION_RATE;
  // Only recent tasks stay open, as they would for someone who reviews them.
  const status = isDone ? 'done' : ageInDays <= 2 ? 'open' : 'dropped';

  const createdAt = getInstant(date, 0, context.timeZone);
  const records: SampleRecord[] = [
    { type: 'task', id, fields: toTaskFields(task, { date, order, status, createdAt }) },
  ];
  if (start === null || end === null) return records;

  const timeboxStatus = isDone ? 'done' : 'planned';
  records.push({
    type: 'timebox',
    id,
    fields: {
      taskId: id,
      start,
      end,
      date,
      startTime,
      source: 'manual',
      status: timeboxStatus,
      isFixed: false,
    },
  });
  if (isDone && (task.priority || order === 0)) records.push(createSession(context, id, task, start));
  return records;
}

function createLunchTimebox({ timeZone }: SampleContext, date: LocalDate): SampleRecord {
  const start = getInstant(date, toMinuteOfDay('12:30'), timeZone);
  return {
    type: 'timebox',
    id: `sample_${date}_lunch`,
    fields: {
      title: 'Lunch',
      start,
      end: start + 45 * MINUTE_MS,
      date,
      startTime: '12:30',
      source: 'manual',
      status: 'planned',
      isFixed: true,
    },
  };
}

function selectReflection(date: LocalDate): (typeof REFLECTIONS)[number] | undefined {
  const fraction = hashToFraction(`${date} reflection`);
  if (fraction >= REFLECTION_RATE) return undefined;
  return REFLECTIONS[Math.floor((fraction / REFLECTION_RATE) * REFLECTIONS.length)];
}

function createDayPlan(context: SampleContext, date: LocalDate): SampleRecord {
  const fields: RecordFields<'dayPlan'> = { date, stepReached: 'done' };
  if (date === context.today) return { type: 'dayPlan', id: date, fields };

  return {
    type: 'dayPlan',
    id: date,
    fields: {
      ...fields,
      ...selectReflection(date),
      closedAt: getInstant(date, toMinuteOfDay('21:15'), context.timeZone),
    },
  };
}

export function createSampleDay(context: SampleContext, date: LocalDate): SampleRecord[] {
  const tasks = SAMPLE_WEEK[getWeekday(date)] ?? [];
  const taskRecords = tasks.flatMap((task, order) => createTaskRecords(context, date, task, order));
  return [...taskRecords, createLunchTimebox(context, date), createDayPlan(context, date)];
}
