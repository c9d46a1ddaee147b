import type { Recipient } from '@/domain/recipient';
import { buildEmailRecipient, buildRecipients, buildSmsRecipient } from '@/tests/support/builders';
import { addCoHost } from '@/tests/support/server/coHosts';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  createHostedEvent,
  deliverQueuedMessages,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

function addGuests(event: HostedEvent, guests: Recipient[], user = HOST) {
  return event.call('updateGuests', { action: 'add', guests }, user);
}

describe('adding guests to a sent event', () => {
  it('invites only the new addresses, once, if the request is repeated', async () => {
    const event = await createHostedEvent(server);
    const guests = [buildSmsRecipient(), buildEmailRecipient({ name: 'Tunde' })];
    await addGuests(event, guests);

    await addGuests(event, guests);

    expect({
      messages: await deliverQueuedMessages(server),
      summary: await event.readSummary(),
    }).toMatchObject({
      messages: [{ to: '+12025550112' }],
      summary: { pending: 2 },
    });
  });

  it('is refused beyond the owner’s monthly recipients', async () => {
    const event = await createHostedEvent(server);
    await server.database.users.doc(HOST.id).update({ 'recipientUsage.count': 999 });

    await expectRefusal(addGuests(event, buildRecipients(2)), { reason: 'recipientLimitReached' });
  });
});

describe('two hosts each add 300 guests at once', () => {
  it('keeps one list and refuses the other', async () => {
    const event = await createHostedEvent(server);
    await addCoHost(server, event.eventId);
    const guests = buildRecipients(600);

    const results = await Promise.allSettled([
      addGuests(event, guests.slice(0, 300)),
      addGuests(event, guests.slice(300), STRANGER),
    ]);

    expect({
      rejections: results.filter(({ status }) => status === 'rejected'),
      guestCount: (await event.listGuests()).length,
    }).toMatchObject({
      rejections: [{ reason: { details: { reason: 'guestLimitReached' } } }],
      guestCount: 301,
    });
  });
});

describe('correcting an address', () => {
  it('sends the invitation to the new address with a new link', async () => {
    const event = await createHostedEvent(server);

    await event.editGuest({ email: 'aisha.bello@example.com' });

    expect(await deliverQueuedMessages(server)).toMatchObject([
      { to: 'aisha.bello@example.com', text: expect.stringContaining(await event.readPageUrl()) },
    ]);
  });

  it('revokes the link that went to the old address', async () => {
    const event = await createHostedEvent(server);
    const pageUrl = await event.readPageUrl();

    await event.editGuest({ email: 'aisha.bello@example.com' });

    expect((await fetch(pageUrl)).status).toBe(404);
  });

  it('is not reverted by another host’s edit of the old values', async () => {
    const event = await createHostedEvent(server);
    await event.editGuest({ email: 'aisha.bello@example.com' });

    await expectRefusal(event.editGuest({ name: 'Ayesha' }), { reason: 'versionConflict' });
  });

  it('clears the opt-out mark of an uninvited guest without inviting them', async () => {
    const event = await createHostedEvent(server);
    await server.database
      .getGuests(event.eventId)
      .doc(event.guests[0].id)
      .update({ 'delivery.status': 'unsent', isOptedOut: true });

    await event.editGuest({ email: 'aisha.bello@example.com' });

    expect(await event.readGuest()).toMatchObject({
      delivery: { status: 'unsent' },
      isOptedOut: false,
    });
  });
});

describe('renaming a guest', () => {
  it('renames their claim, keeps their vote and sends nothing', async () => {
    const event = await createHostedEvent(server);
    await Promise.all([event.addItem(), event.addPoll()]);
    await event.claimItem(1);
    await event.castVote(1);

    await event.editGuest({ name: 'Ayesha Bello' });

    expect([
      await event.listItems(),
      await event.listPolls(),
      await deliverQueuedMessages(server),
    ]).toMatchObject([
      [{ claims: [{ publicName: 'Ayesha' }] }],
      [{ votes: [{ optionIndex: 1 }] }],
      [],
    ]);
  });
});

describe('a pending guest is given the number of a guest who replied', () => {
  const guests = [buildEmailRecipient({ name: 'Mia' }), buildSmsRecipient({ name: 'Ava' })];
  const { id: guestId, phoneE164 } = guests[1];
  let event: HostedEvent;

  beforeEach(async () => {
    event = await createHostedEvent(server, { guests });
    await event.sendReply('yes', 1);
  });

  it('leaves one guest with the reply, and invites no one again', async () => {
    const response = await event.editGuest({ phoneE164 });

    expect([response, await event.listGuests(), await event.readSummary()]).toMatchObject([
      { invitedCount: 0, mergedCount: 1 },
      [{ id: guestId, name: 'Ava & Mia', rsvp: 'yes' }],
      { yes: 1, adults: 1, pending: 0 },
    ]);
  });

  it('keeps the link of the merged guest working', async () => {
    const pageUrl = await event.readPageUrl();

    await event.editGuest({ phoneE164 });

    expect((await fetch(pageUrl)).status).toBe(200);
  });

  it('keeps the claims and the vote of both', async () => {
    await Promise.all([event.addItem(), event.addPoll()]);
    await event.claimItem(1, 0);
    await event.claimItem(1, 1);
    await event.castVote(1, 0);

    await event.editGuest({ phoneE164 });

    expect([await event.listItems(), await event.listPolls()]).toMatchObject([
      [{ claims: [{ guestId, publicName: 'Ava & Mia', qty: 2 }] }],
      [{ votes: [{ guestId, optionIndex: 1 }] }],
    ]);
  });
});

describe('removing a guest', () => {
  const guests = buildRecipients(2);
  let event: HostedEvent;
  const removeGuest = () => event.call('updateGuests', { action: 'remove', guestId: guests[0].id });

  beforeEach(async () => {
    event = await createHostedEvent(server, { guests });
  });

  it('subtracts their reply once if the request is repeated', async () => {
    await event.sendReply('yes');
    await removeGuest();

    await removeGuest();

    expect(await event.readSummary()).toMatchObject({ yes: 0, adults: 0, pending: 1 });
  });

  it('drops only their claim and their vote', async () => {
    await Promise.all([event.addItem(), event.addPoll()]);
    for (const index of guests.keys()) {
      await event.claimItem(1, index);
      await event.castVote(0, index);
    }

    await removeGuest();

    expect([await event.listItems(), await event.listPolls()]).toMatchObject([
      [{ claims: [{ guestId: guests[1].id }] }],
      [{ votes: [{ guestId: guests[1].id }] }],
    ]);
  });

  it('revokes their link', async () => {
    const pageUrl = await event.readPageUrl();

    await removeGuest();

    expect((await fetch(pageUrl)).status).toBe(404);
  });
});
