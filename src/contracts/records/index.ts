import type { z } from 'zod';

import { dayPlanFieldsSchema } from './dayPlan';
import { focusSessionFieldsSchema } from './focusSession';
import { habitCheckFieldsSchema, habitFieldsSchema } from './habit';
import { insightFieldsSchema } from './insight';
import { routineFieldsSchema, routineRunFieldsSchema } from './routine';
import { settingsFieldsSchema } from './settings';
import { taskFieldsSchema } from './task';
import { timeboxFieldsSchema } from './timebox';

export type { Instant, LocalDate, LocalTime } from './primitives';

/** The fields of a live record of each type. */
export const recordFieldsSchemas = {
  task: taskFieldsSchema,
  timebox: timeboxFieldsSchema,
  focusSession: focusSessionFieldsSchema,
  routine: routineFieldsSchema,
  routineRun: routineRunFieldsSchema,
  habit: habitFieldsSchema,
  habitCheck: habitCheckFieldsSchema,
  dayPlan: dayPlanFieldsSchema,
  settings: settingsFieldsSchema,
  insight: insightFieldsSchema,
};

export type RecordType = keyof typeof recordFieldsSchemas;
export type WritableRecordType = Exclude<RecordType, 'insight'>;
export type RecordFields<Type extends RecordType> = z.infer<(typeof recordFieldsSchemas)[Type]>;

/** A live record as the app reads it: immutable, and replaced on each change. */
export type Entity<Type extends RecordType> = Readonly<RecordFields<Type> & { id: string }>;

export type Task = Entity<'task'>;
export type Timebox = Entity<'timebox'>;
export type FocusSession = Entity<'focusSession'>;
export type Routine = Entity<'routine'>;
export type Habit = Entity<'habit'>;
export type DayPlan = Entity<'dayPlan'>;
export type Insight = Entity<'insight'>;
