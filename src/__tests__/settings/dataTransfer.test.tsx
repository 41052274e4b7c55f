import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

import { openSettings, readTaskTitles } from './settingsActions';

test('transfers a guest’s tasks to another phone', async () => {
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

test('names the cause when the file is not an export', async () => {
  const { files } = await openSettings('guest');
  files.setPickedText('{"name":"another app"}');
  await pressControl('Import');
  expect(screen.getByText('That file isn’t a Tidebox export. Nothing was changed.')).toBeOnTheScreen();
});
