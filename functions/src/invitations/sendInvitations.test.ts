import PostalMime from 'postal-mime';
import { eventSchema } from '@/domain/event';
import { guestSchema } from '@/domain/guest';
import { DAY_MS } from '@/domain/primitives';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import {
  buildEmailRecipient,
  buildRecipients,
  buildSmsRecipient,
  TEST_NOW,
} from '@/tests/support/builders';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { listDeliveries, listReceivedAddresses } from '@/tests/support/server/deliveries';
import {
  createDeliveredEvent,
  createDraft,
  createQueuedEvent,
} from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
const guests = [buildEmailRecipient(), buildSmsRecipient()];

function parseFirstMessage() {
  return PostalMime.parse(server.relay.messages[0].source);
}

describe('sending a draft with one email guest and one text guest', () => {
  it('marks the event as sent', async () => {
    const event = await createQueuedEvent(server, { guests });

    expect(eventSchema.parse(await event.readEvent())).toMatchObject({
      status: 'sent',
      sentAt: TEST_NOW,
    });
  });

  it('counts both guests as pending', async () => {
    const event = await createQueuedEvent(server, { guests });

    expect(await event.readSummary()).toMatchObject({ pending: 2, yes: 0, adults: 0, kids: 0 });
  });

  it('sets lastSentAt when the invitation is queued', async () => {
    const event = await createQueuedEvent(server, { guests });

    expect(guestSchema.parse(await event.readGuest())).toMatchObject({
      lastSentAt: TEST_NOW,
      delivery: { status: 'queued' },
    });
  });

  it('records both deliveries as sent', async () => {
    await createDeliveredEvent(server, { guests });

    expect(await listDeliveries(server)).toMatchObject([
      { channel: 'sms', status: 'sent', providerId: expect.any(String) },
      { channel: 'email', status: 'sent', providerId: expect.any(String) },
    ]);
  });

  it.each([
    ['aisha@example.com', 0],
    ['+12025550112', 1],
  ])('sends %s one message with their own link', async (address, index) => {
    const event = await createDeliveredEvent(server, { guests });

    expect(server.relay.messages.filter(({ to }) => to === address)).toMatchObject([
      { text: expect.stringContaining(await event.readPageUrl(index)) },
    ]);
  });
});

describe('a guest with an email address and a phone number', () => {
  it.each(['email', 'sms'] as const)('gets one message when the channel is %s', async (channel) => {
    await createDeliveredEvent(server, {
      guests: [buildEmailRecipient({ phoneE164: '+12025550143', channel })],
    });

    expect(server.relay.messages).toMatchObject([{ channel }]);
  });
});

describe('Send pressed twice for 3 guests, and the trigger replayed', () => {
  it('sends 3 messages', async () => {
    const event = await createDraft(server, { guests: buildRecipients(3) });

    await Promise.all([event.send(), event.send()]);
    for (const { id } of (await server.database.deliveryJobs.get()).docs) {
      const runTrigger = () => server.functions.runDeliveryJob.run({ params: { jobId: id } });
      await Promise.all([runTrigger(), runTrigger()]);
      await runTrigger();
    }

    expect(listReceivedAddresses(server)).toEqual(event.guests.map(({ email }) => email));
  });
});

describe('a draft that cannot be sent', () => {
  it.each([
    ['no title', { title: ' ' }, 'eventIncomplete'],
    ['no date', { startsAt: null, endsAt: null }, 'eventIncomplete'],
    ['a start that has passed', { startsAt: TEST_NOW }, 'eventIncomplete'],
    ['no guests', { guests: [] }, 'noGuests'],
  ] as const)('is refused when it has %s', async (_variant, options, reason) => {
    const event = await createDraft(server, options);

    await expectRefusal(event.send(), { reason });
  });

  it('is refused when its design is no longer in the catalogue', async () => {
    const event = await createDraft(server);
    await server.firestore.recursiveDelete(server.database.designs);

    await expectRefusal(event.send(), { reason: 'designNotFound' });
  });

  it('is refused when the host reviewed another version', async () => {
    const { eventId } = await createDraft(server);

    await expectRefusal(server.call('sendInvitations', { eventId, version: 0 }), {
      reason: 'versionConflict',
    });
  });

  it('is refused when a stranger sends it', async () => {
    const { eventId } = await createDraft(server);

    await expectRefusal(server.call('sendInvitations', { eventId, version: 1 }, STRANGER), {
      reason: 'eventNotFound',
    });
  });
});

