import { createFocusTimer, getSessionFields, type FocusOptions } from '@/domain/focus/focusTimer';

import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const TITLE = 'Write thesis intro';
const OTHER_TITLES = ['Reply to emails', 'Book dentist', 'Lunch with Sam', 'Read chapter 4', 'Gym'];
const STEPS = [
  { id: 'read', title: 'Reread the notes', isDone: true },
  { id: 'outline', title: 'Outline section 2' },
  { id: 'draft', title: 'Draft the opening' },
];
const SINGLE = { mode: 'single', minutes: 45 } as const;
const POMODORO = { mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 4 } } as const;

/** A scene on the session screen, `elapsedMinutes` after the start. */
function createSessionScene(name: string, elapsedMinutes: number, options: Partial<FocusOptions>): Scene {
  return {
    name,
    link: 'focus',
    createRecords: ({ today, now }) => [
      {
        type: 'task',
        id: 'thesis',
        fields: {
          title: options.title ?? TITLE,
          date: today,
          order: 0,
          estimateMin: 45,
          status: 'open',
          createdAt: now,
          steps: STEPS,
        },
      },
      ...OTHER_TITLES.map((title, index) => ({
        type: 'task' as const,
        id: `other${index}`,
        fields: {
          title,
          date: today,
          order: index + 1,
          status: index === 0 ? ('done' as const) : ('open' as const),
          createdAt: now,
        },
      })),
    ],
    createLocalValues: ({ now }) => ({
      timer: createFocusTimer(
        'session',
        { plan: SINGLE, taskId: 'thesis', title: TITLE, blockEnabled: false, ...options },
        now - elapsedMinutes * 60_000,
      ),
      blockRules: ['Chatter', 'Clips', 'Forums', 'Photo Feed'].map((label) => ({
        packageName: label,
        label,
      })),
    }),
  };
}

export const scenes: Scene[] = [
  { name: 'focus-setup', isMain: true, prepare: (page) => pressControls(page, 'Start focus') },
  {
    name: 'focus-setup-timebox',
    hasHistory: true,
    isMain: true,
    prepare: (page) => pressControls(page, new RegExp(`^${TITLE}, (Now|Next)`)),
  },
  {
    name: 'focus-task-picker',
    hasHistory: true,
    prepare: (page) => pressControls(page, 'More', 'Focus without a task', 'Choose a task'),
  },
  { ...createSessionScene('focus-long-title', 3, { title: `${TITLE} 📚 `.repeat(9) }), isMain: true },
  {
    name: 'focus-card-other-device',
    createRecords: ({ today, now }) => {
      const timer = createFocusTimer(
        'remote',
        { plan: SINGLE, taskId: 'thesis', title: TITLE, blockEnabled: false },
        now,
      );
      return [
        {
          type: 'task',
          id: 'thesis',
          fields: { title: TITLE, date: today, order: 0, status: 'open', createdAt: now },
        },
        {
          type: 'focusSession',
          id: timer.id,
          fields: { ...getSessionFields(timer, now), blockedAttempts: 0 },
        },
      ];
    },
  },
  { name: 'focus-setup-pomodoro', prepare: (page) => pressControls(page, 'Start focus', 'Pomodoro') },
  {
    name: 'focus-setup-sleep',
    time: '22:40',
    prepare: (page) => pressControls(page, 'Start focus', 'Sleep'),
  },
  {
    ...createSessionScene('focus-session', 38.6, { plan: POMODORO, blockEnabled: true }),
    isMain: true,
    account: 'pro',
    localStorage: { 'standIn.blocker.serviceStatus': 'running' },
  },
  createSessionScene('focus-break', 26.5, { plan: POMODORO }),
  { ...createSessionScene('focus-paused', 12, {}), prepare: (page) => pressControls(page, 'Pause') },
  { ...createSessionScene('focus-ended', 12, {}), prepare: (page) => pressControls(page, 'End') },
  {
    ...createSessionScene('focus-done', 32, {}),
    isMain: true,
    prepare: (page) => pressControls(page, 'Done'),
  },
  { ...createSessionScene('focus-blocking-off', 20, { blockEnabled: true }), account: 'pro' },
  { ...createSessionScene('focus-summary', 50, {}), isMain: true },
  { ...createSessionScene('focus-card', 17, {}), link: 'today' },
  { ...createSessionScene('focus-card-ended', 50, {}), link: 'today' },
  {
    name: 'focus-sleep',
    link: 'focus',
    time: '23:40',
    createLocalValues: ({ now }) => ({
      timer: createFocusTimer(
        'session',
        { plan: { mode: 'sleep', wakeAt: now + 440 * 60_000 }, blockEnabled: false },
        now - 40 * 60_000,
      ),
    }),
  },
];
