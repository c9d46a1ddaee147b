import { SAMPLE_ADS } from '@/dev/seed/sampleAds';
import { addDuration, DAY_MS } from '@/domain/primitives';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { publishAds } from '@/scripts/ads/publishAds';
import { buildRecipients, buildUser } from '@/tests/support/builders';
import { buildReply } from '@/tests/support/replyBuilders';
import { createCardDraft } from './cards';
import { STRANGER, type TestServer } from './createTestServer';
import { dumpDatabase } from './databaseDump';
import { createDraft, createQueuedEvent } from './events';
import { createHostedEvent } from './hostedEvents';
import { createDeliveredCard, createScheduledCard } from './sentCards';
import { setSubscription } from './subscriptions';

export const INVITEE = { id: '7d0c1f0e-5b1a-4c63-9d55-0a4f3c2b1e03', email: 'jo@example.com' };

export type CallableFixture = Awaited<ReturnType<typeof createCallableFixture>>;

/** Its guests are a pending one, a bounced one and two who name the same child. */
async function createEventWithTools(server: TestServer) {
  const event = await createHostedEvent(server, { guests: buildRecipients(4) });
  for (const { id: guestId } of event.guests.slice(2)) {
    const reply = buildReply({ childNames: 'Ava' });
    await event.call('updateGuests', { action: 'recordReply', guestId, reply, respondedAt: null });
  }
  await event.addItem();
  await event.addPoll();
  await event.sendPost('Hello');
  await event.call('updateEventLink', { action: 'open' });
  await event.call('updateCoHosts', { action: 'invite', email: INVITEE.email });
  return event;
}

/** Stores data of `HOST` on which every case of `CALLABLE_CASES` succeeds and has an effect. */
export async function createCallableFixture(server: TestServer) {
  await server.database.users.doc(INVITEE.id).create(buildUser(INVITEE));
  const bouncingRecipient = buildRecipients(2)[1];
  server.relay.refusals.set(bouncingRecipient.email!, '550 5.1.1 No such user');
  const { eventId, guests, itemId, pollId, readEvent, listPosts } =
    await createEventWithTools(server);
  const failedCard = await createDeliveredCard(server, { recipients: [bouncingRecipient] });
  const cancelledEvent = await createHostedEvent(server);
  await cancelledEvent.cancel();
  await publishAds(server.database, SAMPLE_ADS);
  await setSubscription(server, 'subscribed', STRANGER);

  server.clock.advance(DAY_MS);
  await server.call('requestCode', { email: 'pat@example.com' }, null);
  return {
    now: server.clock.now,
    code: /\d{6}/.exec(server.relay.messages.at(-1)!.text)![0],
    eventId,
    event: await readEvent(),
    guests,
    itemId,
    pollId,
    postId: (await listPosts())[0].id,
    coHostId: (await queryDocuments(server.database.getCoHosts(eventId)))[0].id,
    draftId: (await createDraft(server)).eventId,
    unsharedEventId: (await createQueuedEvent(server)).eventId,
    cancelledEventId: cancelledEvent.eventId,
    draftCard: await createCardDraft(server),
    scheduledCard: await createScheduledCard(server, {
      sendAt: addDuration(server.clock.now, DAY_MS),
    }),
    failedCard,
    dump: await dumpDatabase(server),
  };
}
