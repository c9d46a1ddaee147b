import { z } from 'zod';
import { normalizePhone } from './contactChannels';
import { LIMITS } from './limits';
import { getAddress, recipientSchema } from './recipient';

export const recipientInputSchema = recipientSchema
  .refine((recipient) => getAddress(recipient) !== '', 'channel has no address')
  .refine(
    ({ phoneE164 }) => phoneE164 === null || normalizePhone(phoneE164, null) === phoneE164,
    'phoneE164 is not a valid number',
  );

export const recipientListSchema = z
  .array(recipientInputSchema)
  .max(LIMITS.guestsPerEvent)
  .refine(
    (recipients) => new Set(recipients.map(({ id }) => id)).size === recipients.length,
    'ids must be unique',
  );
