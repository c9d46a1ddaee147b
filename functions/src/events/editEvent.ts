import { z } from 'zod';
import type { ActionRequest } from '@/domain/callables';
import { describeEventToInvitee } from '@/domain/coHost';
import type { PublishedEvent } from '@/domain/event';
import { isMajorChange, listEventChanges, type EventChange } from '@/domain/eventChanges';
import { getPastAt } from '@/domain/eventStatus';
import { createSendableContentSchema } from '@/domain/eventValidation';
import { isReachable } from '@/domain/guest';
import { isSameContent } from '@/domain/item';
import type { Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import { scheduleReminders } from '@/domain/reminders';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { loadUsableDesign } from '@/functions/src/catalogue/loadUsableDesign';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkGuestMessages } from '@/functions/src/guests/guestMessages';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { assertPaidItemsAllowed } from '@/functions/src/subscriptions/assertPaidItemsAllowed';
import { assertUpcoming, runEventTransaction } from './eventAccess';

type Request = ActionRequest<'updateEvent', 'edit'>;

/** A minor change appears on the page only if guests were told about it. */
function recordChanges(
  event: PublishedEvent,
  changes: EventChange[],
  { notifiesGuests }: Request,
  now: Instant,
): PublishedEvent['changes'] {
  return [
    ...event.changes.filter((earlier) => !changes.some(({ field }) => field === earlier.field)),
    ...changes
      .filter((change) => notifiesGuests || isMajorChange(change))
      .map((change) => ({ ...change, changedAt: now })),
  ];
}

/** Saves new details of a sent event. Repeating a saved edit has no effect. */
export async function editEvent(
  dependencies: Dependencies,
  request: Request,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  const { eventId } = request;
  await assertPaidItemsAllowed(dependencies, eventId, request.content, user.id);

  return runEventTransaction(dependencies, eventId, user, async (transaction, stored) => {
    const now = getNow();
    assertUpcoming(stored, now);
    if (request.content.kind !== stored.kind)
      throw new RefusalError({ reason: 'invalidRequest' }, 'content.kind cannot change');
    const { supportsPhoto } = await loadUsableDesign(
      dependencies,
      request.content,
      stored.designId,
    );
    const parsed = createSendableContentSchema(now, stored).safeParse(request.content);
    if (!parsed.success)
      throw new RefusalError({ reason: 'eventIncomplete' }, z.prettifyError(parsed.error));
    const content = { ...parsed.data, photo: supportsPhoto ? parsed.data.photo : null };
    if (isSameContent(content, stored)) return null;
    if (request.version !== stored.version) throw new RefusalError({ reason: 'versionConflict' });

    const changes = listEventChanges(stored, content);
    const event: PublishedEvent = {
      ...stored,
      ...content,
      changes: recordChanges(stored, changes, request, now),
      pastAt: getPastAt(content),
      reminderTimes: scheduleReminders(content, now, stored),
      version: stored.version + 1,
      updatedAt: now,
    };
    const notifiesGuests = request.notifiesGuests && changes.length > 0;
    const guests = notifiesGuests
      ? await queryDocuments(database.getGuests(eventId), transaction)
      : [];
    const links = notifiesGuests ? await readGuestLinks(database, transaction, { eventId }) : [];
    const coHostInvitations = await transaction.get(
      database.coHostInvitations.where('eventId', '==', eventId),
    );
    const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
      previousKey: stored.photo?.key,
      nextKey: event.photo?.key,
      userId: user.id,
    });
    const queueNotices = await checkGuestMessages(dependencies, transaction, {
      event,
      guests: guests.filter(isReachable),
      links,
      message: { kind: 'changeNotice', note: '', changes },
    });

    // The job also renders the new images, so it is queued even if it has no deliveries.
    queueNotices();
    recordPhotoChange();
    transaction.set(database.events.doc(eventId), event);
    for (const { ref } of coHostInvitations.docs)
      transaction.update(ref, describeEventToInvitee(event));
    return null;
  });
}
