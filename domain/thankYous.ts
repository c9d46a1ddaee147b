import type { CardDocument } from './card';
import type { Guest } from './guest';
import { LIMITS } from './limits';
import { listGuestsWhoCame, sortByFamilyName } from './partyDay';

export interface ThankYouPlan {
  /** Those who came or gave a gift, ordered by name. */
  dueGuests: Guest[];
  otherGuests: Guest[];
  /** The number of `dueGuests` to whom a card has been delivered. */
  thankedCount: number;
  /** The guests who have a card that is scheduled or sent, and has not failed. */
  addressedIds: Set<string>;
  /** The `dueGuests` who still need a card, as many as one card can go to. */
  suggestedIds: string[];
}

function listAddressedIds(card: CardDocument, eventId: string): string[] {
  if (card.thankYou?.eventId !== eventId || card.status === 'draft' || card.status === 'cancelled')
    return [];
  return card.recipients.map(({ id }) => id).filter((id) => !card.failedRecipientIds.includes(id));
}

export function planThankYous(
  eventId: string,
  guests: Guest[],
  cards: CardDocument[],
): ThankYouPlan {
  const attendees = new Set(listGuestsWhoCame(guests));
  const isDue = (guest: Guest): boolean => attendees.has(guest) || guest.giftNote !== '';
  const sortedGuests = sortByFamilyName(guests);
  const dueGuests = sortedGuests.filter(isDue);
  const addressedIds = new Set(cards.flatMap((card) => listAddressedIds(card, eventId)));
  const unthankedIds = dueGuests
    .filter(({ thankYouCardIds }) => thankYouCardIds.length === 0)
    .map(({ id }) => id);

  return {
    dueGuests,
    otherGuests: sortedGuests.filter((guest) => !isDue(guest)),
    thankedCount: dueGuests.length - unthankedIds.length,
    addressedIds,
    suggestedIds: unthankedIds
      .filter((id) => !addressedIds.has(id))
      .slice(0, LIMITS.recipientsPerCard),
  };
}
