import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { DeliveryState } from '@/domain/delivery';
import type { SendResult } from '@/functions/src/adapters/messaging';
import { createCardDeliveryHandler } from '@/functions/src/cards/cardDelivery';
import {
  readDocuments,
  type DocumentLookup,
  type GetData,
} from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { createGuestDeliveryHandler } from '@/functions/src/guests/guestDelivery';
import { createNoticeDeliveryHandler } from '@/functions/src/notifications/noticeDelivery';
import type { Delivery } from './deliveryDocuments';

/** The steps of one delivery that depend on its target. */
export interface DeliveryHandler {
  /** The documents that `getData` must provide. */
  references: DocumentReference[];
  /** Sends the message if it is still due. */
  sendMessage: (getData: GetData) => Promise<SendResult>;
  /** Adds the writes that show `state` to the sender. */
  recordState?: (batch: WriteBatch, state: DeliveryState, targets: DocumentLookup) => void;
  /** Runs after a final failure has been recorded. */
  handleFailure?: () => Promise<void>;
  /** Whether nothing refers to the delivery any more, so that it is erased once it is final. */
  isOrphaned: (getData: GetData) => boolean;
}

export function createDeliveryHandler(
  dependencies: Dependencies,
  delivery: Delivery,
): DeliveryHandler {
  switch (delivery.targetType) {
    case 'guest':
      return createGuestDeliveryHandler(dependencies, delivery);
    case 'card':
      return createCardDeliveryHandler(dependencies, delivery);
    case 'notice':
      return createNoticeDeliveryHandler(dependencies, delivery);
  }
}

export function readDeliveryTargets(
  dependencies: Dependencies,
  deliveries: Delivery[],
): Promise<DocumentLookup> {
  const references = deliveries.flatMap(
    (delivery) => createDeliveryHandler(dependencies, delivery).references,
  );
  return readDocuments(dependencies.database.firestore, references);
}
