import { randomUUID } from 'node:crypto';
import { buildSmsRecipient } from '@/tests/support/builders';
import { createCoHostInvitation } from '@/tests/support/server/coHosts';
import { postForm } from '@/tests/support/server/guestPages';
import {
  createHostedEvent,
  deliverQueuedMessages,
  listUserNotifications,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe('a guest who opts out of email', () => {
  it('is marked on the events that email them, but not on one that texts them', async () => {
    const events = [
      await createHostedEvent(server),
      await createHostedEvent(server),
      await createHostedEvent(server, {
        guests: [buildSmsRecipient({ email: 'aisha@example.com' })],
      }),
    ];

    await events[0].sendOptOut();

    const guests = await Promise.all(events.map((event) => event.readGuest()));
    expect(guests.map(({ isOptedOut }) => isOptedOut)).toEqual([true, true, false]);
  });

  it('is marked on a later event without a failure notification', async () => {
    await (await createHostedEvent(server)).sendOptOut();

    const laterEvent = await createHostedEvent(server);

    expect([await laterEvent.readGuest(), await listUserNotifications(server)]).toMatchObject([
      { isOptedOut: true },
      [],
    ]);
  });

  it('is no longer marked after undoing it', async () => {
    const event = await createHostedEvent(server);
    await event.sendOptOut();

    await event.sendOptOut('undo');

    expect((await event.readGuest()).isOptedOut).toBe(false);
  });
});

describe('a co-host invitee who opts out', () => {
  it('is not sent the invitation again', async () => {
    const event = await createHostedEvent(server);
    const coHostId = await createCoHostInvitation(server, event.eventId);
    const [{ text }] = await deliverQueuedMessages(server);
    await postForm(/http\S+opt-out/.exec(text)![0], { intent: 'optOut' });

    await event.call('updateCoHosts', { action: 'resend', coHostId, requestId: randomUUID() });

    expect(await deliverQueuedMessages(server)).toEqual([]);
  });
});
