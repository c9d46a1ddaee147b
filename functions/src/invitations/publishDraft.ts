import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { DraftEvent, PublishedEvent } from '@/domain/event';
import { getPastAt } from '@/domain/eventStatus';
import { createSendableContentSchema } from '@/domain/eventValidation';
import { createInvitedGuest, type Guest } from '@/domain/guest';
import type { Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import { scheduleReminders } from '@/domain/reminders';
import { summarizeReplies } from '@/domain/rsvpSummary';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { loadUsableDesign } from '@/functions/src/catalogue/loadUsableDesign';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { checkRecipientAllowance } from '@/functions/src/subscriptions/checkRecipientAllowance';

/** Returns `draft` as a sent event, or throws a refusal if it is not ready to be sent. */
export function publishDraft(draft: DraftEvent, hostEmail: string, now: Instant): PublishedEvent {
  const { draftGuests, draftRevision, ...event } = draft;
  const content = createSendableContentSchema(now).safeParse(event);
  if (!content.success)
    throw new RefusalError({ reason: 'eventIncomplete' }, z.prettifyError(content.error));

  return {
    ...event,
    ...content.data,
    status: 'sent',
    version: draft.version + 1,
    hostEmail,
    pastAt: getPastAt(content.data),
    changes: [],
    cancellationNote: '',
    shareLink: null,
    reminderTimes: scheduleReminders(content.data, now),
    sentAt: now,
    updatedAt: now,
  };
}

interface Publication {
  event: PublishedEvent;
  guests: Guest[];
  /** Writes the event, with `changes`, and its summary. The caller writes the guests. */
  writeEvent: (changes?: Partial<PublishedEvent>) => void;
}

/** Throws a refusal unless `version` of `draft` can become a sent event. */
export async function checkPublication(
  dependencies: Dependencies,
  transaction: Transaction,
  { draft, version }: { draft: DraftEvent; version: number },
  user: SignedInUser,
): Promise<Publication> {
  const { database, getNow } = dependencies;
  if (draft.version !== version) throw new RefusalError({ reason: 'versionConflict' });
  const event = publishDraft(draft, user.email, getNow());
  const guests = draft.draftGuests.map((guest) =>
    createInvitedGuest(guest, event.id, event.sentAt),
  );

  const design = await loadUsableDesign(dependencies, event);
  // A draft keeps its photo across designs. A sent event keeps only one that it shows.
  const photo = design.supportsPhoto ? event.photo : null;
  const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
    previousKey: event.photo?.key,
    nextKey: photo?.key,
    userId: user.id,
  });
  const recordRecipients = await checkRecipientAllowance(
    dependencies,
    transaction,
    event.ownerId,
    guests.length,
  );

  return {
    event,
    guests,
    writeEvent(changes) {
      recordRecipients();
      recordPhotoChange();
      transaction.set(database.events.doc(event.id), { ...event, photo, ...changes });
      transaction.create(database.getRsvpSummary(event.id), summarizeReplies(guests));
    },
  };
}
