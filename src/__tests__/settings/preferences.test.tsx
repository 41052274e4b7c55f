import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '@test/support/renderApp';

import { openSettings } from './settingsActions';

test('opens from the header icon', async () => {
  await renderApp();
  await pressControl('Settings');
  expect(screen.getByLabelText('Delete data')).toBeOnTheScreen();
});

test('stores only the setting that changed', async () => {
  const services = await openSettings('guest');
  await pressControl('Day ends, 22:00');
  await pressControl('Hour 02');
  await pressControl('Set time');
  expect((await readStoredRecords(services)).getRecord('settings', 'settings')).toEqual({
    id: 'settings',
    workingHours: { end: '02:00' },
  });
});

test('keeps the appearance after a relaunch', async () => {
  const services = await openSettings('guest');
  await pressControl('Dark');
  await relaunchApp(services, { link: 'settings' });
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
