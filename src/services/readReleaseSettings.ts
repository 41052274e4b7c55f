import type { Operator } from '@/domain/legal/legalDocuments';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

/** Expo inlines a variable only where its full name follows `process.env`. */
export function readReleaseSettings(): { firebaseSettings: FirebaseSettings; operator: Operator } {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME ?? '',
    EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL ?? '',
    EXPO_PUBLIC_MODEL_PROVIDER: process.env.EXPO_PUBLIC_MODEL_PROVIDER ?? '',
  };
  const problems = Object.entries(variables)
    .filter(([, value]) => value.trim() === '')
    .map(([name]) => `Environment variable ${name} is not set.`);
  if (problems.length > 0) throw new Error(`${problems.join(' ')} See .env.example.`);
  return {
    firebaseSettings: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    operator: {
      name: variables.EXPO_PUBLIC_OPERATOR_NAME,
      contactEmail: variables.EXPO_PUBLIC_OPERATOR_EMAIL,
      modelProvider: variables.EXPO_PUBLIC_MODEL_PROVIDER,
    },
  };
}
