import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema, instantSchema } from './primitives';

/** Each message is a key of the `validation` namespace. */
export const potluckItemInputSchema = z.object({
  name: z.string().trim().min(1, 'itemNameRequired').max(LIMITS.potluckNameLength),
  qtyNeeded: z.int().min(1).max(LIMITS.potluckQuantity),
});
export type PotluckItemInput = z.infer<typeof potluckItemInputSchema>;

export const potluckItemSchema = potluckItemInputSchema.extend({
  id: idSchema,
  eventId: idSchema,
  /** `publicName` lets the guest page name a claimant without reading the guest. */
  claims: z.array(z.object({ guestId: idSchema, publicName: z.string(), qty: z.int() })),
  createdAt: instantSchema,
});
/** An `events/{eventId}/potluckItems/{id}` document. */
export type PotluckItem = z.infer<typeof potluckItemSchema>;

export function getClaimedQuantity({ claims }: PotluckItem): number {
  return claims.reduce((sum, { qty }) => sum + qty, 0);
}

export function getRemainingQuantity(item: PotluckItem): number {
  return item.qtyNeeded - getClaimedQuantity(item);
}

export function getGuestQuantity({ claims }: PotluckItem, guestId: string): number {
  return claims.find((claim) => claim.guestId === guestId)?.qty ?? 0;
}

/** Returns the largest claim that the guest can hold, including what they hold already. */
export function getClaimableQuantity(item: PotluckItem, guestId: string): number {
  return getRemainingQuantity(item) + getGuestQuantity(item, guestId);
}

export function summarizePotluck(items: PotluckItem[]): {
  claimedCount: number;
  neededCount: number;
  guestCount: number;
} {
  return {
    claimedCount: items.reduce((sum, item) => sum + getClaimedQuantity(item), 0),
    neededCount: items.reduce((sum, { qtyNeeded }) => sum + qtyNeeded, 0),
    guestCount: new Set(items.flatMap(({ claims }) => claims.map(({ guestId }) => guestId))).size,
  };
}
