import type { z } from 'zod';

import { SETTINGS_ID } from './defaultSettings';
import { dayPlanFieldsSchema } from './records/dayPlan';
import { focusSessionFieldsSchema } from './records/focusSession';
import { habitCheckFieldsSchema, habitFieldsSchema } from './records/habit';
import { insightFieldsSchema } from './records/insight';
import { routineFieldsSchema, routineRunFieldsSchema } from './records/routine';
import { settingsFieldsSchema } from './records/settings';
import { taskFieldsSchema } from './records/task';
import { taskSeriesFieldsSchema } from './records/taskSeries';
import { timeboxFieldsSchema } from './records/timebox';

export interface RecordRules {
  /** The fields of a live record, as the app reads them. A function, so that launch builds no schema for it. */
  getSchema: () => z.ZodType;
  /** The fields that hold user-entered text. Of a list field, that is each item's `title`. */
  textFields?: readonly string[];
  /** The text field that a live record cannot lack. */
  titleField?: string;
  /** Each group shares one timestamp, so that a merge never mixes two versions of it. */
  mergeUnits?: readonly (readonly string[])[];
  /** Objects whose keys merge separately. A write sets only the given keys, and null removes one. */
  objectFields?: readonly string[];
  /** Arrays of `{ id, title, … }` whose items, and each item's properties, merge separately. */
  listFields?: readonly string[];
  /** The date or instant by which a record is loaded. A type without one is loaded at every launch. */
  partitionField?: string;
  /** An object field whose keys are further dates with which the record is loaded. */
  secondaryPartitionField?: string;
  /** A deterministic id, so that two offline devices write one record. */
  getId?: (...keyParts: string[]) => string;
  /** Devices write different fields of one record, so an undone creation clears fields instead of deleting. */
  isShared?: boolean;
  isServerWritten?: boolean;
}

/** Every rule of a record type outside the interface. A new type is one entry. */
export const RECORD_RULES = {
  task: {
    getSchema: () => taskFieldsSchema,
    titleField: 'title',
    textFields: ['title', 'notes', 'label', 'steps'],
    listFields: ['steps'],
    objectFields: ['carriedFrom'],
    partitionField: 'date',
    secondaryPartitionField: 'carriedFrom',
  },
  taskSeries: {
    getSchema: () => taskSeriesFieldsSchema,
    textFields: ['title', 'notes', 'label', 'steps'],
    listFields: ['steps'],
    objectFields: ['valueChangedDates'],
    mergeUnits: [['recurrence', 'startDate']],
  },
  timebox: {
    getSchema: () => timeboxFieldsSchema,
    textFields: ['title'],
    mergeUnits: [['start', 'end', 'date', 'startTime']],
    partitionField: 'start',
  },
  focusSession: {
    getSchema: () => focusSessionFieldsSchema,
    textFields: ['title'],
    partitionField: 'startedAt',
  },
  routine: {
    getSchema: () => routineFieldsSchema,
    titleField: 'name',
    textFields: ['name', 'steps'],
    listFields: ['steps'],
  },
  routineRun: { getSchema: () => routineRunFieldsSchema, textFields: ['name'], partitionField: 'date' },
  habit: {
    getSchema: () => habitFieldsSchema,
    titleField: 'name',
    textFields: ['name'],
    objectFields: ['mergedFrom'],
  },
  habitCheck: {
    getSchema: () => habitCheckFieldsSchema,
    partitionField: 'date',
    getId: (habitId, date) => `${habitId}_${date}`,
  },
  dayPlan: {
    getSchema: () => dayPlanFieldsSchema,
    textFields: ['retroWell', 'retroImprove', 'retroNote'],
    partitionField: 'date',
    getId: (date) => date,
    isShared: true,
  },
  settings: {
    getSchema: () => settingsFieldsSchema,
    objectFields: ['pomodoro', 'workingHours'],
    getId: () => SETTINGS_ID,
    isShared: true,
  },
  insight: {
    getSchema: () => insightFieldsSchema,
    partitionField: 'periodStart',
    getId: (period, periodStart) => `${period}_${periodStart}`,
    isServerWritten: true,
  },
} as const satisfies Record<string, RecordRules>;

export type RecordType = keyof typeof RECORD_RULES;

/** The record types whose rules include `Rules`. */
export type RecordTypeWith<Rules> = {
  [Type in RecordType]: (typeof RECORD_RULES)[Type] extends Rules ? Type : never;
}[RecordType];

export type WritableRecordType = Exclude<RecordType, RecordTypeWith<{ isServerWritten: true }>>;

export const RECORD_TYPES = Object.keys(RECORD_RULES) as RecordType[];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_RULES, type);
}

/** Empty for a type that only a newer version knows. */
export function getRecordRules(type: string): Partial<RecordRules> {
  return isRecordType(type) ? RECORD_RULES[type] : {};
}

export function isWritableRecordType(type: string): type is WritableRecordType {
  return isRecordType(type) && !getRecordRules(type).isServerWritten;
}

/** The fields that share a timestamp with `field` and merge with it as one unit, `field` included. */
export function listMergeUnitFields(type: string, field: string): readonly string[] {
  return getRecordRules(type).mergeUnits?.find((unit) => unit.includes(field)) ?? [field];
}
