import { screen } from '@testing-library/react-native';

import { addTask } from '@test/support/addTask';
import { pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp } from '@test/support/renderApp';

test('a launch and a sync report nothing', async () => {
  const services = await renderApp({ account: 'free', link: 'settings' });
  await relaunchApp(services, { link: 'settings' });

  expect(services.reportError).not.toHaveBeenCalled();
});

test('a failed query is logged under its key', async () => {
  const services = await renderApp({ account: 'free' });
  services.backend.registerFunction('pullChanges', () => ({ records: null }));
  await relaunchApp(services);

  expect(await services.readErrorLog()).toMatchObject([{ source: 'sync', name: 'TypeError' }]);
});

test('a failed mutation is logged', async () => {
  const services = await renderApp({ link: 'settings' });
  services.files.shareJsonFile.mockRejectedValueOnce(new RangeError());
  await pressControl(/Export my data/);

  expect(await services.readErrorLog()).toMatchObject([{ name: 'RangeError' }]);
});

test('an invalid import file is not logged', async () => {
  const services = await renderApp({ link: 'settings' });
  services.files.setPickedText('Not JSON');
  await pressControl(/^Import/);

  expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(await services.readErrorLog()).toEqual([]);
});

test('a failed background save is logged', async () => {
  const services = await renderApp({ link: 'plan' });
  services.storage.setWritesFailing(true);
  await addTask('Book dentist');

  expect(await services.readErrorLog()).toContainEqual(expect.objectContaining({ source: 'saveChanges' }));
});

describe('Share error log in Settings', () => {
  test('shares the entries as a file', async () => {
    const services = await renderApp({ link: 'settings' });
    services.reportError(new TypeError('Book dentist'), 'render');
    await pressControl(/Share error log/);

    const [file] = services.files.shareJsonFile.mock.lastCall;
    expect(JSON.parse(file.text).errors).toMatchObject([{ source: 'render', name: 'TypeError' }]);
  });

  test('says when the log is empty', async () => {
    await renderApp({ link: 'settings' });
    await pressControl(/Share error log/);

    expect(screen.getByText('No errors so far, so there’s nothing to share.')).toBeOnTheScreen();
  });

  test('says when sharing fails', async () => {
    const services = await renderApp({ link: 'settings' });
    services.reportError(new TypeError());
    services.files.shareJsonFile.mockRejectedValueOnce(new Error());
    await pressControl(/Share error log/);

    expect(screen.getByText('Couldn’t share the error log. Please try again.')).toBeOnTheScreen();
  });
});
