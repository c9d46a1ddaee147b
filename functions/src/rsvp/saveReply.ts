import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { formatReply } from '@/domain/guestText';
import { getDisplayName } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import { parseGuestReply, type ReplyFormValues } from '@/domain/replyForm';
import type { Reply } from '@/domain/rsvp';
import type { Dependencies } from '@/functions/src/dependencies';
import { notifyMembers } from '@/functions/src/notifications/notify';
import { translate } from '@/locales/i18n';
import { applyReply } from './applyReply';
import { runGuestTransaction } from './guestTransaction';
import type { Invitation } from './readInvitation';

export function notifyOfReply(
  dependencies: Dependencies,
  transaction: Transaction,
  { event, guest }: Invitation,
  reply: Reply,
): void {
  const body = translate('notifications:reply', {
    name: getDisplayName(guest, null),
    reply: formatReply(reply),
  });
  notifyMembers(dependencies, transaction, event, { type: 'reply', body });
}

/** Applies a reply that came through `token` and tells the hosts, unless it changes nothing. */
export async function applyGuestReply(
  dependencies: Dependencies,
  transaction: Transaction,
  { event, guest }: Invitation,
  reply: Reply,
  token: string,
): Promise<void> {
  if (isDeepStrictEqual({ ...guest, ...reply }, guest)) return;
  await applyReply(dependencies, transaction, guest, reply, { token });
  notifyOfReply(dependencies, transaction, { event, guest }, reply);
}

/** Saves a guest's own reply. Rejects with a `ZodError` if `values` are invalid. */
export function saveReply(
  dependencies: Dependencies,
  token: string,
  values: ReplyFormValues,
): Promise<void> {
  return runGuestTransaction(dependencies, token, async (transaction, { event, guest }) => {
    if (!isAcceptingReplies(event, dependencies.getNow()))
      throw new RefusalError({ reason: 'repliesClosed' });
    const { data: reply, error } = parseGuestReply(values, event, guest);
    if (error) throw error;
    await applyGuestReply(dependencies, transaction, { event, guest }, reply, token);
  });
}
