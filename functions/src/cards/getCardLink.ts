import type { CallableRequest, CallableResponse } from '@/domain/callables';
import { isDispatched } from '@/domain/card';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { createLink, getGuestPageUrl, readCardLinks } from '@/functions/src/links/links';
import { readOwnCard } from './cardAccess';

/** Returns a link that the sender passes on. It has no `sentTo`, so it cannot change an opt-out. */
export function getCardLink(
  { database, settings }: Dependencies,
  { cardId, recipientId }: CallableRequest<'getCardLink'>,
  user: SignedInUser,
): Promise<CallableResponse<'getCardLink'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const card = await readOwnCard(database, cardId, user, transaction);
    if (!isDispatched(card) || !card.recipients.some(({ id }) => id === recipientId))
      throw new RefusalError(
        { reason: 'cardNotFound' },
        `Card ${cardId} has not been sent to recipient ${recipientId}`,
      );

    const link = (await readCardLinks(database, transaction, cardId)).find(
      (cardLink) => cardLink.recipientId === recipientId && !cardLink.sentTo,
    );
    const token =
      link?.token ?? createLink(database, transaction, { targetType: 'card', cardId, recipientId });
    return { url: getGuestPageUrl(settings, token, 'card') };
  });
}
