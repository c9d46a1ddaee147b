import type { Email } from 'postal-mime';
import { readField, readHeader, type BounceParts } from './bounceParts';

const ADDRESS = /[\p{L}\d_][\p{L}\d_.+=%'-]{0,127}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){0,8}/gu;
const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const ENVELOPE_SENDER = new RegExp(`\\+(${UUID})@`);
const MESSAGE_ID = new RegExp(`^(${UUID})@`);
const ADDRESSEE_HEADERS = ['to', 'delivered-to', 'x-original-to', 'envelope-to'];
const SYSTEM_ADDRESS = /^(postmaster|mailer-daemon)@/;
/** An address that a notice introduces as the sender or as a support contact. */
const NON_RECIPIENT_MENTION = /\b(from|sent by|sender|contact):?\s{0,4}<?[^\s@]{1,128}@/gi;

function findAddresses(text: string): string[] {
  return text.toLowerCase().match(ADDRESS) ?? [];
}

/** Lists our own addresses: the bounce's addressees and the returned message's senders. */
function listSenderAddresses(email: Email, returnedMessage: string): string[] {
  return [
    ...email.headers.filter(({ key }) => ADDRESSEE_HEADERS.includes(key)).map(({ value }) => value),
    readField(returnedMessage, 'Return-Path'),
    readField(returnedMessage, 'From'),
  ].flatMap(findAddresses);
}

/** True if the domains of the addresses are equal, or one is a subdomain of the other. */
function hasRelatedDomain(firstAddress: string, secondAddress: string): boolean {
  const firstSuffix = firstAddress.replace(/.*@/, '.');
  const secondSuffix = secondAddress.replace(/.*@/, '.');
  return firstSuffix.endsWith(secondSuffix) || secondSuffix.endsWith(firstSuffix);
}

function findUuid(candidates: string[], pattern: RegExp): string | null {
  return candidates.map((candidate) => pattern.exec(candidate)?.[1]).find(Boolean) ?? null;
}

export function findDeliveryId(email: Email, { returnedMessage }: BounceParts): string | null {
  const senders = listSenderAddresses(email, returnedMessage);
  const [bounceMessageId] = findAddresses(email.messageId ?? '');
  // Other servers also use UUIDs in message ids, so only ids in a sender's domain count.
  const messageIds = [readField(returnedMessage, 'Message-ID'), email.inReplyTo, email.references]
    .flatMap((value) => findAddresses(value ?? ''))
    .filter((messageId) => messageId !== bounceMessageId)
    .filter((messageId) => senders.some((sender) => hasRelatedDomain(sender, messageId)));
  return findUuid(senders, ENVELOPE_SENDER) ?? findUuid(messageIds, MESSAGE_ID);
}

/** Prefers `Original-Recipient`, because `Final-Recipient` can be a forwarding target. */
export function findRecipient(email: Email, parts: BounceParts): string | null {
  const { notice, report, returnedMessage } = parts;
  const senders = listSenderAddresses(email, returnedMessage);
  const mentionedAddresses = findAddresses(notice.replace(NON_RECIPIENT_MENTION, '')).filter(
    (address) =>
      !senders.includes(address) && !SYSTEM_ADDRESS.test(address) && !MESSAGE_ID.test(address),
  );
  const [recipient = null] = [
    ...findAddresses(readField(report, 'Original-Recipient')),
    ...findAddresses(readField(report, 'Final-Recipient')),
    ...findAddresses(readHeader(email, 'x-failed-recipients')),
    ...mentionedAddresses,
    ...findAddresses(readField(returnedMessage, 'To')),
  ];
  return recipient;
}
