import { createHash } from 'node:crypto';
import type { CardText } from '@/domain/cardText';
import type { DesignDocument } from '@/domain/design';
import type { PublishedEvent } from '@/domain/event';
import { getCardText } from '@/domain/invitationText';
import type { Photo } from '@/domain/photo';

const CONTENT_HASH_LENGTH = 12;

/** Everything that an event's images are drawn from. */
export interface EventCard {
  eventId: string;
  design: DesignDocument;
  text: CardText;
  photo: Photo | null;
  /** Changes only when the image does. */
  contentHash: string;
}

export function getEventCard(event: PublishedEvent, design: DesignDocument): EventCard {
  const text = getCardText(event, design.defaultWording);
  const photo = design.supportsPhoto ? event.photo : null;
  const { centerX, centerY, zoom } = photo?.crop ?? {};
  const contentHash = createHash('sha256')
    .update(JSON.stringify([design.id, design.revision, text, photo?.key, centerX, centerY, zoom]))
    .digest('hex')
    .slice(0, CONTENT_HASH_LENGTH);
  return { eventId: event.id, design, text, photo, contentHash };
}
