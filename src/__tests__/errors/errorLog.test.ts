import { AuthError } from '@/services/auth/Auth';
import { BillingError } from '@/services/billing/Billing';
import { createErrorLog } from '@/services/errorLog/createErrorLog';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { createFakeClock } from '@test/fakes/createFakeClock';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

let storage, clock, log;

beforeEach(() => {
  storage = createFakeStorage();
  clock = createFakeClock();
  log = createErrorLog(storage, clock);
});

const listSources = async () => (await log.readErrorLog()).map(({ source }) => source);

test('an entry has the time, the source, the name, the code and the stack frames of a Hermes error', async () => {
  const error = Object.assign(new TypeError('No title'), {
    code: 'ERR_TITLE',
    stack: 'TypeError: No title\n    at readTitle (address at /data/app/index.android.bundle:1:5204)',
  });
  log.reportError(error, 'launch');

  expect(await log.readErrorLog()).toEqual([
    {
      occurredAt: clock.getNow(),
      source: 'launch',
      name: 'TypeError',
      code: 'ERR_TITLE',
      stackFrames: ['readTitle 1:5204'],
      occurrenceCount: 1,
    },
  ]);
});

test.each([
  ['a message', new Error('Cannot parse "Call the dentist"')],
  ['a message that imitates a stack frame', new Error('Cannot parse\n    at dentist (Monday:10:30)')],
  [
    'a replaced message',
    Object.assign(new Error(), { stack: 'Error:\n at dentist (a:1:2)', message: 'Other' }),
  ],
  ['a cause', new Error('Save failed', { cause: new Error('dentist') })],
  ['a code', Object.assign(new Error(), { code: 'Call the dentist' })],
  ['a thrown string', 'Call the dentist'],
  ['a thrown object', { name: 'dentist', message: 'dentist' }],
])('user text in %s is not logged', async (_description, error) => {
  log.reportError(error);

  expect(await log.readErrorLog()).toHaveLength(1);
  expect([...storage.values.values()].join()).not.toContain('dentist');
});

test('a wrapped error is logged as its cause', async () => {
  log.reportError(new AuthError('unknown', { cause: new RangeError() }));

  expect(await log.readErrorLog()).toMatchObject([{ name: 'RangeError' }]);
});

test.each([
  new AuthError('invalidCredentials'),
  new BillingError('cancelled'),
  new FunctionError('unavailable', 'No response'),
])('the expected error "%s" is not logged', async (error) => {
  log.reportError(error);

  expect(await log.readErrorLog()).toEqual([]);
});

test('repeats of an error share one entry', async () => {
  const error = new Error();
  for (const source of ['save', 'load', 'save']) log.reportError(error, source);

  expect(await log.readErrorLog()).toMatchObject([
    { source: 'load', occurrenceCount: 1 },
    { source: 'save', occurrenceCount: 2 },
  ]);
});

test('only the latest 50 entries are kept', async () => {
  const sources = Array.from({ length: 60 }, (_, index) => `source${index}`);
  for (const source of sources) log.reportError(new Error(), source);

  expect(await listSources()).toEqual(sources.slice(10));
});

test('entries survive a restart', async () => {
  log.reportError(new Error(), 'beforeRestart');
  await log.readErrorLog();
  log = createErrorLog(storage, clock);
  log.reportError(new Error(), 'afterRestart');

  expect(await listSources()).toEqual(['beforeRestart', 'afterRestart']);
});

test('entries are readable while storage fails', async () => {
  storage.setReadsFailing(true);
  log.reportError(new Error(), 'launch');

  expect(await listSources()).toEqual(['launch']);
});

test('an entry that could not be saved is saved with the next', async () => {
  storage.setWritesFailing(true);
  log.reportError(new Error(), 'first');
  await log.readErrorLog();
  storage.setWritesFailing(false);
  log.reportError(new Error(), 'second');
  await log.readErrorLog();
  log = createErrorLog(storage, clock);

  expect(await listSources()).toEqual(['first', 'second']);
});
