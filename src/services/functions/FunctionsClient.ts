export type FunctionName =
  | 'pushChanges'
  | 'pullChanges'
  | 'deleteAccountData'
  | 'getDeletionReceipt'
  | 'getAccountStatus'
  | 'aiSchedule'
  | 'generateInsight';

/** The callable protocol's status names. A network failure is `unavailable`. */
export type FunctionErrorCode =
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-argument'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'deadline-exceeded'
  | 'unavailable'
  | 'internal';

export class FunctionError extends Error {
  constructor(
    readonly code: FunctionErrorCode,
    message: string,
    readonly details?: unknown,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface CallOptions {
  /**
   * The call fails as `unauthenticated` if another user is signed in, so data never crosses accounts. Null for a
   * function that needs no sign-in.
   */
  uid: string | null;
  timeoutMs: number;
}

export interface FunctionsClient {
  /** Rejects with FunctionError. */
  callFunction<Response>(name: FunctionName, request: unknown, options: CallOptions): Promise<Response>;
}
