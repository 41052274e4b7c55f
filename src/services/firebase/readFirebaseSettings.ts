export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

/** Expo inlines a variable only where its full name follows `process.env`. */
export function readFirebaseSettings(): FirebaseSettings {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
  };
  const problems = Object.entries(variables)
    .filter(([, value]) => value === '')
    .map(([name]) => `Environment variable ${name} is not set.`);
  if (problems.length > 0) throw new Error(`${problems.join(' ')} See .env.example.`);
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
