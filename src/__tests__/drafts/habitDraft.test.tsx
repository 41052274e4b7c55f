import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { deleteRecord } from '@/repositories/deleteRecord';
import { updateHabit } from '@/repositories/habits';
import { enterText, pressControl } from '@test/support/interactions';
import { writeOnOtherPhone } from '@test/support/otherPhone';
import { disposePhones } from '@test/support/phones';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';

import { seedHabit } from '../habits/seedHabit';

afterEach(disposePhones);

async function readHabit(services) {
  return (await readStoredRecords(services)).listAll('habit')[0];
}

describe('a new habit’s name', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ link: 'habits' });
    await pressControl('New habit');
    await enterText('Name', 'Floss');
  });

  async function relaunchAndOpenSheet() {
    await relaunchApp(services, { link: 'habits' });
    await pressControl('New habit');
  }

  test('stays past midnight', async () => {
    await suspendApp(services, 20 * HOUR_MS);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Floss');
  });

  test('can be saved after process death', async () => {
    await relaunchAndOpenSheet();
    await pressControl('Add habit');
    expect(await readHabit(services)).toMatchObject({ name: 'Floss' });
  });

  test('can be discarded after process death', async () => {
    await relaunchAndOpenSheet();
    await pressControl('Draft, not saved yet. Discard');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('returns on Undo of the discard', async () => {
    await relaunchAndOpenSheet();
    await pressControl('Draft, not saved yet. Discard');
    await pressControl('Undo');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Floss');
  });

  test('leaves no draft once it is saved', async () => {
    await pressControl('Add habit');
    await pressControl('New habit');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('an edit', () => {
  let services;
  async function openSheet() {
    await pressControl('Read, 1-day streak');
    await pressControl('Edit habit');
  }
  beforeEach(async () => {
    const seed = (context) => seedHabit(context, { name: 'Read', checkedDates: ['2027-01-11'] });
    services = await renderApp({ account: 'free', link: 'habits', seed });
    await openSheet();
  });

  test('restores an emptied name', async () => {
    await enterText('Name', '');
    await pressControl('green');
    await pressControl('Save');
    expect(await readHabit(services)).toMatchObject({ name: 'Read', color: 'green' });
  });

  test('saved from a draft keeps another phone’s edit of the other field', async () => {
    const { id } = await readHabit(services);
    await enterText('Name', 'Read a chapter');
    await writeOnOtherPhone(services, (phone) => updateHabit(phone, id, { color: 'green' }));
    await relaunchApp(services, { link: 'habits' });
    await openSheet();
    await pressControl('Save');
    expect(await readHabit(services)).toMatchObject({ name: 'Read a chapter', color: 'green' });
  });

  describe('of a habit that another phone deletes', () => {
    beforeEach(async () => {
      const { id } = await readHabit(services);
      await enterText('Name', 'Read a chapter');
      await writeOnOtherPhone(services, (phone) => deleteRecord(phone, 'habit', id));
    });

    test('can be added as a new habit', async () => {
      await pressControl('Add as a new habit');
      expect(await readHabit(services)).toMatchObject({ name: 'Read a chapter' });
    });

    test('is the draft of a new habit after process death', async () => {
      await relaunchApp(services, { link: 'habits' });
      await pressControl('New habit');
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Read a chapter');
    });
  });
});
