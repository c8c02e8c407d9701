import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: string | undefined): string {
  if (value === undefined || value.trim() === '') {
    throw new Error(`Environment variable ${name} is not set; see mobile-app/.env.example`);
  }
  return value.trim();
}

/** Expo inlines a variable at build time only where it is written out as `process.env.NAME`. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  };
}
