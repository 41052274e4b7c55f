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

export const scenes: Scene[] = [
  {
    name: 'reminders-on',
    link,
    isMain: true,
    prepare: async (page) => {
      await page.getByLabel(PLAN_REMINDER).click();
      await page.getByLabel(TIMEBOX_REMINDER).click();
      await page.getByLabel('10 minutes before').click();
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
