import type { Channel } from '@/domain/contactChannels';

/** Mail to this domain is what a gateway would deliver as a text. */
export const SMS_GATEWAY_DOMAIN = 'sms.wrenvite.example';

export interface InboxMessage {
  channel: Channel;
  /** An email address, or a phone number in E.164 form. */
  to: string;
  subject: string;
  text: string;
  html: string;
}
