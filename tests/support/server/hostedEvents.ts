import { randomUUID } from 'node:crypto';
import type { CallableName } from '@/domain/callables';
import type { EventContent } from '@/domain/event';
import type { Recipient } from '@/domain/recipient';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { HOST, type TestServer } from './createTestServer';
import { createDeliveredEvent } from './events';
import { postForm, postReply } from './guestPages';
import { setSubscription } from './subscriptions';

export const CUPS = { name: 'Cups', qtyNeeded: 2 };
export const CAKE_POLL = { question: 'Which cake?', options: ['Lemon', 'Chocolate'] };

export type HostedEvent = Awaited<ReturnType<typeof createHostedEvent>>;

/**
 * Creates a delivered event, empties the relay, and returns the actions of hosts and guests. An
 * `index` selects one of the event's guests.
 */
export async function createHostedEvent(
  server: TestServer,
  options?: Parameters<typeof createDeliveredEvent>[1],
) {
  const event = await createDeliveredEvent(server, options);
  const { database } = server;
  const { eventId } = event;
  const sentEvent = await event.readEvent();
  const itemId = randomUUID();
  const pollId = randomUUID();
  server.relay.messages.length = 0;

  const call = (name: CallableName, data: object, user = HOST) =>
    server.call(name, { eventId, ...data }, user);
  const postGuestForm = async (path: string, fields: Record<string, string>, index: number) =>
    postForm(`${await event.readPageUrl(index)}/${path}`, fields);

  return {
    ...event,
    itemId,
    pollId,
    call,
    /** Applies `changes` to the content as it was sent, on top of `editCount` earlier edits. */
    edit: (
      changes: Partial<EventContent>,
      { notifiesGuests = false, editCount = 0, user = HOST } = {},
    ) =>
      call(
        'updateEvent',
        {
          action: 'edit',
          version: sentEvent.version + editCount,
          content: { ...sentEvent, ...changes },
          notifiesGuests,
        },
        user,
      ),
    cancel: (overrides = {}) =>
      call('updateEvent', { action: 'cancel', note: '', includesPending: false, ...overrides }),
    editGuest: (changes: Partial<Recipient>, index = 0) =>
      call('updateGuests', {
        action: 'edit',
        guest: { ...event.guests[index], ...changes },
        previous: event.guests[index],
      }),
    addItem: (item = CUPS) => call('updatePotluck', { action: 'add', itemId, item }),
    async addPoll() {
      await setSubscription(server, 'subscribed');
      await call('updatePolls', { action: 'add', pollId, poll: CAKE_POLL });
    },

    sendReply: async (rsvp: string, index = 0) =>
      postReply(await event.readPageUrl(index), { rsvp }),
    claimItem: (qty: number, index = 0) =>
      postGuestForm('potluck', { itemId, qty: String(qty) }, index),
    castVote: (optionIndex: number, index = 0) =>
      postGuestForm('polls', { pollId, optionIndex: String(optionIndex) }, index),
    sendPost: (body: string, requestId = randomUUID()) =>
      postGuestForm('board', { requestId, body }, 0),
    sendOptOut: (intent = 'optOut', index = 0) => postGuestForm('opt-out', { intent }, index),

    listGuests: () => queryDocuments(database.getGuests(eventId)),
    listItems: () => queryDocuments(database.getPotluckItems(eventId)),
    listPolls: () => queryDocuments(database.getPolls(eventId)),
    listPosts: () => queryDocuments(database.getPosts(eventId).orderBy('body')),
  };
}

/** Runs the waiting jobs, and returns the messages that they sent, ordered by address. */
export async function deliverQueuedMessages(server: TestServer) {
  const earlierCount = server.relay.messages.length;
  await server.runDeliveryJobs();
  return server.relay.messages
    .slice(earlierCount)
    .sort((first, second) => first.to.localeCompare(second.to));
}

export function listUserNotifications({ database }: TestServer, user = HOST) {
  return queryDocuments(database.getNotifications(user.id).orderBy('type'));
}
