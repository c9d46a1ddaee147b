import type { Email } from 'postal-mime';
import { readHeader, REPORT_TYPE } from './bounceParts';

const DELIVERY_REPORT = /report-type="?(global-)?delivery-status/i;
const OTHER_REPORT_TYPE = /^message\/(feedback-report|(global-)?disposition-notification)$/;
const DAEMON_SENDER = /mailer.?daemon|mail.delivery.(sub)?system|no-reply@sns\.amazonaws\.com/i;
const POSTMASTER_SENDER = /\bpost_?master\b/i;
const REPLY_SUBJECT = /^(re|fwd?|aw|wg|read|auto(matic)?[ -]?(reply|response?)|out of office) ?:/i;

/** Subject patterns are anchored, because a server may append the original subject. */
const FAILURE_SUBJECT =
  /^(undeliver|returned mail|fail(ure|ed) (notice|delivery)|(mail |message )?delivery (has )?fail)/i;
const NON_FAILURE_SUBJECT =
  /^(warning|delayed|delivery delayed|delivered|relayed|success|(mail )?delivery status notification\W+(delay|warning|success|relay))/i;

const FAILURE_PATTERNS = [
  /(could ?n[o']t|cannot|unable to|n't able to|failed to|was ?n[o']t) (be )?deliver/i,
  /(error|trouble) delivering|delivery (has )?(fail|error|problem)|undeliver/i,
  /permanent(ly)? (fatal )?(error|fail)|failed (permanently|address)|address(\(es\))? failed/i,
  /did not reach|(was|were) (rejected|aborted)|error (has )?occurred|malformed address/i,
  /\b5\d\d[ -]5\.\d\.\d|user unknown|unknown user|account is disabled|mailbox is full/i,
];
const NON_FAILURE_PATTERNS = [
  /warning (message )?only|only a (temporary failure|warning)|not yet been delivered/i,
  /will (be retried|retry|keep trying|continue (to try|trying))|not need to resend/i,
  /successfully (delivered|relayed)|(delivered|relayed) successfully/i,
];

/** Distinguishes a mail server's notification from a reply, an auto-reply and other reports. */
export function isDeliveryNotification(email: Email): boolean {
  const { from, subject = '', attachments } = email;
  if (attachments.some(({ mimeType }) => OTHER_REPORT_TYPE.test(mimeType))) return false;
  if (DELIVERY_REPORT.test(readHeader(email, 'content-type'))) return true;
  const sender = `${from?.name ?? ''} ${from?.address ?? ''}`;
  if (DAEMON_SENDER.test(sender) || readHeader(email, 'x-failed-recipients')) return true;
  if (REPLY_SUBJECT.test(subject)) return false;
  if (POSTMASTER_SENDER.test(sender)) return true;
  const hasNullSender = ['return-path', 'from'].some((name) => readHeader(email, name) === '<>');
  const hasReport = attachments.some(({ mimeType }) => REPORT_TYPE.test(mimeType));
  return hasNullSender && (hasReport || FAILURE_SUBJECT.test(subject));
}

/** Decides whether a notification without an `Action` field reports a final failure. */
export function isFailureNotice(email: Email, notice: string): boolean {
  const subject = email.subject ?? '';
  const text = notice.replace(/\s+/g, ' ');
  if (NON_FAILURE_SUBJECT.test(subject)) return false;
  if (NON_FAILURE_PATTERNS.some((pattern) => pattern.test(text))) return false;
  return (
    readHeader(email, 'x-failed-recipients') !== '' ||
    FAILURE_SUBJECT.test(subject) ||
    FAILURE_PATTERNS.some((pattern) => pattern.test(text))
  );
}
