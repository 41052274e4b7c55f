export const SNOOZE_MINUTES = 10;
export const EXTENSION_MINUTES = 5;

export const NOTIFICATION_ACTIONS = ['start', 'done', 'snooze', 'shift', 'extend'] as const;

export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

/** The buttons of each category, in order. expo-notifications allows no `:` or `-` in a category's name. */
export const CATEGORY_BUTTONS = {
  timebox: [
    { action: 'start', label: 'Start' },
    { action: 'done', label: 'Done' },
    { action: 'snooze', label: `Snooze ${SNOOZE_MINUTES} min` },
  ],
  routine: [
    { action: 'start', label: 'Start' },
    { action: 'snooze', label: `Snooze ${SNOOZE_MINUTES} min` },
  ],
  nudge: [
    { action: 'start', label: 'Start now' },
    { action: 'shift', label: 'Shift my day' },
  ],
  // A shift does not move a late timebox that is fixed or has no task.
  fixedNudge: [
    { action: 'start', label: 'Start now' },
    { action: 'done', label: 'Done' },
  ],
  timerEnd: [
    { action: 'done', label: 'Done' },
    { action: 'extend', label: `${EXTENSION_MINUTES} more minutes` },
  ],
} satisfies Record<string, { action: NotificationAction; label: string }[]>;

export type NotificationCategory = keyof typeof CATEGORY_BUTTONS;
