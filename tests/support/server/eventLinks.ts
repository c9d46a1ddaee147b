import { randomUUID } from 'node:crypto';
import type { PublishedEvent } from '@/domain/event';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { TestServer } from './createTestServer';
import { createDraft } from './events';
import { postReply } from './guestPages';

/** Publishes an event through its shared link. It has no guests by default. */
export async function createSharedEvent(
  server: TestServer,
  options?: Parameters<typeof createDraft>[1],
) {
  const event = await createDraft(server, { guests: [], ...options });
  const { eventId } = event;
  const updateLink = (request: object, user?: SignedInUser) =>
    server.call('updateEventLink', { eventId, ...request }, user);
  await updateLink({ action: 'publish', version: 1 });
  const linkUrl = ((await event.readEvent()) as PublishedEvent).shareLink!.url;
  return {
    ...event,
    linkUrl,
    updateLink,
    listGuests: () => queryDocuments(server.database.getGuests(eventId)),
    postJoinForm: (fields: Record<string, string> = {}) =>
      postReply(linkUrl, {
        formId: randomUUID(),
        name: 'Priya Nair',
        contact: 'priya@example.com',
        ...fields,
      }),
  };
}
