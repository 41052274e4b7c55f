import type { Page } from 'playwright-core';

import { BILLING_PORT } from '../../servers/ports';
import type { Scene } from '../Scene';

const INSIGHTS = { account: 'pro', hasHistory: true, link: 'insights' } as const;
const PAYWALL = { account: 'free', link: 'pro?feature=aiArrange' } as const;

function waitForInsight(page: Page): Promise<void> {
  return page.getByText(/^You focused for/).waitFor();
}

function waitForPlans(page: Page): Promise<void> {
  return page.getByText('Yearly').waitFor();
}

async function openEarlierWeek(page: Page, expectedText: RegExp): Promise<void> {
  // Last week's insight already exists, so only the week before it needs a request.
  await page.getByLabel('Previous week').click();
  await page.getByText('Last week', { exact: true }).waitFor();
  await page.getByLabel('Previous week').click();
  await page.getByText(expectedText).waitFor();
}

function createPlansFailureScene(name: string, status: number, expectedText: RegExp): Scene {
  return {
    name,
    account: 'free',
    link: 'insights',
    async prepare(page) {
      await page.route(`**:${BILLING_PORT}/plans`, (route) => route.fulfill({ status }));
      await page.getByText('Unlock details').click();
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'insights-week', ...INSIGHTS, isMain: true, prepare: waitForInsight },
  {
    name: 'insights-week-end',
    ...INSIGHTS,
    isMain: true,
    async prepare(page) {
      await waitForInsight(page);
      await page.getByText(/blocked attempt/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-day',
    ...INSIGHTS,
    async prepare(page) {
      await page.getByLabel('Day', { exact: true }).click();
      await page.getByLabel('Previous day').click();
      await waitForInsight(page);
    },
  },
  {
    name: 'insights-writing',
    ...INSIGHTS,
    async prepare(page) {
      await waitForInsight(page);
      await page.route('**/generateInsight', () => {});
      await openEarlierWeek(page, /Looking for patterns/);
    },
  },
  {
    name: 'insights-failed',
    ...INSIGHTS,
    async prepare(page) {
      await waitForInsight(page);
      await page.route('**/generateInsight', (route) => route.abort());
      await openEarlierWeek(page, /couldn’t be written/);
    },
  },
  {
    name: 'insights-offline-list',
    ...INSIGHTS,
    async prepare(page) {
      await waitForInsight(page);
      await page.context().setOffline(true);
      await openEarlierWeek(page, /when you reconnect/);
      await page.getByLabel('Show focus by hour as a list').click();
    },
  },
  {
    name: 'insights-empty',
    account: 'pro',
    link: 'insights',
    prepare: (page) => page.getByText('Not enough data').waitFor(),
  },
  {
    name: 'insights-free',
    hasHistory: true,
    link: 'insights',
    isMain: true,
    prepare: (page) => page.getByText('Unlock details').waitFor(),
  },
  { name: 'insights-free-empty', link: 'insights' },
  {
    name: 'insights-expired',
    account: 'free',
    link: 'insights',
    createRecords: ({ now }) => [
      {
        type: 'insight',
        id: 'week_2026-10-05',
        fields: {
          period: 'week',
          periodStart: '2026-10-05',
          title: 'The Morning Finisher',
          text: 'Half of your focus came before noon. Keep 10:00 for your hardest task.',
          createdAt: now,
        },
      },
    ],
    prepare: (page) => page.getByText('Your saved insights').waitFor(),
  },
  { name: 'paywall', ...PAYWALL, isMain: true, prepare: waitForPlans },
  { name: 'paywall-guest', link: 'pro', prepare: waitForPlans },
  {
    name: 'paywall-purchase-failed',
    ...PAYWALL,
    async prepare(page) {
      await page.route(`**:${BILLING_PORT}/purchase`, (route) =>
        route.fulfill({ json: { outcome: 'failed' } }),
      );
      await page.getByText(/^Subscribe for/).click();
      await page.getByText(/didn’t go through/).waitFor();
    },
  },
  {
    name: 'paywall-offline',
    link: 'insights',
    async prepare(page) {
      await page.context().setOffline(true);
      await page.getByText('Unlock details').click();
      await page.getByText(/Prices appear/).waitFor();
    },
  },
  { ...createPlansFailureScene('paywall-unavailable', 501, /aren’t available/), isMain: true },
  createPlansFailureScene('paywall-plans-failed', 500, /didn’t load/),
  { name: 'paywall-active', account: 'pro', link: 'pro' },
  { name: 'legal-privacy', link: 'pro', prepare: (page) => page.getByLabel('Privacy').click() },
  { name: 'legal-terms', link: 'pro', prepare: (page) => page.getByLabel('Terms').click() },
];
