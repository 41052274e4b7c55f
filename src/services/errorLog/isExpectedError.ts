import { AuthError } from '../auth/Auth';
import { BillingError } from '../billing/Billing';
import { FunctionError, type FunctionErrorCode } from '../functions/FunctionsClient';

const UNEXPECTED_FUNCTION_CODES: FunctionErrorCode[] = ['internal', 'invalid-argument'];

/** True for an outcome that a screen explains, such as a wrong password or a missing connection. */
export function isExpectedError(error: unknown): boolean {
  if (error instanceof AuthError && error.cause instanceof FunctionError) return isExpectedError(error.cause);
  if (error instanceof AuthError) return error.code !== 'unknown' && error.code !== 'storageFailed';
  if (error instanceof BillingError) return error.code !== 'failed';
  return error instanceof FunctionError && !UNEXPECTED_FUNCTION_CODES.includes(error.code);
}
