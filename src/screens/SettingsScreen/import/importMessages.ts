import {
  ImportError,
  type ImportEffect,
  type ImportErrorCode,
  type ImportResult,
} from '@/account/transfer/DataTransfer';
import { describeRecord } from '@/components/sync/describeRecord';
import { MAX_TITLE_LENGTH } from '@/contracts/limits';
import { formatCount, formatInteger } from '@/domain/text/formatCount';
import type { RecordReader } from '@/storage/records/RecordStore';

const ERROR_MESSAGES: Record<ImportErrorCode, string> = {
  notTideboxFile: 'That file isn’t a Tidebox export.',
  damaged: 'That export is damaged or incomplete. Try another copy of it.',
  newerVersion: 'That export is from a newer Tidebox. Update the app first.',
  signInRequired: 'Sign in again to import into your account.',
  offline: 'Importing into an account needs to sync first, and Tidebox couldn’t. Check your connection.',
};
const EFFECT_VERBS: [ImportEffect, string][] = [
  ['added', 'added'],
  ['changed', 'updated'],
  ['restored', 'restored'],
  ['deleted', 'deleted'],
];

function describeErrorCause(error: Error, records: RecordReader): string {
  if (!(error instanceof ImportError)) return 'Something went wrong. Please pick the file again.';
  if (!error.damagedRecord) return ERROR_MESSAGES[error.code];
  const { index, type, fields } = error.damagedRecord;
  const { title, subtitle } = describeRecord(records, type, fields);
  const name = subtitle
    ? `${subtitle.toLowerCase()} “${title.slice(0, MAX_TITLE_LENGTH)}”`
    : title.toLowerCase();
  return `Item ${formatInteger(index + 1)} in that export (${name}) is damaged. Try another copy of the file.`;
}

export function describeImportError(error: Error, records: RecordReader): string {
  return `${describeErrorCause(error, records)} Nothing was changed.`;
}

/** "Book dentist, Pay rent and 10 more". */
export function describeTitles({ count, titles }: { count: number; titles: string[] }): string | undefined {
  if (titles.length === 0) return undefined;
  const otherCount = count - titles.length;
  return titles.join(', ') + (otherCount > 0 ? ` and ${formatInteger(otherCount)} more` : '');
}

export function describeImportResult(result: ImportResult): string {
  const { effects, addedBlockRuleCount, unsavedCount, remainingCount } = result;
  const clauses = EFFECT_VERBS.filter(([effect]) => effects[effect].count > 0).map(
    ([effect, verb]) => `${formatCount(effects[effect].count, 'item')} ${verb}`,
  );
  if (addedBlockRuleCount > 0)
    clauses.push(`${formatCount(addedBlockRuleCount, 'app')} put on your block list`);
  const sentences = [
    clauses.length > 0 ? `${clauses.join(', ')}.` : 'Nothing was changed.',
    unsavedCount > 0 && `Of these, ${unsavedCount} couldn’t be saved yet, so keep Tidebox open.`,
    remainingCount > 0 && `${formatCount(remainingCount, 'item')} not imported.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
