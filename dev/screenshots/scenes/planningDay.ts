import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

function createLateTimeboxRecords(day: PreviewDay): SampleRecord[] {
  const interval = { start: day.toInstant('22:00'), end: day.toInstant('23:00'), date: day.today };
  return [
    {
      type: 'timebox',
      id: 'late',
      fields: { title: 'Call Mei', ...interval, source: 'manual', status: 'planned', isFixed: true },
    },
  ];
}

function createYesterdayRecords({ today, now }: PreviewDay): SampleRecord[] {
  const date = addDaysToDate(today, -1);
  return [
    {
      type: 'task',
      id: 'bank',
      fields: { title: 'Call the bank', date, order: 0, estimateMin: 15, status: 'open', createdAt: now },
    },
  ];
}

/** A routine with a partial run today, and one that a merge left without steps. */
function createRoutineRecords(day: PreviewDay): SampleRecord[] {
  const steps = ['Drink water', 'Stretch', 'Shower'].map((title, index) => ({
    id: `step${index}`,
    title,
    minutes: 10,
  }));
  const removedStep = { id: 'removed', title: '', minutes: 5 };
  const sharedFields = { days: [0, 1, 2, 3, 4, 5, 6], isReminderOn: false, createdAt: 0 };
  return [
    {
      type: 'routine',
      id: 'morning',
      fields: { ...sharedFields, name: 'Morning reset', startTime: '09:00', steps },
    },
    {
      type: 'routine',
      id: 'empty',
      fields: { ...sharedFields, name: 'Wind down', startTime: '21:30', steps: [removedStep] },
    },
    {
      type: 'routineRun',
      id: 'run',
      fields: {
        routineId: 'morning',
        date: day.today,
        completedSteps: 1,
        totalSteps: 3,
        endedAt: day.toInstant('09:12'),
      },
    },
  ];
}

const openRoutineSheet: Scene['prepare'] = (page) => pressControls(page, /^Morning reset, /);

export const scenes: Scene[] = [
  {
    name: 'planning-day-move-past-midnight',
    link: 'plan?step=timebox',
    time: '21:30',
    createRecords: createLateTimeboxRecords,
    prepare: (page) => pressControls(page, /^Call Mei, /, /^Move, /, 'Hour 00', 'Minute 30'),
  },
  {
    name: 'planning-day-retrospect-at-night',
    link: 'retrospect',
    time: '00:40',
    createRecords: createYesterdayRecords,
  },
  { name: 'planning-day-routine-list', link: 'routines', createRecords: createRoutineRecords },
  { name: 'planning-day-routine-run', createRecords: createRoutineRecords, prepare: openRoutineSheet },
  {
    name: 'planning-day-routine-tomorrow',
    link: 'today?date=2026-10-23',
    createRecords: createRoutineRecords,
    prepare: openRoutineSheet,
  },
];
