import type { Credentials } from '@/services/auth/Auth';
import type { RecordChange } from '@/storage/records/RecordStore';

/** The localStorage key under which a Playwright script passes an InitialState to the browser preview. */
export const INITIAL_STATE_KEY = 'previewInitialState';

export interface InitialState {
  /** Null continues as a guest. */
  credentials: Credentials | null;
  changes: RecordChange[];
  /** By LocalValue key. */
  localValues: Record<string, unknown>;
}
