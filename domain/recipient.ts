import { z } from 'zod';
import { CHANNELS, emailInputSchema, formatPhone, type Channel } from './contactChannels';
import { LIMITS } from './limits';
import { idSchema } from './primitives';

export const recipientSchema = z.object({
  id: idSchema,
  /** Empty for an imported contact that has no name. */
  name: z.string().max(LIMITS.recipientNameLength),
  email: emailInputSchema.nullable(),
  phoneE164: z.e164().nullable(),
  channel: z.enum(CHANNELS),
});

/** A person and the address at which they get messages. */
export type Recipient = z.infer<typeof recipientSchema>;

export type NewRecipient = Omit<Recipient, 'id'>;

/** What the people on a list are called. A card's recipient needs no name. */
export type RecipientRole = 'guest' | 'recipient';

type Addresses = Pick<Recipient, 'email' | 'phoneE164'>;

/** Returns `preferredChannel` when both addresses exist, and otherwise the channel that has one. */
export function resolveChannel(
  { email, phoneE164 }: Addresses,
  preferredChannel: Channel,
): Channel {
  if (email && phoneE164) return preferredChannel;
  return email ? 'email' : 'sms';
}

/** Returns the address of the recipient's channel, or an empty string if it has none. */
export function getAddress({ channel, email, phoneE164 }: NewRecipient): string {
  return (channel === 'email' ? email : phoneE164) ?? '';
}

export function formatAddress(recipient: NewRecipient, region: string | null): string {
  const address = getAddress(recipient);
  return recipient.channel === 'sms' ? formatPhone(address, region) : address;
}

export function getDisplayName(recipient: NewRecipient, region: string | null): string {
  return recipient.name || formatAddress(recipient, region);
}

export function countByChannel(recipients: Recipient[]): Record<Channel, number> {
  const smsCount = recipients.filter(({ channel }) => channel === 'sms').length;
  return { email: recipients.length - smsCount, sms: smsCount };
}

export function hasAddress({ email, phoneE164 }: Addresses, address: string): boolean {
  return address === email || address === phoneE164;
}
