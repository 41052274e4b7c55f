import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const OUTLINE = `Tomorrow:
- Dentist 3pm
- Pay rent

Home:
- Bins out every Tuesday
- [x] Fix dripping tap

Ask Dr Lee about:
- the dose
- [x] the blood test

Email Jo fri
Go through every comment on the second draft and answer each one by Friday 2h`;
const LONG_LIST = Array.from({ length: 20 }, (_, index) =>
  ['Batteries', 'Repot the basil', 'Email the landlord', `Read chapter ${index + 1}`].join('\n'),
).join('\n');

function createPasteScene(name: string, text: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    link: 'plan?step=brainstorm',
    async prepare(page) {
      await page.getByLabel('Add a task').fill(text);
      await pressControls(page, ...labels);
    },
  };
}

export const scenes: Scene[] = [
  { ...createPasteScene('paste-preview', OUTLINE), isMain: true },
  { ...createPasteScene('paste-overflow', LONG_LIST), isMain: true },
  createPasteScene('paste-heading', OUTLINE, /^Tomorrow: Day/),
  createPasteScene('paste-expanded', OUTLINE, /^Dentist,/, /^Ask Dr Lee about, /),
  { ...createPasteScene('paste-closed', LONG_LIST, 'Add to Later', 'Close'), isMain: true },
];
