import { isDeepStrictEqual } from 'node:util';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { formatReply } from '@/domain/guestText';
import { getDisplayName } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { Reply } from '@/domain/rsvp';
import type { Dependencies } from '@/functions/src/dependencies';
import { notifyMembers } from '@/functions/src/notifications/notify';
import { checkClaimRelease } from '@/functions/src/potluck/claims';
import { translate } from '@/locales/i18n';
import { runGuestTransaction } from './guestTransaction';
import { updateSummaries } from './updateSummaries';

export function saveReply(dependencies: Dependencies, token: string, reply: Reply): Promise<void> {
  const { database, getNow } = dependencies;
  return runGuestTransaction(dependencies, token, async (transaction, { event, guest }) => {
    const now = getNow();
    if (!isAcceptingReplies(event, now)) throw new RefusalError({ reason: 'repliesClosed' });
    if (isDeepStrictEqual({ ...guest, ...reply }, guest)) return;
    if (reply.rsvp === 'no') {
      const releaseClaims = await checkClaimRelease(database, transaction, event.id, [guest.id]);
      releaseClaims();
    }

    const replied = { ...guest, ...reply, respondedAt: now, openedAt: guest.openedAt ?? now };
    transaction.set(database.getGuests(event.id).doc(guest.id), replied);
    updateSummaries(database, transaction, event.id, { before: [guest], after: [replied] });
    const body = translate('notifications:reply', {
      name: getDisplayName(guest, null),
      reply: formatReply(reply),
    });
    notifyMembers(dependencies, transaction, event, { type: 'reply', body });
  });
}
