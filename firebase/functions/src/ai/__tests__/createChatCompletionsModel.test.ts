import { createInsightRequest } from '@test/fixtures/aiRequests';

import { composeInsight } from '../composeInsight';
import { createChatCompletionsModel } from '../createChatCompletionsModel';

afterEach(() => jest.restoreAllMocks());

function requestInsight(body, status = 200) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(JSON.stringify(body), { status }));
  const model = createChatCompletionsModel({ url: 'unused', modelName: 'unused', apiKey: 'unused' });
  return composeInsight(model, createInsightRequest());
}

function createCompletion(content, finishReason = 'stop') {
  return { choices: [{ message: { content }, finish_reason: finishReason }] };
}

test.each(['length', 'content_filter'])('a reply that ends with %s is refused', async (finishReason) => {
  const content = JSON.stringify({ text: 'Good', title: 'Steady' });
  await expect(requestInsight(createCompletion(content, finishReason))).rejects.toThrow(finishReason);
});

test('an error response is described without its message', async () => {
  const error = { type: 'invalid_request_error', param: 'response_format', code: null, message: 'Private' };
  await expect(requestInsight({ error }, 400)).rejects.toMatchObject({
    message: expect.stringMatching(
      /400 and error {"type":"invalid_request_error","param":"response_format"}$/,
    ),
  });
});

test('a malformed reply is not quoted', async () => {
  await expect(requestInsight(createCompletion('Private'))).rejects.toMatchObject({
    message: 'The reply to "insight" does not match replySchema',
  });
});

test('a title of 41 characters is shortened at a word', async () => {
  const content = JSON.stringify({ text: 'Good', title: 'The steady and patient morning finishers!' });
  expect(await requestInsight(createCompletion(content))).toEqual({
    text: 'Good',
    title: 'The steady and patient morning…',
  });
});
