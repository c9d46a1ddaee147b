import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query as FirestoreQuery,
  type QuerySnapshot,
} from 'firebase/firestore';
import { z } from 'zod';
import type { Query, QueryObserver } from '@/services/query';

/** Without this option, a listener is not told when the connection drops or returns. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** The SDK's cache starts empty in each session, so a snapshot from it can be incomplete. */
function reportSnapshot<Data>(
  observer: QueryObserver<Data>,
  snapshot: DocumentSnapshot | QuerySnapshot,
  parseData: () => Data,
): void {
  try {
    if (snapshot.metadata.fromCache) observer.onDisconnect();
    else if (!snapshot.metadata.hasPendingWrites) observer.onData(parseData());
  } catch (error) {
    observer.onError(error);
  }
}

export function createDocumentQuery<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): Query<Data> {
  return {
    cacheKey: reference.path,
    schema,
    subscribe: (observer) =>
      onSnapshot(
        reference,
        LISTEN_OPTIONS,
        (snapshot) =>
          reportSnapshot(observer, snapshot, () => schema.parse(snapshot.data() ?? null)),
        observer.onError,
      ),
  };
}

/** An unchanged document keeps its object identity, so that its list row is not rendered again. */
export function createCollectionQuery<Item>(
  cacheKey: string,
  query: FirestoreQuery,
  itemSchema: z.ZodType<Item>,
): Query<Item[]> {
  return {
    cacheKey,
    schema: z.array(itemSchema),
    subscribe(observer) {
      const itemsById = new Map<string, Item>();

      function parseItem(document: DocumentSnapshot): Item {
        const item = itemsById.get(document.id) ?? itemSchema.parse(document.data());
        itemsById.set(document.id, item);
        return item;
      }

      function handleSnapshot(snapshot: QuerySnapshot): void {
        for (const change of snapshot.docChanges()) itemsById.delete(change.doc.id);
        reportSnapshot(observer, snapshot, () => snapshot.docs.map(parseItem));
      }

      return onSnapshot(query, LISTEN_OPTIONS, handleSnapshot, observer.onError);
    },
  };
}
