import { getRecordKey, type SyncRecord } from '@/contracts/syncRecord';
import { formatDate } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';

/** One row of the sheet. */
export interface HeldItem {
  title: string;
  subtitle: string;
  /** The keys of its records, or of its local value. */
  keys: string[];
}

/** The records beyond this share one row, so that the sheet renders at once. */
const MAX_NAMED_ITEM_COUNT = 30;
const NAMED_TYPES: Partial<Record<string, string>> = {
  task: 'Task',
  routine: 'Routine',
  habit: 'Habit',
  timebox: 'Timebox',
};

function describeHeldRecord({ type, fields }: SyncRecord): Omit<HeldItem, 'keys'> | null {
  const reflection = fields.retroWell ?? fields.retroImprove ?? fields.retroNote;
  if (typeof reflection === 'string') {
    return { title: reflection, subtitle: `Reflection · ${formatDate(String(fields.date), 'd MMM')}` };
  }
  const [title, typeName] = [fields.title ?? fields.name, NAMED_TYPES[type]];
  if (typeof title !== 'string' || !typeName || fields.taskId) return null;
  return { title, subtitle: fields.notes ? `${typeName} · ${String(fields.notes)}` : typeName };
}

function getParentKey({ fields }: SyncRecord): string | null {
  const type = ['task', 'habit', 'routine'].find((parentType) => fields[`${parentType}Id`]);
  return type ? getRecordKey({ type, id: String(fields[`${type}Id`]) }) : null;
}

/** A timebox, session, check or run is kept or deleted with its held task, habit or routine. */
export function listHeldItems(records: readonly SyncRecord[]): HeldItem[] {
  const itemsByKey = new Map<string, HeldItem>();
  const unnamedRecords: SyncRecord[] = [];
  for (const record of records) {
    const description = itemsByKey.size < MAX_NAMED_ITEM_COUNT ? describeHeldRecord(record) : null;
    if (description) itemsByKey.set(getRecordKey(record), { ...description, keys: [getRecordKey(record)] });
    else unnamedRecords.push(record);
  }

  const otherKeys: string[] = [];
  for (const record of unnamedRecords) {
    const parentKeys = itemsByKey.get(getParentKey(record) ?? '')?.keys;
    (parentKeys ?? otherKeys).push(getRecordKey(record));
  }
  const items = [...itemsByKey.values()];
  if (otherKeys.length === 0) return items;
  const title = formatCount(otherKeys.length, items.length > 0 ? 'other change' : 'change');
  return [...items, { title, subtitle: 'Such as timeboxes, checks or settings', keys: otherKeys }];
}
