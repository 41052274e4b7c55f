import type { Settings } from './records/settings';

export const SETTINGS_ID = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  planReminderOn: false,
  planReminderTime: '08:00',
  timeboxReminderOn: true,
  timeboxReminderLeadMin: 0,
  timeboxNudgeOn: true,
  dayStartReminderOn: false,
  deadlineReminderOn: false,
  defaultFocusMin: 25,
  pomodoro: { work: 25, break: 5, cycles: 4 },
  workingHours: { start: '08:00', end: '22:00' },
};
