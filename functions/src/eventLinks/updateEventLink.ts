import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest, CallableRequest } from '@/domain/callables';
import type { PublishedEvent } from '@/domain/event';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { readDocument } from '@/functions/src/database/readDocuments';
import { enqueueDeliveries } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import {
  assertMember,
  assertUpcoming,
  runEventTransaction,
} from '@/functions/src/events/eventAccess';
import { checkPublication } from '@/functions/src/invitations/publishDraft';
import { createLink, getGuestPageUrl } from '@/functions/src/links/links';

type ShareLink = NonNullable<PublishedEvent['shareLink']>;

function createShareLink(
  { database, settings }: Dependencies,
  transaction: Transaction,
  { id: eventId, kind }: PublishedEvent,
): ShareLink {
  if (kind !== 'invitation')
    throw new RefusalError(
      { reason: 'invalidRequest' },
      `An event of kind "${kind}" takes no replies`,
    );
  const token = createLink(database, transaction, { targetType: 'event', eventId });
  return { url: getGuestPageUrl(settings, token, 'event'), isOpen: true };
}

/** Marks a draft as sent and gives it a link. Its guests are kept, and nothing is delivered. */
function publishWithLink(
  dependencies: Dependencies,
  { eventId, version }: ActionRequest<'updateEventLink', 'publish'>,
  user: SignedInUser,
): Promise<void> {
  const { database } = dependencies;
  return database.firestore.runTransaction(async (transaction) => {
    const draft = await readDocument(database.events.doc(eventId), transaction);
    assertMember(draft, user.id);
    if (draft.status !== 'draft') return;

    const { event, guests, writeEvent } = await checkPublication(
      dependencies,
      transaction,
      { draft, version },
      user,
    );
    writeEvent({ shareLink: createShareLink(dependencies, transaction, event) });
    for (const guest of guests)
      transaction.create(database.getGuests(eventId).doc(guest.id), {
        ...guest,
        lastSentAt: null,
        delivery: { status: 'unsent', failureReason: null },
      });
    // The job renders the event's images.
    enqueueDeliveries(dependencies, transaction, [], { eventId });
  });
}

function setLinkOpen(
  dependencies: Dependencies,
  eventId: string,
  user: SignedInUser,
  isOpen: boolean,
): Promise<void> {
  return runEventTransaction(dependencies, eventId, user, (transaction, event) => {
    if (isOpen) assertUpcoming(event, dependencies.getNow());
    const shareLink = event.shareLink ?? createShareLink(dependencies, transaction, event);
    transaction.set(dependencies.database.events.doc(eventId), {
      ...event,
      shareLink: { ...shareLink, isOpen },
    });
  });
}

/** It has no effect once `previousUrl` has been replaced. */
function replaceLink(
  dependencies: Dependencies,
  { eventId, previousUrl }: ActionRequest<'updateEventLink', 'replace'>,
  user: SignedInUser,
): Promise<void> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    assertUpcoming(event, getNow());
    if (event.shareLink?.url !== previousUrl) return;

    const { docs } = await transaction.get(
      database.links.where('eventId', '==', eventId).where('targetType', '==', 'event'),
    );
    for (const { ref } of docs) transaction.delete(ref);
    transaction.set(database.events.doc(eventId), {
      ...event,
      shareLink: createShareLink(dependencies, transaction, event),
    });
  });
}

export async function updateEventLink(
  dependencies: Dependencies,
  request: CallableRequest<'updateEventLink'>,
  user: SignedInUser,
): Promise<null> {
  if (request.action === 'publish') await publishWithLink(dependencies, request, user);
  else if (request.action === 'replace') await replaceLink(dependencies, request, user);
  else await setLinkOpen(dependencies, request.eventId, user, request.action === 'open');
  return null;
}
