import type { Page, Route } from 'playwright-core';

import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const TASK_TITLES = [
  'Book dentist',
  'Draft the agenda for Thursday’s quarterly planning workshop',
  'Call Sam',
];

/** Answers as the server does after Delete data on another phone. */
function reportDeletion(route: Route): Promise<void> {
  const details = { dataEpoch: 1, dataDeletedAt: Date.now() };
  const error = { status: 'FAILED_PRECONDITION', message: 'dataEpoch is stale', details };
  return route.request().postDataJSON().data.dataEpoch === 0
    ? route.fulfill({ status: 400, json: { error } })
    : route.abort();
}

async function holdTasks(page: Page): Promise<void> {
  await page.context().setOffline(true);
  for (const title of TASK_TITLES) {
    await page.getByLabel('Add a task').fill(title);
    await page.keyboard.press('Enter');
  }
  await page.getByLabel('Add a task').fill('Renew the pass');
  await page.route(/(push|pull)Changes$/, reportDeletion);
  await page.context().setOffline(false);
  await page.getByText('Keep your unsynced changes?').waitFor();
}

const options = { account: 'free', link: 'plan' } as const;

export const scenes: Scene[] = [
  {
    ...options,
    name: 'held-changes',
    isMain: true,
    prepare: (page) => holdTasks(page).then(() => page.getByLabel('Keep Call Sam').click()),
  },
  {
    ...options,
    name: 'held-changes-banner',
    prepare: (page) => holdTasks(page).then(() => pressControls(page, 'Close')),
  },
];
