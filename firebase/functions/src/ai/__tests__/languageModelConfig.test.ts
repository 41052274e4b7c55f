import { createConfiguredModel } from '../languageModelConfig';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['URL', { LANGUAGE_MODEL_NAME: 'stand-in' }],
  ['model name', { LANGUAGE_MODEL_URL: 'http://127.0.0.1/v1/chat/completions' }],
])('an unset %s has no default and is a failed precondition', (_name, environment) => {
  jest.replaceProperty(process, 'env', environment);
  expect(createConfiguredModel).toThrow(expect.objectContaining({ code: 'failed-precondition' }));
});
