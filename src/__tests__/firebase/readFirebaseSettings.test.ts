import { readFirebaseSettings } from '@/services/firebase/readFirebaseSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

test('reads the settings from the environment', () => {
  expect(readFirebaseSettings()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

test.each(Object.keys(VARIABLES))('names %s when it is missing', (name) => {
  delete process.env[name];

  expect(readFirebaseSettings).toThrow(`${name} is not set`);
});

test('names every missing variable in one error', () => {
  for (const name of Object.keys(VARIABLES)) delete process.env[name];

  expect(readFirebaseSettings).toThrow(/API_KEY.*PROJECT_ID.*APP_ID/);
});
