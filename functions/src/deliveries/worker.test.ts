import { MINUTE_MS } from '@/domain/primitives';
import { buildEmailRecipient, buildRecipients, buildSmsRecipient } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import {
  listDeliveries,
  listReceivedAddresses,
  runAllRetries,
} from '@/tests/support/server/deliveries';
import { createDeliveredEvent, createQueuedEvent } from '@/tests/support/server/events';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import {
  CONCURRENT_GROUP_COUNT,
  GROUP_SIZE,
  LEASE_DURATION_MS,
  LEASE_SIZE,
  WORKER_CUTOFF_MS,
  WORKER_TIMEOUT_SECONDS,
} from './queueSettings';

const server = setUpTestServer();
const readLogs = captureLogs();

/** Starts a worker that leases a delivery and never returns from sending it. */
function crashWorker() {
  return new Promise<void>((resolve, reject) => {
    jest.spyOn(server.dependencies.mailer, 'sendEmail').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => undefined);
    });
    server.runScheduledTasks().catch(reject);
  });
}

describe('a delivery job', () => {
  it('sends one message to each guest of a list that is longer than a lease', async () => {
    const { guests } = await createDeliveredEvent(server, {
      guests: buildRecipients(LEASE_SIZE + 5),
    });

    expect(listReceivedAddresses(server)).toEqual(guests.map(({ email }) => email).sort());
  });

  it('is sent by the scheduler when its trigger never fires', async () => {
    await createQueuedEvent(server);
    server.clock.advance(MINUTE_MS);

    await server.runScheduledTasks();

    expect(server.relay.messages).toHaveLength(1);
  });

  it('records the messages in progress before it ends, although its next lease fails', async () => {
    await createQueuedEvent(server);
    const runTransaction = server.firestore.runTransaction.bind(server.firestore);
    jest
      .spyOn(server.firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('14 UNAVAILABLE'));

    await Promise.allSettled([server.runDeliveryJobs()]);

    expect(await listDeliveries(server)).toMatchObject([{ status: 'sent' }]);
  });
});

describe('two scheduler runs find 2 due deliveries', () => {
  it('sends 2 messages', async () => {
    await createQueuedEvent(server, { guests: buildRecipients(2) });

    await Promise.all([server.runScheduledTasks(), server.runScheduledTasks()]);

    expect(listReceivedAddresses(server)).toEqual(['guest0@example.com', 'guest1@example.com']);
  });
});

describe('a delivery whose worker has crashed', () => {
  beforeEach(async () => {
    await createQueuedEvent(server);
    await crashWorker();
  });

  it('is not sent while that worker could still be running', async () => {
    server.clock.advance(WORKER_TIMEOUT_SECONDS * 1000);

    await server.runScheduledTasks();

    expect(server.relay.messages).toEqual([]);
  });

  it('is sent once the lease has expired', async () => {
    server.clock.advance(LEASE_DURATION_MS);

    await server.runScheduledTasks();

    expect(server.relay.messages).toHaveLength(1);
  });

  it('fails without a fourth attempt after three crashes', async () => {
    for (let index = 0; index < 2; index++) {
      server.clock.advance(LEASE_DURATION_MS);
      await crashWorker();
    }

    await runAllRetries(server);

    expect(await listDeliveries(server)).toMatchObject([{ status: 'failed', attemptCount: 3 }]);
  });
});

describe('a worker that reaches its cut-off with deliveries still leased', () => {
  const guestCount = (CONCURRENT_GROUP_COUNT + 1) * GROUP_SIZE;

  beforeEach(async () => {
    await createQueuedEvent(server, { guests: buildRecipients(guestCount) });
    const { mailer } = server.dependencies;
    const { sendEmail } = mailer;
    jest.spyOn(mailer, 'sendEmail').mockImplementationOnce((to, content) => {
      server.clock.advance(WORKER_CUTOFF_MS);
      return sendEmail(to, content);
    });
    await server.runDeliveryJobs();
  });

  it('leaves them queued with no attempt counted', async () => {
    expect(await listDeliveries(server)).toContainEqual(
      expect.objectContaining({ status: 'queued', attemptCount: 0 }),
    );
  });

  it('releases them to the next scheduler run', async () => {
    await server.runScheduledTasks();

    expect(server.relay.messages).toHaveLength(guestCount);
  });
});

describe('a design that fails to load after its invitations were queued', () => {
  it('fails the email after three attempts and still sends the text', async () => {
    await createQueuedEvent(server, { guests: [buildSmsRecipient(), buildEmailRecipient()] });
    jest.spyOn(server.dependencies, 'loadDesign').mockRejectedValue(new Error('14 UNAVAILABLE'));

    await runAllRetries(server);

    const deliveries = await listDeliveries(server);
    expect(deliveries.filter(({ targetType }) => targetType === 'guest')).toMatchObject([
      { channel: 'sms', status: 'sent', attemptCount: 1 },
      { channel: 'email', status: 'failed', attemptCount: 3 },
    ]);
  });
});

describe('the log of an unexpected error that quotes the message', () => {
  beforeEach(async () => {
    jest
      .spyOn(server.dependencies.mailer, 'sendEmail')
      .mockImplementation(({ address }, { text }) =>
        Promise.reject(new Error(`Cannot encode ${address}: ${text}`)),
      );
    await createDeliveredEvent(server);
  });

  it('has the id of the delivery', async () => {
    const [delivery] = await listDeliveries(server);

    expect(readLogs()).toContain(delivery.id);
  });

  it.each(['address', 'linkToken'] as const)('does not have its %s', async (field) => {
    const [delivery] = await listDeliveries(server);

    expect(readLogs()).not.toContain(delivery[field]);
  });
});
