import {
  clearFirestore,
  createAdminClients,
  loadFirestoreRules,
  type AdminClients,
} from '@gleisfunk/dev/emulators/admin';
import { PROJECT_ID } from '@gleisfunk/dev/emulators/config';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { lock } from 'proper-lockfile';

import { addCleanup } from './cleanup';

const RULES_PATH = path.join(__dirname, '../../firebase/firestore.rules');
const PROJECT_LOCK_PATH = path.join(tmpdir(), PROJECT_ID);
const QUEUE_LOCK_PATH = `${PROJECT_LOCK_PATH}-queue`;
const LOCK_OPTIONS = {
  realpath: false,
  // A holder refreshes its lock from a timer, which a synchronous Babel run delays.
  stale: 120_000,
  update: 5_000,
  retries: { retries: 10_000, factor: 1, minTimeout: 20, randomize: true },
};

export type TestProject = Omit<AdminClients, 'close'>;

function openProject(projectId: string): TestProject {
  const clients = createAdminClients(projectId);
  addCleanup(() => clients.close());
  return clients;
}

/**
 * Returns an empty Firestore with the security rules, which no other test sees. No trigger fires
 * in it, and callables read and write the shared project instead.
 */
export async function createPrivateProject(): Promise<TestProject> {
  const projectId = `demo-test-${randomUUID()}`;
  await loadFirestoreRules(projectId, await readFile(RULES_PATH, 'utf8'));
  return openProject(projectId);
}

/**
 * Returns the project in which the Cloud Functions run, with an empty Firestore. Other processes
 * wait for it until the cleanup of this test.
 */
export async function acquireSharedProject(): Promise<TestProject> {
  // Without the queue lock, a process would retake the project before any waiting one polls.
  const releaseQueueLock = await lock(QUEUE_LOCK_PATH, LOCK_OPTIONS);
  addCleanup(await lock(PROJECT_LOCK_PATH, LOCK_OPTIONS).finally(releaseQueueLock));
  await clearFirestore(PROJECT_ID);
  return openProject(PROJECT_ID);
}
