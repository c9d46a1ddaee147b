import type { EventContent } from '@/domain/event';
import type { Recipient } from '@/domain/recipient';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { buildContent, buildEmailRecipient, buildUploadRequest } from '@/tests/support/builders';
import type { TestServer } from './createTestServer';
import { readLinkToken } from './readLinkToken';

type EventOptions = Partial<EventContent> & { guests?: Recipient[] };

/** Uploads a draft as `HOST` and returns functions that act on it. */
export async function createDraft(
  server: TestServer,
  { guests = [buildEmailRecipient()], ...overrides }: EventOptions = {},
) {
  const { database } = server;
  const request = buildUploadRequest({ content: buildContent(overrides), guests });
  const eventId = request.draftId;
  await publishDesigns(server.firestore, [request.content.designId]);
  const { version } = await server.call('uploadDraft', request);

  return {
    eventId,
    guests,
    send: () => server.call('sendInvitations', { eventId, version }),
    readEvent: async () => (await database.events.doc(eventId).get()).data()!,
    readSummary: async () => (await database.getRsvpSummary(eventId).get()).data()!,
    readGuest: async (index = 0) =>
      (await database.getGuests(eventId).doc(guests[index].id).get()).data()!,
    readPageUrl: async (index = 0) =>
      getGuestPageUrl(server.settings, await readLinkToken(server, 'guestId', guests[index].id)),
  };
}

/** Creates a sent event whose deliveries are still queued. */
export async function createQueuedEvent(server: TestServer, options?: EventOptions) {
  const event = await createDraft(server, options);
  await event.send();
  return event;
}

/** Creates a sent event and makes the first attempt at each delivery. */
export async function createDeliveredEvent(server: TestServer, options?: EventOptions) {
  const event = await createQueuedEvent(server, options);
  await server.runDeliveryJobs();
  return event;
}
