import type { z } from 'zod';

export interface Prompt<Reply> {
  /** Names the reply's JSON schema. */
  name: string;
  /** Constant text. Everything that a user wrote belongs in `data`. */
  instructions: string;
  data: object;
  replySchema: z.ZodType<Reply>;
  maxOutputTokens: number;
  /** Covers the response body too. */
  timeoutMs: number;
}

export interface LanguageModel {
  /** Resolves with a reply that satisfies `replySchema`, and rejects otherwise. No error holds text of the prompt or the reply. */
  generateReply<Reply>(prompt: Prompt<Reply>): Promise<Reply>;
}
