import type { EventDocument } from '@/domain/event';
import { RefusalError } from '@/domain/refusal';

/** Gives a stranger the same refusal as a missing event, which reveals nothing about the id. */
export function assertMember(
  event: EventDocument | undefined,
  userId: string,
): asserts event is EventDocument {
  if (!event?.memberIds.includes(userId)) throw new RefusalError({ reason: 'eventNotFound' });
}
