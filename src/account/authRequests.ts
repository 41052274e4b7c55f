import { withTimeout } from '@/utils/withTimeout';
import { AuthError } from '@/services/auth/Auth';
import { FunctionError } from '@/services/functions/FunctionsClient';

export const AUTH_TIMEOUT_MS = 15_000;

/** The request itself cannot be cancelled, and may still succeed. */
export function applyAuthTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, AUTH_TIMEOUT_MS, () => new AuthError('timeout'));
}

export function toSignInError(error: unknown): AuthError {
  if (error instanceof AuthError) return error;
  return new AuthError(error instanceof FunctionError ? 'network' : 'unknown', { cause: error });
}
