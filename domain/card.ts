import { z } from 'zod';
import { translate } from '@/locales/i18n';
import { wordingSchema } from './cardText';
import { formatDateAtTime } from './dateFormat';
import { deliveryStateSchema } from './delivery';
import { designIdSchema } from './design';
import { scheduleSchema } from './eventSchedule';
import { getGreetingOptions } from './guestText';
import { joinLines } from './joinLines';
import { LIMITS } from './limits';
import { formatNameList } from './personNames';
import { photoSchema } from './photo';
import { idSchema, instantSchema, type Instant } from './primitives';
import { getDisplayName, recipientSchema, type Recipient } from './recipient';
import { storedDraftSchema, storedItemSchema } from './storedItem';
import { getTimeZoneLabel } from './timeZones';

/** Everything that the sender of a greeting card writes. In a draft, any text may be empty. */
export const cardContentSchema = z.object({
  kind: z.literal('card'),
  designId: designIdSchema,
  /** Addresses each recipient who has no name of their own. */
  recipientName: z.string().max(LIMITS.nameLength),
  senderName: z.string().max(LIMITS.nameLength),
  message: z.string().max(LIMITS.cardMessageLength),
  wording: wordingSchema,
  photo: photoSchema.nullable(),
  /** Null sends the card at once. */
  sendAt: scheduleSchema.shape.startsAt,
  /** The zone in which the sender picked `sendAt`. */
  timeZone: scheduleSchema.shape.timeZone,
  /** Set if the card thanks an event's guests. Its recipients then have their guest ids. */
  thankYou: z
    .object({
      eventId: idSchema,
      /** The personal line of each recipient, by id. */
      lines: z
        .record(idSchema, z.string().max(LIMITS.thankYouLineLength))
        .refine((lines) => Object.keys(lines).length <= LIMITS.guestsPerEvent),
    })
    .nullable(),
});
export type CardContent = z.infer<typeof cardContentSchema>;

const storedCardSchema = cardContentSchema.extend({
  ...storedItemSchema.shape,
  senderId: idSchema,
});

const draftCardSchema = storedCardSchema.extend(storedDraftSchema.shape);
export type DraftCard = z.infer<typeof draftCardSchema>;

const submittedCardSchema = storedCardSchema.extend({
  /** `failed` means that every delivery failed. */
  status: z.enum(['scheduled', 'sent', 'failed', 'cancelled']),
  sendAt: instantSchema,
  /** Where recipients' replies go. */
  senderEmail: z.string(),
  recipients: z.array(recipientSchema),
  failedRecipientIds: z.array(idSchema),
});
/** A card that has been sent or scheduled. */
export type SubmittedCard = z.infer<typeof submittedCardSchema>;

export const cardSchema = z.discriminatedUnion('status', [draftCardSchema, submittedCardSchema]);
/** A `cards/{id}` document. */
export type CardDocument = z.infer<typeof cardSchema>;

export const cardRecipientSchema = recipientSchema.extend({
  cardId: idSchema,
  openedAt: instantSchema.nullable(),
  delivery: deliveryStateSchema,
  latestDeliveryId: idSchema,
});
/** A `cards/{cardId}/recipients/{id}` document. It exists once the card has been sent. */
export type CardRecipient = z.infer<typeof cardRecipientSchema>;

export function getAddresseeName(
  { recipientName }: CardContent,
  recipient: Pick<Recipient, 'name'> | undefined,
): string {
  return joinLines(recipient?.name || recipientName);
}

export function formatCardSubject({ senderName }: CardContent): string {
  return translate('email:card.subject', { senderName: joinLines(senderName) });
}

/** Returns the text inside the card, as `recipient` reads it. */
export function getCardLetter(
  content: CardContent,
  recipient: Recipient,
): { salutation: string; body: string } {
  return {
    salutation: translate(
      'guestPage:card.salutation',
      getGreetingOptions(getAddresseeName(content, recipient)),
    ),
    body: [content.message.trim(), content.thankYou?.lines[recipient.id]?.trim()]
      .filter(Boolean)
      .join('\n\n'),
  };
}

/** Returns whether the card's deliveries have been queued, whatever became of them. */
export function isDispatched(
  card: CardDocument | undefined,
): card is SubmittedCard & { status: 'sent' | 'failed' } {
  return card?.status === 'sent' || card?.status === 'failed';
}

export function submitDraftCard(
  { draftGuests, draftRevision, ...card }: DraftCard,
  senderEmail: string,
  now: Instant,
): SubmittedCard {
  return {
    ...card,
    status: 'scheduled',
    sendAt: card.sendAt ?? now,
    senderEmail,
    recipients: draftGuests,
    failedRecipientIds: [],
    version: card.version + 1,
    updatedAt: now,
  };
}

/** Names whom the card is for. */
export function formatCardTitle(
  { recipientName }: CardContent,
  recipients: Recipient[],
  region: string | null,
): string {
  const names = recipients.map((recipient) => getDisplayName(recipient, region));
  return joinLines(recipientName) || formatNameList(names, 2) || translate('cards:untitled');
}

/** Returns "Thu, May 18 at 9 AM (Eastern Time)". */
export function formatSendTime(sendAt: Instant, timeZone: string): string {
  return translate('dates:inZone', {
    time: formatDateAtTime(sendAt, timeZone, 'short'),
    zone: getTimeZoneLabel(timeZone),
  });
}
