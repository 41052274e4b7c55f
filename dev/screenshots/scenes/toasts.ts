import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'toast-above-dock',
    hasHistory: true,
    link: 'plan?step=brainstorm',
    prepare: (page) => pressControls(page, /^Complete Read/),
  },
];
