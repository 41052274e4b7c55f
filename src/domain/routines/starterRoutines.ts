import type { LocalTime } from '@/contracts/records';

import { EVERY_DAY, MONDAY_TO_FRIDAY } from './routineDays';

export interface StarterRoutine {
  id: string;
  name: string;
  startTime: LocalTime | null;
  days: number[];
  steps: { title: string; minutes: number }[];
}

export const STARTER_ROUTINES: readonly StarterRoutine[] = [
  {
    id: 'morning',
    name: 'Morning reset',
    startTime: '07:30',
    days: EVERY_DAY,
    steps: [
      { title: 'Drink water', minutes: 1 },
      { title: 'Stretch', minutes: 5 },
      { title: 'Wash and dress', minutes: 15 },
      { title: 'Plan the day', minutes: 4 },
    ],
  },
  {
    id: 'study',
    name: 'Study warm-up',
    startTime: null,
    days: MONDAY_TO_FRIDAY,
    steps: [
      { title: 'Tidy the desk', minutes: 3 },
      { title: 'Put the phone away', minutes: 1 },
      { title: 'Read your last notes', minutes: 4 },
      { title: 'Pick a first small step', minutes: 2 },
    ],
  },
  {
    id: 'evening',
    name: 'Evening wind-down',
    startTime: '21:30',
    days: EVERY_DAY,
    steps: [
      { title: 'Tidy up', minutes: 5 },
      { title: 'Pack for tomorrow', minutes: 5 },
      { title: 'Brush your teeth', minutes: 3 },
      { title: 'Read', minutes: 17 },
    ],
  },
];
