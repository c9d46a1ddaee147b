import { createHash } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getAddresseeName } from '@/domain/card';
import type { CardText } from '@/domain/cardText';
import type { DesignDocument } from '@/domain/design';
import type { PublishedEvent } from '@/domain/event';
import { getGreetingCardText } from '@/domain/greetingCardText';
import { getCardText } from '@/domain/invitationText';
import type { ItemContent } from '@/domain/item';
import type { Photo } from '@/domain/photo';
import type { AddressedCard } from '@/functions/src/cards/readAddressedCard';
import type { Database } from '@/functions/src/database/database';
import type { CardImage } from '@/functions/src/database/documents';
import type { CardImageFile } from './imageVariants';

const CONTENT_HASH_LENGTH = 12;

interface CardFront {
  design: DesignDocument;
  text: CardText;
  photo: Photo | null;
  /** Changes only when the image does. */
  contentHash: string;
}

/** Everything that the images of an event or a greeting card are drawn from. */
export interface PersonalizedCard extends CardFront {
  itemReference: DocumentReference;
  getImageReference: (file: CardImageFile) => DocumentReference<CardImage, CardImage>;
}

function describeFront(design: DesignDocument, text: CardText, content: ItemContent): CardFront {
  const photo = design.supportsPhoto ? content.photo : null;
  const { centerX, centerY, zoom } = photo?.crop ?? {};
  const contentHash = createHash('sha256')
    .update(JSON.stringify([design.id, design.revision, text, photo?.key, centerX, centerY, zoom]))
    .digest('hex')
    .slice(0, CONTENT_HASH_LENGTH);
  return { design, text, photo, contentHash };
}

export function getEventFront(event: PublishedEvent, design: DesignDocument): CardFront {
  return describeFront(design, getCardText(event, design.defaultWording), event);
}

export function getGreetingCardFront(
  { card, recipient }: AddressedCard,
  design: DesignDocument,
): CardFront {
  const recipientName = getAddresseeName(card, recipient);
  return describeFront(
    design,
    getGreetingCardText({ ...card, recipientName }, design.defaultWording),
    card,
  );
}

/** An edit replaces the event's stored images. */
export function personalizeEvent(
  database: Database,
  event: PublishedEvent,
  design: DesignDocument,
): PersonalizedCard {
  return {
    ...getEventFront(event, design),
    itemReference: database.events.doc(event.id),
    getImageReference: (file) => database.getEventImages(event.id).doc(file),
  };
}

export function personalizeGreetingCard(
  database: Database,
  addressed: AddressedCard,
  design: DesignDocument,
): PersonalizedCard {
  const { card, recipient } = addressed;
  return {
    ...getGreetingCardFront(addressed, design),
    itemReference: database.cards.doc(card.id),
    getImageReference: (file) => database.getCardImages(card.id).doc(`${recipient.id}-${file}`),
  };
}
