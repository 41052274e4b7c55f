import { recordFieldsSchemas, type RecordType, type WritableRecordType } from './records';

/** The fields that hold user-entered text. A delete sets them to null. */
const TEXT_FIELDS: Record<WritableRecordType, readonly string[]> = {
  task: ['title', 'notes'],
  timebox: ['title'],
  focusSession: ['title'],
  routine: ['name', 'steps'],
  routineRun: [],
  habit: ['name'],
  habitCheck: [],
  dayPlan: ['retroWell', 'retroImprove', 'retroNote'],
  settings: [],
};

const TIMEBOX_INTERVAL_FIELDS = ['start', 'end'];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordFieldsSchemas, type);
}

export function isWritableRecordType(type: string): type is WritableRecordType {
  return isRecordType(type) && type !== 'insight';
}

export function listTextFields(type: WritableRecordType): readonly string[] {
  return TEXT_FIELDS[type];
}

/** The fields that share a timestamp with `field` and merge with it as one unit, `field` included. */
export function listMergeUnitFields(type: string, field: string): readonly string[] {
  return type === 'timebox' && TIMEBOX_INTERVAL_FIELDS.includes(field) ? TIMEBOX_INTERVAL_FIELDS : [field];
}
