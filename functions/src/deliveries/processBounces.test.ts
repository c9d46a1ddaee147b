import { BOUNCING_ADDRESS } from '@/dev/functions/fakeBounceSource';
import { buildEmailRecipient } from '@/tests/support/builders';
import { createReport, createReturnedHeaders } from '@/tests/support/server/bounceMessages';
import { listDeliveries } from '@/tests/support/server/deliveries';
import { createQueuedEvent } from '@/tests/support/server/events';
import {
  createHostedEvent,
  listUserNotifications,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

/** Creates a report that returns the headers of the only message sent so far. */
async function createReportOfDelivery(fields = {}) {
  const [{ providerId }] = await listDeliveries(server);
  return createReport({
    fields,
    returnedHeaders: createReturnedHeaders({
      From: server.settings.MAIL_FROM_ADDRESS,
      'Message-ID': providerId!,
    }),
  });
}

function processMessage(rawMessage: string) {
  server.dependencies.bounceSource = {
    pollMessages: (handleMessage) => handleMessage(Buffer.from(rawMessage)),
  };
  return server.runScheduledTasks();
}

describe('the relay accepts A and later reports on it', () => {
  let event: HostedEvent;

  beforeEach(async () => {
    event = await createHostedEvent(server);
  });

  it.each([
    [{ Status: '5.1.1' }, 'bounced', 'badMailbox'],
    [{ Status: '5.2.2' }, 'failed', 'refusedByRecipient'],
    [{ Status: '4.4.1', Action: 'delayed' }, 'sent', null],
  ])('shows a report with %j as %s', async (fields, status, failureReason) => {
    await processMessage(await createReportOfDelivery(fields));

    expect((await event.readGuest()).delivery).toEqual({ status, failureReason });
  });

  it('notifies the host once if the report arrives twice', async () => {
    const report = await createReportOfDelivery();
    await processMessage(report);

    await processMessage(report);

    expect(await listUserNotifications(server)).toMatchObject([{ type: 'deliveryFailure' }]);
  });

  it('ignores a report that has the address but not the delivery’s id', async () => {
    await processMessage(
      createReport({ fields: { 'Final-Recipient': 'rfc822; aisha@example.com' } }),
    );

    expect((await event.readGuest()).delivery.status).toBe('sent');
  });

  it('does not mark a guest whose address has since been corrected', async () => {
    const report = await createReportOfDelivery();
    await event.editGuest({ email: 'aisha.bello@example.com' });
    await server.runDeliveryJobs();

    await processMessage(report);

    expect((await event.readGuest()).delivery.status).toBe('sent');
  });
});

describe('a report that arrives before its attempt is recorded', () => {
  it('rejects, so that the report stays in the mailbox', async () => {
    await createQueuedEvent(server);
    const [{ id }] = await listDeliveries(server);

    const result = processMessage(createReport({ headers: { To: `bounces+${id}@app.example` } }));

    await expect(result).rejects.toThrow('bounced before its attempt was recorded');
  });
});

describe('an email to the BOUNCING_ADDRESS of the fake bounce source', () => {
  it('is bounced by the next scheduler run', async () => {
    const event = await createHostedEvent(server, {
      guests: [buildEmailRecipient({ email: BOUNCING_ADDRESS })],
    });

    await server.runScheduledTasks();

    expect((await event.readGuest()).delivery.status).toBe('bounced');
  });
});
