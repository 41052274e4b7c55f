import type { ErrorLogEntry } from './ErrorLog';

const MAX_STACK_FRAME_COUNT = 8;
/** Matches `at functionName (path:line:column)`, as Hermes prints a frame. */
const STACK_FRAME_PATTERN = /^\s+at (.+?) \(.*:(\d+:\d+)\)$/gm;
/** Matches constants such as `ERR_NO_ACCESS` and `auth/internal-error`. */
const ERROR_CODE_PATTERN = /^[\w/-]{1,60}$/;

/** A stack starts with the message, which can imitate a frame, so only the text after it is parsed. */
function listStackFrames({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  return [...stack.slice(messageIndex + message.length).matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_STACK_FRAME_COUNT)
    .map(([, functionName, position]) => `${functionName} ${position}`);
}

function getErrorCode(error: Error): string | undefined {
  const code = 'code' in error ? error.code : undefined;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

/** Returns only the parts of `error` that the code determines. A wrapper is described by its cause. */
export function describeError(error: unknown): Pick<ErrorLogEntry, 'name' | 'code' | 'stackFrames'> {
  if (!(error instanceof Error)) return { name: typeof error, stackFrames: [] };
  if (error.cause instanceof Error) return describeError(error.cause);
  return { name: error.name, code: getErrorCode(error), stackFrames: listStackFrames(error) };
}
