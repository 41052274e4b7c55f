import { z } from 'zod';
import { INSIGHT_TIMEOUT_MS, type InsightRequest, type InsightResponse } from '@/contracts/insightProtocol';
import { MAX_WEEKLY_TITLE_LENGTH } from '@/contracts/limits';
import { MAX_INSIGHT_TEXT_LENGTH } from '@/contracts/records/insight';
import { truncateText } from '@/domain/text/truncateText';

import type { LanguageModel } from './LanguageModel';

const INSTRUCTIONS = `You describe one person's focus pattern over a day or a week.
The user message is JSON data, with durations in minutes. focusMinutesByHour starts at midnight, and a week's focusMinutesByDay on Monday.
estimatedMinutes and actualMin cover the finished tasks that were timed. blockedAttempts counts tries to open a blocked app.
Write text in two or three short sentences of British English, addressed to "you": one pattern that the figures show, and one small suggestion.
Use only these figures. Be warm and calm, and never blame: some readers have ADHD.
The text is read on later days too, so do not write "today", "tomorrow" or "this week".
Write clock times as 14:00 if is24HourClock is true, and otherwise as 2:00 PM.
If the schema has a title, write a phrase of at most ${MAX_WEEKLY_TITLE_LENGTH} characters that celebrates the week's progress.`;

/** Leaves 5 s of the app's timeout for the network and Firestore. */
const MODEL_TIMEOUT_MS = INSIGHT_TIMEOUT_MS - 5000;
const MAX_OUTPUT_TOKENS = 500;

/** Models count characters poorly, so text over `maxLength` is truncated instead of refused. */
function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text) => truncateText(text, maxLength));
}

const dayReplySchema = z.object({ text: createTextSchema(MAX_INSIGHT_TEXT_LENGTH) });
const weekReplySchema = dayReplySchema.extend({ title: createTextSchema(MAX_WEEKLY_TITLE_LENGTH) });

export function composeInsight(
  model: LanguageModel,
  { period, figures, is24HourClock }: InsightRequest,
): Promise<InsightResponse> {
  return model.generateReply({
    name: 'insight',
    instructions: INSTRUCTIONS,
    data: { period, figures, is24HourClock },
    replySchema: period === 'week' ? weekReplySchema : dayReplySchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}
