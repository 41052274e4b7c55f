import { MODEL_PORT } from '../servers/ports';

export interface EmulatorProject {
  /** The `demo-` prefix keeps the Firebase CLI away from real services. */
  projectId: string;
  ports: Record<
    'auth' | 'firestore' | 'firestoreWebSocket' | 'functions' | 'hub' | 'logging' | 'eventarc' | 'tasks',
    number
  >;
  /** The port at which the functions call the language model's stand-in. */
  modelPort: number;
}

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PROJECT: EmulatorProject = {
  projectId: 'demo-tidebox',
  ports: {
    auth: 9099,
    firestore: 8080,
    firestoreWebSocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
  },
  modelPort: MODEL_PORT,
};

/** It has its own ports, so that `npm test` runs beside `npm run dev`. */
export const TEST_PROJECT: EmulatorProject = {
  projectId: 'demo-tidebox-test',
  ports: {
    auth: 19099,
    firestore: 18080,
    firestoreWebSocket: 19150,
    functions: 15001,
    hub: 14400,
    logging: 14500,
    eventarc: 19299,
    tasks: 19499,
  },
  modelPort: 18791,
};

export function getFunctionUrl({ projectId, ports }: EmulatorProject, functionName: string): string {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${projectId}/us-central1/${functionName}`;
}
