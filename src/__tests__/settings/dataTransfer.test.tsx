import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

import { openSettings, readTaskTitles, setOffline } from './settingsActions';

test('transfers a guest’s tasks to another phone', async () => {
  const { files } = await openSettings('guest');
  await pressControl('Export my data');
  const [{ text }] = files.shareJsonFile.mock.lastCall;
  screen.unmount();
  const newPhone = createFakeServices();
  newPhone.files.setPickedText(text);
  await renderApp({ services: newPhone, link: 'settings' });
  await pressControl('Import');
  await pressControl('Import this file');
  expect(await readTaskTitles(newPhone)).toEqual(['Book dentist']);
});

test('names the cause when the file is not an export', async () => {
  const { files } = await openSettings('guest');
  files.setPickedText('{"name":"another app"}');
  await pressControl('Import');
  expect(screen.getByText('That file isn’t a Tidebox export. Nothing was changed.')).toBeOnTheScreen();
});

/** Makes the picker return the export of a guest with one task, after `changeRecords`. */
async function prepareFile(changeRecords) {
  const services = await openSettings('guest');
  await pressControl('Export my data');
  const file = JSON.parse(services.files.shareJsonFile.mock.lastCall[0].text);
  services.files.setPickedText(JSON.stringify({ ...file, records: changeRecords(file.records) }));
  return services;
}

const copyRecord = (record, fields) => ({ ...record, id: 'copy', fields: { ...record.fields, ...fields } });

test('names the record that is wrong', async () => {
  await prepareFile(([task]) => [task, copyRecord(task, { title: 'Pay rent', date: '12/01/2027' })]);
  await pressControl('Import');
  expect(screen.getByText(/^Item 2 in that export \(task “Pay rent”\) is damaged/)).toBeOnTheScreen();
});

test('says when a file has nothing new', async () => {
  await prepareFile((records) => records);
  await pressControl('Import');
  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
});

test('restores a task that was deleted after the export', async () => {
  const services = await prepareFile((records) => records);
  const [{ text }] = services.files.shareJsonFile.mock.lastCall;
  const [task] = JSON.parse(text).records;
  screen.unmount();
  function seed({ records }) {
    records.write([
      { operation: 'upsert', type: 'task', id: task.id, fields: task.fields },
      { operation: 'delete', type: 'task', id: task.id },
    ]);
  }
  const newPhone = await renderApp({ seed, link: 'settings' });
  newPhone.files.setPickedText(text);
  await pressControl('Import');
  await pressControl('Import this file');
  expect(screen.getByText('1 item restored.')).toBeOnTheScreen();
  expect(await readTaskTitles(newPhone)).toEqual(['Book dentist']);
});

test('says what a failed save left unsaved', async () => {
  const { storage } = await prepareFile(([task]) => [copyRecord(task, { title: 'Pay rent' })]);
  await pressControl('Import');
  storage.setWritesFailing(true);
  await pressControl('Import this file');
  expect(screen.getByText(/^1 item added\. Of these, 1 couldn’t be saved yet/)).toBeOnTheScreen();
});

describe('an export that cannot sync', () => {
  let services;

  beforeEach(async () => {
    services = await openSettings('free');
    await setOffline(services);
    await pressControl('Export my data');
  });

  test('says what the file will lack before it shares anything', () => {
    expect(
      screen.getByText(/will lack anything changed on your other phones since Tuesday/),
    ).toBeOnTheScreen();
    expect(services.files.shareJsonFile).not.toHaveBeenCalled();
  });

  test('can be made anyway', async () => {
    await pressControl('Export anyway');
    expect(services.files.shareJsonFile.mock.lastCall[0].text).toContain('Book dentist');
  });
});
