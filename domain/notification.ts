import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

export const pushMessageSchema = z.object({
  id: idSchema,
  type: z.enum(['reply', 'post', 'deliveryFailure', 'coHostInvitation', 'cardFailure']),
  /** The id of the event or card that the message is about. */
  targetId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
