import { randomBytes, randomUUID } from 'node:crypto';
import type { DraftEvent } from '@/domain/event';
import { getPublicName } from '@/domain/guestText';
import { addDuration, HOUR_MS } from '@/domain/primitives';
import { acceptInvitation } from '@/functions/src/coHosts/membership';
import type { Dependencies } from '@/functions/src/dependencies';
import { inviteCoHost } from '@/functions/src/coHosts/inviteCoHost';
import { TEST_ACCOUNTS } from './testAccounts';

const POTLUCK = [
  { name: 'Veggie tray', qtyNeeded: 2, guestIndexes: [] },
  { name: 'Juice box packs', qtyNeeded: 4, guestIndexes: [1, 3] },
  { name: 'Fruit platter', qtyNeeded: 2, guestIndexes: [0] },
  { name: 'Mini sandwiches', qtyNeeded: 3, guestIndexes: [2, 5, 6] },
  { name: 'Cookies', qtyNeeded: 1, guestIndexes: [4] },
];

const POLL = {
  question: 'What should we eat?',
  options: ['Cheese pizza', 'Chicken nuggets', 'Mini tacos', 'Pasta cups'],
};

/** By guest index. */
const VOTED_OPTION_INDEXES = [0, 0, 1, 2, 0, 1, 0, 3, 0];

/** Oldest first. A post without `guestIndex` is the host's. */
const POSTS = [
  { body: 'We’ll be outside for some of it, so dress for mess!' },
  { guestIndex: 1, body: 'Is there parking nearby, or should we walk over?' },
  { body: 'Plenty on the street. Look for the green balloons.' },
  { guestIndex: 6, body: 'Noah has been counting the sleeps all week.' },
  { guestIndex: 4, body: 'I can come at 1:30 to help set up. Shall I bring the folding table?' },
];

export async function seedPotluckAndBoard(
  { database }: Dependencies,
  { id: eventId, draftGuests: guests, ownerId, hostName, createdAt }: DraftEvent,
): Promise<void> {
  const batch = database.firestore.batch();
  POTLUCK.forEach(({ guestIndexes, ...item }, index) => {
    const id = randomUUID();
    const claims = guestIndexes
      .flatMap((guestIndex) => guests[guestIndex] ?? [])
      .map((guest) => ({ guestId: guest.id, publicName: getPublicName(guest.name), qty: 1 }));
    batch.create(database.getPotluckItems(eventId).doc(id), {
      ...item,
      id,
      eventId,
      claims,
      createdAt: addDuration(createdAt, index),
    });
  });
  POSTS.forEach(({ guestIndex = -1, body }, index) => {
    const id = randomBytes(32).toString('hex');
    const guest = guests[guestIndex];
    const author = guest
      ? { authorGuestId: guest.id, authorUserId: null, authorName: getPublicName(guest.name) }
      : { authorGuestId: null, authorUserId: ownerId, authorName: hostName };
    batch.create(database.getPosts(eventId).doc(id), {
      ...author,
      id,
      eventId,
      body,
      createdAt: addDuration(createdAt, (index + 1) * 9 * HOUR_MS),
    });
  });
  await batch.commit();
}

export async function seedPoll(
  { database }: Dependencies,
  { id: eventId, draftGuests, createdAt }: DraftEvent,
): Promise<void> {
  const id = randomUUID();
  const votes = draftGuests
    .slice(0, VOTED_OPTION_INDEXES.length)
    .map((guest, index) => ({ guestId: guest.id, optionIndex: VOTED_OPTION_INDEXES[index] ?? 0 }));
  await database
    .getPolls(eventId)
    .doc(id)
    .create({ ...POLL, id, eventId, votes, createdAt });
}

/** The free account is invited to co-host the event, and the lapsed account already does. */
export async function seedCoHosts(dependencies: Dependencies, eventId: string): Promise<void> {
  const { free, subscribed, lapsed } = TEST_ACCOUNTS;
  for (const { email } of [lapsed, free])
    await inviteCoHost(dependencies, { action: 'invite', eventId, email }, subscribed);
  await acceptInvitation(dependencies, eventId, lapsed);
}
