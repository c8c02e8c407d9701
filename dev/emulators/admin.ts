import { FUNCTIONS_REGION } from '@gleisfunk/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { formatOrigin, getEmulatorAddresses, PROJECT_ID } from './config';

/** The Firestore emulator's answer when it notifies a listener that has just disconnected. */
const CANCELLED_STATUS = 499;
const MAX_ATTEMPT_COUNT = 10;

const addresses = getEmulatorAddresses();

/** Admin SDK clients, which bypass the security rules. */
export interface AdminClients {
  projectId: string;
  auth: Auth;
  firestore: Firestore;
  close(): Promise<void>;
}

/** `projectId` selects the Firestore data. Accounts always belong to `PROJECT_ID`. */
export function createAdminClients(projectId: string): AdminClients {
  // The Admin SDK reads the addresses of emulators only from the environment.
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${addresses.auth.host}:${addresses.auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${addresses.firestore.host}:${addresses.firestore.port}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const authApp = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestoreApp = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(firestoreApp);
  return {
    projectId,
    auth: getAuth(authApp),
    firestore,
    async close() {
      await firestore.terminate();
      await Promise.all([deleteApp(authApp), deleteApp(firestoreApp)]);
    },
  };
}

/** Repeats the request after `CANCELLED_STATUS`, so it must be idempotent. */
async function sendRequest(method: string, url: string, body?: unknown): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    const responseText = await response.text();
    if (response.ok) {
      return;
    }
    if (response.status !== CANCELLED_STATUS || attempt === MAX_ATTEMPT_COUNT) {
      throw new Error(`${method} ${url} failed with status ${response.status}: ${responseText}`);
    }
  }
}

function getFirestoreProjectUrl(projectId: string): string {
  return `${formatOrigin(addresses.firestore)}/emulator/v1/projects/${projectId}`;
}

export function clearFirestore(projectId: string): Promise<void> {
  const url = `${getFirestoreProjectUrl(projectId)}/databases/(default)/documents`;
  return sendRequest('DELETE', url);
}

export function loadFirestoreRules(projectId: string, rulesText: string): Promise<void> {
  const url = `${getFirestoreProjectUrl(projectId)}:securityRules`;
  return sendRequest('PUT', url, { rules: { files: [{ content: rulesText }] } });
}

/**
 * Runs the scheduled function `functionName` on `PROJECT_ID`, or without it those that are due
 * every minute. The emulator itself never fires a schedule.
 */
export function runSchedule(functionName?: string): Promise<void> {
  const query = functionName === undefined ? '' : `?name=${functionName}`;
  const origin = formatOrigin(addresses.functions);
  return sendRequest('POST', `${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/runSchedule${query}`);
}
