import { randomUUID } from 'node:crypto';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { createCoHostInvitation } from '@/tests/support/server/coHosts';
import { listUrls, parseResponse, postForm } from '@/tests/support/server/guestPages';
import {
  createHostedEvent,
  deliverQueuedMessages,
  listUserNotifications,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { isSuppressed } from './suppressions';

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

describe('a guest whom the host has switched from email to text', () => {
  const guest = buildEmailRecipient({ phoneE164: '+12025550112' });

  it.each([
    ['email', [true, false]],
    ['sms', [false, true]],
  ])('opts out only the address that the link of the %s was sent to', async (channel, expected) => {
    const event = await createHostedEvent(server, { guests: [guest] });
    const emailUrl = await event.readPageUrl();
    await event.editGuest({ channel: 'sms' });
    const [{ text }] = await deliverQueuedMessages(server);
    const pageUrl = channel === 'email' ? emailUrl : /http\S+/.exec(text)![0];

    await postForm(`${pageUrl}/opt-out`, { intent: 'optOut' });

    expect([
      await isSuppressed(server.database, guest.email!),
      await isSuppressed(server.database, guest.phoneE164!),
    ]).toEqual(expected);
  });
});

describe('the opt-out of a cancellation that is sent after its event was deleted', () => {
  let optOutUrl: string;

  beforeEach(async () => {
    const event = await createHostedEvent(server);
    await event.cancel({ includesPending: true });
    await event.call('updateEvent', { action: 'delete' });
    const [{ text }] = await deliverQueuedMessages(server);
    optOutUrl = /http\S+opt-out/.exec(text)![0];
  });

  it('works until the event is purged', async () => {
    await postForm(optOutUrl, { intent: 'optOut' });

    expect(await isSuppressed(server.database, 'aisha@example.com')).toBe(true);
  });

  it('offers the support address after the purge', async () => {
    await server.runScheduledTasks();

    const response = await fetch(optOutUrl);

    expect([response.status, listUrls(await parseResponse(response))]).toEqual([
      404,
      [expect.stringContaining(`mailto:${server.settings.SUPPORT_EMAIL}`)],
    ]);
  });
});
