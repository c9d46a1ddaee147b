// What the documents of events and of greeting cards have in common.
import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';
import { recipientSchema } from './recipient';

export const storedItemSchema = z.object({
  id: idSchema,
  /** Rises by one with every change. */
  version: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** Identifies one state of one phone's copy of a draft. */
export const draftRevisionSchema = z.object({ copyId: idSchema, editCount: z.int().min(0) });

export const storedDraftSchema = z.object({
  status: z.literal('draft'),
  /** They get documents of their own when the draft is sent. */
  draftGuests: z.array(recipientSchema),
  draftRevision: draftRevisionSchema,
});
