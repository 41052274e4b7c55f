import type { AppServices } from '../AppServices';
import { createFirebaseAuth } from '../auth/createFirebaseAuth';
import { createFirebaseFunctions } from '../functions/createFirebaseFunctions';
import type { FirebaseClients } from './FirebaseClients';

/** The first use of either service calls `initializeClients`, so a guest never starts Firebase. */
export function createFirebaseServices(
  initializeClients: () => FirebaseClients,
): Pick<AppServices, 'auth' | 'functions'> {
  let clients: FirebaseClients | undefined;
  const getClients = (): FirebaseClients => (clients ??= initializeClients());
  return { auth: createFirebaseAuth(getClients), functions: createFirebaseFunctions(getClients) };
}
