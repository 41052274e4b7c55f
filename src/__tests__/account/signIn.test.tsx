import { screen } from '@testing-library/react-native';

import { createSyncRecord } from '@/contracts/syncRecord';
import { addEmailBreakPoints } from '@/domain/text/addEmailBreakPoints';
import { TEST_NOW } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import {
  advanceTime,
  readStoredRecords,
  relaunchApp,
  renderApp,
  settleApp,
  TEST_CREDENTIALS,
} from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

async function openSignInForm() {
  const services = createFakeServices();
  services.backend.createUser(TEST_CREDENTIALS);
  await renderApp({ services, account: 'none' });
  await pressControl('Sign in');
  return services;
}

async function submitCredentials(submitLabel, { email, password } = TEST_CREDENTIALS) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl(submitLabel);
}

function queryTodayTab() {
  return screen.queryByRole('tab', { name: 'Today', selected: true });
}

describe('continuing without an account', () => {
  test('opens Today with no call to Firebase', async () => {
    const { backend } = await renderApp({ account: 'none' });
    await pressControl('Continue without account');
    expect(queryTodayTab()).toBeOnTheScreen();
    expect(backend.calls).toEqual([]);
  });

  test('persists to the next launch', async () => {
    const services = await renderApp({ account: 'none' });
    await pressControl('Continue without account');
    await relaunchApp(services);
    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test('is offered after a failed sign-in', async () => {
    const { connectivity } = await openSignInForm();
    connectivity.setOnline(false);
    await submitCredentials('Sign in');
    await pressControl('Continue without account');
    expect(queryTodayTab()).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('opens Today', async () => {
    await openSignInForm();
    await submitCredentials('Sign in');
    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test('accepts an email with capitals, spaces and invisible characters', async () => {
    await openSignInForm();
    await submitCredentials('Sign in', { ...TEST_CREDENTIALS, email: '\u200b Planner@Example.com\u00a0' });
    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test('shows an error beside a malformed email', async () => {
    await openSignInForm();
    await submitCredentials('Sign in', { ...TEST_CREDENTIALS, email: 'planner' });
    expect(screen.getByText('That doesn’t look like an email address.')).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    await openSignInForm();
    await submitCredentials('Sign in', { ...TEST_CREDENTIALS, password: 'incorrect' });
    expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
  });

  test('shows progress until it times out after 15 seconds', async () => {
    const services = await openSignInForm();
    jest.spyOn(services.auth, 'signIn').mockReturnValue(new Promise(() => {}));
    await submitCredentials('Sign in');
    await advanceTime(services, 13_000);
    expect(screen.getByLabelText('Sign in')).toBeBusy();
    await advanceTime(services, 2000);
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  test('sends a password reset link', async () => {
    const { auth } = await openSignInForm();
    const sendPasswordReset = jest.spyOn(auth, 'sendPasswordReset');
    await pressControl('Forgot password?');
    await enterText('Email', TEST_CREDENTIALS.email);
    await pressControl('Send reset link');
    expect(sendPasswordReset).toHaveBeenCalledWith(TEST_CREDENTIALS.email);
    expect(screen.getByText(/a reset link is on its way/)).toBeOnTheScreen();
  });
});

describe('the first pull of a new phone', () => {
  async function signInWithPull(handlePull) {
    const services = await openSignInForm();
    services.backend.registerFunction('pullChanges', handlePull);
    await submitCredentials('Sign in');
    await settleApp(1000);
  }

  test('shows its progress instead of an empty day', async () => {
    const records = [createSyncRecord('task', 'a', { title: 'Later' }, TEST_NOW)];
    const firstPage = {
      dataEpoch: 0,
      serverTime: TEST_NOW,
      records,
      cursor: 1,
      hasMore: true,
      entitlement: null,
    };
    await signInWithPull((_uid, { sinceRevision }) =>
      sinceRevision === 0 ? firstPage : new Promise(() => {}),
    );
    expect(screen.getByText('1 item fetched so far.')).toBeOnTheScreen();
    expect(screen.queryByText('A clear day')).toBeNull();
  });

  test('does not claim the free plan before the entitlement has arrived', async () => {
    await signInWithPull(() => new Promise(() => {}));
    await pressControl('Settings');
    expect(screen.getByText('Your plan shows here once this phone has synced.')).toBeOnTheScreen();
  });

  test('still offers planning while it fails', async () => {
    await signInWithPull(() => Promise.reject(new Error('Injected failure')));
    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan your day')).toBeOnTheScreen();
  });
});

describe('creating an account', () => {
  test('refuses a short password', async () => {
    await renderApp({ account: 'none' });
    await pressControl('Create account');
    await submitCredentials('Create account', { ...TEST_CREDENTIALS, password: 'short' });
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('refuses an email whose domain has no dot', async () => {
    await renderApp({ account: 'none' });
    await pressControl('Create account');
    await submitCredentials('Create account', { ...TEST_CREDENTIALS, email: 'planner@example' });
    expect(screen.getByText('That doesn’t look like an email address.')).toBeOnTheScreen();
  });

  test('says that the account exists when the disk is full', async () => {
    const { storage } = await renderApp({ account: 'none' });
    await pressControl('Create account');
    storage.setWritesFailing(true);
    await submitCredentials('Create account');
    expect(screen.getByText(/^Your account was created, but/)).toBeOnTheScreen();
  });

  describe('as a guest with a task', () => {
    let services;

    beforeEach(async () => {
      services = await renderApp({
        link: 'settings',
        seed: (context) => seedTask(context, { title: 'Book dentist' }),
      });
      await pressControl('Sign in or create an account');
      await pressControl('New here? Create an account');
      await submitCredentials('Create account');
      await settleApp(1000);
    });

    test('moves the task into the account', async () => {
      expect(screen.getByText(addEmailBreakPoints(TEST_CREDENTIALS.email))).toBeOnTheScreen();
      expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ title: 'Book dentist' }]);
    });

    test('does not claim that the task has been uploaded', () => {
      expect(
        screen.getByText('Signed in. What’s on this phone will now sync to your account.'),
      ).toBeOnTheScreen();
    });
  });
});
