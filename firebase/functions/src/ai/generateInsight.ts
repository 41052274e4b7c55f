import { HttpsError } from 'firebase-functions/https';
import { insightRequestSchema, type InsightResponse } from '@/contracts/insightProtocol';
import { createInsightRecord } from '@/domain/insights/insightRequests';

import { createCallable } from '../createCallable';
import { writeServerRecord } from '../store/records';
import { readSyncState } from '../store/syncState';
import { callModel } from './callModel';
import { composeInsight } from './composeInsight';
import { modelCallableOptions } from './languageModelConfig';

export const generateInsight = createCallable(
  insightRequestSchema,
  async (uid, request): Promise<InsightResponse> => {
    if (request.figures.sessionCount === 0) throw new HttpsError('invalid-argument', 'Not enough data');
    // Read before the model call, so that an insight cannot outlive a Delete data that runs meanwhile.
    const { dataEpoch } = await readSyncState(uid);
    const response = await callModel(uid, 'generateInsight', (model) => composeInsight(model, request));
    await writeServerRecord(uid, dataEpoch, createInsightRecord(request, response, Date.now()));
    return response;
  },
  modelCallableOptions,
);
