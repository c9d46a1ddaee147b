import { z } from 'zod';
import { translate } from '@/locales/i18n';
import { emailInputSchema } from './contactChannels';
import { LIMITS } from './limits';
import { idSchema, instantSchema } from './primitives';
import { storeIdSchema } from './receipt';

export const emailFormSchema = z.object({ email: emailInputSchema });

export const nameFormSchema = z.object({
  displayName: z.string().trim().min(1, 'nameRequired').max(LIMITS.nameLength),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until a new user has entered it. */
  displayName: z.string(),
  tier: z.enum(['free', 'paid']),
  tierProductId: z.string().nullable(),
  /** Includes a grace period. After a lapse, it is the time at which access ended. */
  tierExpiresAt: instantSchema.nullable(),
  tierStore: storeIdSchema.nullable(),
  /** What happens at `tierExpiresAt`. `paymentFailed` is a grace period. */
  tierRenewal: z.enum(['renews', 'ends', 'paymentFailed']).nullable(),
  /** The new recipients of the latest month in which the user sent anything. */
  recipientUsage: z.object({ month: z.string(), count: z.int() }).nullable(),
  /** Whether the user gets emails of new replies, posts and failed deliveries. */
  receivesDigest: z.boolean(),
  /** The time of the latest post that the user has seen, by event id. */
  boardReadTimes: z.record(z.string(), z.string()),
  favoriteDesignIds: z.array(z.string()),
  /** Set while the account is being deleted. Callables and rules then refuse the user. */
  deletion: z.object({ requestedAt: instantSchema, cancelsEvents: z.boolean() }).nullable(),
  createdAt: instantSchema,
});

/** A `users/{id}` document. */
export type User = z.infer<typeof userSchema>;

/** A user writes these and `favoriteDesignIds` directly. `firestore.rules` lists them too. */
export type UserSettings = Pick<User, 'displayName' | 'receivesDigest' | 'boardReadTimes'>;

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === translate('account:deletion.keyword');
}
