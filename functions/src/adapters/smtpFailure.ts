import type { NodemailerError } from 'nodemailer';
import type { DeliveryFailureReason } from '@/domain/delivery';
import { classifyRecipientFailure } from './recipientFailure';

const BAD_SENDER_STATUSES = ['5.1.7', '5.1.8'];
/** The status follows the reply code (RFC 2034). Later text can hold a similar IP address. */
const ENHANCED_STATUS = /^\d{3}[ -]#?(5\.\d+\.\d+)/;

export function classifySmtpFailure({
  command,
  permanent,
  response = '',
}: NodemailerError): DeliveryFailureReason {
  if (command !== 'RCPT TO' || !permanent) return 'relayUnavailable';
  const status = ENHANCED_STATUS.exec(response)?.[1] ?? null;
  if (status && BAD_SENDER_STATUSES.includes(status)) return 'relayUnavailable';
  return classifyRecipientFailure(status, response);
}
