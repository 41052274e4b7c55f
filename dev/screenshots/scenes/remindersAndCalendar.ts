import type { Page } from 'playwright-core';

import type { Scene } from '../Scene';

const PLAN_REMINDER = 'Remind me each morning to plan tomorrow';
const TIMEBOX_REMINDER = 'Remind me when a timebox starts';

async function openCalendarSettings(page: Page): Promise<void> {
  await page.getByLabel(/^Calendar, /).click();
}

const link = 'settings';

function createFaultScene(name: string, fault: string): Scene {
  const localStorage = { 'permission.calendar': 'granted', 'fault.calendar': fault };
  return { name, link, localStorage, prepare: openCalendarSettings };
}

/** A day with one timebox at 09:30, opened at 09:00. */
function createTimeboxScene(name: string, permission: string, options: Partial<Scene> = {}): Scene {
  return {
    name,
    time: '09:00',
    localStorage: { 'permission.notifications': permission, 'standIn.notifier.isTimerStatusHidden': 'false' },
    createRecords: ({ today, now, toInstant }) => [
      {
        type: 'task',
        id: 'intro',
        fields: {
          title: 'Write thesis intro',
          date: today,
          order: 0,
          estimateMin: 45,
          status: 'open',
          createdAt: now,
        },
      },
      {
        type: 'timebox',
        id: 'box',
        fields: {
          taskId: 'intro',
          start: toInstant('09:30'),
          end: toInstant('10:15'),
          source: 'manual',
          status: 'planned',
          isFixed: false,
        },
      },
    ],
    ...options,
  };
}

export const scenes: Scene[] = [
  createTimeboxScene('reminders-offer-today', 'undetermined', { isMain: true }),
  createTimeboxScene('reminders-offer-finish', 'undetermined', { link: 'plan?step=done' }),
  createTimeboxScene('reminders-buttons', 'granted', { prepare: (page) => page.clock.fastForward('30:05') }),
  createTimeboxScene('reminders-nudge', 'granted', { prepare: (page) => page.clock.fastForward('40:05') }),
  createTimeboxScene('reminders-timer-status', 'granted', {
    prepare: async (page) => {
      await page.clock.fastForward('30:05');
      await page.locator('body > div > button', { hasText: /^Start$/ }).click();
      await page.getByRole('button', { name: 'Pause' }).waitFor();
    },
  }),
  {
    name: 'reminders-on',
    link,
    isMain: true,
    prepare: async (page) => {
      await page.getByLabel(PLAN_REMINDER).click();
      await page.getByLabel('10 minutes before').click();
      await page.getByLabel(/^Remind me of deadlines/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-denied',
    link,
    localStorage: { 'permission.notifications': 'denied' },
    prepare: async (page) => {
      await page.getByLabel(PLAN_REMINDER).click();
      await page.getByLabel(TIMEBOX_REMINDER).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-exact-alarms',
    link,
    localStorage: { 'standIn.notifier.hasExactAlarmSetting': 'true' },
    prepare: (page) => page.getByLabel(/^Alerts arriving late/).scrollIntoViewIfNeeded(),
  },
  createFaultScene('calendar-loading', 'stall'),
  createFaultScene('calendar-failed', 'throw'),
  createFaultScene('calendar-none', 'empty'),
  { name: 'calendar-ask', link, prepare: openCalendarSettings },
  {
    name: 'calendar-denied',
    link,
    localStorage: { 'permission.calendar': 'denied' },
    prepare: openCalendarSettings,
  },
  {
    name: 'calendar-choice',
    link,
    localStorage: { 'permission.calendar': 'granted' },
    prepare: async (page) => {
      await openCalendarSettings(page);
      await page.getByLabel('Show Household').click();
    },
  },
];
