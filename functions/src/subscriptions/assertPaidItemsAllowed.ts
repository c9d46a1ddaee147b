import type { EventContent } from '@/domain/event';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { assertOwnerSubscribed } from './assertSubscribed';

/** A photo or a premium design needs the owner's subscription, unless the event already has it. */
export async function assertPaidItemsAllowed(
  dependencies: Dependencies,
  { eventId, content: { designId, photo } }: { eventId: string; content: EventContent },
  userId: string,
): Promise<void> {
  const { events, designs } = dependencies.database;
  const event = (await events.doc(eventId).get()).data();
  if (event) assertMember(event, userId);

  const hasNewPhoto = photo !== null && photo.key !== event?.photo?.key;
  const newDesign =
    designId === event?.designId ? null : (await designs.doc(designId).get()).data();
  if (hasNewPhoto || newDesign?.premium)
    await assertOwnerSubscribed(dependencies, event ?? { ownerId: userId }, userId);
}
