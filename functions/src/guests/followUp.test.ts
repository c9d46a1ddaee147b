import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/domain/primitives';
import { buildRecipients } from '@/tests/support/builders';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  createHostedEvent,
  deliverQueuedMessages,
  listUserNotifications,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

function sendFollowUp(event: HostedEvent, overrides = {}) {
  return event.call('followUp', { requestId: randomUUID(), note: '', ...overrides });
}

describe('three guests, one of whom replied, a day after the invitations', () => {
  let event: HostedEvent;

  beforeEach(async () => {
    event = await createHostedEvent(server, {
      guests: buildRecipients(3),
      rsvpDeadline: '2027-05-06T03:59:59.999Z',
    });
    await event.sendReply('yes');
    server.clock.advance(DAY_MS);
  });

  it('sends the follow-up and its note to the two pending guests', async () => {
    await sendFollowUp(event, { note: 'We order the cake on Friday.' });

    expect(await deliverQueuedMessages(server)).toMatchObject(
      ['guest1@example.com', 'guest2@example.com'].map((to) => ({
        to,
        subject: 'Can you come? Theo is turning 4',
        text: expect.stringContaining('We order the cake on Friday.'),
      })),
    );
  });

  it('blocks a second follow-up', async () => {
    await sendFollowUp(event);

    await expectRefusal(sendFollowUp(event), {
      reason: 'followUpTooSoon',
      retryAfterMinutes: 1440,
    });
  });

  it('answers a repeated request as before and sends nothing more', async () => {
    const requestId = randomUUID();
    await sendFollowUp(event, { requestId });
    await server.runDeliveryJobs();

    const response = await sendFollowUp(event, { requestId });

    expect([response, await deliverQueuedMessages(server)]).toEqual([{ recipientCount: 2 }, []]);
  });

  it('sends two messages when two hosts follow up at once', async () => {
    await Promise.allSettled([sendFollowUp(event), sendFollowUp(event)]);

    expect(await deliverQueuedMessages(server)).toHaveLength(2);
  });

  it('skips a guest who replies while the follow-up is queued', async () => {
    await sendFollowUp(event);

    await event.sendReply('no', 1);

    expect(await deliverQueuedMessages(server)).toMatchObject([{ to: 'guest2@example.com' }]);
  });

  it('refuses a follow-up after the RSVP deadline', async () => {
    server.clock.advance(5 * DAY_MS);

    await expectRefusal(sendFollowUp(event), { reason: 'repliesClosed' });
  });
});

describe('a follow-up is queued, then the event is cancelled', () => {
  it('does not send the follow-up or report a failure', async () => {
    const event = await createHostedEvent(server);
    server.clock.advance(DAY_MS);
    await sendFollowUp(event);

    await event.cancel();

    expect([await deliverQueuedMessages(server), await listUserNotifications(server)]).toEqual([
      [],
      [],
    ]);
  });
});
