import { HttpsError } from 'firebase-functions/https';
import { defineSecret, defineString } from 'firebase-functions/params';
import { AI_TIMEOUT_MS } from '@/contracts/aiSchedule';

import { createChatCompletionsModel } from './createChatCompletionsModel';
import type { LanguageModel } from './LanguageModel';

/** Leaves 3 s of the app's timeout for the network and Firestore. */
const MODEL_TIMEOUT_MS = AI_TIMEOUT_MS - 3000;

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
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}
