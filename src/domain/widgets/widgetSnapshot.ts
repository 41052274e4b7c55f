import { z } from 'zod';

import type { Instant } from '@/contracts/records';
import { instantSchema } from '@/contracts/records/primitives';
import { PALETTE_COLORS } from '@/domain/palette';
import { TASK_ICONS, type TaskIcon } from '@/domain/tasks/taskIcons';

/** The name of the widget in app.json, on both platforms. */
export const WIDGET_NAME = 'TodayWidget';

// No field is nullable: iOS stores the content in a property list, which has no null.
const dayContentSchema = z.object({
  kind: z.literal('day'),
  dateLabel: z.string(),
  headline: z.object({
    label: z.string(),
    title: z.string(),
    url: z.string(),
    /** Only a timebox has one. */
    appearance: z
      .object({ icon: z.enum(Object.keys(TASK_ICONS) as TaskIcon[]), color: z.enum(PALETTE_COLORS) })
      .optional(),
  }),
  habitSummary: z.string(),
  /** Shown in place of an empty `habits`. */
  habitHint: z.string(),
  habits: z.array(z.object({ name: z.string(), color: z.string(), isChecked: z.boolean() })),
  habitsUrl: z.string(),
  captureUrl: z.string(),
});

const noticeContentSchema = z.object({
  kind: z.literal('notice'),
  icon: z.enum(['lock', 'sun']),
  title: z.string(),
  message: z.string(),
  url: z.string(),
});

const entrySchema = z.object({
  start: instantSchema,
  content: z.discriminatedUnion('kind', [dayContentSchema, noticeContentSchema]),
});

export const widgetSnapshotSchema = z.tuple([entrySchema], entrySchema);

export type DayContent = z.infer<typeof dayContentSchema>;
export type NoticeContent = z.infer<typeof noticeContentSchema>;
export type WidgetContent = DayContent | NoticeContent;
export type WidgetEntry = z.infer<typeof entrySchema>;
/** Entries in order of `start`. Each applies until the next, so the widget changes without the app. */
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export function getCurrentEntry(snapshot: WidgetSnapshot, now: Instant): WidgetEntry {
  return snapshot.findLast(({ start }) => start <= now) ?? snapshot[0];
}

/** The iOS widget gallery previews the first entry, so that one must be current. */
export function dropPastEntries(snapshot: WidgetSnapshot, now: Instant): WidgetSnapshot {
  const currentEntry = getCurrentEntry(snapshot, now);
  return [currentEntry, ...snapshot.filter(({ start }) => start > currentEntry.start)];
}
