import type { Server } from 'node:http';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../emulators/emulatorProjects';
import { computeInsightReply } from './computeInsightReply';
import { computeScheduleReply } from './computeScheduleReply';
import { startJsonServer } from './startJsonServer';

const REPLY_FUNCTIONS = { schedule: computeScheduleReply, insight: computeInsightReply };

const messageSchema = z.object({ content: z.string() });
const requestSchema = z.object({
  messages: z.tuple([messageSchema, messageSchema]),
  response_format: z.object({ json_schema: z.object({ name: z.enum(['schedule', 'insight']) }) }),
});

function createCompletion(body: unknown): object {
  const { messages, response_format: responseFormat } = requestSchema.parse(body);
  const reply = REPLY_FUNCTIONS[responseFormat.json_schema.name](JSON.parse(messages[1].content));
  const message = { role: 'assistant', content: JSON.stringify(reply) };
  return { object: 'chat.completion', choices: [{ index: 0, message, finish_reason: 'stop' }] };
}

/** A chat-completions endpoint with no model behind it: fixed rules compute each reply from the request. */
export function startModelServer({ port }: { port: number }): Promise<Server> {
  return startJsonServer(LOOPBACK_HOST, port, { '/v1/chat/completions': createCompletion });
}
