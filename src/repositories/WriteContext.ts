import type { Clock } from '@/services/clock/Clock';
import type { LocalValueStore } from '@/storage/LocalValueStore';
import type { RecordStore } from '@/storage/RecordStore';

export interface WriteContext {
  records: RecordStore;
  localValues: LocalValueStore;
  clock: Clock;
  createId: () => string;
}
