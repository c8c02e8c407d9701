import firebaseConfig from '../../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real services. */
export const PROJECT_ID = 'demo-gleisfunk';

export const LOOPBACK_HOST = '127.0.0.1';

/** Far shorter than in production, so that counts reach the dashboard during a manual test. */
export const USAGE_SEND_INTERVAL_MS = 10_000;

export type EmulatorName = 'auth' | 'firestore' | 'functions';

export interface Address {
  host: string;
  port: number;
}

export type EmulatorAddresses = Record<EmulatorName, Address>;

export interface EmulatorProject {
  /** Selects the Firestore data. Accounts and functions always belong to `PROJECT_ID`. */
  projectId: string;
  addresses: EmulatorAddresses;
}

export function getEmulatorAddresses(host: string = LOOPBACK_HOST): EmulatorAddresses {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    auth: { host, port: auth.port },
    firestore: { host, port: firestore.port },
    functions: { host, port: functions.port },
  };
}

export function formatOrigin({ host, port }: Address): string {
  return `http://${host}:${port}`;
}
