import { logger } from 'firebase-functions/logger';
import { createTransport, type NodemailerError } from 'nodemailer';
import {
  SMTP_CONNECTION_COUNT,
  SMTP_MESSAGE_TIMEOUT_MS,
  SMTP_TIMEOUT_MS,
} from '@/functions/src/deliveries/queueSettings';
import type { Settings } from '@/functions/src/settings';
import type { Mailer, SendFailure } from './messaging';
import { classifySmtpFailure } from './smtpFailure';

/** Logs the codes of a failure that is not the recipient's, which the operator may have to fix. */
function reportSmtpError(error: NodemailerError): SendFailure {
  const { code, command, responseCode, permanent = false, message } = error;
  const reason = classifySmtpFailure(error);
  if (reason === 'relayUnavailable') {
    logger.warn('SMTP relay did not accept a message', { code, command, responseCode });
  }
  return { isAccepted: false, reason, isPermanent: permanent, diagnostic: message };
}

/** Some relays replace the envelope sender, and others the Message-ID, so both carry the id. */
function getTrackingOptions(
  { MAIL_FROM_ADDRESS, BOUNCE_ADDRESS }: Settings,
  to: string,
  deliveryId: string,
): { messageId: string; envelope?: { from: string; to: string } } {
  return {
    messageId: `<${MAIL_FROM_ADDRESS.replace(/^.*@/, `${deliveryId}@`)}>`,
    envelope: BOUNCE_ADDRESS
      ? { from: BOUNCE_ADDRESS.replace('@', `+${deliveryId}@`), to }
      : undefined,
  };
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    // One requeue replaces a pooled connection that the relay closed. The queue does the retrying.
    maxRequeues: 1,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail(to, { senderName, unsubscribeUrl, ...content }, deliveryId) {
      try {
        const { messageId } = await transport.sendMail({
          ...content,
          from: { name: senderName, address: settings.MAIL_FROM_ADDRESS },
          to,
          list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl, unsubscribePost: true } : undefined,
          ...(deliveryId && getTrackingOptions(settings, to.address, deliveryId)),
          signal: AbortSignal.timeout(SMTP_MESSAGE_TIMEOUT_MS),
        });
        return { isAccepted: true, providerId: messageId };
      } catch (error) {
        return reportSmtpError(error as NodemailerError);
      }
    },
    closeConnections: () => transport.close(),
  };
}
