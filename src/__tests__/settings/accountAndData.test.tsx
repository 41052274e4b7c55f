import { act, screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../test/support/interactions';
import {
  advanceTime,
  openLink,
  readStoredRecords,
  relaunchApp,
  renderApp,
  suspendApp,
  TEST_CREDENTIALS,
} from '../../../test/support/renderApp';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { seedTask } from '../../../test/support/seeds';

const UID = 'uid1';

function openSettings(account, services) {
  return renderApp({
    services,
    account,
    link: 'settings',
    seed: (context) => seedTask(context, { title: 'Book dentist' }),
  });
}

async function readTaskTitles(services) {
  return (await readStoredRecords(services)).listAll('task').map(({ title }) => title);
}

async function goOffline({ connectivity }) {
  await act(async () => connectivity.setOnline(false));
}

describe('preferences', () => {
  it('stores only the setting that changed', async () => {
    const services = await openSettings('guest');
    await pressControl('Day ends, 22:00');
    await pressControl('Hour 02');
    await pressControl('Set time');
    expect((await readStoredRecords(services)).getRecord('settings', 'settings')).toEqual({
      id: 'settings',
      workingHours: { start: '08:00', end: '02:00' },
    });
  });

  it('keeps the appearance after a relaunch', async () => {
    const services = await openSettings('guest');
    await pressControl('Dark');
    await relaunchApp(services, { link: 'settings' });
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('signing out', () => {
  it('removes the synced copy from the phone', async () => {
    const services = await openSettings('free');
    await advanceTime(services, 3000);
    await pressControl('Sign out');
    await pressControl('Sign out of this phone');
    expect(screen.getByLabelText('Continue without account')).toBeOnTheScreen();
    expect([...services.storage.values.values()].join()).not.toContain('Book dentist');
  });

  it('ends a running session and syncs its minutes first', async () => {
    const services = await renderApp({ account: 'free' });
    await pressControl('Start focus');
    await pressControl('Start');
    await suspendApp(services, 20 * 60_000);
    await openLink('settings');
    await pressControl('Sign out');
    await pressControl('Sign out of this phone');
    expect(services.backend.listRecords(UID)).toMatchObject([
      { fields: { state: 'abandoned', actualMin: 20 } },
    ]);
  });

  it('warns about an unsaved draft', async () => {
    await renderApp({ account: 'free', link: 'capture?text=Half%20a%20thought' });
    await openLink('settings');
    await pressControl('Sign out');
    expect(screen.getByText(/its text will be lost/)).toBeOnTheScreen();
  });

  it('does not replay the launch link for the next user', async () => {
    await renderApp({ account: 'free', link: 'settings' });
    await pressControl('Sign out');
    await pressControl('Sign out of this phone');
    await pressControl('Continue without account');
    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  it('says that waiting changes are kept', async () => {
    const services = await openSettings('free');
    await goOffline(services);
    await pressControl('Day starts, 08:00');
    await pressControl('Hour 07');
    await pressControl('Set time');
    await pressControl('Sign out');
    await pressControl('Sign out of this phone');
    expect(screen.getByText('1 change kept for your next sign-in on this phone.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('erases a guest’s data offline', async () => {
    const services = await openSettings('guest');
    await goOffline(services);
    await pressControl('Delete data');
    await pressControl('Delete everything');
    expect(await readTaskTitles(services)).toEqual([]);
  });

  it('deletes the phone’s copy of an export', async () => {
    const { files } = await openSettings('guest');
    await pressControl('Delete data');
    files.deleteSharedFiles.mockClear();
    await pressControl('Delete everything');
    expect(files.deleteSharedFiles).toHaveBeenCalled();
  });

  it('reports a failure for an account and keeps its data', async () => {
    const services = await openSettings('free');
    await goOffline(services);
    await pressControl('Delete data');
    await pressControl('Delete everything');
    expect(screen.getByText(/Couldn’t finish deleting/)).toBeOnTheScreen();
    expect(await readTaskTitles(services)).toEqual(['Book dentist']);
  });

  it('says so when another phone has deleted the data', async () => {
    const services = await openSettings('free');
    await services.functions.callFunction('deleteAccountData', { dataEpoch: 0 }, { uid: UID });
    await suspendApp(services, 1000);
    expect(screen.getByText('Your data has been deleted.')).toBeOnTheScreen();
  });

  it('keeps the account when the password is wrong', async () => {
    const { backend } = await openSettings('free');
    await pressControl('Delete account');
    await enterText('Password', 'incorrect');
    await pressControl('Delete my account');
    expect(screen.getByText('Enter this account’s password.')).toBeOnTheScreen();
    expect(backend.hasUser(UID)).toBe(true);
  });

  it('deletes the records and the user', async () => {
    const { backend } = await openSettings('free');
    await pressControl('Delete account');
    await enterText('Password', TEST_CREDENTIALS.password);
    await pressControl('Delete my account');
    expect(backend.listRecords(UID)).toEqual([]);
    expect(backend.hasUser(UID)).toBe(false);
  });
});

describe('export and import', () => {
  it('carries a guest’s tasks to another phone', async () => {
    const { files } = await openSettings('guest');
    await pressControl('Export my data');
    const [{ text }] = files.shareJsonFile.mock.lastCall;
    screen.unmount();
    const newPhone = createFakeServices();
    newPhone.files.setPickedText(text);
    await renderApp({ services: newPhone, link: 'settings' });
    await pressControl('Import');
    expect(await readTaskTitles(newPhone)).toEqual(['Book dentist']);
  });

  it('names the cause when the file is not an export', async () => {
    const { files } = await openSettings('guest');
    files.setPickedText('{"name":"another app"}');
    await pressControl('Import');
    expect(screen.getByText('That file isn’t a Tidebox export. Nothing was changed.')).toBeOnTheScreen();
  });
});
