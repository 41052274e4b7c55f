import { readReleaseSettings } from '@/services/readReleaseSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_OPERATOR_NAME: 'name',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'email',
  EXPO_PUBLIC_MODEL_PROVIDER: 'provider',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

test('reads the settings from the environment', () => {
  expect(readReleaseSettings()).toEqual({
    firebaseSettings: { apiKey: 'key', projectId: 'project', appId: 'app' },
    operator: { name: 'name', contactEmail: 'email', modelProvider: 'provider' },
  });
});

test.each(Object.keys(VARIABLES))('names %s when it is missing', (name) => {
  delete process.env[name];

  expect(readReleaseSettings).toThrow(`${name} is not set`);
});

test('names every missing variable in one error', () => {
  for (const name of Object.keys(VARIABLES)) delete process.env[name];

  expect(readReleaseSettings).toThrow(/API_KEY.*PROJECT_ID.*APP_ID/);
});
