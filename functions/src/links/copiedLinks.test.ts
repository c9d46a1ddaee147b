import { randomUUID } from 'node:crypto';
import { isSuppressed, setSuppressed } from '@/functions/src/suppressions/suppressions';
import { buildEmailRecipient } from '@/tests/support/builders';
import { createCardDraft } from '@/tests/support/server/cards';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { postForm, postReply } from '@/tests/support/server/guestPages';
import { createHostedEvent, deliverQueuedMessages } from '@/tests/support/server/hostedEvents';
import { createDeliveredCard, createScheduledCard } from '@/tests/support/server/sentCards';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

async function copyGuestLink() {
  const event = await createHostedEvent(server);
  const { url } = await event.call('getGuestLink', { guestId: event.guests[0].id });
  return { ...event, url };
}

async function copyCardLink() {
  const card = await createDeliveredCard(server);
  const { url } = await server.call('getCardLink', {
    cardId: card.cardId,
    recipientId: card.recipients[0].id,
  });
  return { ...card, url };
}

describe.each([
  ['getGuestLink', copyGuestLink],
  ['getCardLink', copyCardLink],
])('the opt-out of a link from %s', (_name, copyLink) => {
  it.each([
    ['optOut', false],
    ['undo', true],
  ])('refuses the intent %s', async (intent, isOptedOut) => {
    const address = 'aisha@example.com';
    await setSuppressed(server.dependencies, { channel: 'email', address }, isOptedOut);
    const { url } = await copyLink();

    const { status } = await postForm(`${url}/opt-out`, { intent });

    expect([status, await isSuppressed(server.database, address)]).toEqual([403, isOptedOut]);
  });
});

describe('a guest’s link that a host has copied', () => {
  it('takes that guest’s reply', async () => {
    const event = await copyGuestLink();

    await postReply(event.url);

    expect(await event.readGuest()).toMatchObject({ rsvp: 'yes', isHostEntered: false });
  });

  it('is not used in the guest’s later invitation', async () => {
    const { eventId, guests, send } = await createSharedEvent(server, {
      guests: [buildEmailRecipient()],
    });
    const { url } = await server.call('getGuestLink', { eventId, guestId: guests[0].id });

    await send();

    expect(await deliverQueuedMessages(server)).toMatchObject([
      { text: expect.not.stringContaining(url) },
    ]);
  });
});

describe('a card’s link that its sender has copied after a failed delivery', () => {
  it.each([
    [200, 'aisha@example.com'],
    [404, 'corrected@example.com'],
  ])('responds with %i after a retry to %s', async (expectedStatus, email) => {
    server.relay.refusals.set('aisha@example.com', '550 5.1.1 No such user');
    const { cardId, recipients, url } = await copyCardLink();

    await server.call('updateCard', {
      action: 'resend',
      cardId,
      recipients: [{ ...recipients[0], email }],
    });

    expect((await fetch(url)).status).toBe(expectedStatus);
  });
});

describe('getCardLink', () => {
  it.each([
    ['a draft', createCardDraft, {}],
    ['a scheduled card', createScheduledCard, {}],
    ['an unknown recipient', createDeliveredCard, { recipientId: randomUUID() }],
  ])('refuses %s', async (_variant, createCard, overrides) => {
    const { cardId, recipients } = await createCard(server);

    await expectRefusal(
      server.call('getCardLink', { cardId, recipientId: recipients[0].id, ...overrides }),
      { reason: 'cardNotFound' },
    );
  });
});
