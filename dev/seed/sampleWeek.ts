import type { LocalTime } from '@/contracts/records';

export interface SampleTask {
  title: string;
  estimateMin: number;
  /** A task without it has no timebox. */
  startTime?: LocalTime;
  priority?: number;
  notes?: string;
}

/** A graduate student's week. Index 0 is Sunday. */
export const SAMPLE_WEEK: SampleTask[][] = [
  [
    { title: 'Call Mum', estimateMin: 30, startTime: '09:00' },
    { title: 'Read chapter 5', estimateMin: 60, startTime: '10:00', priority: 2 },
    { title: 'Plan the week ahead', estimateMin: 45, startTime: '14:30', priority: 1 },
    { title: 'Walk by the river', estimateMin: 60, startTime: '15:30' },
    { title: 'Cook for the week', estimateMin: 75, startTime: '17:30' },
    { title: 'Water the plants', estimateMin: 15 },
  ],
  [
    { title: 'Email supervisor', estimateMin: 30, startTime: '08:45' },
    { title: 'Write methods section', estimateMin: 90, startTime: '09:30', priority: 1 },
    { title: 'Study statistics', estimateMin: 60, startTime: '14:00', priority: 2 },
    { title: 'Gym', estimateMin: 60, startTime: '17:30' },
    { title: 'Read two papers', estimateMin: 45, startTime: '19:15', priority: 3 },
    { title: 'Pay the phone bill', estimateMin: 15 },
  ],
  [
    { title: 'Review lecture notes', estimateMin: 30, startTime: '08:45' },
    { title: 'Code the survey analysis', estimateMin: 90, startTime: '09:30', priority: 1 },
    { title: 'Prepare seminar slides', estimateMin: 75, startTime: '14:00', priority: 2 },
    { title: 'Buy groceries', estimateMin: 45, startTime: '17:00' },
    { title: 'Return library books', estimateMin: 15 },
  ],
  [
    { title: 'Email survey participants', estimateMin: 30, startTime: '08:45' },
    { title: 'Write literature review', estimateMin: 75, startTime: '09:30', priority: 1 },
    { title: 'Mark student essays', estimateMin: 90, startTime: '13:45', priority: 2 },
    { title: 'Run 5 km', estimateMin: 45, startTime: '17:30' },
    { title: 'Practise Spanish', estimateMin: 30, startTime: '19:00' },
    { title: 'Order printer ink', estimateMin: 15 },
  ],
  [
    { title: 'Reply to landlord', estimateMin: 30, startTime: '08:45' },
    { title: 'Write thesis intro', estimateMin: 75, startTime: '09:30', priority: 1 },
    { title: 'Study for the viva', estimateMin: 60, startTime: '14:00', priority: 2 },
    { title: 'Gym', estimateMin: 60, startTime: '17:30' },
    { title: 'Book dentist', estimateMin: 15, notes: 'Ask for a morning slot.' },
    { title: 'Read chapter 4', estimateMin: 30 },
  ],
  [
    { title: 'Email the lab', estimateMin: 30, startTime: '08:45' },
    { title: 'Write results section', estimateMin: 90, startTime: '09:30', priority: 1 },
    { title: 'Review the week', estimateMin: 30, startTime: '14:00', priority: 3 },
    { title: 'Design conference poster', estimateMin: 60, startTime: '15:00', priority: 2 },
    { title: 'Submit travel expenses', estimateMin: 15 },
  ],
  [
    { title: 'Run in the park', estimateMin: 45, startTime: '09:00', priority: 1 },
    { title: 'Clean the flat', estimateMin: 60, startTime: '10:30' },
    { title: 'Shop at the market', estimateMin: 60, startTime: '14:00' },
    { title: 'Practise guitar', estimateMin: 45, startTime: '16:00', priority: 2 },
    { title: 'Do the laundry', estimateMin: 30 },
  ],
];

export const SAMPLE_LATER_TASKS: SampleTask[] = [
  { title: 'Renew passport', estimateMin: 45, notes: 'Needs two new photos.' },
  { title: 'Fix the bike light', estimateMin: 15 },
  { title: 'Plan the summer trip', estimateMin: 60 },
  { title: 'Back up the laptop', estimateMin: 30 },
];
