import { createTransport, type NodemailerError } from 'nodemailer';
import { SMTP_CONNECTION_COUNT, SMTP_TIMEOUT_MS } from '@/functions/src/deliveries/queueSettings';
import type { Settings } from '@/functions/src/settings';
import type { Mailer } from './messaging';
import { classifySmtpFailure } from './smtpFailure';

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
    async sendEmail(to, { senderName, unsubscribeUrl, ...content }) {
      try {
        const { messageId } = await transport.sendMail({
          ...content,
          from: { name: senderName, address: settings.MAIL_FROM_ADDRESS },
          to,
          list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl, unsubscribePost: true } : undefined,
        });
        return { isAccepted: true, providerId: messageId };
      } catch (error) {
        const smtpError = error as NodemailerError;
        return {
          isAccepted: false,
          reason: classifySmtpFailure(smtpError),
          diagnostic: smtpError.message,
        };
      }
    },
    closeConnections: () => transport.close(),
  };
}
