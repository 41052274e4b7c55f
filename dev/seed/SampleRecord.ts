import type { RecordFields, RecordType } from '@/contracts/records';

export type SampleRecord = {
  [Type in RecordType]: { type: Type; id: string; fields: RecordFields<Type> };
}[RecordType];
