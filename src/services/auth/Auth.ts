import { withTimeout } from '@/utils/withTimeout';

export interface AuthUser {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export type AuthErrorCode =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'userDisabled'
  | 'tooManyRequests'
  | 'network'
  | 'timeout'
  /** The server accepted the credentials, and the device's storage failed. */
  | 'storageFailed'
  | 'unknown';

export class AuthError extends Error {
  constructor(
    readonly code: AuthErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Authentication failed with code "${code}"`, options);
  }
}

/** Firebase is initialized by the first call, so a guest makes none. Methods reject with AuthError. */
export interface Auth {
  signIn(credentials: Credentials): Promise<AuthUser>;
  signUp(credentials: Credentials): Promise<AuthUser>;
  /** A sign-in or sign-up that is in flight can no longer change the signed-in user. */
  cancelSignIn(): void;
  signOut(): Promise<void>;
  /** Also resolves for an `email` without an account. */
  sendPasswordReset(email: string): Promise<void>;
  reauthenticate(credentials: Credentials): Promise<void>;
  deleteUser(): Promise<void>;
  /** Reports null when the sign-in has expired or was revoked. */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
}

export const AUTH_TIMEOUT_MS = 15_000;

/** The request itself cannot be cancelled, and may still succeed. */
export function applyAuthTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, AUTH_TIMEOUT_MS, () => new AuthError('timeout'));
}
