import { act } from '@testing-library/react-native';

import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

export const TEST_UID = 'uid1';

export function openSettings(account) {
  return renderApp({
    account,
    link: 'settings',
    seed: (context) => seedTask(context, { title: 'Book dentist' }),
  });
}

export async function readTaskTitles(services) {
  return (await readStoredRecords(services)).listAll('task').map(({ title }) => title);
}

export async function setOffline({ connectivity }) {
  await act(async () => connectivity.setOnline(false));
}
