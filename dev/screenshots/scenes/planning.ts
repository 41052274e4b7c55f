import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  { name: 'finish', hasHistory: true, link: 'plan?step=done', isMain: true },
  { name: 'finish-empty', link: 'plan?step=done' },
  {
    name: 'date-picker',
    link: 'plan',
    isMain: true,
    prepare: (page) => page.getByLabel('Day to plan').click(),
  },
  { name: 'retrospect', hasHistory: true, link: 'retrospect', time: '21:00', isMain: true },
  {
    name: 'retrospect-unfinished',
    hasHistory: true,
    link: 'retrospect',
    time: '21:00',
    prepare: (page) => page.getByText('Still open ·').evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'reflections',
    hasHistory: true,
    link: 'retrospect',
    prepare: (page) => page.getByLabel('Earlier reflections').click(),
  },
  {
    name: 'reflections-empty',
    link: 'retrospect',
    prepare: (page) => page.getByLabel('Earlier reflections').click(),
  },
];
