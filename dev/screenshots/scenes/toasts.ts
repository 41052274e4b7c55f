import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'toast-above-dock',
    hasHistory: true,
    link: 'plan?step=brainstorm',
    prepare: (page) => pressControls(page, /^Complete Read/),
  },
  { name: 'toast-above-tab-bar', hasHistory: true, prepare: (page) => pressControls(page, /^Check off /) },
  {
    name: 'toast-above-tray',
    hasHistory: true,
    link: 'plan?step=brainstorm',
    prepare: (page) => pressControls(page, /^Complete Read/, 'Step 3: Timebox'),
  },
  {
    name: 'toast-above-sheet',
    hasHistory: true,
    link: 'plan?step=brainstorm',
    prepare: (page) => pressControls(page, /^Complete Read/, /^Edit /),
  },
];
