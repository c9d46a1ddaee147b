import type { Photo } from '@/domain/photo';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { assertSubscribed } from '@/functions/src/subscriptions/assertSubscribed';

interface PhotoChoice {
  photo: Photo | null;
  eventId: string;
  userId: string;
}

/** A photo needs the owner's subscription, unless the event already has it. */
export async function assertPhotoAllowed(
  dependencies: Dependencies,
  { photo, eventId, userId }: PhotoChoice,
): Promise<void> {
  if (!photo) return;
  const event = (await dependencies.database.events.doc(eventId).get()).data();
  if (event) assertMember(event, userId);
  if (event?.photo?.key !== photo.key)
    await assertSubscribed(dependencies, event?.ownerId ?? userId);
}
