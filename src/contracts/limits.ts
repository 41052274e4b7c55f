/** Text limits count UTF-16 code units, as `String.length` does. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_NAME_LENGTH = 80;
export const MAX_REFLECTION_LENGTH = 1500;
export const MAX_WEEKLY_TITLE_LENGTH = 40;

export const MAX_PRIORITY_COUNT = 3;
export const MIN_ESTIMATE_MINUTES = 5;
export const MAX_ESTIMATE_MINUTES = 6000;
export const DEFAULT_ESTIMATE_MINUTES = 30;
export const MIN_TIMEBOX_MINUTES = 15;
export const MAX_TIMEBOX_MINUTES = 1440;
export const MIN_FOCUS_MINUTES = 5;
export const MAX_FOCUS_MINUTES = 180;
export const MAX_TASK_STEP_COUNT = 30;
export const MAX_ROUTINE_STEP_COUNT = 30;
export const MAX_ROUTINE_STEP_MINUTES = 120;
/** How long a deleted record keeps its text. */
export const DELETED_TEXT_RETENTION_DAYS = 30;
export const DELETED_TEXT_RETENTION_MS = DELETED_TEXT_RETENTION_DAYS * 86_400_000;

/** Holds the longest texts in 3-byte characters, and the steps that two devices add to one routine. */
export const MAX_RECORD_BYTES = 64_000;
export const MAX_PUSH_RECORD_COUNT = 250;
export const MAX_PULL_RECORD_COUNT = 500;
/** Bounds the serialized records of one push batch or one pull page. */
export const MAX_BATCH_BYTES = 1_000_000;
export const MAX_ACCOUNT_RECORD_COUNT = 500_000;
/** Bounds an account's serialized records. It holds over 20 years at 30 KB a day. */
export const MAX_ACCOUNT_BYTES = 250_000_000;
/** Stored records may grow this far past MAX_ACCOUNT_BYTES, so that a full account can still check and delete them. */
export const ACCOUNT_EDIT_RESERVE_BYTES = 10_000_000;
