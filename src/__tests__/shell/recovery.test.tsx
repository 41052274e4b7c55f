import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

let mockIsHabitsScreenBroken = false;

jest.mock('@/screens/HabitsScreen/HabitsScreen', () => ({
  HabitsScreen() {
    if (mockIsHabitsScreenBroken) throw new Error('Injected render failure');
    return null;
  },
}));

afterEach(() => {
  mockIsHabitsScreenBroken = false;
});

test('recovers from a screen that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  mockIsHabitsScreenBroken = true;
  await pressControl('Habits');
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('offers a retry instead of an empty app when storage cannot be read', async () => {
  const services = await renderApp({ seed: (context) => seedTask(context, { title: 'Book dentist' }) });
  services.storage.setReadsFailing(true);
  await relaunchApp(services, { link: 'plan' });
  expect(screen.getByText('Couldn’t open your plans')).toBeOnTheScreen();
  services.storage.setReadsFailing(false);
  await pressControl('Try again');
  expect(screen.getByText('Book dentist')).toBeOnTheScreen();
});

test('logs the error of a screen that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  mockIsHabitsScreenBroken = true;
  await pressControl('Habits');
  consoleError.mockRestore();
  expect(await services.readErrorLog()).toMatchObject([{ source: 'render' }]);
});

describe('a TypeError at launch', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    services.storage.multiGet = async () => undefined;
    await relaunchApp(services);
  });

  test('is not explained as a storage failure', () => {
    expect(screen.getByText('Tidebox couldn’t start')).toBeOnTheScreen();
    expect(screen.queryByText(/storage/)).toBeNull();
  });

  test('is in the log that the screen shares', async () => {
    await pressControl('Share error log');
    const [file] = services.files.shareJsonFile.mock.lastCall;
    expect(JSON.parse(file.text).errors).toMatchObject([{ source: 'launch', name: 'TypeError' }]);
  });
});
