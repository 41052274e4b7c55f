import type { Page } from 'playwright-core';

import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: 'welcome', account: 'none', isMain: true },
  { name: 'sign-in', account: 'none', isMain: true, prepare: (page) => pressControls(page, 'Sign in') },
  {
    name: 'sign-up-invalid',
    account: 'none',
    prepare: (page) => pressControls(page, 'Create account', 'Create account'),
  },
  {
    name: 'sign-in-offline',
    account: 'none',
    prepare: async (page) => {
      await pressControls(page, 'Sign in');
      await page.getByLabel('Email').fill('planner@example.com');
      await page.getByLabel('Password', { exact: true }).fill('a-password');
      await page.context().setOffline(true);
      await pressControls(page, 'Sign in');
      await page.getByText('Can’t connect').waitFor();
    },
  },
  {
    name: 'password-reset',
    account: 'none',
    prepare: (page) => pressControls(page, 'Sign in', 'Forgot password?'),
  },
  {
    name: 'sign-in-guest',
    link: 'settings',
    prepare: (page) => pressControls(page, 'Sign in or create an account'),
  },
  { name: 'settings-guest', link: 'settings', isMain: true },
  { name: 'settings-account', account: 'pro', link: 'settings' },
  { name: 'settings-reminders', link: 'settings', prepare: (page) => scrollToText(page, 'Reminders') },
  {
    name: 'settings-data',
    account: 'free',
    link: 'settings',
    prepare: (page) => scrollToText(page, 'Appearance'),
  },
  {
    name: 'time-picker',
    link: 'settings',
    isMain: true,
    prepare: (page) => pressControls(page, 'Day starts, 08:00'),
  },
  { name: 'sign-out', account: 'free', link: 'settings', prepare: (page) => pressControls(page, 'Sign out') },
  { name: 'delete-data', link: 'settings', prepare: (page) => pressControls(page, 'Delete data') },
  {
    name: 'delete-account',
    account: 'free',
    link: 'settings',
    prepare: (page) => pressControls(page, 'Delete account'),
  },
  { name: 'sync-guest', link: 'settings', prepare: (page) => pressControls(page, 'Sync') },
  { name: 'sync-synced', account: 'free', link: 'settings', prepare: (page) => pressControls(page, 'Sync') },
];
