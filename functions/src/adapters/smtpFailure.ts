import type { NodemailerError } from 'nodemailer';
import type { DeliveryFailureReason } from '@/domain/delivery';

/** RFC 3463 codes that blame the recipient's address, not its quota, a policy or our sender. */
const BAD_MAILBOX_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const BAD_SENDER_STATUSES = ['5.1.7', '5.1.8'];
/** The status follows the reply code (RFC 2034). Later text can hold a similar IP address. */
const ENHANCED_STATUS = /^\d{3}[ -]#?(5\.\d+\.\d+)/;

export function classifySmtpFailure({
  command,
  permanent,
  response = '',
}: NodemailerError): DeliveryFailureReason {
  const status = ENHANCED_STATUS.exec(response)?.[1] ?? '';
  if (command !== 'RCPT TO' || !permanent || BAD_SENDER_STATUSES.includes(status))
    return 'relayUnavailable';
  return BAD_MAILBOX_STATUSES.includes(status) ? 'badMailbox' : 'refusedByRecipient';
}
