import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { deleteApp } from 'firebase-admin/app';
import { createLocalDependencies } from '@/dev/functions/localDependencies';
import { createLocalSettings } from '@/dev/functions/localSettings';
import { getCurrentStack, LOOPBACK_HOST } from '@/dev/stack/stack';
import type { CallableName, CallableResponse } from '@/domain/callables';
import { addDuration } from '@/domain/primitives';
import { createFirestoreMediaStore } from '@/functions/src/adapters/firestoreMediaStore';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { createFunctions } from '@/functions/src/createFunctions';
import { buildUser, TEST_NOW } from '@/tests/support/builders';
import { retryClosedTransactions } from './retryClosedTransactions';
import { startTestRelay } from './testRelay';

export const HOST = { id: '7d0c1f0e-5b1a-4c63-9d55-0a4f3c2b1e01', email: 'dana@example.com' };
export const STRANGER = { id: '7d0c1f0e-5b1a-4c63-9d55-0a4f3c2b1e02', email: 'sam@example.com' };

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

function createClock() {
  const clock = {
    now: TEST_NOW,
    advance(durationMs: number) {
      clock.now = addDuration(clock.now, durationMs);
    },
  };
  return clock;
}

/**
 * Runs the functions in this process, with an emulator project, an SMTP relay and a clock of their
 * own. `HOST` and `STRANGER` exist as free users. Triggers and the scheduler run only when a test
 * runs them.
 */
export async function createTestServer(settingOverrides: Record<string, string> = {}) {
  const relay = await startTestRelay();
  const clock = createClock();
  const httpServer = createServer(
    (request, response) =>
      functions[request.url!.split('/')[1]]?.(request, response) ?? response.writeHead(404).end(),
  );
  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  const origin = `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`;

  const settings = createLocalSettings(getCurrentStack(), {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${relay.port}`,
    GUEST_PAGE_URL: `${origin}/guestPage`,
    CATALOGUE_URL: `${origin}/catalogue`,
    PHOTOS_URL: `${origin}/photos`,
    ...settingOverrides,
  });
  const dependencies = createLocalDependencies(`demo-${randomUUID()}`, settings, () => clock.now);
  const { database } = dependencies;
  retryClosedTransactions(database.firestore);
  dependencies.mediaStore = createFirestoreMediaStore(database, settings.PHOTOS_URL);
  const functions = createFunctions(() => dependencies);
  await database.firestore
    .batch()
    .create(database.users.doc(HOST.id), buildUser(HOST))
    .create(database.users.doc(STRANGER.id), buildUser({ ...STRANGER, displayName: 'Sam Okafor' }))
    .commit();

  return {
    dependencies,
    functions,
    database,
    firestore: database.firestore,
    settings,
    origin,
    relay,
    clock,

    /** Calls a callable as `user`, or signed out if `user` is null. */
    call<Name extends CallableName>(
      name: Name,
      data: unknown,
      user: SignedInUser | null = HOST,
    ): Promise<CallableResponse<Name>> {
      const auth = user && { uid: user.id, token: { email: user.email, email_verified: true } };
      return functions[name].run({ data, auth, rawRequest: { headers: {} } });
    },

    /** Fires the trigger of every job that is waiting. */
    async runDeliveryJobs() {
      const { docs } = await database.deliveryJobs.get();
      await Promise.all(
        docs.map(({ id }) => functions.runDeliveryJob.run({ params: { jobId: id } })),
      );
    },

    runScheduledTasks: () => functions.runScheduledTasks.run({ scheduleTime: clock.now }),

    async close() {
      dependencies.mailer.closeConnections();
      httpServer.closeAllConnections();
      httpServer.close();
      await Promise.all([relay.close(), database.firestore.terminate()]);
      await deleteApp(dependencies.auth.app);
    },
  };
}
