import type { Server } from 'node:http';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../emulators/emulatorProjects';
import { computeInsightReply } from './computeInsightReply';
import { computeScheduleReply } from './computeScheduleReply';
import { startJsonServer } from './startJsonServer';

const REPLY_FUNCTIONS = { schedule: computeScheduleReply, insight: computeInsightReply };

const CHARACTERS_PER_TOKEN = 3;

/** Strict mode's rules, with only the keywords that every endpoint accepts. */
const nodeSchema: z.ZodType = z.lazy(() =>
  z.union([
    z.strictObject({ type: z.enum(['string', 'integer', 'number', 'boolean']) }),
    z.strictObject({ type: z.literal('array'), items: nodeSchema }),
    objectNodeSchema,
  ]),
);
const objectNodeSchema = z
  .strictObject({
    type: z.literal('object'),
    properties: z.record(z.string(), nodeSchema),
    required: z.array(z.string()),
    additionalProperties: z.literal(false),
  })
  .refine(
    ({ properties, required }) => Object.keys(properties).every((name) => required.includes(name)),
    'required must list every property',
  );

const requestSchema = z.strictObject({
  model: z.string().min(1),
  max_completion_tokens: z.int().positive(),
  messages: z.tuple([
    z.strictObject({ role: z.literal('system'), content: z.string() }),
    z.strictObject({ role: z.literal('user'), content: z.string() }),
  ]),
  response_format: z.strictObject({
    type: z.literal('json_schema'),
    json_schema: z.strictObject({
      name: z.enum(['schedule', 'insight']),
      strict: z.literal(true),
      schema: objectNodeSchema,
    }),
  }),
});

function createCompletion(body: unknown): object {
  const request = requestSchema.parse(body);
  const computeReply = REPLY_FUNCTIONS[request.response_format.json_schema.name];
  const content = JSON.stringify(computeReply(JSON.parse(request.messages[1].content)));
  const maxLength = request.max_completion_tokens * CHARACTERS_PER_TOKEN;
  const message = { role: 'assistant', content: content.slice(0, maxLength) };
  const finishReason = content.length > maxLength ? 'length' : 'stop';
  return { object: 'chat.completion', choices: [{ index: 0, message, finish_reason: finishReason }] };
}

/** A chat-completions endpoint with no model behind it: fixed rules compute each reply from the request. */
export function startModelServer({ port }: { port: number }): Promise<Server> {
  return startJsonServer(LOOPBACK_HOST, port, { '/v1/chat/completions': createCompletion });
}
