import type { LocalTime } from '@/contracts/records';
import { getWeekday } from '@/domain/dates/calendarDates';
import { getInstant, toMinuteOfDay } from '@/domain/dates/wallClock';

import { hashToFraction } from './hashToFraction';
import type { SampleContext } from './SampleContext';
import type { SampleRecord } from './SampleRecord';

interface SampleRoutine {
  id: string;
  name: string;
  startTime: LocalTime | null;
  days: number[];
  /** Minutes by step title. */
  steps: Record<string, number>;
}

const RUN_RATE = 0.8;

const ROUTINES: SampleRoutine[] = [
  {
    id: 'sample_morning',
    name: 'Morning reset',
    startTime: '08:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    steps: { 'Drink water': 2, Stretch: 8, Shower: 10, 'Plan the day': 10 },
  },
  {
    id: 'sample_evening',
    name: 'Wind down',
    startTime: '21:30',
    days: [0, 1, 2, 3, 4],
    steps: { 'Tidy the desk': 5, 'Lay out clothes': 5, Read: 20 },
  },
  {
    id: 'sample_study',
    name: 'Start studying',
    startTime: null,
    days: [],
    steps: { 'Clear the desk': 3, 'Put the phone away': 1, 'Write the first step': 4 },
  },
];

function createRoutineRecords(context: SampleContext, routine: SampleRoutine, index: number): SampleRecord[] {
  const { id, name, startTime, days } = routine;
  const steps = Object.entries(routine.steps).map(([title, minutes], stepIndex) => ({
    id: `${id}_${stepIndex}`,
    title,
    minutes,
  }));
  const endMinute = steps.reduce((total, step) => total + step.minutes, toMinuteOfDay(startTime ?? '00:00'));
  const runs = context.dates
    .filter((date) => days.includes(getWeekday(date)))
    .filter((date) => date === context.today || hashToFraction(`${id} ${date}`) < RUN_RATE)
    .map((date) => ({
      routineId: id,
      date,
      completedSteps: steps.length,
      totalSteps: steps.length,
      endedAt: getInstant(date, endMinute, context.timeZone),
    }))
    .filter((run) => run.endedAt <= context.now);

  const lastRunDate = runs.at(-1)?.date ?? null;
  const createdAt = context.startedAt + index;
  return [
    {
      type: 'routine',
      id,
      fields: { name, startTime, days, steps, isReminderOn: false, lastRunDate, createdAt },
    },
    ...runs.map((fields): SampleRecord => ({ type: 'routineRun', id: `${id}_${fields.date}`, fields })),
  ];
}

export function createSampleRoutines(context: SampleContext): SampleRecord[] {
  return ROUTINES.flatMap((routine, index) => createRoutineRecords(context, routine, index));
}
