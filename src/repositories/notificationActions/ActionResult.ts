import type { Undo } from '@/storage/records/RecordStore';

/** What the app shows after a notification's button. */
export interface ActionResult {
  link?: string;
  message?: string;
  undo?: Undo;
}
