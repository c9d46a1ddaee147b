import { randomBytes, randomUUID } from 'node:crypto';
import type { EventContent, PublishedEvent } from '@/domain/event';
import { getPublicName } from '@/domain/guestText';
import { addDuration, MINUTE_MS } from '@/domain/primitives';
import { buildEmailRecipient, buildReplyOptions } from '@/tests/support/builders';
import { createCardDraft } from '@/tests/support/server/cards';
import type { TestServer } from '@/tests/support/server/createTestServer';
import { postForm, postReply, type createInvitation } from '@/tests/support/server/guestPages';
import { setSubscription } from '@/tests/support/server/subscriptions';

type Invitation = Awaited<ReturnType<typeof createInvitation>>;
export type EventOptions = Parameters<typeof createInvitation>[1];

export interface EventContext {
  server: TestServer;
  invitation: Invitation;
}

export const ALL_REPLY_OPTIONS = buildReplyOptions({
  asksChildNames: true,
  asksAllergies: true,
  asksDropOff: true,
  maxPerFamily: 4,
  questions: [{ id: randomUUID(), text: 'Pizza or pasta?' }],
  showsAttendees: true,
  giftLinks: ['https://www.toys.example.com/lists/theo', 'https://books.example.org/theo'],
});

export const SAVE_THE_DATE: EventOptions = {
  kind: 'saveTheDate',
  designId: 'hand-tied',
  title: 'Eleanor & Julian’s wedding',
  allDayDate: '2027-09-04',
  startsAt: '2027-09-04T04:00:00.000Z',
  endsAt: null,
  location: '',
  details: '',
};

const SAMPLE_POSTS = [
  'Can’t wait!',
  'Are little sisters welcome?',
  'We have two spare seats from school.',
  'We’d love a lift, thank you!',
  'Does Theo have a favourite dinosaur?',
  'I hear it’s the triceratops.',
  'We can lend a gazebo.',
  'We’ll be ten minutes late, after swimming.',
  'Should they bring boots?',
  'Happy to help tidy up afterwards.',
  'Milo has already picked out his tail. Is there parking nearby?',
];

export function buildClassGuests() {
  return ['Aisha', 'Priya', 'Tom', 'Amara', 'Jonas', 'Lena', 'Ben', 'Noor', 'Owen', 'Rosa'].map(
    (name) => buildEmailRecipient({ name, email: `${name.toLowerCase()}@example.com` }),
  );
}

export async function addPotluckItem(
  { server, invitation: { eventId } }: EventContext,
  name: string,
  qtyNeeded: number,
) {
  const itemId = randomUUID();
  const item = { name, qtyNeeded };
  await server.call('updatePotluck', { action: 'add', eventId, itemId, item });
  return itemId;
}

export async function addPoll(
  { server, invitation: { eventId } }: EventContext,
  poll = {
    question: 'What shall we make?',
    options: ['Dino masks', 'Fossil cookies', 'Volcanoes'],
  },
) {
  const pollId = randomUUID();
  await setSubscription(server, 'subscribed');
  await server.call('updatePolls', { action: 'add', eventId, pollId, poll });
  return pollId;
}

/** Writes one guest post a minute for `bodies`, ending before the server's current time. */
export async function addPosts({ server, invitation }: EventContext, bodies: string[]) {
  const { eventId, guests } = invitation;
  const batch = server.firestore.batch();
  bodies.forEach((body, index) => {
    const id = randomBytes(32).toString('hex');
    const author = guests[(index + 1) % guests.length];
    batch.create(server.database.getPosts(eventId).doc(id), {
      id,
      eventId,
      body,
      authorGuestId: author.id,
      authorUserId: null,
      authorName: getPublicName(author.name),
      createdAt: addDuration(server.clock.now, (index - bodies.length) * MINUTE_MS),
    });
  });
  await batch.commit();
}

/** Adds replies, claims, votes and two pages of posts to an event of `buildClassGuests()`. */
export async function addGuestActivity(context: EventContext) {
  const { server, invitation } = context;
  const pageUrls = await Promise.all(
    invitation.guests.map((_, index) => invitation.readPageUrl(index)),
  );
  const pollId = await addPoll(context);
  for (const pageUrl of pageUrls.slice(1)) await postReply(pageUrl);
  for (const [index, optionIndex] of ['1', '0', '1', '2'].entries())
    await postForm(`${pageUrls[index]}/polls`, { pollId, optionIndex });

  const items = [
    ['Finger sandwiches', 4],
    ['Berries or fruit', 3],
    ['Pink lemonade', 2],
  ] as const;
  for (const [index, [name, quantity]] of items.entries()) {
    const itemId = await addPotluckItem(context, name, quantity);
    await postForm(`${pageUrls[index]}/potluck`, { itemId, qty: '2' });
    server.clock.advance(MINUTE_MS);
  }

  await addPosts(context, SAMPLE_POSTS);
  await server.call('updateBoard', {
    action: 'post',
    eventId: invitation.eventId,
    requestId: randomUUID(),
    body: 'Plenty along the lane. Come in by the side gate!',
  });
}

export async function editEvent(
  { server, invitation }: EventContext,
  changes: Partial<EventContent> = {
    startsAt: '2027-05-16T19:00:00.000Z',
    endsAt: '2027-05-16T21:00:00.000Z',
    location: 'Elm Park pavilion, Alder Cove',
    details: 'Rain is forecast, so we’ll dig under the pavilion.',
  },
) {
  const event = await invitation.readEvent();
  await server.call('updateEvent', {
    action: 'edit',
    eventId: event.id,
    version: event.version,
    content: { ...event, ...changes },
    notifiesGuests: true,
  });
}

export function cancelEvent(
  { server, invitation: { eventId } }: EventContext,
  note = 'Theo has chickenpox. We’ll find a new date soon.',
) {
  return server.call('updateEvent', { action: 'cancel', eventId, note, includesPending: true });
}

/** Returns the URL of the event's shared link. */
export async function updateEventLink(
  { server, invitation }: EventContext,
  action: 'open' | 'close',
) {
  await server.call('updateEventLink', { action, eventId: invitation.eventId });
  return ((await invitation.readEvent()) as PublishedEvent).shareLink!.url;
}

export async function createSentCard(...parameters: Parameters<typeof createCardDraft>) {
  const card = await createCardDraft(...parameters);
  await card.send();
  return { ...card, pageUrl: await card.readPageUrl() };
}
