import { getRefusalReason } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { assertSubscribed } from './assertSubscribed';

interface DesignChoice {
  designId: string;
  eventId: string;
  userId: string;
}

/** A draft whose design was withdrawn can still be saved. Sending it is refused. */
async function isPremiumDesign({ loadDesign }: Dependencies, designId: string): Promise<boolean> {
  try {
    return (await loadDesign(designId)).premium;
  } catch (error) {
    if (getRefusalReason(error) === 'designNotFound') return false;
    throw error;
  }
}

/** A premium design needs the subscription of the event's owner, unless the event already has it. */
export async function assertDesignAllowed(
  dependencies: Dependencies,
  { designId, eventId, userId }: DesignChoice,
): Promise<void> {
  if (!(await isPremiumDesign(dependencies, designId))) return;

  const event = (await dependencies.database.events.doc(eventId).get()).data();
  if (event) assertMember(event, userId);
  if (event?.designId !== designId) await assertSubscribed(dependencies, event?.ownerId ?? userId);
}
