import type { RecordTypeWith } from '@/contracts/recordRules';
import type { OtherVersion } from '@/contracts/textVersions';
import type { LaunchReader, RecordChange, Undo } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

export interface TextOwner {
  type: RecordTypeWith<{ textFields: readonly string[] }>;
  id: string;
}

/** The visible text of `field`, which is in stored form. Empty for a cleared field or a removed step. */
export function getFieldText(records: LaunchReader, { type, id }: TextOwner, field: string): string {
  const [root = '', itemId] = field.split('.');
  const entity: Record<string, unknown> | undefined = records.getRecord(type, id);
  const value = entity?.[root];
  return (Array.isArray(value) ? value.find((item) => item.id === itemId)?.title : value) ?? '';
}

export function discardOtherVersion(
  { records }: WriteContext,
  owner: TextOwner,
  version: OtherVersion,
): Undo {
  return records.write([{ operation: 'discardVersion', ...owner, version }]);
}

/** Stops offering `version`, and replaces `seenText`, which the user had before them, with `text`. */
export function keepOtherVersion(
  { records }: WriteContext,
  owner: TextOwner,
  version: OtherVersion,
  { text, seenText }: { text: string; seenText: string },
): Undo {
  return records.write([
    { operation: 'discardVersion', ...owner, version },
    {
      operation: 'update',
      ...owner,
      fields: { [version.field]: text },
      seenFields: { [version.field]: seenText },
    } as RecordChange,
  ]);
}
