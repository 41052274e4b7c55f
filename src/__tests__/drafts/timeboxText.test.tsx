import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { removeTimebox } from '@/repositories/timeboxEdits';
import { enterText, pressControl } from '@test/support/interactions';
import { writeOnOtherPhone } from '@test/support/otherPhone';
import { disposePhones } from '@test/support/phones';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedTimebox } from '@test/support/seeds';

const LINK = 'plan?step=timebox';

let services;
beforeEach(async () => {
  const seed = (context) => seedTimebox(context, { id: 'lunch', title: 'Lunch', time: '12:00' });
  services = await renderApp({ account: 'free', link: LINK, seed });
});
afterEach(disposePhones);

describe('a rename', () => {
  beforeEach(async () => {
    await pressControl(/^Lunch, 12:00/);
    await pressControl('Rename');
    await enterText('Name', 'Team lunch');
  });

  async function readTitle() {
    return (await readStoredRecords(services)).getRecord('timebox', 'lunch').title;
  }

  test('survives process death', async () => {
    await relaunchApp(services, { link: LINK });
    expect(screen.getByLabelText(/^Team lunch, 12:00/)).toBeOnTheScreen();
  });

  test('survives midnight', async () => {
    await suspendApp(services, 20 * HOUR_MS);
    expect(await readTitle()).toBe('Team lunch');
  });

  test('that is emptied restores the old name', async () => {
    await enterText('Name', '');
    expect(await readTitle()).toBe('Lunch');
  });

  test('can be restored after another phone removes the timebox', async () => {
    await writeOnOtherPhone(services, (phone) => removeTimebox(phone, 'lunch'));
    await pressControl('Restore');
    expect(await readTitle()).toBe('Team lunch');
  });
});

describe('a new timebox’s name after process death', () => {
  beforeEach(async () => {
    await pressControl(/^Add at 09:00/);
    await enterText('New task', 'Book dentist');
    await relaunchApp(services, { link: LINK });
    await pressControl(/^Add at 09:00/);
  });

  test('is kept', () => {
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Book dentist');
  });

  test('can be discarded', async () => {
    await pressControl('Draft, not saved yet. Discard');
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
  });
});
