import { z } from 'zod';
import { emailInputSchema } from './contactChannels';
import { LIMITS } from './limits';
import { idSchema, instantSchema } from './primitives';

export const signInFormSchema = z.object({ email: emailInputSchema });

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
  tierExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

/** A `users/{id}` document. */
export type User = z.infer<typeof userSchema>;
