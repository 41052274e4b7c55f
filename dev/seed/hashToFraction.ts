import { createHash } from 'node:crypto';

/** A number from 0 to 1 that looks random but depends only on `key`, so a date always gets the same history. */
export function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}
