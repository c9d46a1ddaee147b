import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { PublishedEvent } from '@/domain/event';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { planFollowUp } from '@/domain/followUp';
import { isReachable, type Guest } from '@/domain/guest';
import { addDuration, HOUR_MS, type Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import { getNextDaytime, REMINDER_KINDS, type ReminderKind } from '@/domain/reminders';
import { queryDocuments, readDocument } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkGuestMessages } from '@/functions/src/guests/guestMessages';
import { readGuestLinks } from '@/functions/src/links/links';

/** A larger backlog is finished by the next runs. */
const MAX_EVENTS_PER_RUN = 200;

const CONCURRENCY = 5;

async function listReminderRecipients(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  event: PublishedEvent,
  kind: ReminderKind,
): Promise<Guest[]> {
  const now = getNow();
  const isStillUseful =
    kind === 'pending' ? isAcceptingReplies(event, now) : event.status === 'sent';
  if (!isStillUseful || event.startsAt <= now) return [];

  const guests = await queryDocuments(
    database.getGuests(event.id).where('rsvp', '==', kind === 'pending' ? 'pending' : 'yes'),
    transaction,
  );
  return kind === 'pending'
    ? planFollowUp(guests, now).recipients.map((guest) => ({ ...guest, lastSentAt: now }))
    : guests.filter(isReachable);
}

/** Queues the reminder and returns null, or returns the time at which to try again. */
async function queueReminder(
  dependencies: Dependencies,
  transaction: Transaction,
  event: PublishedEvent,
  kind: ReminderKind,
): Promise<Instant | null> {
  const now = dependencies.getNow();
  const nextDaytime = getNextDaytime(now, event.timeZone);
  if (nextDaytime > now) return nextDaytime;
  const guests = await listReminderRecipients(dependencies, transaction, event, kind);
  if (guests.length === 0) return null;

  try {
    const queueMessages = await checkGuestMessages(dependencies, transaction, {
      event,
      guests,
      links: await readGuestLinks(dependencies.database, transaction, { eventId: event.id }),
      message: { kind: kind === 'pending' ? 'followUp' : 'reminder', note: '' },
    });
    queueMessages();
    return null;
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    // A daily send limit has been reached.
    return addDuration(now, HOUR_MS);
  }
}

/** The transaction that queues a reminder also clears its time, so overlapping runs queue it once. */
function sendReminder(
  dependencies: Dependencies,
  eventId: string,
  kind: ReminderKind,
): Promise<void> {
  const { database, getNow } = dependencies;
  const reference = database.events.doc(eventId);
  return database.firestore.runTransaction(async (transaction) => {
    const event = await readDocument(reference, transaction);
    if (!event || event.status === 'draft') return;
    const dueAt = event.reminderTimes[kind];
    if (!dueAt || dueAt > getNow()) return;

    const nextDueAt = await queueReminder(dependencies, transaction, event, kind);
    transaction.update(reference, `reminderTimes.${kind}`, nextDueAt);
  });
}

export async function sendDueReminders(dependencies: Dependencies): Promise<void> {
  const { database, getNow } = dependencies;
  for (const kind of REMINDER_KINDS) {
    const { docs } = await database.events
      .where(`reminderTimes.${kind}`, '<=', getNow())
      .select()
      .limit(MAX_EVENTS_PER_RUN)
      .get();
    await pMap(docs, ({ id }) => sendReminder(dependencies, id, kind), {
      concurrency: CONCURRENCY,
      stopOnError: false,
    });
  }
}
