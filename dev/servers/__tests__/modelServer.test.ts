import { createInsightRequest, createScheduleRequest, getTestTime } from '@test/fixtures/aiRequests';

import { composeInsight } from '../../../firebase/functions/src/ai/composeInsight';
import { createChatCompletionsModel } from '../../../firebase/functions/src/ai/createChatCompletionsModel';
import { proposeSchedule } from '../../../firebase/functions/src/ai/proposeSchedule';
import { startModelServer } from '../modelServer';

let server, url, model;

beforeAll(async () => {
  server = await startModelServer({ port: 0 });
  url = `http://127.0.0.1:${server.address().port}/v1/chat/completions`;
  model = createChatCompletionsModel({ url, modelName: 'stand-in', apiKey: 'unused' });
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

test('the stand-in places the tasks of the request in its windows', async () => {
  expect(await proposeSchedule(model, createScheduleRequest())).toEqual([
    { taskId: 'task-a', start: getTestTime('09:00'), end: getTestTime('10:00') },
    { taskId: 'task-b', start: getTestTime('11:00'), end: getTestTime('11:30') },
  ]);
});

test('the stand-in writes a week from the figures of the request', async () => {
  expect(await composeInsight(model, createInsightRequest())).toEqual({
    title: 'The Morning Finisher',
    text: expect.stringContaining('1h 15m, most of all around 10:00'),
  });
});

test.each([
  ['a portable schema', {}, 200],
  ['$schema', { $schema: 'draft' }, 400],
  ['a length bound', { properties: { text: { type: 'string', maxLength: 40 } } }, 400],
  ['an optional property', { required: [] }, 400],
  ['additional properties', { additionalProperties: true }, 400],
])('the stand-in answers %s with its status', async (_name, overrides, expectedStatus) => {
  const properties = { text: { type: 'string' } };
  const schema = {
    type: 'object',
    properties,
    required: ['text'],
    additionalProperties: false,
    ...overrides,
  };
  const body = JSON.stringify({
    model: 'stand-in',
    max_completion_tokens: 500,
    messages: [
      { role: 'system', content: '' },
      { role: 'user', content: JSON.stringify(createInsightRequest()) },
    ],
    response_format: { type: 'json_schema', json_schema: { name: 'insight', strict: true, schema } },
  });
  expect((await fetch(url, { method: 'POST', body })).status).toBe(expectedStatus);
});
