import type { DeliveryFailureReason } from '@/domain/delivery';

export interface SendFailure {
  isAccepted: false;
  /** Only `relayUnavailable` is retried, unless `isPermanent` is set. */
  reason: DeliveryFailureReason;
  /** The relay's reply code says that another attempt would get the same reply. */
  isPermanent?: boolean;
  /** The relay's reply. It can contain the address, so it is stored and never logged. */
  diagnostic?: string;
}

export type SendResult = { isAccepted: true; providerId: string } | SendFailure;

export interface EmailContent {
  senderName: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
  /** Accepts the one-click POST of RFC 8058. */
  unsubscribeUrl?: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  /** A later bounce of the message names its `deliveryId`. */
  sendEmail: (
    to: { name: string; address: string },
    content: EmailContent,
    deliveryId?: string,
  ) => Promise<SendResult>;
  closeConnections: () => void;
}

export interface SmsSender {
  sendText: (phoneE164: string, text: string, deliveryId: string) => Promise<SendResult>;
}
