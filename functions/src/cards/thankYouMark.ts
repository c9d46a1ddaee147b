import { FieldValue, type DocumentReference, type WriteBatch } from 'firebase-admin/firestore';
import type { CardDocument } from '@/domain/card';
import type { DeliveryState } from '@/domain/delivery';
import type { Database } from '@/functions/src/database/database';
import type { GetData } from '@/functions/src/database/readDocuments';
import type { CardTarget } from '@/functions/src/deliveries/deliveryDocuments';

interface ThankYouMark {
  references: DocumentReference[];
  recordState: (
    batch: WriteBatch,
    state: DeliveryState,
    card: CardDocument,
    getData: GetData,
  ) => void;
}

/** Shows an event's hosts that a guest has been thanked. Returns null for any other card. */
export function createThankYouMark(
  database: Database,
  { thankedEventId, targetId }: CardTarget,
): ThankYouMark | null {
  if (!thankedEventId) return null;
  const eventReference = database.events.doc(thankedEventId);
  const guestReference = database.getGuests(thankedEventId).doc(targetId);

  return {
    references: [eventReference, guestReference],
    recordState(batch, { status }, { id, senderId }, getData) {
      if (!getData(eventReference)?.memberIds.includes(senderId) || !getData(guestReference))
        return;
      batch.update(guestReference, {
        thankYouCardIds: status === 'sent' ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id),
      });
    },
  };
}
