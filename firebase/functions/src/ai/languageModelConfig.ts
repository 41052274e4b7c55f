import { HttpsError } from 'firebase-functions/https';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createChatCompletionsModel } from './createChatCompletionsModel';
import type { LanguageModel } from './LanguageModel';

const modelUrl = defineString('LANGUAGE_MODEL_URL', {
  default: '',
  description: 'The full URL of a chat-completions endpoint. Empty switches the AI functions off.',
});
const modelName = defineString('LANGUAGE_MODEL_NAME', { default: '', description: 'The model to request.' });
const modelKey = defineSecret('LANGUAGE_MODEL_KEY');

export const modelCallableOptions = { secrets: [modelKey] };

export function createConfiguredModel(): LanguageModel {
  if (modelUrl.value() === '' || modelName.value() === '') {
    throw new HttpsError('failed-precondition', 'LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME must be set');
  }
  return createChatCompletionsModel({
    url: modelUrl.value(),
    modelName: modelName.value(),
    apiKey: modelKey.value(),
  });
}
