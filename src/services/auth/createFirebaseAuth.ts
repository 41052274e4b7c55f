import {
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
import type { Auth, AuthUser } from './Auth';
import { toAuthError } from './toAuthError';

function toAuthUser({ uid, email }: User): AuthUser {
  return { uid, email: email ?? '' };
}

export function createFirebaseAuth(getClients: () => FirebaseClients): Auth {
  async function callAuth<Result>(operation: (auth: FirebaseAuth) => Promise<Result>): Promise<Result> {
    try {
      return await operation(getClients().auth);
    } catch (error) {
      throw toAuthError(error);
    }
  }

  return {
    signIn: ({ email, password }) =>
      callAuth(async (auth) => toAuthUser((await signInWithEmailAndPassword(auth, email, password)).user)),
    signUp: ({ email, password }) =>
      callAuth(async (auth) =>
        toAuthUser((await createUserWithEmailAndPassword(auth, email, password)).user),
      ),
    signOut: () => callAuth(signOut),
    sendPasswordReset: (email) => callAuth((auth) => sendPasswordResetEmail(auth, email)),
    reauthenticate: ({ email, password }) =>
      callAuth(async (auth) => {
        await auth.authStateReady();
        // An expired sign-in leaves no user to reauthenticate.
        await (auth.currentUser
          ? reauthenticateWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password))
          : signInWithEmailAndPassword(auth, email, password));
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
