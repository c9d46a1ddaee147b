import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { buildUser, TEST_NOW } from './builders';

export const USER_IDS = {
  owner: randomUUID(),
  'accepted co-host': randomUUID(),
  'invited co-host': randomUUID(),
  'removed co-host': randomUUID(),
  stranger: randomUUID(),
  'user being deleted': randomUUID(),
  /** Has a valid ID token but no `users` document. */
  'deleted user': randomUUID(),
};

type UserRole = keyof typeof USER_IDS;
export type Role = UserRole | 'signed-out client';
type Client = ReturnType<RulesTestContext['firestore']>;
type Clients = Record<Role | 'unverified invitee', Client>;

export const USER_ROLES = Object.keys(USER_IDS) as UserRole[];
export const ROLES: Role[] = [...USER_ROLES, 'signed-out client'];

export function listRolesExcept(...excludedRoles: Role[]) {
  return ROLES.filter((role) => !excludedRoles.includes(role));
}

export function getRoleEmail(role: UserRole) {
  return `${USER_IDS[role]}@example.com`;
}

/** Rejects if `request` fails for any reason other than the rules. */
function isAllowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}

export async function expectAllowed(request: Promise<unknown>) {
  expect(await isAllowed(request)).toBe(true);
}

export async function expectDenied(request: Promise<unknown>) {
  expect(await isAllowed(request)).toBe(false);
}

/** Tries each operation on the document at `path`, whose content is `data`, or on its collection. */
export async function listAllowedOperations(client: Client, path: string, data: object) {
  const reference = doc(client, path);
  const operations = {
    get: () => getDoc(reference),
    list: () => getDocs(collection(client, reference.parent.path)),
    create: () => setDoc(doc(client, `${path}-new`), data),
    update: () => updateDoc(reference, data),
    delete: () => deleteDoc(reference),
  };
  const allowedOperations = [];
  for (const [name, sendRequest] of Object.entries(operations)) {
    if (await isAllowed(sendRequest())) allowedOperations.push(name);
  }
  return allowedOperations;
}

function buildUserDocuments() {
  return Object.fromEntries(
    USER_ROLES.filter((role) => role !== 'deleted user').map((role) => [
      `users/${USER_IDS[role]}`,
      buildUser({
        id: USER_IDS[role],
        email: getRoleEmail(role),
        deletion:
          role === 'user being deleted' ? { requestedAt: TEST_NOW, cancelsEvents: false } : null,
      }),
    ]),
  );
}

/** Loads firestore.rules, writes the users and `documentsByPath` once, and returns each role's client. */
export function setUpRulesTest(documentsByPath: Record<string, object>): Clients {
  const clients = {} as Clients;
  let environment: RulesTestEnvironment;

  const createClient = (role: UserRole, isVerified = true) =>
    environment
      .authenticatedContext(USER_IDS[role], {
        email: getRoleEmail(role),
        email_verified: isVerified,
      })
      .firestore();

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries({ ...buildUserDocuments(), ...documentsByPath }))
        batch.set(doc(firestore, path), data);
      await batch.commit();
    });
    for (const role of USER_ROLES) clients[role] = createClient(role);
    clients['unverified invitee'] = createClient('invited co-host', false);
    clients['signed-out client'] = environment.unauthenticatedContext().firestore();
  });
  afterAll(() => environment.cleanup());

  return clients;
}
