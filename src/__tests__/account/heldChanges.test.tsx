import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

const SHEET_TITLE = 'Keep your unsynced changes?';

/** Opens `link`, or Today, on a phone that had two unsynced tasks when another phone used Delete data. */
async function launchAfterDeletion(link) {
  const services = createFakeServices();
  const pushChanges = services.backend.registerFunction('pushChanges', (uid, request) =>
    request.records.length > 0 ? Promise.reject(new Error('Injected failure')) : pushChanges(uid, request),
  );
  await renderApp({
    services,
    account: 'free',
    seed: (context) => ['Book dentist', 'Call Sam'].forEach((title) => seedTask(context, { title })),
  });
  services.backend.registerFunction('pushChanges', pushChanges);
  const request = { formatVersion: FORMAT_VERSION, dataEpoch: 0 };
  await services.functions.callFunction('deleteAccountData', request, { uid: 'uid1' });
  return relaunchApp(services, { link });
}

const initialWindow = Dimensions.get('window');
const setFontScale = (fontScale) => act(() => Dimensions.set({ window: { ...initialWindow, fontScale } }));
afterEach(() => setFontScale(initialWindow.fontScale));

const readTaskTitles = async (services) =>
  (await readStoredRecords(services)).listAll('task').map(({ title }) => title);

test('asks, and does not claim that everything was deleted', async () => {
  await launchAfterDeletion();

  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/data was deleted/)).toBeNull();
});

test('keeps only the selected tasks', async () => {
  const services = await launchAfterDeletion();
  await pressControl('Keep Call Sam');
  await pressControl('Keep 1, delete 1');

  expect(await readTaskTitles(services)).toEqual(['Book dentist']);
});

test('"Delete all" keeps nothing and ends the question', async () => {
  const services = await launchAfterDeletion();
  await pressControl('Delete all');

  expect(await readTaskTitles(services)).toEqual([]);
  expect(screen.queryByText(/need your decision/)).toBeNull();
});

test('a closed sheet opens again from its banner', async () => {
  await launchAfterDeletion();
  await pressControl('Close');
  await pressControl('Unsynced changes need your decision. Review');

  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
});

test('the selection survives a change of the text size', async () => {
  await setFontScale(1);
  await launchAfterDeletion('plan');
  await pressControl('Keep Call Sam');
  await setFontScale(3);

  expect(await screen.findByText('Keep 1, delete 1')).toBeOnTheScreen();
});

test('a reopened sheet survives a change of the text size', async () => {
  await setFontScale(1);
  await launchAfterDeletion('plan');
  await pressControl('Close');
  await pressControl('Unsynced changes need your decision. Review');
  await setFontScale(3);

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});
