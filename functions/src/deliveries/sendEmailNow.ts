import { RefusalError } from '@/domain/refusal';
import type { EmailContent, Mailer } from '@/functions/src/adapters/messaging';

/** Bypasses the queue for an email that its requester waits for. Throws a refusal if it fails. */
export async function sendEmailNow(
  mailer: Mailer,
  address: string,
  content: EmailContent,
): Promise<void> {
  const result = await mailer.sendEmail({ name: '', address }, content);
  if (!result.isAccepted)
    throw new RefusalError({
      reason: result.reason === 'relayUnavailable' ? 'mailUnavailable' : 'addressRefused',
    });
}
