import type { Transaction } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import type { Link } from '@/functions/src/database/documents';
import { readDocument } from '@/functions/src/database/readDocuments';

/** Rejects with the refusal `eventNotFound` or `linkClosed` unless `link` is an open event link. */
export async function readSharedEvent(
  database: Database,
  link: Link,
  transaction?: Transaction,
): Promise<PublishedEvent> {
  const event =
    link.targetType === 'event'
      ? await readDocument(database.events.doc(link.eventId), transaction)
      : undefined;
  if (!event || event.status === 'draft') throw new RefusalError({ reason: 'eventNotFound' });
  if (!event.shareLink?.isOpen) throw new RefusalError({ reason: 'linkClosed' });
  return event;
}
