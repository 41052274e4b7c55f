export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

/** Expo inlines a variable only where its full name follows `process.env`. */
export function readFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
