import { screen } from '@testing-library/react-native';

import { blockRulesValue } from '@/repositories/blockList';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '@test/support/renderApp';

import { seedBlockList } from './blockingSeeds';

test('the switch value persists across a relaunch', async () => {
  const services = await renderApp({ account: 'pro' });
  await pressControl('Start focus');
  await pressControl('Block distracting apps');

  await relaunchApp(services);
  await pressControl('Start focus');

  expect(screen.getByRole('switch', { name: 'Block distracting apps' })).toBeChecked();
});

test('a session blocks by default once apps are chosen', async () => {
  const rules = [{ packageName: 'example.videos', label: 'Videos' }];
  const services = await renderApp({
    account: 'pro',
    seed: ({ localValues }) => localValues.setValue(blockRulesValue, rules),
  });
  await pressControl('Start focus');

  await pressControl('Start');

  expect((await readStoredRecords(services)).listAll('focusSession')).toMatchObject([{ blockEnabled: true }]);
});

test('without Pro a session does not block, although the switch was left on', async () => {
  const services = await renderApp({ account: 'free', seed: seedBlockList });
  await pressControl('Start focus');

  await pressControl('Start');

  expect((await readStoredRecords(services)).listAll('focusSession')).toMatchObject([
    { blockEnabled: false },
  ]);
});

test('buying Pro from the locked row switches blocking on', async () => {
  await renderApp({ account: 'free' });
  await pressControl('Start focus');
  await pressControl('Block distracting apps');

  await pressControl(/^Subscribe/);

  expect(screen.getByRole('switch', { name: 'Block distracting apps' })).toBeChecked();
});