describe('the daily send limits', () => {
  const OWNER_MESSAGES = { limitName: 'messagesPerOwner', subject: HOST.id, count: 1999 } as const;
  const OWNER_TEXTS = { limitName: 'textsPerOwner', subject: HOST.id, count: 500 } as const;
  const ALL_TEXTS = { limitName: 'textsPerDeployment', subject: 'all', count: 20_000 } as const;

  it.each([
    { ...OWNER_MESSAGES, reason: 'sendLimitReached', retryAfterHours: 24 },
    { ...OWNER_TEXTS, reason: 'textLimitReached', retryAfterHours: 24 },
    { ...ALL_TEXTS, reason: 'textLimitReached', retryAfterHours: 8 },
  ] as const)(
    'refuse an email and a text after $count $limitName',
    async ({ reason, retryAfterHours, ...usage }) => {
      await consumeRateLimits(server.dependencies, [usage]);

      await expectRefusal(createQueuedEvent(server, { guests }), {
        reason,
        retryAfterMinutes: retryAfterHours * 60,
      });
    },
  );

  it('count the messages of an earlier event', async () => {
    await consumeRateLimits(server.dependencies, [OWNER_MESSAGES]);
    await createQueuedEvent(server);

    await expectRefusal(createQueuedEvent(server), { reason: 'sendLimitReached' });
  });

  it('allow emails when only the texts are used up', async () => {
    await consumeRateLimits(server.dependencies, [OWNER_TEXTS, ALL_TEXTS]);
    const event = await createDraft(server);

    expect(await event.send()).toBeNull();
  });

  it('allow sending again a day later', async () => {
    await consumeRateLimits(server.dependencies, [OWNER_MESSAGES, OWNER_TEXTS, ALL_TEXTS]);
    const event = await createDraft(server, { guests });
    server.clock.advance(DAY_MS);

    expect(await event.send()).toBeNull();
  });
});

describe('the host "Rivera, Sam" and the guest "Lee, Jo"', () => {
  it('are one sender and one recipient', async () => {
    await createDeliveredEvent(server, {
      hostName: 'Rivera, Sam',
      guests: [buildEmailRecipient({ name: 'Lee, Jo' })],
    });

    expect(await parseFirstMessage()).toMatchObject({
      from: { name: 'Rivera, Sam via Wrenvite', address: server.settings.MAIL_FROM_ADDRESS },
      to: [{ name: 'Lee, Jo', address: 'aisha@example.com' }],
      replyTo: [{ address: HOST.email }],
    });
  });
});

describe('a line break in the title, the host name and the guest name', () => {
  it('adds no mail header', async () => {
    const text = 'Ava\r\nCc: sam@example.com';

    await createDeliveredEvent(server, {
      title: text,
      hostName: text,
      guests: [buildEmailRecipient({ name: text })],
    });

    expect((await parseFirstMessage()).headers.map(({ key }) => key)).not.toContain('cc');
  });
});

describe('accents, punctuation and emoji in the host name and the title', () => {
  const options = { hostName: 'Zoë "Zo" O\'Hara / Ng & Co', title: 'Ava & Mia <3 🎉' };

  it('arrive unchanged in the headers of an email', async () => {
    await createDeliveredEvent(server, options);

    expect(await parseFirstMessage()).toMatchObject({
      from: { name: `${options.hostName} via Wrenvite` },
      subject: `You’re invited: ${options.title}`,
    });
  });

  it('arrive unchanged in a text message', async () => {
    await createDeliveredEvent(server, { ...options, guests: [buildSmsRecipient()] });

    expect(server.relay.messages[0].text).toContain(
      `${options.hostName} invited you: ${options.title}`,
    );
  });
});
