import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
}
