import type { Transaction } from 'firebase-admin/firestore';
import type { Guest } from '@/domain/guest';
import type { Reply } from '@/domain/rsvp';
import type { Database } from '@/functions/src/database/database';
import type { Dependencies } from '@/functions/src/dependencies';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkClaimRelease } from '@/functions/src/potluck/claims';
import { checkDuplicateReset } from './duplicateMarks';
import { updateSummaries } from './updateSummaries';

/** Who gave a reply: a host, or the holder of the link with this token. */
type ReplySource = 'host' | { token: string };

/**
 * Someone who typed another person's address holds an unverified link to that guest. It is revoked
 * by any reply that does not come through it, so that it never shows the real guest's answers.
 */
async function listRevokedTokens(
  database: Database,
  transaction: Transaction,
  guest: Guest,
  source: ReplySource,
): Promise<string[]> {
  if (!guest.hasUnverifiedLink) return [];
  const links = await readGuestLinks(database, transaction, {
    eventId: guest.eventId,
    guestId: guest.id,
  });
  return links
    .filter(
      ({ token, unverifiedFormId }) =>
        unverifiedFormId && (source === 'host' || token !== source.token),
    )
    .map(({ token }) => token);
}

/** Writes `reply` and all that follows from it. It reads first, so `transaction` must not have written. */
export async function applyReply(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  guest: Guest,
  reply: Reply,
  source: ReplySource,
): Promise<void> {
  const { eventId } = guest;
  const hasSameChildren =
    reply.rsvp === guest.rsvp &&
    reply.kids === guest.kids &&
    reply.answers.childNames === guest.answers.childNames;
  const revokedTokens = await listRevokedTokens(database, transaction, guest, source);
  const resetDuplicates =
    guest.answers.childNames && !hasSameChildren
      ? await checkDuplicateReset(database, transaction, guest)
      : undefined;
  const releaseClaims =
    reply.rsvp === 'no'
      ? await checkClaimRelease(database, transaction, eventId, [guest.id])
      : undefined;

  const replied: Guest = {
    ...guest,
    ...reply,
    respondedAt: getNow(),
    openedAt: guest.openedAt ?? (source === 'host' ? null : getNow()),
    isHostEntered: source === 'host',
    duplicateMarks: hasSameChildren ? guest.duplicateMarks : [],
    hasUnverifiedLink: guest.hasUnverifiedLink && revokedTokens.length === 0,
  };
  resetDuplicates?.();
  releaseClaims?.();
  for (const token of revokedTokens) transaction.delete(database.links.doc(token));
  transaction.set(database.getGuests(eventId).doc(guest.id), replied);
  updateSummaries(database, transaction, eventId, { before: [guest], after: [replied] });
}
