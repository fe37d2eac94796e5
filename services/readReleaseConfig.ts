import type { FirebaseOptions } from 'firebase/app';

export interface ReleaseConfig {
  firebaseOptions: FirebaseOptions;
  apiUrl: string;
}

/** Reads the variables of `.env.example`, and throws an error that names each missing one. */
export function readReleaseConfig(): ReleaseConfig {
  // Expo inlines only the literal form `process.env.EXPO_PUBLIC_NAME`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => value === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables (see .env.example): ${missingNames.join(', ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    apiUrl: variables.EXPO_PUBLIC_API_URL,
  };
}
