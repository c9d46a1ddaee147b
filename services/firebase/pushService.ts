import { onAuthStateChanged, type Auth } from 'firebase/auth';
import { collection, limit, onSnapshot, orderBy, query, type Firestore } from 'firebase/firestore';
import { pushMessageSchema, type PushMessage } from '@/domain/notification';
import type { Instant } from '@/domain/primitives';
import type { Unsubscribe } from '@/services/query';
import type { PushService } from '@/services/services';

/** Calls `handler` with each notification that is newer than all that existed at the start. */
function listenToNotifications(
  firestore: Firestore,
  userId: string,
  handler: (message: PushMessage) => void,
): Unsubscribe {
  const latest = query(
    collection(firestore, 'users', userId, 'notifications'),
    orderBy('createdAt', 'desc'),
    limit(1),
  );
  let latestTime: Instant | null = null;
  return onSnapshot(
    latest,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      const message = pushMessageSchema.safeParse(docs[0]?.data()).data;
      latestTime ??= message?.createdAt ?? '';
      if (!message || message.createdAt <= latestTime) return;
      latestTime = message.createdAt;
      handler(message);
    },
    // The listener is denied at sign-out. The digest covers whatever it misses.
    () => undefined,
  );
}

/** There is no push vendor, so messages arrive only while the app is running. */
export function createPushService(auth: Auth, firestore: Firestore): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  const emitMessage = (message: PushMessage): void =>
    handlers.forEach((handler) => handler(message));
  return {
    register() {
      let stopListening: Unsubscribe | undefined;
      const stopWatchingUser = onAuthStateChanged(auth, (user) => {
        stopListening?.();
        stopListening = user ? listenToNotifications(firestore, user.uid, emitMessage) : undefined;
      });
      return () => {
        stopWatchingUser();
        stopListening?.();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
