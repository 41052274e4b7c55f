import { createInsightRecord } from '@/domain/insights/insightRequests';
import { insightRequestSchema } from '@/contracts/insightProtocol';

import { seedRecord } from './seeds';

/** `startTime` is an ISO date and time, in UTC unless it has an offset. */
export function seedSession(context, startTime, actualMin, fields) {
  const start = Date.parse(startTime.length > 16 ? startTime : `${startTime}Z`);
  const end = start + actualMin * 60_000;
  return seedRecord(context, 'focusSession', {
    plannedMin: actualMin,
    actualMin,
    mode: 'single',
    blockEnabled: false,
    blockedAttempts: 0,
    startedAt: start,
    endedAt: end,
    focusIntervals: [{ start, end }],
    state: 'completed',
    ...fields,
  });
}

/** Answers generateInsight with text that names the period and its minutes, and stores it as the server does. */
export function registerInsightFunction({ backend, clock }) {
  backend.registerFunction('generateInsight', (uid, data) => {
    const request = insightRequestSchema.parse(data);
    const text = `${request.period} ${request.periodStart} had ${request.figures.focusMinutes} minutes`;
    const response = request.period === 'week' ? { text, title: 'Steady Tide' } : { text };
    const { type, id, fields } = createInsightRecord(request, response, clock.getNow());
    backend.writeServerRecord(uid, type, id, fields);
    return response;
  });
}

export function listRequests({ backend }, functionName) {
  return backend.calls.filter(({ name }) => name === functionName).map(({ request }) => request);
}
