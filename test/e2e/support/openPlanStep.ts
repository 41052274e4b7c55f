import { openApp } from './openApp';

/** Opens a step of today's plan with one open task for each of `titles`. */
export function openPlanStep(step, titles) {
  return openApp({
    link: `plan?step=${step}`,
    createRecords: ({ today, now }) =>
      titles.map((title, order) => ({
        type: 'task',
        id: `task-${order}`,
        fields: { title, date: today, order, estimateMin: 30, status: 'open', createdAt: now },
      })),
  });
}
