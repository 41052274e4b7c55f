import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';

import type { LanguageModel, Prompt } from './LanguageModel';
import { toPortableSchema } from './toPortableSchema';

export interface ChatCompletionsSettings {
  url: string;
  modelName: string;
  apiKey: string;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

const identifierSchema = z
  .string()
  .regex(/^[\w.[\]-]{1,100}$/)
  .optional()
  .catch(undefined);
/** Omits `message`, which can quote the request, and with it the user's text. */
const errorBodySchema = z.object({
  error: z.object({ type: identifierSchema, code: identifierSchema, param: identifierSchema }),
});

function createRequestBody(
  modelName: string,
  { name, instructions, data, replySchema, maxOutputTokens }: Prompt<unknown>,
): object {
  return {
    model: modelName,
    max_completion_tokens: maxOutputTokens,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(data) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name, strict: true, schema: toPortableSchema(replySchema) },
    },
  };
}

function parseReply<Reply>({ name, replySchema }: Prompt<Reply>, body: string): Reply {
  const choice = parseJson(body, completionSchema)?.choices[0];
  if (!choice) throw new Error(`The response to "${name}" is not a chat completion`);
  const { message, finish_reason: finishReason } = choice;
  if (finishReason === 'length' || finishReason === 'content_filter') {
    throw new Error(`The reply to "${name}" ended with finish_reason "${finishReason}"`);
  }
  if (message.refusal || !message.content) throw new Error(`The model refused the prompt "${name}"`);
  const reply = parseJson(message.content, replySchema);
  if (!reply) throw new Error(`The reply to "${name}" does not match replySchema`);
  return reply;
}

export function createChatCompletionsModel(settings: ChatCompletionsSettings): LanguageModel {
  return {
    async generateReply(prompt) {
      const response = await fetch(settings.url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${settings.apiKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(createRequestBody(settings.modelName, prompt)),
        signal: AbortSignal.timeout(prompt.timeoutMs),
      });
      const body = await response.text();
      if (!response.ok) {
        const details = JSON.stringify(parseJson(body, errorBodySchema)?.error ?? {});
        throw new Error(`The model endpoint answered with status ${response.status} and error ${details}`);
      }
      return parseReply(prompt, body);
    },
  };
}
