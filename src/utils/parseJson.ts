import type { z } from 'zod';

/** Returns undefined if `text` is missing, is not JSON or fails `schema`. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
