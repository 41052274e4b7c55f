import type { z } from 'zod';

export interface Prompt<Reply> {
  /** Names the reply's JSON schema. */
  name: string;
  /** Constant text. Everything that a user wrote belongs in `data`. */
  instructions: string;
  data: object;
  replySchema: z.ZodType<Reply>;
}

export interface LanguageModel {
  /** Resolves with a reply that satisfies `replySchema`, and rejects otherwise. */
  generateReply<Reply>(prompt: Prompt<Reply>): Promise<Reply>;
}
