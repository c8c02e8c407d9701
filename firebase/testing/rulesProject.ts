import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { createAdminClients, type AdminClients } from '@gleisfunk/dev/emulators/admin';
import { setLogLevel, type Firestore } from 'firebase/firestore';

const RULES_PATH = path.join(__dirname, '../firestore.rules');

/** Each signed-in role has its name as its uid. `owner` owns the documents under test. */
export const ROLES = ['owner', 'otherRider', 'anonymous', 'moderator', 'signedOut'] as const;
export type Role = (typeof ROLES)[number];

/** Registers the hooks that give each test of a file an empty Firestore with the rules. */
export function setUpRulesProject() {
  const projectId = `demo-rules-${randomUUID()}`;
  const clients = new Map<Role, Firestore>();
  let environment: RulesTestEnvironment;
  let admin: AdminClients;

  function createClient(role: Role): Firestore {
    const context =
      role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role, {
            firebase: { sign_in_provider: role === 'anonymous' ? 'anonymous' : 'password' },
            isModerator: role === 'moderator',
          });
    // The library returns the compat wrapper, which the modular functions accept.
    return context.firestore() as unknown as Firestore;
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = await readFile(RULES_PATH, 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    admin = createAdminClients(projectId);
    ROLES.forEach((role) => clients.set(role, createClient(role)));
  });
  afterEach(() => environment.clearFirestore());
  afterAll(async () => {
    await environment.cleanup();
    await admin.close();
  });

  return {
    getClient: (role: Role) => clients.get(role)!,
    getAdminFirestore: () => admin.firestore,
    /** Writes a document and bypasses the rules. */
    async seedDocument(documentPath: string, data: object) {
      await admin.firestore.doc(documentPath).set(data);
    },
  };
}
