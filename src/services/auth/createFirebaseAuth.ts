import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth as FirebaseAuth,
  type User,
} from 'firebase/auth';

import type { FirebaseClients } from '../firebase/FirebaseClients';
import type { Auth, AuthUser, Credentials } from './Auth';
import { toAuthError } from './toAuthError';

function toAuthUser({ uid, email }: User): AuthUser {
  return { uid, email: email ?? '' };
}

export function createFirebaseAuth(getClients: () => FirebaseClients): Auth {
  /** The email of the latest sign-in or sign-up, unless it was cancelled. */
  let expectedEmail: string | null = null;

  async function callAuth<Result>(operation: (auth: FirebaseAuth) => Promise<Result>): Promise<Result> {
    try {
      return await operation(getClients().auth);
    } catch (error) {
      throw toAuthError(error);
    }
  }

  function authenticateUser(
    sendRequest: typeof signInWithEmailAndPassword,
    { email, password }: Credentials,
  ): Promise<AuthUser> {
    expectedEmail = email;
    return callAuth(async (auth) => {
      // The SDK cannot abort a request, and a late response would replace the user who has signed in since.
      const unsubscribe = beforeAuthStateChanged(auth, (user) => {
        if (user?.email === email && email !== expectedEmail) throw new Error('The sign-in was cancelled');
      });
      const { user } = await sendRequest(auth, email, password).finally(unsubscribe);
      return toAuthUser(user);
    });
  }

  return {
    signIn: (credentials) => authenticateUser(signInWithEmailAndPassword, credentials),
    signUp: (credentials) => authenticateUser(createUserWithEmailAndPassword, credentials),
    cancelSignIn() {
      expectedEmail = null;
    },
    signOut() {
      expectedEmail = null;
      return callAuth(signOut);
    },
    sendPasswordReset: (email) =>
      callAuth((auth) =>
        sendPasswordResetEmail(auth, email).catch((error: unknown) => {
          // Only a project without email enumeration protection reports an unknown email.
          if (!(error instanceof FirebaseError && error.code === AuthErrorCodes.USER_DELETED)) throw error;
        }),
      ),
    reauthenticate: ({ email, password }) =>
      callAuth(async (auth) => {
        await auth.authStateReady();
        // An expired sign-in leaves no user to reauthenticate.
        await (auth.currentUser
          ? reauthenticateWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password))
          : authenticateUser(signInWithEmailAndPassword, { email, password }));
      }),
    deleteUser: () =>
      callAuth(async ({ currentUser }) => {
        if (!currentUser) throw new Error('deleteUser requires a signed-in user');
        await deleteUser(currentUser);
      }),
    subscribe: (listener) =>
      onAuthStateChanged(getClients().auth, (user) => listener(user && toAuthUser(user))),
  };
}
