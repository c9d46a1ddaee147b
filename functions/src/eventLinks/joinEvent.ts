import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Channel } from '@/domain/contactChannels';
import type { PublishedEvent } from '@/domain/event';
import type { EventMessage } from '@/domain/eventMessage';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { createInvitedGuest } from '@/domain/guest';
import { LIMITS } from '@/domain/limits';
import { idSchema } from '@/domain/primitives';
import { getAddress, type NewRecipient } from '@/domain/recipient';
import { getRefusalReason, RefusalError, type RefusalReason } from '@/domain/refusal';
import { parseGuestReply, parseJoiningGuest, type ReplyFormValues } from '@/domain/replyForm';
import type { Reply } from '@/domain/rsvp';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkGuestMessages } from '@/functions/src/guests/guestMessages';
import { createLink, readGuestLinks, readLink } from '@/functions/src/links/links';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import type { Invitation } from '@/functions/src/rsvp/readInvitation';
import { applyGuestReply, notifyOfReply } from '@/functions/src/rsvp/saveReply';
import { updateSummaries } from '@/functions/src/rsvp/updateSummaries';
import { checkRecipientAllowance } from '@/functions/src/subscriptions/checkRecipientAllowance';
import { readSharedEvent } from './readSharedEvent';
import { runSerially } from './runSerially';

/** A new guest gets a link at once. A known guest gets theirs only at their own address. */
export type JoinResult = { token: string } | { resentBy: Channel };

interface JoinSource {
  token: string;
  ipAddress: string;
}

interface Submission {
  recipient: NewRecipient;
  reply: Reply;
  formId: string;
}

/** These become `eventFull`, so that a guest learns nothing of the owner's limits. */
const CAPACITY_REASONS: (RefusalReason | null)[] = ['recipientLimitReached', 'sendLimitReached'];

const MESSAGE: EventMessage = { kind: 'personalLink', note: '' };

async function addGuest(
  dependencies: Dependencies,
  transaction: Transaction,
  event: PublishedEvent,
  { recipient, reply, formId }: Submission,
): Promise<JoinResult> {
  const { database, getNow } = dependencies;
  const { count } = (await transaction.get(database.getGuests(event.id).count())).data();
  if (count >= LIMITS.guestsPerEvent) throw new RefusalError({ reason: 'eventFull' });

  const now = getNow();
  const guest = {
    ...createInvitedGuest({ ...recipient, id: randomUUID() }, event.id, now),
    ...reply,
    respondedAt: now,
    openedAt: now,
    hasUnverifiedLink: true,
  };
  const recordRecipient = await checkRecipientAllowance(
    dependencies,
    transaction,
    event.ownerId,
    1,
  );
  const queueLink = await checkGuestMessages(dependencies, transaction, {
    event,
    guests: [guest],
    links: [],
    message: MESSAGE,
  });
  recordRecipient();
  queueLink();
  updateSummaries(database, transaction, event.id, { before: [], after: [guest] });
  notifyOfReply(dependencies, transaction, { event, guest }, reply);
  return {
    token: createLink(database, transaction, {
      targetType: 'guest',
      eventId: event.id,
      guestId: guest.id,
      unverifiedFormId: formId,
    }),
  };
}

/** Resends the guest's link. Only the form that added the guest can change their reply. */
async function handleKnownGuest(
  dependencies: Dependencies,
  transaction: Transaction,
  { event, guest }: Invitation,
  { reply, formId }: Submission,
): Promise<JoinResult> {
  const links = await readGuestLinks(dependencies.database, transaction, {
    eventId: event.id,
    guestId: guest.id,
  });
  const token = links.find(({ unverifiedFormId }) => unverifiedFormId === formId)?.token;
  if (token) {
    await applyGuestReply(dependencies, transaction, { event, guest }, reply, token);
    return { token };
  }

  const recordUsages = await checkRateLimits(dependencies, transaction, [
    { limitName: 'linkResendsPerGuest', subject: guest.id },
  ]);
  const queueLink = await checkGuestMessages(dependencies, transaction, {
    event,
    guests: [guest],
    links,
    message: MESSAGE,
  });
  recordUsages();
  queueLink();
  return { resentBy: guest.channel };
}

async function runJoinTransaction(
  dependencies: Dependencies,
  { token, ipAddress }: JoinSource,
  values: ReplyFormValues,
): Promise<JoinResult> {
  const { database, getNow } = dependencies;
  const link = await readLink(database, token);
  const formId = idSchema.safeParse(values.formId).data ?? randomUUID();

  return database.firestore
    .runTransaction(async (transaction) => {
      const event = await readSharedEvent(database, link, transaction);
      if (!isAcceptingReplies(event, getNow())) throw new RefusalError({ reason: 'repliesClosed' });
      const recipient = parseJoiningGuest(values, event);
      const reply = parseGuestReply(values, event);
      if (!recipient.success || !reply.success)
        throw new z.ZodRealError([recipient, reply].flatMap(({ error }) => error?.issues ?? []));

      const recordUsages = await checkRateLimits(dependencies, transaction, [
        { limitName: 'joinsPerEventLink', subject: token },
        { limitName: 'joinsPerIpAddress', subject: `${token} ${ipAddress}` },
      ]);

      const [guest] = await queryDocuments(
        database
          .getGuests(event.id)
          .where(recipient.data.email ? 'email' : 'phoneE164', '==', getAddress(recipient.data)),
        transaction,
      );
      const submission = { recipient: recipient.data, reply: reply.data, formId };
      const result = guest
        ? await handleKnownGuest(dependencies, transaction, { event, guest }, submission)
        : await addGuest(dependencies, transaction, event, submission);
      recordUsages();
      return result;
    })
    .catch((error: unknown) => {
      throw CAPACITY_REASONS.includes(getRefusalReason(error))
        ? new RefusalError({ reason: 'eventFull' })
        : error;
    });
}

/** Takes a reply through an event's shared link. Rejects with a `ZodError` if `values` are invalid. */
export function joinEvent(
  dependencies: Dependencies,
  source: JoinSource,
  values: ReplyFormValues,
): Promise<JoinResult> {
  // Each join reads and writes the same counters, so a burst of concurrent transactions deadlocks.
  return runSerially(source.token, () => runJoinTransaction(dependencies, source, values));
}
