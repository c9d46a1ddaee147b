// A mail client wraps a list of `Name <address>` mailboxes at any space, and after a "<".
import { containsAddress } from './guestImportAddresses';
import { MAIL_FIELD } from './guestImportLines';

const QUOTE_MARKER = /^[>\s]+/;
const UNFINISHED_MAILBOX = />[,;] [^<>@]*<?$/;
const MAILBOX_END = /@[^\s<>@]+>/;
const MAILBOX_WITH_NOTE = /^[^<>@]+<[^<>]+>[^<>@]*$/;

function isContinuation(previousLine: string, line: string): boolean {
  const [mailboxStart] = UNFINISHED_MAILBOX.exec(previousLine) ?? [];
  if (!mailboxStart || containsAddress(mailboxStart)) return false;
  return MAILBOX_END.test(line) && !MAIL_FIELD.test(line);
}

/** False if each line can be one guest followed by a note, as in "Ann <a@example.com>, vegan". */
function isWrappedList(lines: string[]): boolean {
  if (lines.length < 2 || lines[0]?.startsWith('<')) return false;
  return lines.some((line) => MAIL_FIELD.test(line) || !MAILBOX_WITH_NOTE.test(line));
}

/** Moves each wrapped list to its first line and empties the rest, which keeps line numbers. */
export function unwrapMailboxLists(lines: string[]): string[] {
  const texts = lines.map((line) => line.replace(QUOTE_MARKER, '').trimEnd());
  const unwrappedLines = [...lines];
  let startIndex = 0;
  texts.forEach((text, index) => {
    const endIndex = index + 1;
    if (isContinuation(text, texts[endIndex] ?? '')) return;
    const listLines = texts.slice(startIndex, endIndex);
    if (isWrappedList(listLines)) {
      unwrappedLines.fill('', startIndex, endIndex);
      unwrappedLines[startIndex] = listLines.join(' ').replaceAll('< ', '<');
    }
    startIndex = endIndex;
  });
  return unwrappedLines;
}
