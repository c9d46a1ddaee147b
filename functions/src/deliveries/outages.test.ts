import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@/domain/primitives';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { memoize } from '@/functions/src/memoize';
import { buildRecipients } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import type { TestServer } from '@/tests/support/server/createTestServer';
import { listReceivedAddresses, runAllRetries } from '@/tests/support/server/deliveries';
import { createDeliveredEvent, createQueuedEvent } from '@/tests/support/server/events';
import { startRelayProxy } from '@/tests/support/server/relayProxy';
import { setUpSharedTestServer, setUpTestServer } from '@/tests/support/server/setUpTestServer';
import {
  CONCURRENT_GROUP_COUNT,
  GROUP_SIZE,
  LEASE_DURATION_MS,
  LEASE_SIZE,
  SMTP_CONNECTION_COUNT,
  WORKER_CUTOFF_MS,
} from './queueSettings';
import { runDeliveryJob } from './worker';

captureLogs();

/** Encoding and parsing the HTML would take most of these tests' time. */
function omitHtml({ dependencies: { mailer } }: TestServer) {
  const { sendEmail } = mailer;
  mailer.sendEmail = (to, { senderName, subject, text }, deliveryId) =>
    sendEmail(to, { senderName, subject, text }, deliveryId);
}

/** Counts the guests of the event by delivery status, and by how many messages reached them. */
async function countOutcomes(server: TestServer) {
  const addresses = listReceivedAddresses(server);
  const counts: Record<string, number> = {};
  for (const { email, delivery } of await queryDocuments(server.database.allGuests)) {
    const outcome = `${delivery.status}, received ${addresses.filter((address) => address === email).length}`;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('a faulty relay', () => {
  const server = setUpTestServer();
  let proxy: Awaited<ReturnType<typeof startRelayProxy>>;

  beforeEach(async () => {
    proxy = await startRelayProxy(server);
    omitHtml(server);
  });
  afterEach(() => proxy.stop());

  it('that stays down fails every delivery', async () => {
    proxy.stop();
    await createDeliveredEvent(server, { guests: buildRecipients(11) });

    await runAllRetries(server);

    expect(await countOutcomes(server)).toEqual({ 'failed, received 0': 11 });
  });

  it('that stalls past the worker’s cut-off and a scheduler run gets each message once', async () => {
    const guestCount = LEASE_SIZE + GROUP_SIZE;
    await createQueuedEvent(server, { guests: buildRecipients(guestCount) });
    let schedulerRun: Promise<unknown> | undefined;
    proxy.beforeReply = memoize(async () => {
      server.clock.advance(WORKER_CUTOFF_MS);
      schedulerRun = server.runScheduledTasks();
      const unleased = server.database.deliveries.where('attemptCount', '==', 0).limit(1);
      while (!(await unleased.get()).empty);
    });

    await server.runDeliveryJobs();
    await schedulerRun;
    await server.runScheduledTasks();

    expect(await countOutcomes(server)).toEqual({ 'sent, received 1': guestCount });
  });
});

describe('the relay drops every connection halfway through 500 messages, and returns a minute later', () => {
  const server = setUpSharedTestServer();
  let proxy: Awaited<ReturnType<typeof startRelayProxy>>;
  let outageCounts: Record<string, number>;

  beforeAll(async () => {
    proxy = await startRelayProxy(server);
    omitHtml(server);
    proxy.beforeReply = () => server.relay.messages.length >= 250 && proxy.stop();
    await createDeliveredEvent(server, { guests: buildRecipients(500) });
    outageCounts = await countOutcomes(server);
    proxy.beforeReply = () => undefined;
    await proxy.restart();
    server.clock.advance(MINUTE_MS);
    await server.runScheduledTasks();
  });
  afterAll(() => proxy.stop());

  it('keeps every unconfirmed message queued during the outage', () => {
    expect(Object.keys(outageCounts).sort()).toEqual([
      'queued, received 0',
      'queued, received 1',
      'sent, received 1',
    ]);
  });

  it('has at most one message in flight on each connection', () => {
    expect(outageCounts['queued, received 1']).toBeLessThanOrEqual(SMTP_CONNECTION_COUNT);
  });

  it('reaches every guest, and repeats only the messages in flight', async () => {
    const inFlightCount = outageCounts['queued, received 1'];

    expect(await countOutcomes(server)).toEqual({
      'sent, received 1': 500 - inFlightCount,
      'sent, received 2': inFlightCount,
    });
  });
});

describe('a worker dies halfway through 120 messages, with 3 in flight', () => {
  const server = setUpTestServer();

  /** After 60 results, 3 more messages reach the relay, and no call returns. */
  async function crashWorker() {
    const { mailer } = server.dependencies;
    let callCount = 0;
    const sendEmail = async (...parameters: Parameters<typeof mailer.sendEmail>) => {
      const index = callCount++;
      const result = index < 63 && (await mailer.sendEmail(...parameters));
      return index < 60 ? result : new Promise(() => undefined);
    };
    const { docs } = await server.database.deliveryJobs.get();
    void runDeliveryJob({ ...server.dependencies, mailer: { ...mailer, sendEmail } }, docs[0].id);

    const sentCount = server.database.deliveries.where('status', '==', 'sent').count();
    while (
      (await sentCount.get()).data().count < 60 ||
      server.relay.messages.length < 63 ||
      callCount < 60 + CONCURRENT_GROUP_COUNT * GROUP_SIZE
    )
      await setTimeout(50);
  }

  it('reaches every guest after the lease, and repeats only those 3', async () => {
    omitHtml(server);
    await createQueuedEvent(server, { guests: buildRecipients(120) });
    await crashWorker();
    server.clock.advance(LEASE_DURATION_MS);

    await server.runScheduledTasks();

    expect(await countOutcomes(server)).toEqual({ 'sent, received 1': 117, 'sent, received 2': 3 });
  });
});
