import { DAY_MS } from '@/domain/primitives';
import { buildEmailRecipient } from '@/tests/support/builders';
import { HOST } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  createHostedEvent,
  deliverQueuedMessages,
  listUserNotifications,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const NO_SUCH_USER = '550 5.1.1 No such user';

const server = setUpTestServer();
const guest = buildEmailRecipient({ phoneE164: '+12025550112' });

function resendToGuest(event: HostedEvent, channel: string) {
  return event.call('updateGuests', { action: 'resend', guestId: event.guests[0].id, channel });
}

describe('an invitation that the relay refused', () => {
  let event: HostedEvent;

  beforeEach(async () => {
    server.relay.refusals.set(guest.email!, NO_SUCH_USER);
    event = await createHostedEvent(server, { guests: [guest] });
    server.relay.refusals.clear();
  });

  it('notifies the host', async () => {
    expect(await listUserNotifications(server)).toMatchObject([
      {
        type: 'deliveryFailure',
        targetId: event.eventId,
        body: 'Your message to Aisha Bello wasn’t delivered.',
      },
    ]);
  });

  it.each([
    ['email', guest.email],
    ['sms', guest.phoneE164],
  ])('is sent once by %s if Retry is pressed twice', async (channel, to) => {
    await resendToGuest(event, channel);

    await resendToGuest(event, channel);

    expect([await deliverQueuedMessages(server), await event.readGuest()]).toMatchObject([
      [{ to }],
      { channel, delivery: { status: 'sent' } },
    ]);
  });

  it('is retried as a cancellation once the event is cancelled', async () => {
    await event.cancel();

    await resendToGuest(event, 'email');

    expect(await deliverQueuedMessages(server)).toMatchObject([
      { subject: 'Cancelled: Theo is turning 4' },
    ]);
  });

  it('is not retried as a cancellation beyond the owner’s daily send limit', async () => {
    await event.cancel();
    server.clock.advance(DAY_MS);
    await exhaustRateLimit(server, 'messagesPerOwner', HOST.id);

    await expectRefusal(resendToGuest(event, 'email'), { reason: 'sendLimitReached' });
  });
});

describe('a retry by a channel that has no address', () => {
  it('is refused', async () => {
    const event = await createHostedEvent(server);

    await expectRefusal(resendToGuest(event, 'sms'), { reason: 'invalidRequest' });
  });
});

describe('a change notice fails, and the location changes again', () => {
  it('is retried with the current location', async () => {
    const event = await createHostedEvent(server, { guests: [guest] });
    server.relay.refusals.set(guest.email!, NO_SUCH_USER);
    await event.edit({ location: 'Elm Park' }, { notifiesGuests: true });
    await server.runDeliveryJobs();
    await event.edit({ location: 'Oak Hall' }, { notifiesGuests: true, editCount: 1 });

    await resendToGuest(event, 'sms');

    expect(await deliverQueuedMessages(server)).toMatchObject([
      { text: expect.stringContaining('Where: Oak Hall') },
    ]);
  });
});

describe('an address is corrected during an attempt at the old one', () => {
  it.each(['badMailbox', 'relayUnavailable'] as const)(
    'shows the new invitation as sent although the attempt ends with %s',
    async (reason) => {
      const event = await createHostedEvent(server);
      await event.edit({ location: 'Elm Park' }, { notifiesGuests: true });
      jest.spyOn(server.dependencies.mailer, 'sendEmail').mockImplementationOnce(async () => {
        await event.editGuest({ email: 'aisha.bello@example.com' });
        await server.runDeliveryJobs();
        return { isAccepted: false, reason };
      });

      await server.runDeliveryJobs();

      expect((await event.readGuest()).delivery).toEqual({ status: 'sent', failureReason: null });
    },
  );

  it('shows the new invitation as bounced although the attempt succeeds', async () => {
    const event = await createHostedEvent(server);
    await event.edit({ location: 'Elm Park' }, { notifiesGuests: true });
    server.relay.refusals.set('aisha.bello@example.com', NO_SUCH_USER);
    jest.spyOn(server.dependencies.mailer, 'sendEmail').mockImplementationOnce(async () => {
      await event.editGuest({ email: 'aisha.bello@example.com' });
      await server.runDeliveryJobs();
      return { isAccepted: true, providerId: 'first' };
    });

    await server.runDeliveryJobs();

    expect((await event.readGuest()).delivery.status).toBe('bounced');
  });
});
