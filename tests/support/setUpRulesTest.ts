import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

export const USER_IDS = { owner: randomUUID(), 'co-host': randomUUID(), stranger: randomUUID() };
export const ROLES = ['owner', 'stranger', 'signed-out user'] as const;
export const OUTSIDER_ROLES = ['stranger', 'signed-out user'] as const;

type Clients = Record<
  keyof typeof USER_IDS | 'signed-out user',
  ReturnType<RulesTestContext['firestore']>
>;

export async function expectAllowed(request: Promise<unknown>) {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request: Promise<unknown>) {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

/** Loads firestore.rules, writes `documentsByPath` once, and returns a client for each role. */
export function setUpRulesTest(documentsByPath: Record<string, object>): Clients {
  const clients = {} as Clients;
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
      );
    });
    for (const [role, userId] of Object.entries(USER_IDS)) {
      clients[role as keyof Clients] = environment.authenticatedContext(userId).firestore();
    }
    clients['signed-out user'] = environment.unauthenticatedContext().firestore();
  });
  afterAll(() => environment.cleanup());

  return clients;
}
