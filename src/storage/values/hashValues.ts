import type { LocalValueEntries } from './createLocalValueStore';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a, 32 bits. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash;
}

/** By key. A later comparison shows which values have changed, without a clock or a copy of their text. */
export function hashValues(entries: LocalValueEntries): Record<string, number> {
  return Object.fromEntries(entries.map(([key, value]) => [key, hashText(JSON.stringify(value ?? null))]));
}
