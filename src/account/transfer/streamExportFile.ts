import { JSONParser, TokenType } from '@streamparser/json';

import type { PickedFile } from '@/services/files/Files';
import { yieldToEventLoop } from '@/utils/forEachSlice';

import { throwIfAborted, type ProgressOptions } from './DataTransfer';

/** Even, so that a chunk holds whole UTF-16 code units. */
const CHUNK_BYTES = 4096;
/** A slice is bounded by time, because parsing is several times slower while the garbage collector marks. */
const SLICE_DURATION_MS = 8;

interface StreamedFile {
  /** The top-level values that were read, apart from the records. */
  header: Record<string, unknown>;
  hasRecordsArray: boolean;
  syntaxError: Error | null;
}

/** Windows PowerShell, and Notepad's "Unicode", save UTF-16 with this byte order mark. */
function isUtf16(firstChunk: Uint8Array): boolean {
  return firstChunk[0] === 0xff && firstChunk[1] === 0xfe;
}

/** Expo's TextDecoder reads only UTF-8. */
function decodeUtf16(chunk: Uint8Array): string {
  return String.fromCharCode(...new Uint16Array(chunk.slice().buffer, 0, Math.floor(chunk.length / 2)));
}

/** Parses `file` in chunks, in any layout and key order, and passes each element of `records` to `onRecord`. */
export async function streamExportFile(
  file: PickedFile,
  onRecord: (value: unknown, index: number) => void,
  { onProgress, signal }: ProgressOptions,
): Promise<StreamedFile> {
  const result: StreamedFile = { header: {}, hasRecordsArray: false, syntaxError: null };
  const parser = new JSONParser({
    paths: ['$.format', '$.version', '$.blockRules', '$.records.*'],
    keepStack: false,
  });
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) result.header[String(key)] = value;
    else onRecord(value, Number(key));
  };
  // An empty array emits no value. Selecting `$.records` would keep every element in memory.
  let lastString: unknown;
  parser.onToken = ({ token, value }) => {
    if (token === TokenType.STRING) lastString = value;
    else if (token === TokenType.LEFT_BRACKET && lastString === 'records') result.hasRecordsArray = true;
  };
  parser.onError = (error) => {
    result.syntaxError ??= error;
  };

  let isUtf16File = false;
  let sliceStartedAt = performance.now();
  for (let offset = 0; offset < file.sizeBytes && !result.syntaxError; offset += CHUNK_BYTES) {
    if (performance.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartedAt = performance.now();
    }
    throwIfAborted(signal);
    const chunk = await file.readBytes(offset, CHUNK_BYTES);
    if (offset === 0) isUtf16File = isUtf16(chunk);
    parser.write(isUtf16File ? decodeUtf16(chunk) : chunk);
    onProgress?.((offset + chunk.length) / file.sizeBytes);
  }
  if (!parser.isEnded) parser.end();
  return result;
}
