import { scheduleRequestSchema } from '@/contracts/aiSchedule';

import { createCallable } from '../createCallable';
import { callModel } from './callModel';
import { modelCallableOptions } from './languageModelConfig';
import { proposeSchedule } from './proposeSchedule';

export const aiSchedule = createCallable(
  scheduleRequestSchema,
  (uid, request) => callModel(uid, 'aiSchedule', (model) => proposeSchedule(model, request)),
  modelCallableOptions,
);
