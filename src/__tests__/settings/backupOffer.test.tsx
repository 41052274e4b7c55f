import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

const OFFER_LABEL = /^Your plans are only on this phone/;

function openToday(account, taskCount) {
  function seed(context) {
    for (let index = 0; index < taskCount; index += 1)
      seedTask(context, { title: `Task ${index}`, date: null });
  }
  return renderApp({ account, seed });
}

test.each([
  ['a guest with little to lose', 'guest', 3],
  ['a signed-in user', 'free', 30],
])('%s gets no backup offer', async (_description, account, taskCount) => {
  await openToday(account, taskCount);
  expect(screen.queryByLabelText(OFFER_LABEL)).toBeNull();
});

test('a dismissed offer stays away after a relaunch', async () => {
  const services = await openToday('guest', 30);
  await pressControl('Dismiss backup suggestion');
  await relaunchApp(services);
  expect(screen.queryByLabelText(OFFER_LABEL)).toBeNull();
});

test('the offer exports a file', async () => {
  const { files } = await openToday('guest', 30);
  await pressControl(OFFER_LABEL);
  await pressControl(/^Export a file/);
  expect(JSON.parse(files.shareJsonFile.mock.lastCall[0].text).records).toHaveLength(30);
});

test('the offer opens Create account', async () => {
  await openToday('guest', 30);
  await pressControl(OFFER_LABEL);
  await pressControl(/^Create a free account/);
  expect(screen.getByLabelText('Create account')).toBeOnTheScreen();
});
