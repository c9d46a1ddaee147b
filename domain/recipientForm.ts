import { z } from 'zod';
import { CHANNELS, normalizeEmail, normalizePhone, type Channel } from './contactChannels';
import { recipientSchema, resolveChannel, type NewRecipient } from './recipient';

export interface RecipientFormValues {
  name: string;
  email: string;
  phone: string;
  preferredChannel: Channel;
}

/** Each message is a key of the `validation` namespace. */
export function createRecipientFormSchema(
  region: string | null,
  { isNameOptional = false } = {},
): z.ZodType<NewRecipient, RecipientFormValues> {
  return z
    .object({
      name: recipientSchema.shape.name.trim().min(isNameOptional ? 0 : 1, 'nameRequired'),
      email: z
        .string()
        .trim()
        .refine((email) => !email || normalizeEmail(email), 'invalidEmail'),
      phone: z
        .string()
        .trim()
        .refine((phone) => !phone || normalizePhone(phone, region), 'invalidPhone'),
      preferredChannel: z.enum(CHANNELS),
    })
    .refine(({ email, phone }) => email || phone, { path: ['phone'], error: 'addressRequired' })
    .transform(({ name, email, phone, preferredChannel }) => {
      const addresses = { email: normalizeEmail(email), phoneE164: normalizePhone(phone, region) };
      return { name, ...addresses, channel: resolveChannel(addresses, preferredChannel) };
    });
}
