import { z } from 'zod';

import type { LanguageModel, Prompt } from './LanguageModel';

export interface ChatCompletionsSettings {
  url: string;
  modelName: string;
  apiKey: string;
  /** Covers the response body too. */
  timeoutMs: number;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

function createRequestBody(
  modelName: string,
  { name, instructions, data, replySchema }: Prompt<unknown>,
): object {
  return {
    model: modelName,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(data) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name, strict: true, schema: z.toJSONSchema(replySchema) },
    },
  };
}

export function createChatCompletionsModel(settings: ChatCompletionsSettings): LanguageModel {
  return {
    async generateReply(prompt) {
      const response = await fetch(settings.url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${settings.apiKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(createRequestBody(settings.modelName, prompt)),
        signal: AbortSignal.timeout(settings.timeoutMs),
      });
      if (!response.ok) throw new Error(`The model endpoint answered with status ${response.status}`);
      const { content, refusal } = completionSchema.parse(await response.json()).choices[0].message;
      if (refusal || !content) throw new Error(`The model refused the prompt "${prompt.name}"`);
      return prompt.replySchema.parse(JSON.parse(content));
    },
  };
}
