export type RecipientFailureReason = 'badMailbox' | 'refusedByRecipient';

/** RFC 3463 codes that blame the recipient's address, not its quota, a policy or our sender. */
const BAD_MAILBOX_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
/** Codes that servers give for bad mailboxes and for other failures, so the text decides. */
const AMBIGUOUS_STATUS = /^(4\.0\.0|5\.(\d\.0|1\.351|4\.[14]|5\.[14]|7\.1|7\.13))$/;
/** An address, host name or URL, whose words are not part of the diagnosis. */
const DOTTED_NAME = /[\w-]\.[a-z]{2}/;
const MAILBOX = '(user|recipient|mailbox|account|address)';

const BAD_MAILBOX_PATTERNS = [
  new RegExp(`(unknown|invalid|no such|no valid|disabled|inactive) (local |e-?mail )?${MAILBOX}`),
  new RegExp(`${MAILBOX} (name )?(is |was |has been )?(unknown|not found|not recognized)`),
  new RegExp(`${MAILBOX} (is |has been )?(disabled|deactivated|inactive|suspended|frozen)`),
  new RegExp(`${MAILBOX}[^.]{0,40}(not|n't) exist`),
  /no mailbox here|user doesn't have an? account|address (wasn.?t|couldn.t be) found/,
  /unroute?able address|host unknown|unknown host|invalid domain|couldn't find any host/,
  /(host|domain|domain name) not found|no mx record|nxdomain|null mx/,
  // Exchange Online's reply for an address that is not in its directory.
  /5\.4\.1 recipient address rejected: access denied/,
];

/** These override the status, because some servers give 5.1.1 or 5.2.1 for them. */
const OTHER_CAUSE_PATTERNS = [
  /quota|mailbox (is )?full|at a rate|too many|too quickly|recipient preferences/,
  /(as|of|to) spam|spam (detected|message)|(black|block) ?list|\b(spf|dmarc)\b/,
  /sender (address|domain|verify|(was )?rejected)|(client host|helo command|my name was) rejected/,
  /(after|reply to|like our) (pipelined )?mail from|\[mail_from\]/,
];

function normalizeDiagnostic(diagnostic: string): string {
  return (
    diagnostic
      .split(/\s+/)
      .filter((word) => !DOTTED_NAME.test(word))
      .join(' ')
      .toLowerCase()
      // Some gateways put this prefix before every reply that they quote.
      .replaceAll('unknown address error', '')
  );
}

/** Classifies a final failure by its RFC 3463 `status`, if any, and the server's `diagnostic`. */
export function classifyRecipientFailure(
  status: string | null,
  diagnostic: string,
): RecipientFailureReason {
  const text = normalizeDiagnostic(diagnostic);
  if (OTHER_CAUSE_PATTERNS.some((pattern) => pattern.test(text))) return 'refusedByRecipient';
  const isBadMailbox =
    status === null || AMBIGUOUS_STATUS.test(status)
      ? BAD_MAILBOX_PATTERNS.some((pattern) => pattern.test(text))
      : BAD_MAILBOX_STATUSES.includes(status);
  return isBadMailbox ? 'badMailbox' : 'refusedByRecipient';
}
