import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { getAddress } from '@/domain/recipient';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import {
  buildEmailRecipient,
  buildRecipients,
  buildSmsRecipient,
  TEST_NOW,
} from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import {
  listDeliveries,
  listReceivedAddresses,
  runAllRetries,
} from '@/tests/support/server/deliveries';
import { createDeliveredEvent, createQueuedEvent } from '@/tests/support/server/events';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const DEFERRAL = '451 4.3.0 Try again later';

captureLogs();

describe('the relay accepts A, refuses B with 550 5.1.1 and defers C with 451', () => {
  const server = setUpTestServer();
  const guests = buildRecipients(3);
  let event: Awaited<ReturnType<typeof createDeliveredEvent>>;

  beforeEach(async () => {
    server.relay.refusals.set(guests[1].email!, '550 5.1.1 No such user');
    server.relay.refusals.set(guests[2].email!, DEFERRAL);
    event = await createDeliveredEvent(server, { guests });
  });

  it('shows A as sent, B as bounced and C as queued on the guest list', async () => {
    const storedGuests = await Promise.all(guests.map((_, index) => event.readGuest(index)));

    expect(storedGuests.map(({ delivery }) => delivery.status)).toEqual([
      'sent',
      'bounced',
      'queued',
    ]);
  });

  it('retries only C, which fails after three attempts', async () => {
    await runAllRetries(server);

    expect(await listDeliveries(server)).toMatchObject([
      { status: 'sent', attemptCount: 1 },
      { status: 'bounced', attemptCount: 1, failureReason: 'badMailbox' },
      { status: 'failed', attemptCount: 3, failureReason: 'relayUnavailable' },
    ]);
  });

  it.each([
    ['queued', MINUTE_MS - 1],
    ['sent', MINUTE_MS],
  ])('has C %s after %i ms when the relay has recovered', async (status, delayMs) => {
    server.relay.refusals.clear();
    server.clock.advance(delayMs);

    await server.runScheduledTasks();

    expect((await event.readGuest(2)).delivery.status).toBe(status);
  });
});

describe('the relay refuses our sender address with 550', () => {
  const server = setUpTestServer();

  it('fails the delivery at once and does not mark the guest as bounced', async () => {
    server.relay.refusals.set(server.settings.MAIL_FROM_ADDRESS, '550 5.1.1 No such user');

    const event = await createDeliveredEvent(server);

    expect((await event.readGuest()).delivery).toEqual({
      status: 'failed',
      failureReason: 'relayUnavailable',
    });
  });
});

describe('a queued invitation that is no longer due', () => {
  const server = setUpTestServer();

  async function expectNotSent(failureReason: string) {
    expect({
      messages: server.relay.messages,
      deliveries: await listDeliveries(server),
    }).toMatchObject({
      messages: [],
      deliveries: [{ status: 'failed', failureReason }],
    });
  }

  it.each<[string, (eventId: string) => unknown]>([
    [
      'the event is cancelled',
      (eventId) => server.database.events.doc(eventId).update({ status: 'cancelled' }),
    ],
    ['the event has ended', () => server.clock.advance(15 * DAY_MS)],
  ])('is not sent after %s', async (_variant, changeEvent) => {
    const { eventId } = await createQueuedEvent(server);
    await changeEvent(eventId);

    await server.runDeliveryJobs();

    await expectNotSent('noLongerDue');
  });

  it.each<[string, (eventId: string) => unknown]>([
    ['event', (eventId) => server.database.events.doc(eventId).delete()],
    ['guest', (eventId) => server.firestore.recursiveDelete(server.database.getGuests(eventId))],
  ])('is erased unsent after its %s is deleted', async (_variant, deleteTarget) => {
    const { eventId } = await createQueuedEvent(server);
    await deleteTarget(eventId);

    await server.runDeliveryJobs();

    expect([server.relay.messages, await listDeliveries(server)]).toEqual([[], []]);
  });

  it.each([buildEmailRecipient(), buildSmsRecipient()])(
    'is not sent by $channel after the address opts out',
    async (guest) => {
      await createQueuedEvent(server, { guests: [guest] });
      await server.database.getSuppression(getAddress(guest)).set({ createdAt: TEST_NOW });

      await server.runDeliveryJobs();

      await expectNotSent('optedOut');
    },
  );
});

describe('a deployment without a text gateway', () => {
  const server = setUpTestServer({ SMS_ADDRESS_TEMPLATE: '' });

  it('fails the text with a reason and sends the email', async () => {
    await createDeliveredEvent(server, { guests: [buildSmsRecipient(), buildEmailRecipient()] });

    expect(await listDeliveries(server)).toMatchObject([
      { channel: 'sms', status: 'failed', failureReason: 'textsNotConfigured' },
      { channel: 'email', status: 'sent' },
    ]);
  });
});

describe('a deployment that texts only the US', () => {
  const server = setUpTestServer({ SMS_COUNTRIES: 'US' });

  it.each([
    ['the United Kingdom', '+447400123456'],
    ['Jamaica, which shares the +1 code', '+18762101234'],
  ])('fails a text to %s', async (_variant, phoneE164) => {
    const event = await createDeliveredEvent(server, {
      guests: [buildSmsRecipient({ phoneE164 })],
    });

    expect((await event.readGuest()).delivery).toEqual({
      status: 'failed',
      failureReason: 'countryNotAllowed',
    });
  });
});

describe('a number that has had nine of its ten daily texts', () => {
  const server = setUpTestServer({ SMS_ADDRESS_TEMPLATE: '{digits}@sms.example.com' });
  const guests = [buildSmsRecipient({ phoneE164: '+12025550143' })];

  beforeEach(() =>
    consumeRateLimits(server.dependencies, [
      { limitName: 'textsPerNumber', subject: '+12025550143', count: 9 },
    ]),
  );

  it('does not get an eleventh', async () => {
    await createDeliveredEvent(server, { guests });

    const event = await createDeliveredEvent(server, { guests });

    expect((await event.readGuest()).delivery).toEqual({
      status: 'failed',
      failureReason: 'textLimitReached',
    });
  });

  it('gets the tenth although the relay deferred it once', async () => {
    server.relay.refusals.set('12025550143@sms.example.com', DEFERRAL);
    await createDeliveredEvent(server, { guests });
    server.relay.refusals.clear();

    await runAllRetries(server);

    expect(listReceivedAddresses(server)).toEqual(['12025550143@sms.example.com']);
  });
});
