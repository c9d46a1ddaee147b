import { randomUUID } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { EventDocument } from '@/domain/event';
import { joinLines } from '@/domain/joinLines';
import type { PushMessage } from '@/domain/notification';
import { addDuration, DAY_MS, MINUTE_MS } from '@/domain/primitives';
import type { Notification } from '@/functions/src/database/documents';
import { createExpiry } from '@/functions/src/database/expiry';
import type { Dependencies } from '@/functions/src/dependencies';

/** A user gets at most one digest in this time. */
const DIGEST_DELAY_MS = 30 * MINUTE_MS;
const EMAIL_DELAYS_MS: Record<PushMessage['type'], number | null> = {
  reply: DIGEST_DELAY_MS,
  post: DIGEST_DELAY_MS,
  deliveryFailure: DIGEST_DELAY_MS,
  cardFailure: 0,
  // It has an email of its own.
  coHostInvitation: null,
};
const LIFETIME_MS = 7 * DAY_MS;

type NotificationContent = Pick<
  Notification,
  'type' | 'targetId' | 'title' | 'body' | 'postId' | 'actorId'
>;

/** A transaction or a batch. */
interface Writer {
  create: (reference: DocumentReference<Notification, Notification>, data: Notification) => unknown;
}

export function notifyUser(
  { database, getNow }: Dependencies,
  writer: Writer,
  userId: string,
  content: NotificationContent,
): void {
  const id = randomUUID();
  const now = getNow();
  const delayMs = EMAIL_DELAYS_MS[content.type];
  const digestAt = delayMs === null ? null : addDuration(now, delayMs);
  writer.create(database.getNotifications(userId).doc(id), {
    ...content,
    id,
    userId,
    digestAt,
    createdAt: now,
    expiresAt: createExpiry(now, LIFETIME_MS),
  });
}

export function notifyMembers(
  dependencies: Dependencies,
  writer: Writer,
  { id, title, memberIds }: EventDocument,
  content: Omit<NotificationContent, 'targetId' | 'title'>,
): void {
  for (const userId of memberIds)
    notifyUser(dependencies, writer, userId, { ...content, targetId: id, title: joinLines(title) });
}
