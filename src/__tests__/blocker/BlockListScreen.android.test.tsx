import { act, screen } from '@testing-library/react-native';

import { blockingSwitchValue, blockRulesValue } from '@/repositories/blockList';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { advanceTime, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';

import { seedBlockList } from './blockingSeeds';

const OFF_MESSAGE = /Blocking is off — turn on in Accessibility settings/;

async function openBlockList(options) {
  const services = await renderApp({ account: 'pro', link: 'settings', ...options });
  await pressControl(/^Block list/);
  return services;
}

function openBlockListWithServiceOff() {
  const services = createFakeServices();
  services.blocker.setServiceStatus('disabled');
  return openBlockList({ services });
}

function listAppLabels() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

test('selected apps come first', async () => {
  await openBlockList({ seed: seedBlockList });

  expect(listAppLabels()).toEqual(['Videos', 'Café', 'Chat']);
});

test('selecting an app does not reorder the rows', async () => {
  await openBlockList({ seed: seedBlockList });

  await pressControl('Chat');

  expect(listAppLabels()).toEqual(['Videos', 'Café', 'Chat']);
});

test('the heading counts the selected apps', async () => {
  await openBlockList({ seed: seedBlockList });

  await pressControl('Chat');

  expect(screen.getByText('2 apps chosen')).toBeOnTheScreen();
});

test('a selection persists across a relaunch', async () => {
  const services = await openBlockList();
  await pressControl('Chat');

  await relaunchApp(services, { link: 'settings' });
  await pressControl('Block list, 1 app');

  expect(screen.getByRole('checkbox', { name: 'Chat' })).toBeChecked();
});

test('search ignores case and accents', async () => {
  await openBlockList();

  await enterText('Search apps', ' CAFE');

  expect(listAppLabels()).toEqual(['Café']);
});

test('a search without matches says what to do', async () => {
  await openBlockList();

  await enterText('Search apps', 'zzz');

  expect(screen.getByText('Try a different name.')).toBeOnTheScreen();
});

test('an app that was uninstalled can be removed from the list', async () => {
  const rules = [{ packageName: 'example.old', label: 'Old game' }];
  await openBlockList({ seed: ({ localValues }) => localValues.setValue(blockRulesValue, rules) });
  expect(screen.getByText('No longer available to block')).toBeOnTheScreen();

  await pressControl('Old game');

  expect(screen.getByText('What pulls you away?')).toBeOnTheScreen();
});

test('the apps load offline', async () => {
  const { connectivity } = await renderApp({ account: 'pro', link: 'settings' });
  await act(async () => connectivity.setOnline(false));

  await pressControl(/^Block list/);

  expect(listAppLabels()).toHaveLength(3);
});

test('a failure to list the apps offers a retry', async () => {
  const services = createFakeServices();
  services.blocker.listInstalledApps.mockRejectedValueOnce(new Error('PackageManager has died'));
  await openBlockList({ services });

  await pressControl('Try again');

  expect(listAppLabels()).toHaveLength(3);
});

test('system settings open only after the disclosure is accepted', async () => {
  const { blocker } = await openBlockListWithServiceOff();
  await pressControl(OFF_MESSAGE);
  expect(blocker.openAccessibilitySettings).not.toHaveBeenCalled();

  await pressControl('Agree and open settings');

  expect(blocker.openAccessibilitySettings).toHaveBeenCalledTimes(1);
});

test('declining the disclosure opens nothing', async () => {
  const { blocker } = await openBlockListWithServiceOff();
  await pressControl(OFF_MESSAGE);

  await pressControl('No thanks');

  expect(blocker.openAccessibilitySettings).not.toHaveBeenCalled();
  expect(screen.queryByText('Allow app blocking?')).not.toBeOnTheScreen();
});

test('the banner is refreshed on return from system settings', async () => {
  const services = await openBlockListWithServiceOff();
  services.blocker.setServiceStatus('running');

  await suspendApp(services, 5000);

  expect(screen.getByText('Accessibility is on. Choose the apps to block')).toBeOnTheScreen();
});

test('with the service on, the banner opens system settings without the disclosure', async () => {
  const { blocker } = await openBlockList();

  await pressControl(/^Accessibility is on/);

  expect(blocker.openAccessibilitySettings).toHaveBeenCalledTimes(1);
});

test('system settings that fail to open lead to instructions', async () => {
  const { blocker } = await openBlockList();
  blocker.openAccessibilitySettings.mockRejectedValue(new Error('No activity handles the intent'));

  await pressControl(/^Accessibility is on/);

  expect(screen.getByText('Open your phone’s Settings, then Accessibility.')).toBeOnTheScreen();
});

describe('a service that the system has killed', () => {
  function openBlockListWithServiceStopped() {
    const services = createFakeServices();
    services.blocker.setServiceStatus('stopped');
    return openBlockList({ services });
  }

  test('leads to instructions and then to system settings', async () => {
    const { blocker } = await openBlockListWithServiceStopped();

    await pressControl(/^Blocking is on but not running/);
    expect(screen.getByText('Switch it off, then on')).toBeOnTheScreen();
    await pressControl('Open settings');

    expect(blocker.openAccessibilitySettings).toHaveBeenCalledTimes(1);
  });

  test('is shown as ready once the system reconnects it', async () => {
    const services = await openBlockListWithServiceStopped();
    services.blocker.setServiceStatus('running');

    await advanceTime(services, 2000);

    expect(screen.getByText('Accessibility is on. Choose the apps to block')).toBeOnTheScreen();
  });
});

test('without Pro the saved list is read-only', async () => {
  await openBlockList({ account: 'free', seed: seedBlockList });

  expect(screen.getByText('Videos')).toBeOnTheScreen();
  expect(listAppLabels()).toEqual([]);
});

test('without Pro the button opens the Paywall', async () => {
  await openBlockList({ account: 'free' });

  await pressControl('Unlock with Pro');

  expect(screen.getByRole('heading', { name: 'Tidebox Pro' })).toBeOnTheScreen();
});

test('choosing an app is enough for sessions to block it', async () => {
  await openBlockList();

  await pressControl('Chat');

  expect(screen.getByText('Each session you start blocks these apps')).toBeOnTheScreen();
});

test('blocking that was switched off can be switched on from the banner', async () => {
  await openBlockList({
    seed(context) {
      seedBlockList(context);
      context.localValues.setValue(blockingSwitchValue, false);
    },
  });

  await pressControl(/^Blocking is switched off/);

  expect(screen.getByText('Each session you start blocks these apps')).toBeOnTheScreen();
});
