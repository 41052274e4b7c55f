import type { z } from 'zod';

import type { RECORD_RULES, RecordType } from '../recordRules';

export type { RecordType, WritableRecordType } from '../recordRules';
export type { Instant, LocalDate, LocalTime } from './primitives';

export type RecordFields<Type extends RecordType> = z.infer<
  ReturnType<(typeof RECORD_RULES)[Type]['getSchema']>
>;

/** A live record as the app reads it: immutable, and replaced on each change. */
export type Entity<Type extends RecordType> = Readonly<RecordFields<Type> & { id: string }>;

export type Task = Entity<'task'>;
export type TaskSeries = Entity<'taskSeries'>;
export type Timebox = Entity<'timebox'>;
export type FocusSession = Entity<'focusSession'>;
export type Routine = Entity<'routine'>;
export type RoutineRun = Entity<'routineRun'>;
export type Habit = Entity<'habit'>;
export type DayPlan = Entity<'dayPlan'>;
export type Insight = Entity<'insight'>;
