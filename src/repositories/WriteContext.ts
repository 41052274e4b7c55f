import type { Clock } from '@/services/clock/Clock';
import type { LocalValueStore } from '@/storage/values/LocalValueStore';
import type { RecordStore } from '@/storage/records/RecordStore';

export interface WriteContext {
  records: RecordStore;
  localValues: LocalValueStore;
  clock: Clock;
  createId: () => string;
}
