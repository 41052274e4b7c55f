import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

/** At most 300 KB in UTF-8, well below the 2 MB that Android can read from one row. */
const MAX_CHUNK_LENGTH = 100_000;

/** Stored in place of a long text. Writes alternate between two slots, so a crash leaves the old text intact. */
const headerSchema = z.strictObject({ slot: z.literal([0, 1]), chunkCount: z.int().min(1) });

type Header = z.infer<typeof headerSchema>;

export interface ChunkedValue {
  read(): Promise<string | null>;
  /** Call `read` first. */
  write(text: string): Promise<void>;
}

function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage encodes each chunk as UTF-8, which destroys half of a surrogate pair.
    if (isLowSurrogate(text.charCodeAt(end))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** A text of any length under `key`, replaced atomically. */
export function createChunkedValue(storage: KeyValueStorage, key: string): ChunkedValue {
  let storedHeader: Header | undefined;

  const getChunkKey = (slot: number, index: number): string => `${key}-chunk-${slot}-${index}`;
  const listChunkKeys = ({ slot, chunkCount }: Header): string[] =>
    Array.from({ length: chunkCount }, (_, index) => getChunkKey(slot, index));

  async function writeChunks(text: string): Promise<Header> {
    const slot = storedHeader?.slot === 0 ? 1 : 0;
    const chunks = splitText(text);
    await storage.multiSet(chunks.map((chunk, index) => [getChunkKey(slot, index), chunk]));
    return { slot, chunkCount: chunks.length };
  }

  return {
    async read() {
      const text = await storage.getItem(key);
      storedHeader = parseJson(text, headerSchema);
      if (!storedHeader) return text;
      const chunkKeys = listChunkKeys(storedHeader);
      const chunksByKey = new Map(await storage.multiGet(chunkKeys));
      return chunkKeys.map((chunkKey) => chunksByKey.get(chunkKey)).join('');
    },

    async write(text) {
      const previousHeader = storedHeader;
      const header = text.length > MAX_CHUNK_LENGTH ? await writeChunks(text) : undefined;
      await storage.setItem(key, header ? JSON.stringify(header) : text);
      storedHeader = header;
      if (previousHeader) await storage.multiRemove(listChunkKeys(previousHeader));
    },
  };
}
