import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { createFakeReceipt } from '@/dev/billing/fakeReceipt';
import { BOUNCING_ADDRESS } from '@/dev/functions/fakeBounceSource';
import { addDuration, DAY_MS, HOUR_MS } from '@/domain/primitives';
import type { Recipient } from '@/domain/recipient';
import { createDefaultReplyOptions } from '@/domain/replyOptions';
import { queryDocuments, readDocument } from '@/functions/src/database/readDocuments';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { buildReply } from '@/tests/support/replyBuilders';
import { createCardDraft } from './cards';
import { addCoHost } from './coHosts';
import { HOST, STRANGER, type TestServer } from './createTestServer';
import { createSharedEvent } from './eventLinks';
import { createDraft } from './events';
import { postForm } from './guestPages';
import { createPhoto, PHOTO_DESIGN_ID } from './photos';
import { runSchedulerAt } from './runSchedulerAt';
import { createDeliveredCard, createScheduledCard } from './sentCards';

/** Returns the data of every document in the database as JSON, by path. */
export async function readAllDocuments(
  parent: Pick<Firestore, 'listCollections'>,
): Promise<Record<string, string>> {
  const collections = await parent.listCollections();
  // Unlike a query, this also lists a deleted document that still has subcollections.
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const results = await Promise.all(
    references.flat().map(async (reference) => {
      const data = (await reference.get()).data();
      return {
        ...(data && { [reference.path]: JSON.stringify(data) }),
        ...(await readAllDocuments(reference)),
      };
    }),
  );
  return Object.assign({}, ...results);
}

async function assertAccepted(request: Promise<Response>) {
  const { status, url } = await request;
  if (status >= 400) throw new Error(`${url} responded with status ${status}`);
}

async function postAndReport(server: TestServer, eventId: string) {
  await server.call('updateBoard', {
    action: 'post',
    eventId,
    requestId: randomUUID(),
    body: 'Hello from Dana',
  });
  const [{ id: postId }] = await queryDocuments(server.database.getPosts(eventId));
  await server.call('updateBoard', { action: 'report', eventId, postId, reason: 'spam' }, STRANGER);
}

async function hostParty(server: TestServer) {
  const [itemId, pollId] = [randomUUID(), randomUUID()];
  const event = await createSharedEvent(server, {
    designId: PHOTO_DESIGN_ID,
    photo: await createPhoto(server),
    guests: [buildEmailRecipient(), buildSmsRecipient()],
    replyOptions: createDefaultReplyOptions('childBirthday'),
  });
  const { eventId, guests } = event;
  const guestId = guests[1].id;
  await event.send();
  await addCoHost(server, eventId);
  await server.call('updateCoHosts', { action: 'invite', eventId, email: 'jo@example.com' });
  await server.call('updatePotluck', {
    action: 'add',
    eventId,
    itemId,
    item: { name: 'Cups', qtyNeeded: 2 },
  });
  await server.call('updatePolls', {
    action: 'add',
    eventId,
    pollId,
    poll: { question: 'Lunch?', options: ['Pizza', 'Pasta'] },
  });
  await postAndReport(server, eventId);
  await server.call('updateGuests', {
    action: 'recordReply',
    eventId,
    guestId,
    reply: buildReply(),
    respondedAt: null,
  });
  await server.call('updateGuests', { action: 'noteGift', eventId, guestId, giftNote: 'Kite' });
  await server.call('messageGuests', {
    eventId,
    requestId: randomUUID(),
    audiences: ['yes'],
    note: 'Park at the back',
  });

  const pageUrl = await event.readPageUrl();
  await assertAccepted(event.postJoinForm({ childNames: 'Ava', allergies: 'Peanuts' }));
  await assertAccepted(postForm(`${pageUrl}/potluck`, { itemId, qty: '1' }));
  await assertAccepted(postForm(`${pageUrl}/polls`, { pollId, optionIndex: '0' }));
  await assertAccepted(postForm(`${pageUrl}/board`, { requestId: randomUUID(), body: 'Hi' }));
  await assertAccepted(fetch(`${pageUrl}/images/0/card.jpg`));
  return event;
}

async function sendCards(server: TestServer, eventId: string, recipients: Recipient[]) {
  const card = await createDeliveredCard(server, {
    recipients: [...recipients, buildEmailRecipient({ email: BOUNCING_ADDRESS })],
    thankYou: { eventId, lines: { [recipients[0].id]: 'He loves the kite.' } },
  });
  await assertAccepted(fetch(`${await card.readPageUrl()}/images/0/card.jpg`));
  await createScheduledCard(server, { sendAt: addDuration(server.clock.now, DAY_MS) });
  const { cardId } = await createCardDraft(server, { photo: await createPhoto(server) });
  await server.call('sendTest', { draftId: cardId, kind: 'card' });
}

async function coHostParty(server: TestServer, eventId: string) {
  await server.call('updateCoHosts', { action: 'invite', eventId, email: HOST.email }, STRANGER);
  await server.call('updateCoHosts', { action: 'accept', eventId });
  await server.call('updateCoHosts', { action: 'invite', eventId, email: 'jo@example.com' });
  await postAndReport(server, eventId);
  const event = (await readDocument(server.database.events.doc(eventId)))!;
  await server.call('updateEvent', {
    action: 'edit',
    eventId,
    version: event.version,
    content: { ...event, photo: await createPhoto(server) },
    notifiesGuests: false,
  });
}

/** Has `HOST` use every feature, also as a co-host of the event `otherEventId` of `STRANGER`. */
export async function exerciseEveryFeature(server: TestServer, otherEventId: string) {
  await server.call(
    'verifyReceipt',
    createFakeReceipt({ productId: 'wrenvite.plus.yearly', userId: HOST.id, state: 'paid' }),
  );
  const { eventId, guests } = await hostParty(server);
  await sendCards(server, eventId, guests);
  await coHostParty(server, otherEventId);
  await server.call('sendTest', {
    draftId: (await createDraft(server)).eventId,
    kind: 'invitation',
  });
  await createPhoto(server);
  await runSchedulerAt(server, addDuration(server.clock.now, HOUR_MS));
}
